import type { View } from 'react-native';

/** A phone's stack takes a covered screen out of reach by itself. */
export function takeOutOfTabOrder(_view: View | null): (() => void) | undefined {
  return undefined;
}
