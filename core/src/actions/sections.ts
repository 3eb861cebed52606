import { labelAt, type Numbering } from '../grid/labels';
import { holdsRecords } from '../grid/plots';
import { positionOf } from '../ids';
import type { Draft, Edit } from '../ops/draft';
import type { Ledger } from '../records/ledger';
import { deedTitle } from '../records/names';
import type { FieldsOf, Section } from '../records/types';
import { soldOrReservedCells } from '../rules/ground';
import { countOf, listInWords } from '../text/phrases';

export type SectionFields = Omit<FieldsOf<'section'>, 'sortOrder' | 'deletedAt'>;

export function addSection(ledger: Ledger, id: string, fields: SectionFields): Draft {
  const sortOrder = (ledger.sections.at(-1)?.sortOrder ?? -1) + 1;
  return {
    title: `Add section ${fields.name}`,
    edits: [{ entity: 'section', id, set: { ...fields, sortOrder } }],
  };
}

/** `place` moves it in the order of sections, where 0 is first. */
export function editSection(
  ledger: Ledger,
  section: Section,
  changed: Partial<SectionFields>,
  place?: number,
): Draft {
  const edits: Edit[] = [{ entity: 'section', id: section.id, set: changed }];
  if (place !== undefined) {
    const order = ledger.sections.filter(({ id }) => id !== section.id);
    order.splice(place, 0, section);
    order.forEach(({ id }, sortOrder) => edits.push({ entity: 'section', id, set: { sortOrder } }));
  }
  return { title: `Edit section ${changed.name ?? section.name}`, edits };
}

export function deleteSection({ id, name }: Section): Draft {
  return {
    title: `Delete section ${name}`,
    edits: [{ entity: 'section', id, set: { deletedAt: new Date().toISOString() } }],
  };
}

/** What a keeper should know before deleting a section that has no burials. */
export function deletionWarning(ledger: Ledger, section: Section): string {
  const held = soldOrReservedCells(ledger, section.id);
  const deeds = [...new Set(held.flatMap((cell) => cell.ownerId ?? []))].map((id) =>
    deedTitle(ledger.stored('owner', id)),
  );
  const reserved = held.filter((cell) => cell.reserved).length;
  return [
    deeds.length > 0 && `Plots in it are sold to ${listInWords(deeds, 20)}.`,
    reserved > 0 && `It has ${countOf(reserved, 'reserved grave')}.`,
    'You can bring it back from Recently deleted.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** What new numbering does to a plot with records, by example; null if it touches none. */
export function renumberingWarning(
  ledger: Ledger,
  section: Section,
  next: Numbering & Pick<Section, 'corner'>,
): string | null {
  const example =
    ledger.burialsInSection(section.id)[0]?.cellId ??
    ledger.cellsOfSection(section.id).find(({ id }) => holdsRecords(ledger, id))?.id;
  if (!example) return null;
  const { row, col } = positionOf(example);
  const before = labelAt({ ...section, name: next.name }, row, col);
  const after = labelAt(next, row, col);
  const effects = [
    before !== after &&
      `${before} will become ${after}, and the other plots likewise. Deeds already printed keep the old labels.`,
    next.corner !== section.corner &&
      `The map will be mirrored: ${after} keeps its records, and is counted from the ${next.corner.replace('-', ' ')} corner instead of the ${section.corner.replace('-', ' ')}.`,
  ];
  return effects.filter(Boolean).join(' ') || null;
}
