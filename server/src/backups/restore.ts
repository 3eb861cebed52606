import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { isPostgres } from '../database/connect';
import { DATABASE_FILE, usingDatabase } from '../database/open';
import type { Db } from '../database/tables';
import { PhotoStore } from '../photos/photoStore';
import { readServer } from '../records/cemeteries';
import { OperatorError, type Settings } from '../settings';
import { backUp, stampedFolder } from './backUp';
import { copyPhotos } from './copyPhotos';
import { replaceTables, tableNames } from './copyTables';

export interface RestoreReport {
  /** A backup of what the restore replaced. */
  replaced: string;
  missingPhotos: number;
}

async function requireSound(backup: Db, folder: string): Promise<void> {
  const { rows } = await sql<{ quickCheck: string }>`pragma quick_check`
    .execute(backup)
    .catch(() => ({ rows: [] }));
  const sound =
    rows[0]?.quickCheck === 'ok' &&
    (await backup.selectFrom('users').select('id').limit(1).executeTakeFirst());
  if (!sound)
    throw new OperatorError(`The backup in ${folder} is damaged or empty. Nothing was changed.`);
}

/** A password changed since the backup stays changed, and an account made since stays open. */
async function carryAccountsOver(live: Db, backup: Db): Promise<void> {
  if ((await readServer(live)).id !== (await readServer(backup)).id) return;
  const users = await live.selectFrom('users').selectAll().where('email', 'is not', null).execute();
  for (const user of users) {
    const { email, passwordHash } = user;
    await backup
      .insertInto('users')
      .values(user)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await backup.updateTable('users').set({ passwordHash }).where('email', '=', email).execute();
  }
}

/** Whatever was withdrawn since the backup must not come back unasked. */
async function startNewEpoch(db: Db, missingPhotos: string[]): Promise<void> {
  await db.updateTable('server').set({ epoch: randomUUID() }).execute();
  for (const table of ['sessionTokens', 'passwordResets', 'invitations'] as const)
    await db.deleteFrom(table).execute();
  await db.updateTable('members').set({ confirmed: 0 }).where('role', '=', 'volunteer').execute();
  await sql`update public_pages set edition = null, publication = null, snapshot = null`.execute(
    db,
  );
  // A phone that still has one of these pictures then sends it again.
  for (const key of missingPhotos)
    await sql`update photos set storage_key = null where storage_key = ${key}`.execute(db);
}

/** Replaces the database in one transaction, so servers that are running need no restart. */
export async function restore(settings: Settings, folder: string): Promise<RestoreReport> {
  const file = join(folder, DATABASE_FILE);
  if (!existsSync(file))
    throw new OperatorError(`${folder} is no backup: it has no ${DATABASE_FILE}.`);
  if (existsSync(`${file}-wal`)) {
    throw new OperatorError(
      `${folder} is a server’s own data, in use or not shut down. Make a backup of it with the backup command, and restore that.`,
    );
  }
  // An older backup is migrated in a copy, and itself left as it is.
  const scratch = await mkdtemp(join(tmpdir(), 'cemetery-restore-'));
  try {
    await copyFile(file, join(scratch, DATABASE_FILE));
    await chmod(join(scratch, DATABASE_FILE), 0o600);
    return await usingDatabase({ dataDir: scratch }, async (backup) => {
      await requireSound(backup, folder);
      const { folder: replaced } = await backUp(
        settings,
        stampedFolder(settings, 'before-restore'),
      );
      const missing = await copyPhotos(
        backup,
        new PhotoStore(folder),
        new PhotoStore(settings.dataDir),
      );
      await startNewEpoch(backup, missing);
      const tables = await tableNames(backup);
      await usingDatabase(settings, (live) =>
        live.transaction().execute(async (trx) => {
          if (isPostgres(trx)) await sql`lock table server`.execute(trx);
          await backup.transaction().execute((copy) => carryAccountsOver(trx, copy));
          await replaceTables(trx, backup, tables);
        }),
      );
      return { replaced, missingPhotos: missing.length };
    });
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
