/** Decides which rows repeat someone who is already recorded, or who is further up the file. */
import { encodeDate, type LifeDates } from '../dates/partialDate';
import type { Ledger } from '../records/ledger';
import type { Burial } from '../records/types';
import { oneLine } from '../text/phrases';
import { DatesSeen } from './datesSeen';
import { inSpokenOrder, isStandIn } from './readName';

export type Candidate = Pick<Burial, 'fullName' | 'cellId' | 'locationNote' | keyof LifeDates>;

const DATE_FIELDS = ['birth', 'death', 'burialDate'] as const;

function nameKey({ fullName }: Candidate): string {
  return inSpokenOrder(oneLine(fullName)).normalize('NFC').replaceAll('’', "'").toLowerCase();
}

/** A burial that was placed after an earlier import is still known by its location note. */
function undatedKeys(burial: Candidate): string[] {
  const dates = DATE_FIELDS.map((field) => burial[field] && encodeDate(burial[field]));
  const { cellId, locationNote } = burial;
  const places = cellId ? [cellId, locationNote].filter(Boolean) : [locationNote];
  return places.map((place) => [nameKey(burial), ...dates, place].join('\t'));
}

function append<T>(map: Map<string, T[]>, key: string, item: T): void {
  const items = map.get(key);
  if (items) items.push(item);
  else map.set(key, [item]);
}

export class Duplicates {
  private readonly dated = new Map<string, Burial>();
  private readonly undated = new Map<string, Burial[]>();
  private readonly matched = new Set<Burial>();
  private readonly earlier = new Map<string, DatesSeen>();

  constructor(ledger: Ledger) {
    for (const burial of ledger.allLive('burial')) {
      if (burial.death) this.dated.set(`${nameKey(burial)}\t${burial.death.year}`, burial);
      else for (const key of undatedKeys(burial)) append(this.undated, key, burial);
    }
  }

  /** The recorded burial that a row repeats. One with no death year matches a single row only. */
  recorded(row: Candidate): Burial | undefined {
    if (row.death) return this.dated.get(`${nameKey(row)}\t${row.death.year}`);
    const [key = ''] = undatedKeys(row);
    const burials = this.undated.get(key) ?? [];
    let burial = burials.pop();
    while (burial && this.matched.has(burial)) burial = burials.pop();
    if (burial) this.matched.add(burial);
    return burial;
  }

  /** The earlier line that a row repeats. A row that repeats none is remembered. */
  earlierLine(row: Candidate, line: number): number | undefined {
    if (!row.death) return undefined;
    const place = isStandIn(row.fullName) ? `${row.cellId}\t${row.locationNote}` : '';
    const key = `${nameKey(row)}\t${row.death.year}\t${place}`;
    const namesakes = this.earlier.get(key) ?? new DatesSeen();
    this.earlier.set(key, namesakes);
    const twin = namesakes.lineAgreeing(row);
    if (twin === undefined) namesakes.add(row, line);
    return twin;
  }
}
