import type { Plot } from '@cemetery/core/grid/plots';
import { formatCount } from '@cemetery/core/text/phrases';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { showOnMap } from '@/lib/navigation';

const MOST_SHOWN = 6;

/** Plot labels that open the map. */
export function PlotLinks({ plots }: { plots: readonly Plot[] }): ReactElement | null {
  if (plots.length === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-2 pb-1.5">
      {plots.slice(0, MOST_SHOWN).map(({ id, label }, index) => (
        <Chip
          key={index}
          label={label}
          aria-label={`Show ${label} on the map`}
          className="max-w-full"
          onPress={() => showOnMap(id)}
        />
      ))}
      {plots.length > MOST_SHOWN && (
        <Text tone="quiet">and {formatCount(plots.length - MOST_SHOWN)} more</Text>
      )}
    </View>
  );
}
