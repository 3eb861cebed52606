import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { Text } from 'react-native';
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
  // The font is loaded at start-up. The library's component would search for it each time.
  const style = { fontFamily: Ionicons.getFontFamily(), fontSize: size, color: COLORS[color] };
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={style}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});
