import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useSignal } from '@/hooks/useSignal';
import { goBack } from '@/lib/navigation';
import { clearOldToast, currentToast } from '@/lib/toasts';

export interface PageProps {
  title: string;
  /** A tab has no back arrow, and its tab bar keeps it clear of the home bar. */
  tab?: boolean;
  back?: boolean;
  /** At the right of the header. */
  actions?: ReactNode;
  /** Under the header. */
  banner?: ReactNode;
  /** Fill the screen without scrolling or padding: for a map, or a list that scrolls itself. */
  fill?: boolean;
  /** Stays in view under the content and above the keyboard: a form's buttons. */
  footer?: ReactNode;
  children: ReactNode;
}

function Title({ title }: { title: string }): ReactElement {
  // Its ends would stick out from under the message.
  const covered = useSignal(currentToast) !== null;
  return (
    <Text
      variant="heading"
      tone="bark"
      role="heading"
      aria-level={1}
      numberOfLines={2}
      className={`flex-1 ${covered ? 'opacity-0 wide:opacity-100' : 'opacity-100'}`}
    >
      {title}
    </Text>
  );
}

/** The header bar and a column of content, clear of the notch, the home bar and the keyboard. */
export function Page({
  title,
  tab,
  back = !tab,
  actions,
  banner,
  fill,
  footer,
  children,
}: PageProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  useEffect(() => {
    if (!tab) clearOldToast();
  }, [tab]);
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View className="bg-bar" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        <View className={`min-h-14 flex-row items-center gap-1 pr-2 ${back ? 'pl-1' : 'pl-4'}`}>
          {back && <IconButton icon="arrow-back" label="Back" onPress={goBack} />}
          <Title title={title} />
          {actions}
        </View>
      </View>
      {banner}
      <View
        className="flex-1"
        style={{ paddingBottom: tab ? 0 : bottom, paddingLeft: left, paddingRight: right }}
      >
        {fill ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="w-full max-w-form grow gap-3 self-center p-3"
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <View className="w-full max-w-form flex-row gap-3 self-center px-3 pb-3 pt-2">
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
