import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RAISED } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';

export function SidePanel({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="flex-1 rounded-2xl bg-card pt-3" style={RAISED}>
      {children ? (
        <View role="region" aria-label="Plot" className="shrink">
          {header}
          {children}
        </View>
      ) : (
        <EmptyState
          icon="location-outline"
          title="Choose a plot"
          text="Its burials and its deed will show here. The arrow keys and Enter work on the map too."
        />
      )}
    </View>
  );
}
