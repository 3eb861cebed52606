import { isPlotCell, plotIdOf } from '@cemetery/core/grid/plots';
import type { Ledger } from '@cemetery/core/records/ledger';
import { markRefusal } from '@cemetery/core/rules/ground';
import { joinRefusal } from '@cemetery/core/rules/joins';
import { refuse, type Refusal } from '@cemetery/core/rules/refusal';
import { countOf } from '@cemetery/core/text/phrases';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useGuard, useRefusal } from '@/hooks/useAccess';
import { usePlotActions } from '@/hooks/usePlotActions';
import { openSetOwner } from '@/lib/setOwner';

interface Props {
  ledger: Ledger;
  selection: ReadonlySet<string>;
  /** The action is over. After a join it gives a cell of the new plot. */
  onDone(joinedCellId?: string): void;
}

function reviewOf(ledger: Ledger, selection: ReadonlySet<string>) {
  const cellIds = [...selection].sort();
  const plotCellIds = cellIds.filter((id) => isPlotCell(ledger, id));
  const plots = new Set(plotCellIds.map((id) => plotIdOf(ledger, id))).size;
  const others = cellIds.length - plotCellIds.length;
  const counts = [
    plots > 0 && countOf(plots, 'plot'),
    others > 0 && countOf(others, plots > 0 ? 'other square' : 'square'),
  ];
  return {
    cellIds,
    plotCellIds,
    summary: `${counts.filter(Boolean).join(' and ') || 'Nothing'} selected`,
    allReserved: plots > 0 && plotCellIds.every((id) => ledger.cell(id).reserved),
    noJoin: joinRefusal(ledger, cellIds),
    noMark: cellIds.length > 0 ? markRefusal(ledger, cellIds) : refuse('Select some ground first.'),
    noPlots: plots > 0 ? null : refuse('Select at least one plot first.'),
  };
}

export function SelectionBar({ ledger, selection, onDone }: Props): ReactElement {
  const actions = usePlotActions();
  const guard = useGuard();
  const noEdits = useRefusal('edit');
  const noDeeds = useRefusal('deeds');
  const { cellIds, plotCellIds, summary, allReserved, noJoin, noMark, noPlots } = useMemo(
    () => reviewOf(ledger, selection),
    [ledger, selection],
  );

  // An action that can't be done looks faint, and says why when it is pressed.
  const action = (
    label: string,
    lock: Refusal | null,
    refusal: Refusal | null,
    run: () => unknown,
  ): ReactElement => (
    <Button
      label={label}
      kind={lock || refusal ? 'secondary' : 'primary'}
      locked={lock !== null}
      accessibilityHint={(lock ?? refusal)?.message}
      className="grow basis-2/5"
      onPress={() => guard(lock, refusal) && run()}
    />
  );
  return (
    <Card className="wide:flex-1">
      <View aria-live="polite">
        <Text variant="strong">{summary}</Text>
        <Text variant="small" tone="quiet" numberOfLines={1}>
          Tap plots or a heading, or drag over a block.
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {action('Join', noEdits, noJoin, async () => {
          if (await actions.join(cellIds)) onDone(cellIds[0]);
        })}
        {action('Mark', noEdits, noMark, async () => {
          if (await actions.mark(cellIds)) onDone();
        })}
        {action('Set owner', noDeeds, noPlots, () => {
          openSetOwner(plotCellIds);
          onDone();
        })}
        {action(allReserved ? 'Release' : 'Reserve', noEdits, noPlots, async () => {
          if (await actions.reserve(plotCellIds, !allReserved)) onDone();
        })}
      </View>
    </Card>
  );
}
