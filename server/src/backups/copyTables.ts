/** A backup is a SQLite file whichever engine it came from, so it can be restored into either. */
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type Kysely } from 'kysely';
import { insertRows, type SqlValue } from '../database/bulk';
import { isPostgres } from '../database/connect';
import type { Db } from '../database/tables';

type Row = Record<string, SqlValue>;

const ROWS_AT_ONCE = 2_000;

/** A SQLite database's tables, each after those that it refers to. */
export async function tableNames(sqlite: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_master where type = 'table' and name != 'migrations' order by rowid
  `.execute(sqlite);
  return rows.map(({ name }) => name);
}

/** On PostgreSQL, `source` has to be a transaction. */
async function* batchesOf(source: Db, table: string): AsyncGenerator<Row[]> {
  const plain = source.withoutPlugins() as unknown as Kysely<Record<string, Row>>;
  if (isPostgres(source)) {
    await sql`declare copying cursor for select * from ${sql.table(table)}`.execute(plain);
    const fetch = async (): Promise<Row[]> =>
      (await sql<Row>`fetch ${sql.lit(ROWS_AT_ONCE)} from copying`.execute(plain)).rows;
    for (let rows = await fetch(); rows.length > 0; rows = await fetch()) yield rows;
    await sql`close copying`.execute(plain);
    return;
  }
  const rows: Row[] = [];
  for await (const row of plain.selectFrom(table).selectAll().stream()) {
    if (rows.push(row) === ROWS_AT_ONCE) yield rows.splice(0);
  }
  yield rows;
}

export async function replaceTables(target: Db, source: Db, tables: string[]): Promise<void> {
  for (const table of tables.toReversed())
    await sql`delete from ${sql.table(table)}`.execute(target);
  for (const table of tables) {
    for await (const rows of batchesOf(source, table)) {
      await insertRows(target, table, rows);
      // SQLite's calls never wait, so without this the server would answer nobody meanwhile.
      await nextTurn();
    }
  }
}
