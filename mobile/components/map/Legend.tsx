import { PLOT_STATUSES, type PlotStatus } from '@cemetery/core/grid/plots';
import { GROUND_WORDS } from '@cemetery/core/grid/plotWords';
import type { Survey } from '@cemetery/core/grid/survey';
import { formatCount } from '@cemetery/core/text/phrases';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { RAISED } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import { LOOKS } from '@/lib/map/shapes';

const Key = memo(function Key({ status, plots }: { status: PlotStatus; plots: number }) {
  const { fill, ink, symbol } = LOOKS[status];
  const count = formatCount(plots);
  return (
    <View
      accessible
      role="img"
      aria-label={`${count} ${status}`}
      className="items-center tiny:w-1/2 tiny:flex-row-reverse tiny:justify-between tiny:px-2"
    >
      <Text variant="heading" tone="moss" maxFontSizeMultiplier={1.3}>
        {count}
      </Text>
      <View className="flex-row items-center gap-1">
        <Svg width={15} height={15} viewBox="0 0 20 20">
          <Rect width={20} height={20} rx={4} fill={COLORS[fill]} />
          {symbol && <Path d={`M10 10${symbol}`} fill={COLORS[ink]} />}
        </Svg>
        <Text variant="small" maxFontSizeMultiplier={1.3}>
          {GROUND_WORDS[status]}
        </Text>
      </View>
    </View>
  );
});

export const Legend = memo(function Legend({ counts }: Pick<Survey, 'counts'>) {
  return (
    <View
      className="flex-row flex-wrap justify-around rounded-2xl bg-card px-1 py-2"
      style={RAISED}
    >
      {PLOT_STATUSES.map((status) => (
        <Key key={status} status={status} plots={counts[status]} />
      ))}
    </View>
  );
});
