import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RAISED } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  /** A count, usually as a `Badge`. */
  badge?: ReactNode;
  /** Shows a padlock. It can still be pressed, to say why. */
  locked?: boolean;
  onPress(): void;
}

export function MenuCard({ icon, title, text, badge, locked, onPress }: Props): ReactElement {
  return (
    <Touchable
      className="flex-row items-center gap-3 rounded-2xl bg-card p-3"
      style={RAISED}
      onPress={onPress}
    >
      <IconTile icon={icon} />
      <View className="flex-1">
        <Text variant="heading">{title}</Text>
        {Boolean(text) && <Text tone="quiet">{text}</Text>}
      </View>
      {badge}
      {locked ? (
        <View role="img" aria-label="Locked">
          <Icon name="lock-closed-outline" />
        </View>
      ) : (
        <Icon name="chevron-forward" size={20} />
      )}
    </Touchable>
  );
}
