import { formatLifespan } from '../dates/partialDate';
import { plotLabel, plotsOfOwner } from '../grid/plots';
import type { Ledger } from '../records/ledger';
import type { Burial, Owner } from '../records/types';
import { countOf, dotted, listInWords } from '../text/phrases';
import type { Hit } from './search';

/** The label of a burial's plot, or what is known of its place. */
export function placeOf(ledger: Ledger, { cellId, locationNote }: Burial): string {
  if (cellId) return plotLabel(ledger, cellId);
  return locationNote ? `Unplaced (${locationNote})` : 'Unplaced';
}

/** "1841 – 1912 · North–B–2". */
export function describeBurial(ledger: Ledger, burial: Burial): string {
  return dotted(formatLifespan(burial), placeOf(ledger, burial));
}

export function deedName({ deedNumber }: Owner): string {
  return deedNumber ? `Deed ${deedNumber}` : 'Deed with no number';
}

export function plotsHeld(ledger: Ledger, owner: Owner): string {
  const labels = plotsOfOwner(ledger, owner.id).map(({ label }) => label);
  return listInWords(labels, 2) || 'No plots';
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
