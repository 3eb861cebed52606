import type { View } from 'react-native';

/**
 * Keeps the Tab key out of a covered screen, and gives the function that lets it in again. Hiding
 * the screen or making it inert would cost a fresh paint of all of it when it comes back.
 */
export function takeOutOfTabOrder(view: View | null): (() => void) | undefined {
  const screen = view as unknown as HTMLElement | null;
  const stops = Array.from(screen?.querySelectorAll<HTMLElement>('[tabindex="0"], input') ?? []);
  for (const stop of stops) stop.tabIndex = -1;
  return () => {
    for (const stop of stops) stop.tabIndex = 0;
  };
}
