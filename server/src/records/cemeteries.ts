/**
 * Whoever changes a cemetery first increments its counter. That locks the row until the commit, so
 * revisions become visible in order, whichever process writes them, and a cursor can't skip one.
 */
import { Ledger } from '@cemetery/core/records/ledger';
import { ENTITIES } from '@cemetery/core/records/schemas';
import type { Ability } from '@cemetery/core/rules/access';
import { createSerial, type Serial } from '@cemetery/core/serial';
import { LRUCache } from 'lru-cache';
import type { Db } from '../database/tables';
import { notAMember, requireAbility } from '../team/membership';
import { readRecords } from './recordTables';

/** About 200 MB. The cemetery in use is kept whatever its size. */
const CACHED_RECORDS = 300_000;

export interface LockedCemetery {
  trx: Db;
  /** The counter's new value, which every record written in this turn takes. */
  revision: number;
  /** The records as they stand. Whoever writes records puts them here too; use it only in this turn. */
  ledger(): Promise<Ledger>;
}

type Work<T> = (trx: Db, locked: LockedCemetery | null) => Promise<T>;

interface CachedLedger {
  ledger: Ledger;
  revision: number;
  /** Changes with a restore, and when an id is used again after a deletion. */
  lineage: string;
}

function sizeOf({ ledger }: CachedLedger): number {
  const records = ENTITIES.reduce((sum, entity) => sum + ledger.count(entity), 100);
  return Math.min(records, CACHED_RECORDS);
}

/** On PostgreSQL, a transaction that has read this holds off a restore until it ends. */
export function readServer(db: Db): Promise<{ id: string; epoch: string }> {
  return db.selectFrom('server').selectAll().executeTakeFirstOrThrow();
}

export class Cemeteries {
  private readonly queues = new Map<string, { serial: Serial; waiting: number }>();
  private readonly cache = new LRUCache<string, CachedLedger>({
    maxSize: CACHED_RECORDS,
    sizeCalculation: sizeOf,
  });

  constructor(private readonly db: Db) {}

  /** Runs `work` under the cemetery's lock, for a member who has this ability. */
  lockAs<T>(
    userId: string,
    cemeteryId: string,
    ability: Ability,
    work: (locked: LockedCemetery) => Promise<T>,
  ): Promise<T> {
    return this.lock(cemeteryId, async (trx, locked) => {
      await requireAbility(trx, userId, cemeteryId, ability);
      if (!locked) throw notAMember();
      return work(locked);
    });
  }

  /**
   * Runs `work` in a transaction that holds the cemetery's lock, if there is such a cemetery. With
   * `founding`, an empty one is made if there is none; its first revision is 1.
   */
  async lock<T>(cemeteryId: string, work: Work<T>, founding = false): Promise<T> {
    const queue = this.queues.get(cemeteryId) ?? { serial: createSerial(), waiting: 0 };
    this.queues.set(cemeteryId, queue);
    queue.waiting += 1;
    try {
      return await queue.serial(() => this.turn(cemeteryId, work, founding));
    } finally {
      if (--queue.waiting === 0) this.queues.delete(cemeteryId);
    }
  }

  private async turn<T>(cemeteryId: string, work: Work<T>, founding: boolean): Promise<T> {
    let taken: CachedLedger | undefined;
    const result = await this.db.transaction().execute(async (trx) => {
      const { epoch } = await readServer(trx);
      if (founding) {
        await trx
          .insertInto('cemeteries')
          .values({ id: cemeteryId, counter: 0, createdAt: new Date().toISOString() })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      }
      const row = await trx
        .updateTable('cemeteries')
        .set((eb) => ({ counter: eb('counter', '+', 1) }))
        .where('id', '=', cemeteryId)
        .returning(['counter', 'createdAt'])
        .executeTakeFirst();
      if (!row) return work(trx, null);
      const ledger = async (): Promise<Ledger> =>
        (taken ??= await this.take(trx, cemeteryId, row.counter, epoch + row.createdAt)).ledger;
      return work(trx, { trx, revision: row.counter, ledger });
    });
    if (taken) this.cache.set(cemeteryId, taken);
    return result;
  }

  /** The ledger leaves the cache until the commit, so one that a failed turn has changed is dropped. */
  private async take(
    trx: Db,
    cemeteryId: string,
    revision: number,
    lineage: string,
  ): Promise<CachedLedger> {
    const cached = this.cache.get(cemeteryId);
    this.cache.delete(cemeteryId);
    const known =
      cached?.lineage === lineage ? cached : { ledger: new Ledger(cemeteryId), revision: 0 };
    known.ledger.putAll(await readRecords(trx, cemeteryId, known.revision, revision - 1));
    return { ledger: known.ledger, revision, lineage };
  }
}
