import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { COLORS } from '@/constants/theme';

const CLOSEST = 8;
const STEP = 2;

export function PhotoViewer({ uri, onClose }: { uri: string; onClose(): void }): ReactElement {
  const { width, height } = useWindowDimensions();
  const { top, right } = useSafeAreaInsets();
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  const adjust = (zoom: number, across = 0, down = 0): void => {
    'worklet';
    const { scale: before, x, y } = view.get();
    const scale = clamp(before * zoom, 1, CLOSEST);
    const slack = (scale - 1) / 2;
    view.set({
      scale,
      x: clamp((x * scale) / before + across, -slack * width, slack * width),
      y: clamp((y * scale) / before + down, -slack * height, slack * height),
    });
  };
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => adjust(scaleChange)),
    Gesture.Pan().onChange(({ changeX, changeY }) => adjust(1, changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onEnd(() => adjust(view.get().scale > 1 ? 0 : STEP)),
  );
  const transformed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Headstone photo"
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.ink }}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} className="flex-1 overflow-hidden">
            <Animated.View style={[{ flex: 1, pointerEvents: 'none' }, transformed]}>
              <Image
                source={{ uri }}
                accessibilityLabel="Headstone"
                contentFit="contain"
                cachePolicy="memory"
                allowDownscaling={false}
                style={{ flex: 1 }}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <View className="absolute flex-row gap-2" style={{ top: top + 8, right: right + 8 }}>
          <IconButton
            icon="remove"
            label="Zoom out"
            className="bg-card"
            onPress={() => adjust(1 / STEP)}
          />
          <IconButton icon="add" label="Zoom in" className="bg-card" onPress={() => adjust(STEP)} />
          <IconButton icon="close" label="Close the photo" className="bg-card" onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
