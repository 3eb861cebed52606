/** Every colour of the app and of the public page. */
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
