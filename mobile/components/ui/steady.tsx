import { memo, type ComponentType, type ReactElement } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';
import { useLatest } from '@/hooks/useLatest';

/** A control that a new `onPress` alone doesn't redraw. Screens make theirs afresh each time. */
export function steady<Props extends Pick<PressableProps, 'onPress'>>(
  Control: ComponentType<Props>,
): (props: Props) => ReactElement {
  const Memoized = memo(Control) as unknown as ComponentType<Props>;
  return function Steady(props) {
    const onPress = useLatest((event: GestureResponderEvent) => props.onPress?.(event));
    return <Memoized {...props} onPress={onPress} />;
  };
}
