import { COLORS } from './theme';

/** Each screen draws its own header bar. */
export const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: COLORS.page } };
