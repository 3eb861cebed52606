import { cellLabel } from '../grid/labels';
import type { Draft, Edit } from '../ops/draft';
import type { Ledger } from '../records/ledger';
import type { Burial } from '../records/types';
import { countOf } from '../text/phrases';

/** "Ida Fenwick", or "12 burials". */
export function nameBurials(burials: readonly Burial[]): string {
  const [only] = burials;
  return only && burials.length === 1 ? only.fullName : countOf(burials.length, 'burial');
}

/** Moves or places burials. `room` is what the keeper agreed to change in the plot. */
export function placeBurials(
  ledger: Ledger,
  burials: readonly Burial[],
  cellId: string,
  room: readonly Edit[] = [],
): Draft {
  const moves = burials.map(({ id }): Edit => ({ entity: 'burial', id, set: { cellId } }));
  const label = cellLabel(ledger, cellId);
  return {
    title: burials.some((burial) => burial.cellId)
      ? `Move ${nameBurials(burials)} to ${label}`
      : `Place ${nameBurials(burials)} in ${label}`,
    edits: [...room, ...moves],
  };
}
