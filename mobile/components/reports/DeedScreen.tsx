import { deedIndex } from '@cemetery/core/deeds/directory';
import { deedTitle } from '@cemetery/core/records/names';
import { deedCertificate, gravesOfDeed } from '@cemetery/core/reports/deed';
import { useMemo, useState, type ReactElement } from 'react';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { Picker } from '@/components/ui/Picker';
import { useLedger } from '@/hooks/useLedger';
import { DeedWording } from './DeedWording';
import { PrintScreen } from './PrintScreen';

export function DeedScreen({ ownerId }: { ownerId?: string }): ReactElement {
  const ledger = useLedger();
  const [chosenId, setChosenId] = useState(ownerId ?? null);
  const deed = chosenId ? ledger.live('owner', chosenId) : undefined;
  const options = useMemo(
    () => deedIndex(ledger).map(({ record }) => ({ value: record.id, label: deedTitle(record) })),
    [ledger],
  );
  const needed = options.length > 0 ? 'Choose the holder' : 'There are no deeds yet';
  return (
    <PrintScreen
      title="Deed"
      summary={deed ? undefined : needed}
      compose={deed ? (printing) => deedCertificate(ledger, deed, printing) : null}
    >
      <Picker label="Holder" options={options} value={chosenId} onChange={setChosenId} />
      {deed && (
        <LabelledValue icon="grid-outline" label="Plots" value={gravesOfDeed(ledger, deed.id)} />
      )}
      <DeedWording />
    </PrintScreen>
  );
}
