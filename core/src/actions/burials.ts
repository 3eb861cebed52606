import { cellLabel } from '../grid/labels';
import { isPlotCell } from '../grid/plots';
import type { Draft, Edit } from '../ops/draft';
import type { Ledger } from '../records/ledger';
import type { Burial } from '../records/types';
import { countOf } from '../text/phrases';
import type { BurialFields } from './burialsForm';
import { choiceOf, photoEdits } from './photos';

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

/** `others` are the edits that go with it: the photo's record, and room made in the plot. */
export function addBurial(
  ledger: Ledger,
  id: string,
  fields: BurialFields,
  others: readonly Edit[] = [],
): Draft {
  const place = fields.cellId ? ` to ${cellLabel(ledger, fields.cellId)}` : ', unplaced';
  return {
    title: `Add ${fields.fullName}${place}`,
    edits: [...others, { entity: 'burial', id, set: fields }],
  };
}

export function editBurial(
  { id, fullName }: Burial,
  set: Partial<BurialFields>,
  others: readonly Edit[] = [],
): Draft {
  return {
    title: `Edit ${set.fullName ?? fullName}`,
    edits: [...others, { entity: 'burial', id, set }],
  };
}

/** For a burial that was put in the wrong plot, when the right one is not known. */
export function unplaceBurial({ id, fullName }: Burial): Draft {
  return {
    title: `Make ${fullName} unplaced`,
    edits: [{ entity: 'burial', id, set: { cellId: null } }],
  };
}

export function deleteBurial({ id, fullName }: Burial): Draft {
  return {
    title: `Delete ${fullName}`,
    edits: [{ entity: 'burial', id, set: { deletedAt: new Date().toISOString() } }],
  };
}

/** Whether the grave of a deleted burial has since gone from the map. */
export function hasLostGrave(ledger: Ledger, { cellId }: Burial): boolean {
  return cellId !== null && !isPlotCell(ledger, cellId);
}

/** A burial whose grave has gone comes back unplaced, as any save of it would. */
export function restoreBurial(ledger: Ledger, burial: Burial, room: readonly Edit[] = []): Draft {
  return {
    title: `Restore ${burial.fullName}`,
    edits: [
      ...room,
      ...photoEdits(ledger, choiceOf(ledger, burial.photoId)),
      { entity: 'burial', id: burial.id, set: { deletedAt: null } },
    ],
  };
}
