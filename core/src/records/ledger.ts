import { sectionIdOf } from '../ids';
import { makeRecord } from './blank';
import { forEachRecord, isDeleted } from './recordSet';
import { ENTITIES } from './schemas';
import type { Burial, Cell, Cemetery, Entity, RecordOf, RecordSet, Section } from './types';

class Index<T extends { id: string }> {
  private readonly buckets = new Map<string, Map<string, T>>();

  constructor(private readonly keyOf: (record: T) => string | null) {}

  replace(before: T | undefined, after: T | undefined): void {
    const oldKey = before && this.keyOf(before);
    const newKey = after && this.keyOf(after);
    if (before && oldKey && oldKey !== newKey) this.buckets.get(oldKey)?.delete(before.id);
    if (!after || !newKey) return;
    let bucket = this.buckets.get(newKey);
    if (!bucket) this.buckets.set(newKey, (bucket = new Map()));
    bucket.set(after.id, after);
  }

  keysWithAtLeast(count: number): string[] {
    const keys: string[] = [];
    this.buckets.forEach((bucket, key) => bucket.size >= count && keys.push(key));
    return keys;
  }

  find(key: string): T[] {
    const bucket = this.buckets.get(key);
    return bucket ? Array.from(bucket.values()) : [];
  }
}

const UNPLACED = 'unplaced';

function perEntity<T>(make: () => T): Record<Entity, T> {
  return Object.fromEntries(ENTITIES.map((entity) => [entity, make()])) as Record<Entity, T>;
}

class Contents {
  readonly tables = perEntity(() => new Map()) as { [E in Entity]: Map<string, RecordOf<E>> };
  readonly revisions = perEntity(() => 0);
  readonly derived = new Map<unknown, { revision: number; value: unknown }>();
  readonly cellsBySection = new Index<Cell>((cell) => sectionIdOf(cell.id));
  readonly cellsByGroup = new Index<Cell>((cell) => cell.groupId);
  readonly cellsByOwner = new Index<Cell>((cell) => cell.ownerId);
  readonly burialsByCell = new Index<Burial>((burial) => (burial.deletedAt ? null : burial.cellId));
  readonly burialsBySection = new Index<Burial>((burial) => {
    if (burial.deletedAt) return null;
    return burial.cellId ? sectionIdOf(burial.cellId) : UNPLACED;
  });
  readonly indexes: { [E in Entity]?: Index<RecordOf<E>>[] } = {
    cell: [this.cellsBySection, this.cellsByGroup, this.cellsByOwner],
    burial: [this.burialsByCell, this.burialsBySection],
  };
}

/**
 * One cemetery's records in memory, indexed. Phone and server both read and judge against it.
 * Records are never changed in place, so a record's identity can key a cache.
 */
export class Ledger {
  constructor(
    readonly cemeteryId: string,
    private readonly contents: Contents = new Contents(),
  ) {}

  static from(cemeteryId: string, records: RecordSet): Ledger {
    const ledger = new Ledger(cemeteryId);
    ledger.putAll(records);
    return ledger;
  }

  /** The same records under a new identity, which tells React that they have changed. */
  renewed(): Ledger {
    return new Ledger(this.cemeteryId, this.contents);
  }

  get cemetery(): Cemetery {
    return this.stored('cemetery', this.cemeteryId) ?? makeRecord('cemetery', this.cemeteryId);
  }

  /** A record, even a deleted one. */
  stored<E extends Entity>(entity: E, id: string): RecordOf<E> | undefined {
    return this.contents.tables[entity].get(id);
  }

  live<E extends Entity>(entity: E, id: string): RecordOf<E> | undefined {
    const record = this.stored(entity, id);
    return record && !isDeleted(record) ? record : undefined;
  }

  allStored<E extends Entity>(entity: E): RecordOf<E>[] {
    return Array.from(this.contents.tables[entity].values());
  }

  count(entity: Entity): number {
    return this.contents.tables[entity].size;
  }

  allLive<E extends Entity>(entity: E): RecordOf<E>[] {
    return this.allStored(entity).filter((record) => !isDeleted(record));
  }

  toRecordSet(): RecordSet {
    return Object.fromEntries(ENTITIES.map((entity) => [entity, this.allStored(entity)]));
  }

  /** Live sections in the keeper's order. */
  get sections(): readonly Section[] {
    return this.derive(sortSections, ['section']);
  }

  /** An untouched cell is an available single plot. */
  cell(id: string): Cell {
    return this.stored('cell', id) ?? makeRecord('cell', id);
  }

  /** Touched cells only, and possibly some beyond the edge of a section that has shrunk. */
  cellsOfSection(sectionId: string): Cell[] {
    return this.contents.cellsBySection.find(sectionId);
  }

  cellsOfGroup(groupId: string): Cell[] {
    return this.contents.cellsByGroup.find(groupId);
  }

  /** Includes cells in deleted sections. */
  cellsOfOwner(ownerId: string): Cell[] {
    return this.contents.cellsByOwner.find(ownerId);
  }

  burialsInCell(cellId: string): Burial[] {
    return this.contents.burialsByCell.find(cellId);
  }

  /** The ids of cells that hold more than one burial. */
  sharedGraves(): string[] {
    return this.contents.burialsByCell.keysWithAtLeast(2);
  }

  /** What to ask `burialsInSection` for to get every burial. The unplaced sort after any id. */
  burialPlaces(): string[] {
    return this.contents.burialsBySection.keysWithAtLeast(1);
  }

  burialsInSection(sectionId: string): Burial[] {
    return this.contents.burialsBySection.find(sectionId);
  }

  unplacedBurials(): Burial[] {
    return this.contents.burialsBySection.find(UNPLACED);
  }

  /** `compute`'s result, kept until a record of one of the `sources` changes. Pass a fixed function. */
  derive<T>(compute: (ledger: Ledger) => T, sources: readonly Entity[]): T {
    const { derived, revisions } = this.contents;
    const revision = sources.reduce((sum, entity) => sum + revisions[entity], 0);
    const kept = derived.get(compute);
    if (kept?.revision === revision) return kept.value as T;
    const value = compute(this);
    derived.set(compute, { revision, value });
    return value;
  }

  /** Stores a record, or forgets it when given none. */
  put<E extends Entity>(entity: E, id: string, record: RecordOf<E> | undefined): void {
    const table = this.contents.tables[entity];
    const before = table.get(id);
    for (const index of this.contents.indexes[entity] ?? []) index.replace(before, record);
    if (record) table.set(id, record);
    else table.delete(id);
    this.contents.revisions[entity] += 1;
  }

  putAll(records: RecordSet): void {
    forEachRecord(records, (entity, record) => this.put(entity, record.id, record));
  }
}

function sortSections(ledger: Ledger): Section[] {
  return ledger
    .allLive('section')
    .sort((a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1));
}
