import type { Ledger } from '../records/ledger';
import type { Burial } from '../records/types';
import { inWalkingOrder } from '../reports/burialOrder';
import { fold } from '../text/fold';
import { matches, queryOf, searchable } from './words';

export interface UnplacedGroup {
  /** Empty for those that have none. */
  note: string;
  burials: Burial[];
}

function describeUnplaced(ledger: Ledger): { burial: Burial; place: string; text: string }[] {
  return inWalkingOrder(ledger, ledger.unplacedBurials()).map((burial) => ({
    burial,
    place: fold(burial.locationNote),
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
  const all = [...groups.values()];
  return [...all.filter(({ note }) => note), ...all.filter(({ note }) => !note)];
}
