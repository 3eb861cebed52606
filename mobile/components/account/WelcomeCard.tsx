import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RAISED } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

/** The tan card of the screens that come before signing in. */
export function WelcomeCard({
  heading,
  children,
}: {
  heading: string;
  children: ReactNode;
}): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
        <View
          className="grow items-center justify-center px-4"
          style={{ paddingTop: top + 16, paddingBottom: bottom + 16 }}
        >
          <View className="w-full max-w-md gap-3 rounded-2xl bg-tan p-6" style={RAISED}>
            <Text variant="title" tone="bark" role="heading" aria-level={1} className="text-center">
              Cemetery Plot Records
            </Text>
            <Text
              variant="strong"
              tone="bark"
              role="heading"
              aria-level={2}
              className="text-center"
            >
              {heading}
            </Text>
            {children}
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
