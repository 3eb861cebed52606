import { formatLifespan } from '../dates/partialDate';
import { plotLabel } from '../grid/plots';
import type { Ledger } from '../records/ledger';
import type { Burial } from '../records/types';

export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "1841 – 1912 · North–B–2", for under a name in a list. */
export function describeBurial(ledger: Ledger, burial: Burial): string {
  const { cellId, locationNote } = burial;
  const unplaced = locationNote ? `Unplaced (${locationNote})` : 'Unplaced';
  return dotted(formatLifespan(burial), cellId ? plotLabel(ledger, cellId) : unplaced);
}
