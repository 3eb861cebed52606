import { LIMITS } from '../limits';
import type { Ledger } from '../records/ledger';
import type { Burial } from '../records/types';
import { countOf } from '../text/phrases';
import { filingDate } from './burialOrder';

/** Which burials a register lists. Null leaves a bound open. */
export interface RegisterScope {
  sectionId: string | null;
  fromYear: number | null;
  toYear: number | null;
  veteransOnly: boolean;
}

export interface Selection {
  burials: Burial[];
  /** A sentence for each kind of burial that might belong in the register but can't be told to. */
  omissions: string[];
}

export interface YearSpanReading {
  fromYear: number | null;
  toYear: number | null;
  faults: { from?: string; to?: string };
}

/** Reads the two year fields. An empty one leaves that end open. */
export function readYearSpan(from: string, to: string): YearSpanReading {
  const faults: YearSpanReading['faults'] = {};
  const read = (end: 'from' | 'to', text: string): number | null => {
    if (/^\d{4}$/.test(text) && Number(text) >= LIMITS.earliestYear) return Number(text);
    if (text) faults[end] = `Enter a year of four digits, ${LIMITS.earliestYear} or later.`;
    return null;
  };
  const fromYear = read('from', from.trim());
  const toYear = read('to', to.trim());
  if (fromYear && toYear && toYear < fromYear) {
    faults.to = 'The last year can’t come before the first.';
  }
  return { fromYear, toYear, faults };
}

function leftOut(count: number, kind: string, reason: string): string[] {
  if (count === 0) return [];
  return [`${countOf(count, `${kind} burial`)} ${count === 1 ? 'is' : 'are'} left out, ${reason}.`];
}

export function selectBurials(ledger: Ledger, scope: RegisterScope): Selection {
  const { sectionId, fromYear, toYear, veteransOnly } = scope;
  const hasSpan = fromYear !== null || toYear !== null;
  const isWanted = (burial: Burial): boolean => burial.veteran || !veteransOnly;
  const isInSpan = (burial: Burial): boolean => {
    const year = filingDate(burial)?.year;
    return year ? year >= (fromYear ?? 0) && year <= (toYear ?? Infinity) : !hasSpan;
  };
  const here = sectionId ? ledger.burialsInSection(sectionId) : ledger.allLive('burial');
  const wanted = here.filter(isWanted);
  const undated = hasSpan ? wanted.filter((burial) => !filingDate(burial)) : [];
  const unplaced = sectionId ? ledger.unplacedBurials().filter(isWanted).filter(isInSpan) : [];
  return {
    burials: wanted.filter(isInSpan),
    omissions: [
      ...leftOut(undated.length, 'undated', 'having no date of burial or death'),
      ...leftOut(unplaced.length, 'unplaced', 'and may lie in this section'),
    ],
  };
}

function describeYears({ fromYear, toYear }: RegisterScope): string {
  if (fromYear === null) return toYear === null ? 'all years' : `up to ${toYear}`;
  if (toYear === null) return `${fromYear} onward`;
  return fromYear === toYear ? String(fromYear) : `${fromYear} to ${toYear}`;
}

/** "Section North, 1900 to 1950, veterans only". */
export function describeScope(ledger: Ledger, scope: RegisterScope): string {
  const section = scope.sectionId ? ledger.stored('section', scope.sectionId) : undefined;
  const ground = section ? `Section ${section.name}` : 'The whole cemetery';
  return `${ground}, ${describeYears(scope)}${scope.veteransOnly ? ', veterans only' : ''}`;
}
