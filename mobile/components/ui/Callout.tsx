import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/** A note or a failure that stands in the page. */
export function Callout({
  problem,
  children,
}: {
  problem?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      role={problem ? 'alert' : undefined}
      className={`flex-row gap-2 rounded-xl border bg-field p-3 ${problem ? 'border-danger' : 'border-bar'}`}
    >
      <Icon
        name={problem ? 'alert-circle-outline' : 'information-circle-outline'}
        color={problem ? 'danger' : 'bark'}
      />
      <Text tone={problem ? 'danger' : 'ink'} className="flex-1">
        {children}
      </Text>
    </View>
  );
}
