import { Database } from '@cemetery/core/store/database';
import { Memos } from '@cemetery/core/store/memos';
import { migrate } from '@cemetery/core/store/migrations';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { claimStorage } from './storageClaim';

let connection: SQLiteDatabase | undefined;

function connected(): SQLiteDatabase {
  if (!connection) throw new Error('The records on this device are not open yet.');
  return connection;
}

/** The one database of this device, for every account. Usable once `openDatabase` has resolved. */
export const database = new Database({
  run: (sql, params = []) => connected().runAsync(sql, params),
  all: (sql, params = []) => connected().getAllAsync(sql, params),
});

export const deviceMemos = new Memos(database);

export async function openDatabase(onWaiting: () => void): Promise<void> {
  if (!connection) {
    await claimStorage(onWaiting);
    connection = await openDatabaseAsync('cemetery-records.db');
  }
  await migrate(database);
}
