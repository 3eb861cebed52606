import Sqlite from 'better-sqlite3';
import { Database } from '../../src/store/database';
import { migrate } from '../../src/store/migrations';

/** The phone's real store, on Node's SQLite. */
export async function openPhoneDatabase(
  file = ':memory:',
): Promise<{ database: Database; sqlite: Sqlite.Database }> {
  const sqlite = new Sqlite(file);
  const database = new Database({
    run: async (sql, params = []) => sqlite.prepare(sql).run(params),
    all: async (sql, params = []) => sqlite.prepare(sql).all(params) as never,
  });
  await database.configure();
  await migrate(database);
  return { database, sqlite };
}
