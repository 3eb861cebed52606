import type { Ledger } from '../records/ledger';
import { countOf } from '../text/phrases';

/** Unplaced burials may lie in plots that look free, so whoever sells a plot must be told. */
export function unplacedWarning(ledger: Ledger): string | null {
  const count = ledger.unplacedBurials().length;
  if (count === 0) return null;
  return `${countOf(count, 'burial is', 'burials are')} unplaced, and may lie in plots shown as available.`;
}
