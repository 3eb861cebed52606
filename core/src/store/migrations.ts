import type { Database } from './database';

/** The phone's store, one entry per version. A released entry is never edited: add another. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE copies (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      account TEXT NOT NULL,
      cemetery_id TEXT NOT NULL,
      name TEXT NOT NULL,
      town TEXT NOT NULL,
      role TEXT NOT NULL,
      ready INTEGER NOT NULL DEFAULT 0,
      cursor TEXT,
      epoch TEXT,
      UNIQUE (account, cemetery_id)
    )`,
    `CREATE TABLE records (
      copy_id INTEGER NOT NULL,
      entity TEXT NOT NULL,
      id TEXT NOT NULL,
      body TEXT NOT NULL,
      PRIMARY KEY (copy_id, entity, id)
    )`,
    `CREATE TABLE ops (
      position INTEGER PRIMARY KEY AUTOINCREMENT,
      copy_id INTEGER NOT NULL,
      id TEXT NOT NULL UNIQUE,
      save_id TEXT NOT NULL,
      state TEXT NOT NULL CHECK (state IN ('waiting', 'acknowledged', 'rejected')),
      created_at TEXT NOT NULL,
      settled_at TEXT,
      attempts INTEGER NOT NULL DEFAULT 0,
      faults INTEGER NOT NULL DEFAULT 0,
      refusal TEXT,
      size INTEGER NOT NULL,
      body TEXT NOT NULL
    )`,
    'CREATE INDEX ops_by_state ON ops (copy_id, state, position)',
    // copy_id 0 holds what belongs to the device rather than to one cemetery.
    `CREATE TABLE memos (
      copy_id INTEGER NOT NULL,
      key TEXT NOT NULL,
      value TEXT NOT NULL,
      PRIMARY KEY (copy_id, key)
    )`,
  ],
];

export class NewerStoreError extends Error {
  constructor() {
    super(
      'The records on this device were saved by a newer version of the app. Update the app to open them.',
    );
  }
}

export async function migrate(database: Database): Promise<void> {
  const [row] = await database.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerStoreError();
  if (version === MIGRATIONS.length) return;
  await database.transaction(async (sql) => {
    for (const statement of MIGRATIONS.slice(version).flat()) await sql.run(statement);
    await sql.run(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
