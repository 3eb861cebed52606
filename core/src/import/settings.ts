import { LIMITS } from '../limits';
import type { Ledger } from '../records/ledger';
import { guessColumns } from './columns';
import type { ImportPlan } from './plan';
import { findNumericOrder } from './readDates';
import type { ImportSettings } from './readRows';
import { NAME_ROLES, type ColumnRole } from './roles';
import type { Sheet } from './sheet';

/** For a file with rows and plots but no sections. */
export function defaultSection({ sections }: Ledger): string {
  return (sections.length === 1 && sections[0]?.name) || 'Main';
}

/** What the wizard starts from, with month first where it would ask. */
export function guessSettings(ledger: Ledger, sheet: Sheet): ImportSettings {
  const roles = guessColumns(sheet);
  const order = findNumericOrder(sheet, roles).order ?? 'month-first';
  return { roles, order, section: defaultSection(ledger) };
}

/** Why the import can't go on with these columns, or null. */
export function columnsFault(roles: readonly ColumnRole[]): string | null {
  if (roles.some((role) => NAME_ROLES.includes(role))) return null;
  return 'No column gives the name. Choose which one does, or head it “Name” in the spreadsheet.';
}

/** Why this plan can't be saved, or null. */
export function planFault(ledger: Ledger, { sections }: ImportPlan): string | null {
  const total = ledger.sections.length + sections.filter(({ from }) => !from).length;
  if (total <= LIMITS.sections) return null;
  return `That would make ${total} sections, and the most is ${LIMITS.sections}. Check which column gives the section.`;
}
