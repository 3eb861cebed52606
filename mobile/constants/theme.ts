/** Tailwind takes its classes from here: `bg-page`, `text-ink`. */
export { COLORS, type ColorName } from '@cemetery/core/colors';

export const FONTS = {
  caps: 'MateSC',
  serif: 'CrimsonText',
  strong: 'CrimsonTextSemiBold',
} as const;

export const SOFT_SHADOW = '0px 2px 8px rgba(139, 94, 60, 0.16)';

/** From this width the map and the plot panel stand side by side. */
export const WIDE_SCREEN = 1024;
