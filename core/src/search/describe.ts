import { formatLifespan } from '../dates/partialDate';
import { plotLabel, plotsOfOwner } from '../grid/plots';
import type { Ledger } from '../records/ledger';
import type { Burial, Owner } from '../records/types';
import { countOf, listInWords } from '../text/phrases';
import type { Hit } from './search';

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

/** "12 burials · 3 deeds". */
export function summarise(hits: readonly Hit[]): string {
  const counts = { burial: 0, deed: 0, plot: 0 };
  for (const { kind } of hits) counts[kind] += 1;
  return dotted(
    counts.burial > 0 ? countOf(counts.burial, 'burial') : 'No burials found',
    counts.plot > 0 && countOf(counts.plot, 'empty plot'),
    counts.deed > 0 && countOf(counts.deed, 'deed'),
  );
}
