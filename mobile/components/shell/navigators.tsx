import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { COLORS } from '@/constants/theme';
import { Coverable } from './Coverable';

export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return <Coverable>{children}</Coverable>;
}

export const STACK_PROPS = {
  screenLayout,
  screenOptions: {
    // Each screen draws its own header bar.
    headerShown: false,
    contentStyle: { backgroundColor: COLORS.page },
    // Under a card the web takes a screen out of the layout. FlashList then measures each of its
    // lines as nothing, and draws them all.
    presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
  },
} as const;
