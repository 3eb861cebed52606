/** Each cemetery's address and snapshot, as they are stored. */
import { randomInt, randomUUID } from 'node:crypto';
import type { Publication } from '@cemetery/core/api/publishing';
import type { Ledger } from '@cemetery/core/records/ledger';
import type { Tier } from '@cemetery/core/records/types';
import { accessRefusal } from '@cemetery/core/rules/access';
import { fold } from '@cemetery/core/text/fold';
import { LRUCache } from 'lru-cache';
import type { Kysely } from 'kysely';
import type { Db, Tables } from '../database/tables';
import { readDetails } from '../team/membership';
import { Edition } from './edition';
import { takeSnapshot, type Snapshot } from './snapshot';

interface PublicPageRow {
  cemeteryId: string;
  slug: string;
  /** New with each publishing, and null with the two below while nothing is public. */
  edition: string | null;
  publication: string | null;
  snapshot: string | null;
}

export interface PageState {
  path: string;
  publication: Publication | null;
}

/** No vowels, so that it spells nothing, and none that are mistaken for one another. */
const SLUG_LETTERS = 'bcdfghjkmnpqrstvwxz23456789';
const SLUG_ENDING = 8;
const SLUG_NAME = 40;
const CACHED_CHARACTERS = 50_000_000;

function pages(db: Db): Kysely<Tables & { publicPages: PublicPageRow }> {
  return db.withTables<{ publicPages: PublicPageRow }>();
}

function pathOf(slug: string): string {
  return `/public/${slug}`;
}

/** Nobody chooses the ending, so nobody can take an address, even after its cemetery is deleted. */
function newSlug(name: string): string {
  const words = fold(name)
    .slice(0, SLUG_NAME)
    .match(/[a-z0-9]+/g) ?? ['cemetery'];
  const ending = Array.from(
    { length: SLUG_ENDING },
    () => SLUG_LETTERS[randomInt(SLUG_LETTERS.length)],
  );
  return [...words, ending.join('')].join('-');
}

/** A cemetery is given its address the first time it is asked for, and keeps it when renamed. */
export async function pageState(db: Db, cemeteryId: string): Promise<PageState> {
  const row = await pages(db)
    .selectFrom('publicPages')
    .select(['slug', 'publication'])
    .where('cemeteryId', '=', cemeteryId)
    .executeTakeFirst();
  if (row) return { path: pathOf(row.slug), publication: JSON.parse(row.publication ?? 'null') };
  const { name } = await readDetails(db, cemeteryId);
  await pages(db)
    .insertInto('publicPages')
    .values({ cemeteryId, slug: newSlug(name) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return pageState(db, cemeteryId);
}

async function store(
  db: Db,
  cemeteryId: string,
  taken: { snapshot: Snapshot; publication: Publication } | null,
): Promise<PageState> {
  const { path } = await pageState(db, cemeteryId);
  await pages(db)
    .updateTable('publicPages')
    .set({
      edition: taken && randomUUID(),
      publication: taken && JSON.stringify(taken.publication),
      snapshot: taken && JSON.stringify(taken.snapshot),
    })
    .where('cemeteryId', '=', cemeteryId)
    .execute();
  return { path, publication: taken && taken.publication };
}

export async function publishPage(db: Db, ledger: Ledger): Promise<PageState> {
  const held = await db
    .selectFrom('heldPhotos')
    .select('storageKey')
    .where('cemeteryId', '=', ledger.cemeteryId)
    .execute();
  const keys = new Set(held.map(({ storageKey }) => storageKey));
  return store(db, ledger.cemeteryId, takeSnapshot(ledger, keys));
}

export function unpublishPage(db: Db, cemeteryId: string): Promise<PageState> {
  return store(db, cemeteryId, null);
}

/** Keeps editions indexed in memory, but asks the database each time which one is current. */
export class Editions {
  private readonly cache = new LRUCache<string, Edition, string>({
    maxSize: CACHED_CHARACTERS,
    // A load that is pushed out of the cache still answers the requests that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: async (edition, _stale, { context: slug, options }) => {
      const row = await pages(this.db)
        .selectFrom('publicPages')
        .select('snapshot')
        .where((eb) => eb.and({ slug, edition }))
        .executeTakeFirst();
      if (!row?.snapshot) return undefined;
      options.size = Math.min(row.snapshot.length, CACHED_CHARACTERS);
      return new Edition(pathOf(slug), JSON.parse(row.snapshot) as Snapshot);
    },
  });

  constructor(private readonly db: Db) {}

  /** Undefined alike for an unknown address, an unpublished page and a plan below Pro. */
  async current(slug: string): Promise<Edition | undefined> {
    if (!/^[a-z0-9-]+$/.test(slug)) return undefined;
    const row: { edition: string | null; tier: Tier } | undefined = await pages(this.db)
      .selectFrom('publicPages')
      .innerJoin('cemeteryDetails', 'cemeteryDetails.cemeteryId', 'publicPages.cemeteryId')
      .select(['edition', 'tier'])
      .where('slug', '=', slug)
      .executeTakeFirst();
    if (!row?.edition || accessRefusal('publish', 'keeper', row.tier)) return undefined;
    // Nothing is loaded if the page was published again between the two reads.
    return (await this.cache.fetch(row.edition, { context: slug })) ?? this.current(slug);
  }
}
