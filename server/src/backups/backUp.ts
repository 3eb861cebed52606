import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { inSnapshot } from '../database/connect';
import { usingDatabase } from '../database/open';
import { flushFolder, PhotoStore } from '../photos/photoStore';
import { OperatorError, type Settings } from '../settings';
import { copyPhotos } from './copyPhotos';
import { replaceTables, tableNames } from './copyTables';

export interface BackupReport {
  folder: string;
  missingPhotos: number;
}

/** "daily-2030-05-01T070000000Z", which sorts by time and is a valid name everywhere. */
export function stampedFolder({ backupDir }: Settings, prefix: string): string {
  return join(backupDir, `${prefix}-${new Date().toISOString().replace(/[:.]/g, '')}`);
}

/** Copies the database at one moment, and its photos, while the server goes on. It appears only once whole. */
export async function backUp(settings: Settings, folder: string): Promise<BackupReport> {
  if (existsSync(folder))
    throw new OperatorError(`${folder} exists already. Name a new folder for the backup.`);
  const partial = `${folder}.partial`;
  await rm(partial, { recursive: true, force: true });
  try {
    await mkdir(partial, { recursive: true, mode: 0o700 });
    const missing = await usingDatabase({ dataDir: partial }, async (copy) => {
      const tables = await tableNames(copy);
      await usingDatabase(settings, (live) =>
        inSnapshot(live, (source) =>
          copy.transaction().execute((target) => replaceTables(target, source, tables)),
        ),
      );
      return copyPhotos(copy, new PhotoStore(settings.dataDir), new PhotoStore(partial));
    });
    await rename(partial, folder);
    await flushFolder(dirname(folder));
    return { folder, missingPhotos: missing.length };
  } finally {
    await rm(partial, { recursive: true, force: true });
  }
}
