import type { Ledger } from '../records/ledger';
import type { Owner } from '../records/types';
import { naturalKey } from '../text/fold';

const LAST_FIGURES = /\d{1,15}(?=\D*$)/;

interface Numbers {
  byKey: Map<string, Owner[]>;
  next: string;
}

function following(deedNumber: string): string {
  return deedNumber.replace(LAST_FIGURES, (digits) =>
    String(Number(digits) + 1).padStart(digits.length, '0'),
  );
}

function surveyNumbers(ledger: Ledger): Numbers {
  const byKey = new Map<string, Owner[]>();
  const styles = new Map<string, { count: number; key: string; highest: string }>();
  for (const owner of ledger.allStored('owner')) {
    const key = naturalKey(owner.deedNumber);
    // A deleted deed that held plots may come back; one that was undone at once frees its number.
    if (!key || (owner.deletedAt && owner.releasedCellIds.length === 0)) continue;
    if (!byKey.has(key)) byKey.set(key, []);
    byKey.get(key)?.push(owner);
    if (!LAST_FIGURES.test(owner.deedNumber)) continue;
    const shape = key.replace(/\d+/g, '#');
    const style = styles.get(shape) ?? { count: 0, key: '', highest: '' };
    const highest = key > style.key ? { key, highest: owner.deedNumber } : style;
    styles.set(shape, { ...highest, count: style.count + 1 });
  }
  const [usual] = [...styles.values()].sort((a, b) => b.count - a.count);
  return { byKey, next: usual ? following(usual.highest) : '1' };
}

/** One after the highest, in the style that most deeds have: "41" → "42", "2024-009" → "2024-010". */
export function nextDeedNumber(ledger: Ledger): string {
  return ledger.derive(surveyNumbers, ['owner']).next;
}

/** Another deed with this number. */
export function deedNumbered(
  ledger: Ledger,
  deedNumber: string,
  exceptId?: string,
): Owner | undefined {
  return ledger
    .derive(surveyNumbers, ['owner'])
    .byKey.get(naturalKey(deedNumber))
    ?.find(({ id, deletedAt }) => id !== exceptId && !deletedAt);
}
