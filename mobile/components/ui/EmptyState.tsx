import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  /** A spinner when left out. */
  icon?: IconName;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty, loading or failed list or screen. */
export function EmptyState({ icon, title, text, children }: Props): ReactElement {
  return (
    <View className="w-full max-w-md grow items-stretch justify-center gap-3 self-center p-6">
      <View className="items-center">
        {icon ? (
          <Icon name={icon} size={48} color="olive" />
        ) : (
          <ActivityIndicator size="large" color={COLORS.olive} aria-label="Working" />
        )}
      </View>
      <Text variant="heading" tone="bark" role="heading" aria-level={2} className="text-center">
        {title}
      </Text>
      {Boolean(text) && (
        <Text tone="quiet" className="text-center">
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}
