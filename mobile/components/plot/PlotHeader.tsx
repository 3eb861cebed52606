import { cellLabel } from '@cemetery/core/grid/labels';
import { plotAt } from '@cemetery/core/grid/plots';
import { GROUND_WORDS, groundAt, plotSummary } from '@cemetery/core/grid/plotWords';
import type { Ledger } from '@cemetery/core/records/ledger';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/MenuButton';
import { Text } from '@/components/ui/Text';
import { useOpenHistory } from '@/hooks/useOpenHistory';
import { usePlotActions, usePlotSharing } from '@/hooks/usePlotActions';

interface Props {
  ledger: Ledger;
  cellId: string;
  /** Starts a selection with this plot in it. */
  onSelect(cellIds: string[]): void;
  onClose(): void;
}

export const PlotHeader = memo(function PlotHeader({
  ledger,
  cellId,
  onSelect,
  onClose,
}: Props): ReactElement {
  const actions = usePlotActions();
  const share = usePlotSharing();
  const openHistory = useOpenHistory();
  const plot = plotAt(ledger, cellId);
  const label = plot?.label ?? cellLabel(ledger, cellId);

  return (
    <View className="pl-4 pr-1">
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="title" role="heading" aria-level={2} numberOfLines={2} className="shrink">
            {label}
          </Text>
          <Badge text={GROUND_WORDS[groundAt(ledger, cellId)]} look={plot?.status} />
        </View>
        <MenuButton
          title={label}
          items={[
            plot !== undefined &&
              plot.cells.length > 1 && {
                label: plot.reserved ? 'Release' : 'Reserve',
                run: () => actions.reserve([cellId], !plot.reserved),
              },
            plot !== undefined && {
              label: 'Mark as path, tree or unusable',
              run: () => actions.mark([cellId]),
            },
            { label: 'Select with others', run: () => onSelect([cellId]) },
            plot !== undefined && share !== null && { label: 'Share link', run: () => share(plot) },
            { label: 'History', run: () => openHistory(cellId) },
          ]}
        />
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      <Text tone="quiet" className="pr-3">
        {plot ? plotSummary(plot) : 'Not a plot, so nothing can be sold or buried here.'}
      </Text>
    </View>
  );
});
