import type { Ledger } from '../records/ledger';
import type { Entity, RecordOf } from '../records/types';
import { compareText } from '../text/fold';

interface Entry<E extends Entity> {
  record: RecordOf<E>;
  sortKey: string;
}

/**
 * Gives a reader of one entry for each live record, in order. After a save only the records that
 * changed are described again, so the next keystroke is as quick as any other.
 */
export function sortedIndex<E extends Entity, T extends Entry<E>>(
  entity: E,
  describe: (record: RecordOf<E>) => T,
): (ledger: Ledger) => readonly T[] {
  const newStore = (): { entries: T[] } => ({ entries: [] });

  function update(ledger: Ledger): T[] {
    const store = ledger.derive(newStore, []);
    const kept = store.entries.filter(({ record }) => ledger.stored(entity, record.id) === record);
    const known = new Set(kept.map(({ record }) => record));
    const added = ledger.allLive(entity).filter((record) => !known.has(record));
    if (added.length === 0 && kept.length === store.entries.length) return store.entries;
    const inOrder = (a: T, b: T): number =>
      compareText(a.sortKey, b.sortKey) || compareText(a.record.id, b.record.id);
    store.entries = merge(kept, added.map(describe).sort(inOrder), inOrder);
    return store.entries;
  }

  return (ledger) => ledger.derive(update, [entity]);
}

/** Hermes sorts a sorted list no faster than a shuffled one. */
function merge<T extends object>(first: T[], second: T[], compare: (a: T, b: T) => number): T[] {
  const merged: T[] = [];
  let taken = 0;
  for (const item of first) {
    for (let next = second[taken]; next && compare(next, item) < 0; next = second[taken]) {
      merged.push(next);
      taken += 1;
    }
    merged.push(item);
  }
  return merged.concat(second.slice(taken));
}
