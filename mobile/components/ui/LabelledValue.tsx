import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Draws nothing for an empty value. */
export function LabelledValue({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: string;
}): ReactElement | null {
  if (!value) return null;
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} size={22} color="umber" />
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        <Text selectable>{value}</Text>
      </View>
    </View>
  );
}
