import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View className="gap-1">
      <Text tone="quiet">{label}</Text>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-3 overflow-hidden rounded-full bg-linen"
      >
        <View className="h-3 bg-olive" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
