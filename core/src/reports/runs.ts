import { colLabel, labelAt } from '../grid/labels';
import type { CellPosition } from '../ids';
import type { Section } from '../records/types';

type Square = Pick<CellPosition, 'row' | 'col'>;

/** Neighbours in a row as one label, "North–3–4 to 9". The squares must be in walking order. */
export function runLabels(section: Section, squares: readonly Square[]): string[] {
  const runs: { row: number; first: number; last: number }[] = [];
  for (const { row, col } of squares) {
    const run = runs.at(-1);
    if (run?.row === row && run.last === col - 1) run.last = col;
    else runs.push({ row, first: col, last: col });
  }
  return runs.map(
    ({ row, first, last }) =>
      labelAt(section, row, first) + (last > first ? ` to ${colLabel(section, last)}` : ''),
  );
}
