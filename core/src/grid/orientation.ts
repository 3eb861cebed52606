/** Rows and columns count from 1 at the numbering corner; drawings count from 0 at the top left. */
import type { Section } from '../records/types';

export type Layout = Pick<Section, 'rows' | 'cols' | 'corner'>;

function countsFromRight({ corner }: Layout): boolean {
  return corner === 'top-right' || corner === 'bottom-right';
}

function countsFromBottom({ corner }: Layout): boolean {
  return corner === 'bottom-left' || corner === 'bottom-right';
}

/** How many squares lie to the left of this column. */
export function xOfCol(section: Layout, col: number): number {
  return countsFromRight(section) ? section.cols - col : col - 1;
}

/** How many squares lie above this row. */
export function yOfRow(section: Layout, row: number): number {
  return countsFromBottom(section) ? section.rows - row : row - 1;
}

export function colAtX(section: Layout, x: number): number {
  return countsFromRight(section) ? section.cols - x : x + 1;
}

export function rowAtY(section: Layout, y: number): number {
  return countsFromBottom(section) ? section.rows - y : y + 1;
}
