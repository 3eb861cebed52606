import { deedIndex } from '../deeds/directory';
import { cellsOfPlot } from '../grid/plots';
import type { Ledger } from '../records/ledger';
import type { Burial, Owner } from '../records/types';
import { fold } from '../text/fold';
import { findPlots } from './places';
import { sortedIndex } from './sortedIndex';
import { closedUp, matches, queryOf, searchable } from './words';

export type Hit =
  | { kind: 'burial'; record: Burial }
  | { kind: 'deed'; record: Owner }
  /** A plot with no burial in it. */
  | { kind: 'plot'; id: string };

const burialIndex = sortedIndex('burial', (record) => {
  const { fullName, otherNames, birth, death, burialDate, cellId, locationNote } = record;
  const name = searchable(fullName);
  const surname = fold(record.surname);
  const years = ` ${birth?.year ?? ''} ${death?.year ?? ''} ${burialDate?.year ?? ''}`;
  const others = [otherNames, cellId ? '' : locationNote].filter(Boolean).map(searchable).join('');
  return {
    kind: 'burial' as const,
    record,
    sortKey: ` ${surname || name.slice(1)}\t${name}${years}`,
    text: `${name} ${surname}${closedUp(surname)}${others}${years}`,
  };
});

/** Does beforehand what the first keystroke would otherwise wait for. */
export function prepareSearch(ledger: Ledger): void {
  search(ledger, 'a');
}

/**
 * Burials in a plot that is named, then those whose surname matches, then the other matches, each
 * in order of surname; then deed holders. With nothing typed, every burial.
 */
export function search(ledger: Ledger, typed: string): readonly Hit[] {
  const query = queryOf(typed);
  if (query.starts.length === 0) return typed.trim() ? [] : burialIndex(ledger);

  const placed = new Set<Burial>();
  const byPlace = findPlots(ledger, typed).flatMap((id): Hit[] => {
    const burials = cellsOfPlot(ledger, id).flatMap((cell) => ledger.burialsInCell(cell.id));
    for (const burial of burials) placed.add(burial);
    if (burials.length === 0) return [{ kind: 'plot', id }];
    return burials.map((record) => ({ kind: 'burial', record }));
  });

  const bySurname: Hit[] = [];
  const byOther: Hit[] = [];
  for (const entry of burialIndex(ledger)) {
    if (!matches(entry.text, query) || placed.has(entry.record)) continue;
    const isSurname = query.starts.some((start) => entry.sortKey.startsWith(start));
    (isSurname ? bySurname : byOther).push(entry);
  }

  const deeds = deedIndex(ledger)
    .filter(({ text }) => matches(text, query))
    .map(({ record }): Hit => ({ kind: 'deed', record }));
  return byPlace.concat(bySurname, byOther, deeds);
}
