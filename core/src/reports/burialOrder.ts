import type { PartialDate } from '../dates/partialDate';
import { plotIdOf } from '../grid/plots';
import { squareOf } from '../ids';
import type { Ledger } from '../records/ledger';
import type { Burial, Section } from '../records/types';
import { compareText, fold, naturalKey } from '../text/fold';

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

interface Ranked {
  burial: Burial;
  rank: number;
  text: string;
}

function byRankThenText(a: Ranked, b: Ranked): number {
  return a.rank - b.rank || compareText(a.text, b.text) || earlierFirst(a.burial, b.burial);
}

/** The tab sorts before a space, so every Lee comes before a Lee Smith. */
function nameKey({ surname, fullName }: Burial): string {
  return `${fold(surname) || fold(fullName)}\t${fold(fullName)}`;
}

function namesWithin(burials: readonly Burial[], rankOf: (burial: Burial) => number): Burial[] {
  return burials
    .map((burial) => ({ burial, rank: rankOf(burial), text: nameKey(burial) }))
    .sort(byRankThenText)
    .map(({ burial }) => burial);
}

export function inSurnameOrder(burials: readonly Burial[]): Burial[] {
  return namesWithin(burials, () => 0);
}

export function inDateOrder(burials: readonly Burial[]): Burial[] {
  return namesWithin(burials, dateRank);
}

/** A burial, and the plot that it lies in. */
export interface Stop {
  burial: Burial;
  plotId: string | null;
}

/** The burials of one section, or those that are unplaced. */
export interface Walk {
  section: Section | undefined;
  /** In walking order. Sorted when asked for, so that only one section is worked on at a time. */
  stops(): Stop[];
}

/** Row by row, a joined plot's graves together. */
function alongTheRows(ledger: Ledger, sectionId: string): Stop[] {
  // Looking for each grave among all the cemetery's cells takes longer than its line of a CSV.
  const joined = new Set(
    ledger.cellsOfSection(sectionId).flatMap((cell) => (cell.groupId ? cell.id : [])),
  );
  return ledger
    .burialsInSection(sectionId)
    .map((burial): Stop & Ranked => {
      const { cellId, locationNote } = burial;
      if (!cellId) return { burial, plotId: null, rank: 0, text: naturalKey(locationNote) };
      const plotId = joined.has(cellId) ? plotIdOf(ledger, cellId) : cellId;
      return { burial, plotId, rank: squareOf(plotId) * 2 ** 16 + squareOf(cellId), text: '' };
    })
    .sort(byRankThenText);
}

/** Every burial: the sections in the keeper's order, then any that are gone, then the unplaced. */
export function walksOf(ledger: Ledger): Walk[] {
  const places = new Set([...ledger.sections.map(({ id }) => id), ...ledger.burialPlaces().sort()]);
  return Array.from(places, (place) => ({
    section: ledger.stored('section', place),
    stops: () => alongTheRows(ledger, place),
  }));
}

export function inWalkingOrder(ledger: Ledger, burials: readonly Burial[]): Burial[] {
  const wanted = new Set(burials);
  return walksOf(ledger)
    .flatMap((walk) => walk.stops())
    .map(({ burial }) => burial)
    .filter((burial) => wanted.has(burial));
}
