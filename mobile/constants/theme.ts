/** Every colour of the app. Tailwind takes its classes from here: `bg-page`, `text-ink`. */
export const COLORS = {
  page: '#F0E6D2',
  bar: '#D9C6A5',
  card: '#FFFFFF',
  tan: '#E2D1B2',
  /** Headings on white. On tan or the page, use `bark`. */
  umber: '#8B5E3C',
  bark: '#4A3725',
  ink: '#2F2F2F',
  quiet: '#6B5D4F',
  olive: '#656E55',
  moss: '#4A5D23',
  linen: '#E5D4C1',
  danger: '#A3473B',
  field: '#F7F5F2',
  edge: '#A68B5B',
  scrim: '#2F2F2F99',
  available: '#BFE0B0',
  owned: '#3F6FA8',
  occupied: '#6A6D71',
  reserved: '#F0B13C',
} as const;

export type ColorName = keyof typeof COLORS;

export const FONTS = {
  caps: 'MateSC',
  serif: 'CrimsonText',
  strong: 'CrimsonTextSemiBold',
} as const;

export const SOFT_SHADOW = '0px 2px 8px rgba(139, 94, 60, 0.16)';

/** From this width the map and the plot panel stand side by side. */
export const WIDE_SCREEN = 1024;
