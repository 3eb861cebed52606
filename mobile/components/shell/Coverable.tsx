import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useCovering } from '@/hooks/useCovering';

/** Holds what stays painted under a screen that opens over it. */
export function Coverable({ children }: { children: ReactNode }): ReactElement {
  return (
    <View ref={useCovering()} className="flex-1">
      {children}
    </View>
  );
}
