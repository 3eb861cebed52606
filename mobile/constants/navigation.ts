import { Platform } from 'react-native';
import { COLORS } from './theme';

/** Each screen draws its own header bar. */
export const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: COLORS.page } };

/** The web's stack takes a covered screen out of the page, and laying the map out again would slow each save. */
export const OVER_THE_MAP =
  Platform.OS === 'web' ? ({ presentation: 'transparentModal' } as const) : {};
