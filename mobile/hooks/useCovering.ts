import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { takeOutOfTabOrder } from '@/services/tabOrder';

/** The ref of a view whose controls are out of the keyboard's reach while its screen is covered. */
export function useCovering(): RefObject<View | null> {
  const view = useRef<View>(null);
  const focused = useIsFocused();
  useEffect(() => (focused ? undefined : takeOutOfTabOrder(view.current)), [focused]);
  return view;
}
