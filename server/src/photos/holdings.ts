/**
 * A key in a photo record proves nothing, since a JSON file can name any key. A cemetery may read a
 * picture only once it holds the key: by an upload, or from another cemetery of the same member.
 */
import type { Db } from '../database/tables';

const KEYS_PER_STATEMENT = 1_000;

export async function holdsPhoto(db: Db, cemeteryId: string, storageKey: string): Promise<boolean> {
  const held = await db
    .selectFrom('heldPhotos')
    .select('storageKey')
    .where((eb) => eb.and({ cemeteryId, storageKey }))
    .executeTakeFirst();
  return held !== undefined;
}

export async function holdPhotos(db: Db, cemeteryId: string, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await db
    .insertInto('heldPhotos')
    .values(keys.map((storageKey) => ({ cemeteryId, storageKey })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function holdLoadedPhotos(
  db: Db,
  userId: string,
  cemeteryId: string,
  keys: string[],
): Promise<void> {
  for (let start = 0; start < keys.length; start += KEYS_PER_STATEMENT) {
    const reachable = await db
      .selectFrom('heldPhotos')
      .innerJoin('members', 'members.cemeteryId', 'heldPhotos.cemeteryId')
      .select('storageKey')
      .distinct()
      .where((eb) => eb.and({ userId, confirmed: 1 }))
      .where('storageKey', 'in', keys.slice(start, start + KEYS_PER_STATEMENT))
      .execute();
    await holdPhotos(
      db,
      cemeteryId,
      reachable.map(({ storageKey }) => storageKey),
    );
  }
}

/** The pictures that nobody would hold without this cemetery. */
export async function heldByNoOther(db: Db, cemeteryId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('heldPhotos')
    .select('storageKey')
    .where('cemeteryId', '=', cemeteryId)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('heldPhotos as other')
            .select('other.storageKey')
            .whereRef('other.storageKey', '=', 'heldPhotos.storageKey')
            .where('other.cemeteryId', '!=', cemeteryId),
        ),
      ),
    )
    .execute();
  return rows.map(({ storageKey }) => storageKey);
}
