/** What Recently deleted holds. */
import { LIMITS } from '../limits';
import type { Draft } from '../ops/draft';
import type { Ledger } from '../records/ledger';
import type { RecordOf, Section } from '../records/types';
import { sectionNameRefusal } from '../rules/ground';
import { compareText } from '../text/fold';

const RESTORABLE = ['section', 'owner', 'burial'] as const;
type Restorable = (typeof RESTORABLE)[number];

export type DeletedItem = { [E in Restorable]: { entity: E; record: RecordOf<E> } }[Restorable];

function findDeleted(ledger: Ledger): DeletedItem[] {
  return RESTORABLE.flatMap((entity) =>
    ledger
      .allStored(entity)
      .filter(({ deletedAt }) => deletedAt)
      .map((record) => ({ entity, record }) as DeletedItem),
  ).sort((a, b) => compareText(b.record.deletedAt ?? '', a.record.deletedAt ?? ''));
}

/** The latest first. */
export function deletedItems(ledger: Ledger): readonly DeletedItem[] {
  return ledger.derive(findDeleted, RESTORABLE);
}

/** The section's own name, or that with a number if a newer section has taken it. */
export function nameOnRestore(ledger: Ledger, section: Section): string {
  let { name } = section;
  for (let copy = 2; sectionNameRefusal(ledger, { id: section.id, name }); copy += 1) {
    const suffix = ` (${copy})`;
    name = section.name.slice(0, LIMITS.shortText - suffix.length) + suffix;
  }
  return name;
}

export function restoreSection(ledger: Ledger, section: Section): Draft {
  const name = nameOnRestore(ledger, section);
  return {
    title: `Restore the section ${name}`,
    edits: [{ entity: 'section', id: section.id, set: { name, deletedAt: null } }],
  };
}
