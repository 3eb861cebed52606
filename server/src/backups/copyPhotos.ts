import { link, mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Db } from '../database/tables';
import type { PhotoStore } from '../photos/photoStore';

/**
 * Copies the pictures that `db` names, and gives the keys of those that neither side has. Pictures
 * never change, so on the same disk a hard link serves as a copy and takes no room.
 */
export async function copyPhotos(db: Db, from: PhotoStore, to: PhotoStore): Promise<string[]> {
  const missing: string[] = [];
  for (const { storageKey } of await db
    .selectFrom('heldPhotos')
    .select('storageKey')
    .distinct()
    .execute()) {
    if (to.has(storageKey)) continue;
    if (!from.has(storageKey)) {
      missing.push(storageKey);
      continue;
    }
    const [source, target] = [from.pathOf(storageKey), to.pathOf(storageKey)];
    await mkdir(dirname(target), { recursive: true });
    await link(source, target).catch(async () => to.put(await readFile(source)));
  }
  return missing;
}
