import type { PartialDate } from '../dates/partialDate';
import { plotIdOf } from '../grid/plots';
import { sectionIdOf, squareOf } from '../ids';
import type { Ledger } from '../records/ledger';
import { isDeleted } from '../records/recordSet';
import type { Burial, Section } from '../records/types';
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

/** The burials of one section, or those that are unplaced. */
export interface Walk {
  section: Section | undefined;
  /** In walking order. Sorted when asked for, so that only one section is worked on at a time. */
  burials(): Burial[];
}

/** Row by row, a joined plot's graves together. */
function alongTheRows(ledger: Ledger, burials: readonly Burial[]): Burial[] {
  const rankOf = ({ cellId }: Burial): number =>
    cellId ? squareOf(plotIdOf(ledger, cellId)) * 2 ** 16 + squareOf(cellId) : 0;
  // Padding the numbers puts "Lot 9" before "Lot 10".
  const noteOf = ({ cellId, locationNote }: Burial): string =>
    cellId ? '' : fold(locationNote).replace(/\d+/g, (digits) => digits.padStart(9, '0'));
  return sortedBy(burials, rankOf, noteOf);
}

/** The sections in the keeper's order, then the unplaced. */
export function walksOf(ledger: Ledger, burials: readonly Burial[]): Walk[] {
  const sections = [...ledger.sections, ...ledger.allStored('section').filter(isDeleted)];
  const groups = new Map<string, Burial[]>(sections.map(({ id }) => [id, []]));
  const unplaced: Burial[] = [];
  for (const burial of burials) {
    const sectionId = burial.cellId ? sectionIdOf(burial.cellId) : '';
    (groups.get(sectionId) ?? unplaced).push(burial);
  }
  return [...groups, ['', unplaced] as const].map(([sectionId, group]) => ({
    section: ledger.stored('section', sectionId),
    burials: () => alongTheRows(ledger, group),
  }));
}

export function inWalkingOrder(ledger: Ledger, burials: readonly Burial[]): Burial[] {
  return walksOf(ledger, burials).flatMap((walk) => walk.burials());
}
