import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon?: IconName;
  title: string;
  detail?: string;
  onPress?(): void;
  /** Stands beside the row in place of the chevron: a ⋮ menu, a badge or a button. */
  trailing?: ReactNode;
}

export function RecordRow({ icon, title, detail, onPress, trailing }: Props): ReactElement {
  const Body = onPress ? Touchable : View;
  return (
    <View className="flex-row items-center gap-2">
      <Body
        className="flex-1 flex-row items-center gap-3 rounded-xl bg-card py-1"
        {...(onPress && { onPress })}
      >
        {icon && <IconTile icon={icon} />}
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          {Boolean(detail) && <Text tone="quiet">{detail}</Text>}
        </View>
        {onPress && !trailing && <Icon name="chevron-forward" size={20} />}
      </Body>
      {trailing}
    </View>
  );
}
