import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { createSerial } from '@cemetery/core/serial';
import type { Db } from '../database/tables';
import { DAY_MS, HOUR_MS } from '../http/rateLimits';
import type { Settings } from '../settings';
import { backUp, stampedFolder } from './backUp';

const PREFIX = 'daily';

/** Takes a backup if the last is a day old, and only then drops the oldest. */
export async function backUpIfDue(settings: Settings, db: Db): Promise<void> {
  const { backupDir, backupKeep } = settings;
  // An empty database, as after a lost disk, must not push good backups out.
  if (!(await db.selectFrom('users').select('id').limit(1).executeTakeFirst())) return;
  await mkdir(backupDir, { recursive: true, mode: 0o700 });
  const names = (await readdir(backupDir)).filter((name) => name.startsWith(`${PREFIX}-`)).sort();
  const whole = names.filter((name) => name.endsWith('Z'));
  const newest = whole.at(-1);
  if (newest && Math.abs(Date.now() - (await stat(join(backupDir, newest))).mtimeMs) < DAY_MS)
    return;

  await backUp(settings, stampedFolder(settings, PREFIX));
  const kept = whole.slice(Math.max(0, whole.length - backupKeep + 1));
  for (const name of names)
    if (!kept.includes(name)) await rm(join(backupDir, name), { recursive: true });
}

/** Looks every hour, since a computer in a parish office sleeps. Gives the function that stops it. */
export function scheduleBackups(settings: Settings, db: Db): () => Promise<void> {
  if (settings.databaseUrl || settings.backupKeep === 0) return async () => undefined;
  const serial = createSerial();
  const look = (): void =>
    void serial(() => backUpIfDue(settings, db)).catch((error: NodeJS.ErrnoException) =>
      console.error(
        `The daily backup to ${settings.backupDir} failed (${error.code ?? error.name}). It will be tried again in an hour.`,
      ),
    );
  look();
  const timer = setInterval(look, HOUR_MS);
  return () => serial(async () => clearInterval(timer));
}
