import { listCells } from '../grid/labels';
import { holdsRecords, isWithin } from '../grid/plots';
import type { Ledger } from '../records/ledger';
import type { Cell, Section } from '../records/types';
import { refuse, type Refusal } from './refusal';

/** Why these cells can't become a path, a tree or unusable ground, or null. */
export function markRefusal(ledger: Ledger, cellIds: readonly string[]): Refusal | null {
  const held = cellIds.filter((id) => holdsRecords(ledger, id));
  if (held.length > 0) {
    return refuse(
      `There are records in ${listCells(ledger, held)}, so that ground must stay a plot.`,
    );
  }
  const joined = cellIds.filter((id) => ledger.cell(id).groupId);
  return joined.length > 0 ? refuse(`Unjoin ${listCells(ledger, joined)} first.`) : null;
}

function usedCellIds(ledger: Ledger, sectionId: string): string[] {
  return ledger.burialsInSection(sectionId).flatMap((burial) => burial.cellId ?? []);
}

export function shrinkRefusal(
  ledger: Ledger,
  size: Pick<Section, 'id' | 'rows' | 'cols'>,
): Refusal | null {
  const touched = ledger.cellsOfSection(size.id).map((cell) => cell.id);
  const cut = [...touched, ...usedCellIds(ledger, size.id)].filter((id) => !isWithin(size, id));
  const held = cut.filter((id) => holdsRecords(ledger, id));
  if (held.length > 0) {
    return refuse(`That size would remove ${listCells(ledger, held)}, where there are records.`);
  }
  const joined = cut.filter((id) => ledger.cell(id).groupId);
  if (joined.length === 0) return null;
  return refuse(
    `That size would cut the joined plot at ${listCells(ledger, joined)}. Unjoin it first.`,
  );
}

export function sectionDeletionRefusal(ledger: Ledger, sectionId: string): Refusal | null {
  const used = usedCellIds(ledger, sectionId);
  if (used.length === 0) return null;
  return refuse(
    `This section can’t be deleted while there are burials in ${listCells(ledger, used)}.`,
  );
}

export function sectionNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export function sectionNameRefusal(
  ledger: Ledger,
  { id, name }: Pick<Section, 'id' | 'name'>,
): Refusal | null {
  const key = sectionNameKey(name);
  const other = ledger.sections.find(
    (section) => section.id !== id && sectionNameKey(section.name) === key,
  );
  return other ? refuse(`There is already a section named “${other.name}”.`) : null;
}

export function soldOrReservedCells(ledger: Ledger, sectionId: string): Cell[] {
  return ledger.cellsOfSection(sectionId).filter((cell) => cell.ownerId || cell.reserved);
}

/**
 * A checksum of a section's sales and reservations, 0 when it has none. A deletion carries it, so
 * that the server can tell whether the keeper was shown everything that the section holds.
 */
export function holdingsChecksum(ledger: Ledger, sectionId: string): number {
  let sum = 0;
  for (const { id, ownerId, reserved } of soldOrReservedCells(ledger, sectionId)) {
    let hash = 0;
    for (const letter of `${id}${ownerId}${reserved}`)
      hash = Math.imul(hash ^ letter.charCodeAt(0), 16_777_619);
    sum = (sum + hash) | 0;
  }
  return sum;
}
