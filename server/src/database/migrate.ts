import { sql, type Kysely } from 'kysely';
import { OperatorError } from '../settings';
import { isPostgres } from './connect';
import * as records from './migrations/001-records';
import * as publishing from './migrations/002-publishing';
import type { Db } from './tables';

/** One entry per version, in SQL that both engines take. A released one is never edited: add another. */
const MIGRATIONS: readonly { up(db: Kysely<unknown>): Promise<void> }[] = [records, publishing];

/** Any number that no other program in the database locks. */
const MIGRATION_LOCK = 1_887_001;

/** Brings the database up to this release, whole or not at all. */
export function migrate(db: Db): Promise<void> {
  return db.transaction().execute(async (trx) => {
    if (isPostgres(trx)) await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(trx);
    await sql`create table if not exists migrations (version integer primary key)`.execute(trx);
    const { length: applied } = (await sql`select version from migrations`.execute(trx)).rows;
    if (applied > MIGRATIONS.length) {
      throw new OperatorError(
        `The database was written by a newer release (its version is ${applied}, and this release knows ${MIGRATIONS.length}). Install the newer release.`,
      );
    }
    for (const [index, { up }] of [...MIGRATIONS.entries()].slice(applied)) {
      await up(trx as unknown as Kysely<unknown>);
      await sql`insert into migrations values (${index + 1})`.execute(trx);
    }
  });
}
