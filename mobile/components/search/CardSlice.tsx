import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  first?: boolean;
  last?: boolean;
  children: ReactNode;
}

/** One line of a long list. Lines from a first to a last read as one card. */
export function CardSlice({ first = true, last = true, children }: Props): ReactElement {
  return (
    <View className={`px-3 ${last ? 'pb-2' : ''}`}>
      <View
        className={`bg-card px-3 py-1.5 ${first ? 'rounded-t-2xl' : 'border-t border-page'} ${last ? 'rounded-b-2xl' : ''}`}
      >
        {children}
      </View>
    </View>
  );
}
