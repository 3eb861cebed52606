import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/lib/map/camera';

/** A view's size, and its `onLayout`. A screen out of sight measures as nothing, which is ignored. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const measure = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { width, height } = layout;
    if (width === 0) return;
    setSize((before) =>
      before?.width === width && before.height === height ? before : { width, height },
    );
  }, []);
  return [size, measure];
}
