import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { MapCamera } from '@/hooks/useMapCamera';

/** It has no size, so it scales about the corner that its children are measured from. */
const ANCHOR = {
  position: 'absolute',
  width: 0,
  height: 0,
  // The browser then moves the finished picture instead of painting it again.
  ...(Platform.OS === 'web' && { willChange: 'transform' }),
} as const;

interface Props {
  camera: MapCamera;
  /** The zoom that the children are drawn at. */
  drawnZoom: number;
  /** Headings follow the camera along one axis only. */
  pinned?: { x: number } | { y: number };
  children: ReactNode;
}

/**
 * Moves its children with the camera, off the JavaScript thread. The inner view takes the drawn
 * zoom out again in the same commit as the children, so a redraw never flickers.
 */
export function Layer({
  camera: { x, y, zoom },
  drawnZoom,
  pinned,
  children,
}: Props): ReactElement {
  const pinnedX = pinned && 'x' in pinned ? pinned.x : null;
  const pinnedY = pinned && 'y' in pinned ? pinned.y : null;
  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateX: pinnedX ?? Math.round(x.get()) },
      { translateY: pinnedY ?? Math.round(y.get()) },
      { scale: zoom.get() },
    ],
  }));
  return (
    <Animated.View style={[ANCHOR, moved]}>
      <View key={drawnZoom} style={[ANCHOR, { transform: [{ scale: 1 / drawnZoom }] }]}>
        {children}
      </View>
    </Animated.View>
  );
}
