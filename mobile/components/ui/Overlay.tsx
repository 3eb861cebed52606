import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';

interface Props {
  title: string;
  visible?: boolean;
  /** Fills the height, for a list. */
  tall?: boolean;
  onClose(): void;
  /** Called on iOS once it has left the screen. */
  onGone?(): void;
  children: ReactNode;
}

/** A card over the screen. iOS shows one at a time, so close one before opening the next. */
export function Overlay({
  title,
  visible = true,
  tall,
  onClose,
  onGone,
  children,
}: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onGone}
      supportedOrientations={['portrait', 'landscape']}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
        <View
          className="flex-1 items-center justify-center px-4"
          style={{ paddingTop: top + 16, paddingBottom: bottom + 16 }}
        >
          <View
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View
            className={`max-h-full w-full max-w-lg gap-3 rounded-2xl bg-card p-4 ${tall ? 'flex-1' : ''}`}
          >
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
