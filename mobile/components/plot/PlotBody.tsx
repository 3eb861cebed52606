import { plotAt } from '@cemetery/core/grid/plots';
import type { Ledger } from '@cemetery/core/records/ledger';
import { additionRefusal } from '@cemetery/core/rules/access';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useGuard, useRefusal } from '@/hooks/useAccess';
import { usePlotActions } from '@/hooks/usePlotActions';
import { openSetOwner } from '@/lib/setOwner';
import { PlotRecords } from './PlotRecords';

/** What the plot holds, above buttons that stay in view. */
export const PlotBody = memo(function PlotBody({
  ledger,
  cellId,
}: {
  ledger: Ledger;
  cellId: string;
}): ReactElement {
  const actions = usePlotActions();
  const guard = useGuard();
  const noEdits = useRefusal('edit');
  const noDeeds = useRefusal('deeds');
  const plot = plotAt(ledger, cellId);
  if (!plot) {
    return (
      <Button
        label="Change what is here"
        locked={noEdits !== null}
        className="mx-4 mb-6 mt-4"
        onPress={() => actions.mark([cellId])}
      />
    );
  }

  const noBurials = noEdits ?? additionRefusal(ledger);
  const second = { kind: 'secondary', className: 'grow' } as const;
  return (
    <>
      <PlotRecords key={plot.id} ledger={ledger} plot={plot} />
      <View className="gap-2 px-4 pb-3 pt-2">
        <Button
          label="Add burial"
          locked={noBurials !== null}
          onPress={() =>
            guard(noBurials) && router.push({ pathname: '/burial/new', params: { cell: cellId } })
          }
        />
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Edit"
            locked={noEdits !== null}
            onPress={() => guard(noEdits) && router.push(`/plot/${plot.id}`)}
            {...second}
          />
          <Button
            label="Set owner"
            locked={noDeeds !== null}
            onPress={() => guard(noDeeds) && openSetOwner([plot.id])}
            {...second}
          />
          {plot.cells.length > 1 ? (
            <Button
              label="Unjoin"
              locked={noEdits !== null}
              onPress={() => actions.unjoin(plot)}
              {...second}
            />
          ) : (
            <Button
              label={plot.reserved ? 'Release' : 'Reserve'}
              locked={noEdits !== null}
              onPress={() => actions.reserve([plot.id], !plot.reserved)}
              {...second}
            />
          )}
        </View>
      </View>
    </>
  );
});
