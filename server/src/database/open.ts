import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError, type Settings } from '../settings';
import { connectPostgres, connectSqlite } from './connect';
import { migrate } from './migrate';
import type { Db } from './tables';

export const DATABASE_FILE = 'records.sqlite';

type Place = Pick<Settings, 'dataDir' | 'databaseUrl'>;

export async function openDatabase({ dataDir, databaseUrl }: Place): Promise<Db> {
  const file = join(dataDir, DATABASE_FILE);
  let place = `The folder ${dataDir} (DATA_DIR)`;
  let db: Db | undefined;
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    place = databaseUrl ? 'The database at DATABASE_URL' : `The database ${file}`;
    db = databaseUrl ? connectPostgres(databaseUrl) : connectSqlite(file);
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    if (error instanceof OperatorError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`${place} can’t be opened: ${message || code}`);
  }
}

export async function usingDatabase<T>(place: Place, work: (db: Db) => Promise<T>): Promise<T> {
  const db = await openDatabase(place);
  return work(db).finally(() => db.destroy());
}
