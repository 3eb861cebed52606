import { formatLifespan } from '../dates/partialDate';
import { plotLabel, plotsOfOwner } from '../grid/plots';
import type { Ledger } from '../records/ledger';
import type { Burial, Owner } from '../records/types';
import { listInWords } from '../text/phrases';

export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "1841 – 1912 · North–B–2", for under a name in a list. */
export function describeBurial(ledger: Ledger, burial: Burial): string {
  const { cellId, locationNote } = burial;
  const unplaced = locationNote ? `Unplaced (${locationNote})` : 'Unplaced';
  return dotted(formatLifespan(burial), cellId ? plotLabel(ledger, cellId) : unplaced);
}

export function deedName({ deedNumber }: Owner): string {
  return deedNumber ? `Deed ${deedNumber}` : 'Deed with no number';
}

/** "Deed 41 · North–B–2 and North–B–4". */
export function describeDeed(ledger: Ledger, owner: Owner): string {
  const labels = plotsOfOwner(ledger, owner.id).map(({ label }) => label);
  return dotted(deedName(owner), listInWords(labels, 3) || 'no plots');
}
