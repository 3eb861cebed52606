/** SVG path data in world units. Everything is wound clockwise, so overlapping shapes merge. */
import type { Ground } from '@cemetery/core/grid/survey';
import type { ColorName } from '@/constants/theme';
import type { Size } from './camera';

export function rectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function rounded(x: number, y: number, width: number, height: number, r: number): string {
  const across = width - 2 * r;
  const down = height - 2 * r;
  const arc = `a${r} ${r} 0 0 1`;
  return `M${x + r} ${y}h${across}${arc} ${r} ${r}v${down}${arc} ${-r} ${r}h${-across}${arc} ${-r} ${-r}v${-down}${arc} ${r} ${-r}z`;
}

/** Diagonal strokes over a box, to follow a move to its top left corner. */
export function hatching({ width, height }: Size, spacing: number): string {
  let path = '';
  let [penX, penY] = [0, 0];
  for (let sum = spacing; sum < width + height - spacing / 2; sum += spacing) {
    const [startX, startY] = [Math.min(sum, width), Math.max(0, sum - width)];
    const length = Math.min(startX, height - startY);
    path += `m${startX - penX} ${startY - penY}l${-length} ${length}`;
    [penX, penY] = [startX - length, startY + length];
  }
  return path;
}

interface Look {
  fill: ColorName;
  ink: ColorName;
  /** About 14 units high, to follow a move to its centre. */
  symbol?: string;
  hatched?: boolean;
}

export const LOOKS: Record<Ground, Look> = {
  available: { fill: 'available', ink: 'ink' },
  // A deed.
  owned: {
    fill: 'owned',
    ink: 'card',
    symbol: 'm-5 -6.5h5v5h5v8h-10zm6.2 0l3.8 3.8h-3.8zm-4 7v1.2h5.6v-1.2zm0 2.6v1.2h5.6v-1.2z',
  },
  // A headstone.
  occupied: { fill: 'occupied', ink: 'card', symbol: 'm-5 6.5v-8a5 5 0 0 1 10 0v8z' },
  // A bookmark.
  reserved: { fill: 'reserved', ink: 'ink', symbol: 'm-4.5 -6.5h9v13l-4.5 -4l-4.5 4z' },
  path: { fill: 'field', ink: 'moss', hatched: true },
  tree: {
    fill: 'field',
    ink: 'moss',
    hatched: true,
    symbol: 'm-1.5 11v-6h-3.5a5 5 0 0 1 -1 -9.9a6 6 0 0 1 12 0a5 5 0 0 1 -1 9.9h-3.5v6z',
  },
  unusable: {
    fill: 'field',
    ink: 'moss',
    hatched: true,
    symbol: 'm0 -1.5l5 -5l1.5 1.5l-5 5l5 5l-1.5 1.5l-5 -5l-5 5l-1.5 -1.5l5 -5l-5 -5l1.5 -1.5z',
  },
};

/** A disc and the tick on it, each to follow a move to its centre. */
export const TICK = {
  disc: 'm-8 0a8 8 0 0 1 16 0a8 8 0 0 1 -16 0z',
  mark: 'm-4.8 .4l1.5 -1.5l2 2l4.4 -4.6l1.5 1.5l-5.9 6.1z',
};
