import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { COLORS } from '@/constants/theme';
import { DOUBLE_TAP_MS } from '@/hooks/useMapControls';

const CLOSING_PULL = 60;
const ENTRANCE = Platform.OS === 'web' ? undefined : SlideInDown.duration(180);
const SHEET = {
  position: 'absolute',
  left: 0,
  right: 0,
  bottom: 0,
  maxHeight: '66%',
  borderTopLeftRadius: 24,
  borderTopRightRadius: 24,
  backgroundColor: COLORS.card,
  boxShadow: `0px 0px 12px -2px ${COLORS.scrim}`,
} as const;

interface Props {
  /** Under the handle. Pulling either of them down closes the sheet. */
  header: ReactNode;
  onLayout(event: LayoutChangeEvent): void;
  onClose(): void;
  children: ReactNode;
}

/** Lies over the foot of the map, which can still be moved and tapped above it. */
export function BottomSheet({ header, onLayout, onClose, children }: Props): ReactElement {
  // The second half of a double tap on the map must not press a button that has just appeared.
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  const pull = useSharedValue(0);
  const pulled = useAnimatedStyle(() => ({ transform: [{ translateY: pull.get() }] }));
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY(10)
        .onChange(({ translationY }) => pull.set(Math.max(0, translationY)))
        .onEnd(({ translationY }) => {
          if (translationY > CLOSING_PULL) scheduleOnRN(onClose);
          else pull.set(withTiming(0));
        }),
    [pull, onClose],
  );

  return (
    <Animated.View
      entering={ENTRANCE}
      style={[SHEET, { pointerEvents: settled ? 'auto' : 'none' }, pulled]}
      onLayout={onLayout}
    >
      <View role="region" aria-label="Plot" className="shrink" onAccessibilityEscape={onClose}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <View className="mt-2 h-1.5 w-11 self-center rounded-full bg-bar" />
            {header}
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}
