import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { COLORS, type ColorName } from '@/constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

/** Decoration: whatever holds it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  color = 'bark',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactElement {
  return <Ionicons name={name} size={size} color={COLORS[color]} aria-hidden />;
});
