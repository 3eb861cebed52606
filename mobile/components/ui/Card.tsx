import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { SOFT_SHADOW } from '@/constants/theme';
import { Text } from './Text';

/** Tailwind's shadow classes become a grey elevation on Android. */
export const RAISED = { boxShadow: SOFT_SHADOW };

export function Card({
  title,
  className = '',
  children,
  ...props
}: ViewProps & { title?: string }): ReactElement {
  return (
    <View className={`gap-3 rounded-2xl bg-card p-4 ${className}`} style={RAISED} {...props}>
      {title !== undefined && (
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
