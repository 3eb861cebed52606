import type { BurialFields } from '@cemetery/core/actions/burialsForm';
import { graveToOffer, nextGrave } from '@cemetery/core/actions/burialsGraves';
import { plotIdOf, plotLabel } from '@cemetery/core/grid/plots';
import { newId, positionOf } from '@cemetery/core/ids';
import { makeRecord } from '@cemetery/core/records/blank';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { KeptBurial } from '@/hooks/useBurialForm';
import { useKeptForm } from '@/hooks/useKeptForm';
import { useCemetery } from '@/hooks/useLedger';
import { tell } from '@/lib/dialogs';
import { goBack } from '@/lib/navigation';
import { BurialForm } from './BurialForm';
import { AdditionGate } from './AdditionGate';

/** One blank form. "Save and next" replaces it with another. */
interface Turn {
  id: string;
  cellId: string | null;
  locationNote: string;
  /** Leads in to the plot's label, which the last save's message hides in the header. */
  arrival?: string;
}

function Blank({ turn, onTurn }: { turn: Turn; onTurn(turn: Turn): void }): ReactElement {
  const { replica } = useCemetery();
  const { ledger } = replica;
  const { cellId, locationNote } = turn;
  const [memoKey] = useState(`new-burial:${cellId ? plotIdOf(ledger, cellId) : 'unplaced'}`);
  const kept = useKeptForm<KeptBurial>(memoKey);
  const [resumed, setResumed] = useState<KeptBurial | null>();
  const label = cellId ? plotLabel(ledger, cellId) : 'unplaced';
  const title = `New burial · ${label}`;

  // Typing whose burial exists was saved just before the app stopped.
  if (kept !== undefined && resumed === undefined)
    setResumed(kept && !ledger.stored('burial', kept.id) ? kept : null);
  if (resumed === undefined) return <Screen title={title}>{null}</Screen>;

  function goOn(last: Pick<BurialFields, 'cellId' | 'locationNote'>): void {
    if (!last.cellId) return onTurn({ id: newId(), cellId: null, locationNote: last.locationNote });
    const next = nextGrave(replica.ledger, last.cellId);
    if (!next) {
      goBack();
      return void tell('End of the section', 'That was its last plot.');
    }
    const wrapped = positionOf(next).row !== positionOf(last.cellId).row;
    const arrival = wrapped ? 'That row is finished. Now at' : 'Now at';
    router.setParams({ cell: next });
    onTurn({ id: newId(), cellId: next, locationNote: '', arrival });
  }

  return (
    <BurialForm
      title={title}
      burial={makeRecord('burial', resumed?.id ?? turn.id, { cellId, locationNote })}
      memoKey={memoKey}
      typed={resumed?.typed}
      notice={
        turn.arrival !== undefined && (
          <View className="flex-row items-center gap-2 pl-1">
            <Text
              variant="strong"
              className="flex-1"
              aria-live="polite"
            >{`${turn.arrival} ${label}`}</Text>
            <Button
              label="Skip"
              aria-label="Skip to the next plot"
              kind="secondary"
              onPress={() => goOn(turn)}
            />
          </View>
        )
      }
      onDiscard={() => onTurn({ ...turn, id: newId() })}
      onNext={goOn}
    />
  );
}

export function NewBurial({ cellId }: { cellId: string | null }): ReactElement {
  const { ledger } = useCemetery().replica;
  const [turn, setTurn] = useState<Turn>(() => ({
    id: newId(),
    cellId: cellId && graveToOffer(ledger, cellId),
    locationNote: '',
  }));
  return (
    <AdditionGate title="New burial">
      <Blank key={turn.id} turn={turn} onTurn={setTurn} />
    </AdditionGate>
  );
}
