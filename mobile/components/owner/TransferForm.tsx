import { plotsOfOwner, type Plot } from '@cemetery/core/grid/plots';
import type { Owner } from '@cemetery/core/records/types';
import { dotted, listInWords } from '@cemetery/core/text/phrases';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/ListCard';
import { Checkbox } from '@/components/ui/Checkbox';
import { useCemetery } from '@/hooks/useLedger';
import { SetOwnerForm } from './SetOwnerForm';

/** Passes on some or all of a deed's plots. */
export function TransferForm({ deed }: { deed: Owner }): ReactElement {
  const { ledger } = useCemetery().replica;
  const [plots] = useState(() => plotsOfOwner(ledger, deed.id));
  const allIds = plots.map(({ id }) => id);
  const [chosen, setChosen] = useState(allIds);

  function draw({ id, label, burials }: Plot): ReactElement {
    return (
      <View className="-my-1.5">
        <Checkbox
          label={dotted(
            label,
            listInWords(
              burials.map(({ fullName }) => fullName),
              2,
            ),
          )}
          checked={chosen.includes(id)}
          onChange={(ticked) =>
            setChosen(ticked ? [...chosen, id].sort() : chosen.filter((other) => other !== id))
          }
        />
      </View>
    );
  }

  const chooser = (
    <ListCard title="Plots" items={plots} draw={draw}>
      {plots.length > 2 && (
        <Checkbox
          label="All of them"
          checked={chosen.length === plots.length}
          onChange={(ticked) => setChosen(ticked ? allIds : [])}
        />
      )}
    </ListCard>
  );
  return (
    <SetOwnerForm
      title="Transfer"
      cellIds={chosen}
      kind="transfer"
      chooser={plots.length > 1 ? chooser : undefined}
    />
  );
}
