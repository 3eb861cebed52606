import type { Role } from '../records/types';
import type { CemeterySummary } from '../sync/protocol';
import type { Database } from './database';

/** The account of the sample cemetery, which belongs to nobody and is never synced. */
export const SAMPLE_ACCOUNT = 'sample';

/** One account's copy of one cemetery on this phone. */
export interface Copy {
  id: number;
  account: string;
  cemeteryId: string;
  name: string;
  town: string;
  role: Role;
  /** False until the first pull is complete: a missing record would look like a free grave. */
  ready: boolean;
  /** Null when the next pull has to start afresh. */
  cursor: string | null;
  epoch: string | null;
}

export async function listCopies(
  database: Database,
  account: string,
): Promise<(Copy & { waiting: number })[]> {
  const rows = await database.all<Omit<Copy, 'ready'> & { ready: number; waiting: number }>(
    `SELECT id, account, cemetery_id AS cemeteryId, name, town, role, ready, cursor, epoch,
       (SELECT count(DISTINCT save_id) FROM ops WHERE copy_id = copies.id AND state = 'waiting') AS waiting
     FROM copies WHERE account = ? ORDER BY name COLLATE NOCASE`,
    [account],
  );
  return rows.map((row) => ({ ...row, ready: row.ready === 1 }));
}

/** Makes room for a cemetery on this phone, unless it already has a copy. */
export async function ensureCopy(
  database: Database,
  account: string,
  { id, name, town, role }: CemeterySummary,
): Promise<Copy> {
  await database.run(
    'INSERT OR IGNORE INTO copies (account, cemetery_id, name, town, role) VALUES (?, ?, ?, ?, ?)',
    [account, id, name, town, role],
  );
  const copy = (await listCopies(database, account)).find(({ cemeteryId }) => cemeteryId === id);
  if (!copy) throw new Error('The cemetery could not be stored on this device.');
  return copy;
}

/** Leaves nothing of the cemetery readable in the file or in its log. */
export async function wipeCopy(database: Database, copyId: number): Promise<void> {
  await database.transaction(async (sql) => {
    for (const table of ['records', 'ops', 'memos'])
      await sql.run(`DELETE FROM ${table} WHERE copy_id = ?`, [copyId]);
    await sql.run('DELETE FROM copies WHERE id = ?', [copyId]);
  });
  // A store from before `secure_delete` has old text in its free pages. This needs room to work.
  await database.run('VACUUM').catch(() => undefined);
  await database.emptyLog();
}
