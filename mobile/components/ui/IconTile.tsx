import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';

export const IconTile = memo(function IconTile({ icon }: { icon: IconName }): ReactElement {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-xl bg-olive">
      <Icon name={icon} color="card" />
    </View>
  );
});
