/** Deeds in order of surname, with one person's together. */
import type { Ledger } from '../records/ledger';
import type { Owner } from '../records/types';
import { findPlots } from '../search/places';
import { sortedIndex } from '../search/sortedIndex';
import { closedUp, matches, queryOf, searchable } from '../search/words';
import { cellsOfPlot } from '../grid/plots';
import { fold, naturalKey } from '../text/fold';
import { surnameOf } from '../text/surname';

interface IndexedDeed {
  record: Owner;
  /** The same for "Edwin Whitlock" and "WHITLOCK, Edwin". */
  person: string;
  sortKey: string;
  text: string;
}

export const deedIndex = sortedIndex('owner', (record): IndexedDeed => {
  const surname = fold(surnameOf(record.name));
  const rest = ` ${fold(record.name)} `.replace(` ${surname} `, ' ').trim();
  const person = `${surname}\t${rest}`;
  return {
    record,
    person,
    sortKey: `${person}\t${naturalKey(record.deedNumber)}`,
    text: searchable(`${record.name} ${record.deedNumber}`) + closedUp(surname),
  };
});

/** A line of the Owners list. */
export interface DirectoryLine {
  deed: Owner;
  /** Whether it opens, and whether it closes, the run of this person's deeds. */
  first: boolean;
  last: boolean;
}

/** The filter matches a name, a deed number or a plot. */
export function ownerDirectory(ledger: Ledger, filter: string): DirectoryLine[] {
  const query = queryOf(filter);
  const holders = new Set(
    findPlots(ledger, filter).flatMap((id) => cellsOfPlot(ledger, id).map((cell) => cell.ownerId)),
  );
  const shown = deedIndex(ledger).filter(
    ({ record, text }) => matches(text, query) || holders.has(record.id),
  );
  return shown.map(({ record, person }, index) => ({
    deed: record,
    first: shown[index - 1]?.person !== person,
    last: shown[index + 1]?.person !== person,
  }));
}
