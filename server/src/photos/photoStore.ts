import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sha256 } from '../accounts/tokens';
import { Problem } from '../http/problem';

/** Makes a rename outlast a power cut. Windows can't open a folder, and journals renames itself. */
export async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export function photoMissing(): Problem {
  return new Problem(404, 'photo-missing', 'That photo is not on this server.');
}

/** Pictures are named for their contents and never change, so processes can share the folder. */
export class PhotoStore {
  private readonly folder: string;

  constructor(dataDir: string) {
    this.folder = join(dataDir, 'photos');
  }

  pathOf(storageKey: string): string {
    return join(this.folder, storageKey.slice(0, 2), `${storageKey}.jpg`);
  }

  has(storageKey: string): boolean {
    return existsSync(this.pathOf(storageKey));
  }

  /** Gives the key once the picture is safely on the disk. */
  async put(jpeg: Buffer): Promise<string> {
    const storageKey = sha256(jpeg);
    if (this.has(storageKey)) return storageKey;
    const path = this.pathOf(storageKey);
    const partial = `${path}.${randomUUID()}.partial`;
    await mkdir(dirname(path), { recursive: true });
    try {
      await writeFile(partial, jpeg, { flush: true });
      await rename(partial, path);
    } finally {
      await rm(partial, { force: true });
    }
    await flushFolder(dirname(path));
    return storageKey;
  }

  /** Throws a 404 `Problem` if there is no such picture. */
  async read(storageKey: string): Promise<Buffer> {
    if (!this.has(storageKey)) throw photoMissing();
    return readFile(this.pathOf(storageKey));
  }

  remove(storageKey: string): Promise<void> {
    return rm(this.pathOf(storageKey), { force: true });
  }
}
