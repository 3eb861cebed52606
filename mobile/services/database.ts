import { Database, type SqlValue } from '@cemetery/core/store/database';
import { Memos } from '@cemetery/core/store/memos';
import { migrate } from '@cemetery/core/store/migrations';
import {
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';
import { claimStorage } from './storageClaim';

const LONGEST_KEPT = 400;

let connection: SQLiteDatabase | undefined;

const statements = new Map<string, SQLiteStatement>();

/** Preparing and finalizing are each a trip to another thread, so short statements are kept. */
async function execute<Row, Result>(
  sql: string,
  params: SqlValue[],
  read: (result: SQLiteExecuteAsyncResult<Row>) => Result | Promise<Result>,
): Promise<Result> {
  if (!connection) throw new Error('The records on this device are not open yet.');
  const statement = statements.get(sql) ?? (await connection.prepareAsync(sql));
  statements.delete(sql);
  let keep = false;
  try {
    const result = await read(await statement.executeAsync<Row>(params));
    keep = sql.length < LONGEST_KEPT && !sql.startsWith('PRAGMA');
    return result;
  } finally {
    if (keep) statements.set(sql, statement);
    // Finalizing a statement that failed reports its error a second time.
    else await statement.finalizeAsync().catch(() => undefined);
  }
}

/** The one database of this device, for every account. Usable once `openDatabase` has resolved. */
export const database = new Database({
  run: (sql, params = []) => execute(sql, params, () => undefined),
  all: <Row>(sql: string, params: SqlValue[] = []) =>
    execute<Row, Row[]>(sql, params, (rows) => rows.getAllAsync()),
});

export const deviceMemos = new Memos(database);

export async function openDatabase(onWaiting: () => void): Promise<void> {
  if (!connection) {
    await claimStorage(onWaiting);
    connection = await openDatabaseAsync('cemetery-records.db');
  }
  await database.configure();
  await migrate(database);
}
