import { useSegments } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignal } from '@/hooks/useSignal';
import { currentToast } from '@/lib/toasts';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHOWN_MS = 5_000;
const SHOWN_WITH_ACTION_MS = 15_000;

/** The web knows `box-none` only from a style sheet. */
const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

/** A word joiner after each dash keeps "North–1–1" on one line. */
function withLabelsUnbroken(message: string): string {
  return message.replaceAll('–', '–\u2060');
}

function dismiss(): void {
  currentToast.set(null);
}

/** Lies over the header's title, the one place where it hides no control. */
export function ToastHost(): ReactElement {
  const toast = useSignal(currentToast);
  const { top, left, right } = useSafeAreaInsets();
  const onTab = useSegments().some((segment) => segment === '(tabs)');
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      role="status"
      className={`absolute items-center ${onTab ? 'ml-2 mr-14' : 'ml-12 mr-2'}`}
      style={[styles.passThrough, { top: top + 6, left, right }]}
    >
      {toast && (
        <View className="w-full max-w-lg flex-row items-center rounded-2xl bg-bark pl-3">
          <Text variant="small" tone="card" className="flex-1" numberOfLines={2}>
            {withLabelsUnbroken(toast.message)}
          </Text>
          {toast.action && (
            <Touchable
              className="justify-center px-2"
              onPress={() => {
                dismiss();
                toast.action?.run();
              }}
            >
              <Text variant="label" tone="card" className="underline">
                {toast.action.label}
              </Text>
            </Touchable>
          )}
          <IconButton icon="close" label="Dismiss" color="card" onPress={dismiss} />
        </View>
      )}
    </View>
  );
}
