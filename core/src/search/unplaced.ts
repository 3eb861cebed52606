import type { Ledger } from '../records/ledger';
import type { Burial } from '../records/types';
import { inSurnameOrder } from '../reports/burialOrder';
import { compareText, naturalKey } from '../text/fold';
import { matches, queryOf, searchable } from './words';

export interface UnplacedGroup {
  /** Empty for those that have none. */
  note: string;
  burials: Burial[];
}

function describeUnplaced(ledger: Ledger): { burial: Burial; place: string; text: string }[] {
  return inSurnameOrder(ledger.unplacedBurials()).map((burial) => ({
    burial,
    place: naturalKey(burial.locationNote),
    text: searchable(`${burial.fullName} ${burial.otherNames} ${burial.locationNote}`),
  }));
}

/** Unplaced burials by location note, those with no note last. The filter matches a name or a note. */
export function unplacedGroups(ledger: Ledger, filter: string): UnplacedGroup[] {
  const query = queryOf(filter);
  const groups = new Map<string, UnplacedGroup>();
  for (const { burial, place, text } of ledger.derive(describeUnplaced, ['burial'])) {
    if (!matches(text, query)) continue;
    if (!groups.has(place)) groups.set(place, { note: place && burial.locationNote, burials: [] });
    groups.get(place)?.burials.push(burial);
  }
  return [...groups]
    .sort(([a], [b]) => Number(!a) - Number(!b) || compareText(a, b))
    .map(([, group]) => group);
}
