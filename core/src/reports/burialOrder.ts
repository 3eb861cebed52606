import type { PartialDate } from '../dates/partialDate';
import { plotIdOf } from '../grid/plots';
import { positionOf } from '../ids';
import type { Ledger } from '../records/ledger';
import type { Burial } from '../records/types';
import { compareText, fold } from '../text/fold';

/** The date that a burial is filed under. */
export function filingDate(burial: Burial): PartialDate | null {
  return burial.burialDate ?? burial.death;
}

const UNDATED = 99_999_999;

/** A year alone comes before that year's months, and no date comes last. */
function dateRank(burial: Burial): number {
  const date = filingDate(burial);
  return date ? date.year * 10_000 + (date.month ?? 0) * 100 + (date.day ?? 0) : UNDATED;
}

/** Ends with the id, so that every phone prints the same order. */
function earlierFirst(a: Burial, b: Burial): number {
  return dateRank(a) - dateRank(b) || compareText(a.id, b.id);
}

function sortedBy(
  burials: readonly Burial[],
  rankOf: (burial: Burial) => number,
  textOf: (burial: Burial) => string,
): Burial[] {
  return burials
    .map((burial) => ({ burial, rank: rankOf(burial), text: textOf(burial) }))
    .sort(
      (a, b) => a.rank - b.rank || compareText(a.text, b.text) || earlierFirst(a.burial, b.burial),
    )
    .map(({ burial }) => burial);
}

/** The tab sorts before a space, so every Lee comes before a Lee Smith. */
function nameKey({ surname, fullName }: Burial): string {
  return `${fold(surname) || fold(fullName)}\t${fold(fullName)}`;
}

export function inSurnameOrder(burials: readonly Burial[]): Burial[] {
  return sortedBy(burials, () => 0, nameKey);
}

export function inDateOrder(burials: readonly Burial[]): Burial[] {
  return sortedBy(burials, dateRank, nameKey);
}

const SQUARES = 2 ** 16;

/** Section by section and row by row, a joined plot's graves together; then the unplaced. */
export function inWalkingOrder(ledger: Ledger, burials: readonly Burial[]): Burial[] {
  const sectionRanks = new Map(ledger.sections.map(({ id }, rank) => [id, rank]));
  const rankOf = ({ cellId }: Burial): number => {
    if (!cellId) return Number.MAX_SAFE_INTEGER;
    const grave = positionOf(cellId);
    const plotId = plotIdOf(ledger, cellId);
    const plot = plotId === cellId ? grave : positionOf(plotId);
    const section = sectionRanks.get(grave.sectionId) ?? sectionRanks.size;
    return (section * SQUARES + plot.row * 256 + plot.col) * SQUARES + grave.row * 256 + grave.col;
  };
  // Padding the numbers puts "Lot 9" before "Lot 10".
  const noteOf = ({ cellId, locationNote }: Burial): string =>
    cellId ? '' : fold(locationNote).replace(/\d+/g, (digits) => digits.padStart(9, '0'));
  return sortedBy(burials, rankOf, noteOf);
}
