/** Finds the burial that a new one is likely to repeat. */
import type { LifeDates, PartialDate } from '../dates/partialDate';
import { cellsOfPlot } from '../grid/plots';
import { isStandIn } from '../import/readName';
import type { Ledger } from '../records/ledger';
import type { Burial } from '../records/types';
import { fold } from '../text/fold';
import type { BurialFields } from './burialsForm';

/** How far off a date marked "about" may be. */
const ABOUT_YEARS = 2;

function disagree(a: PartialDate | null, b: PartialDate | null): boolean {
  if (!a || !b) return false;
  return Math.abs(a.year - b.year) > (a.about || b.about ? ABOUT_YEARS : 0);
}

function lastDate({ death, burialDate }: LifeDates): PartialDate | null {
  return death ?? burialDate;
}

/** "Ida Fenwick" is within "Fenwick, Ida May", and so is "Ida M. Fenwick". */
function isWithin(shorter: string[], longer: string[]): boolean {
  return (
    shorter.filter((word) => word.length > 1).length >= Math.min(2, longer.length) &&
    shorter.every((word) =>
      longer.some((other) => other === word || (word.length === 1 && other.startsWith(word))),
    )
  );
}

export function likelyTwin(ledger: Ledger, entered: BurialFields): Burial | undefined {
  if (isStandIn(entered.fullName)) return undefined;
  const words = fold(entered.fullName).split(' ');
  const lowerName = entered.fullName.toLowerCase();
  const last = lastDate(entered);
  const graves = new Set(
    entered.cellId ? cellsOfPlot(ledger, entered.cellId).map(({ id }) => id) : [],
  );

  return ledger.allStored('burial').find((burial) => {
    const otherLast = lastDate(burial);
    if (burial.deletedAt || disagree(last, otherLast) || disagree(entered.birth, burial.birth))
      return false;
    if (burial.fullName.toLowerCase() === lowerName) return true;
    // A name that is only alike needs the year or the plot to bear it out.
    if (!(last && otherLast) && !(burial.cellId && graves.has(burial.cellId))) return false;
    const others = fold(burial.fullName).split(' ');
    return isWithin(words, others) || isWithin(others, words);
  });
}
