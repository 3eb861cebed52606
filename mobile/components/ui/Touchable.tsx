import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped: large enough for a thumb, and showing that it was. */
export function Touchable({
  className = '',
  role = 'button',
  ...props
}: PressableProps): ReactElement {
  const feedback = props.disabled ? 'opacity-50' : 'web:hover:brightness-95 active:opacity-70';
  return (
    <Pressable role={role} className={`min-h-11 min-w-11 ${feedback} ${className}`} {...props} />
  );
}
