import type { Outcome, PlannedRow } from '@cemetery/core/import/plan';
import { formatCount } from '@cemetery/core/text/phrases';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** How many rows went each way. `added` is the word for the new ones. */
export function Tally({ rows, added }: { rows: PlannedRow[]; added: string }): ReactElement {
  const count = (outcome: Outcome): number => rows.filter((row) => row.outcome === outcome).length;
  const [reserved, errors] = [count('reserved'), count('error')];
  const figures: [number, string][] = [
    [count('added'), added],
    ...(reserved > 0 ? [[reserved, 'reserved'] as [number, string]] : []),
    [count('skipped'), 'skipped'],
    [errors, errors === 1 ? 'error' : 'errors'],
  ];
  return (
    <View role="status" className="flex-row flex-wrap justify-around gap-x-4">
      {figures.map(([figure, word]) => (
        <Text key={word} className="text-center">
          <Text variant="title" tone="moss">
            {formatCount(figure)}
          </Text>
          {`\n${word}`}
        </Text>
      ))}
    </View>
  );
}
