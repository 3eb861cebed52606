import type { View } from 'react-native';

export interface DesktopInput {
  /** `x` and `y` are measured from the view's top left. */
  onWheel(wheel: { x: number; y: number; across: number; zoom: number }): void;
  /** True if the key was used. */
  onKey(key: string): boolean;
}

/** Hears the wheel and the keys until the result is called. React Native reports neither on phones. */
export function listenToDesktop(_view: View, _input: DesktopInput): () => void {
  return () => undefined;
}
