import type { PullPage, PullRequest } from '@cemetery/core/sync/protocol';
import { timeFromNow } from '../accounts/tokens';
import { inSnapshot } from '../database/connect';
import type { Db } from '../database/tables';
import { MINUTE_MS } from '../http/rateLimits';
import { readServer } from '../records/cemeteries';
import { readRecords } from '../records/recordTables';
import { requireMember } from '../team/membership';
import { epochChanged, readCursor, requireEpoch, writeCursor } from './cursor';

/** About 250 KB once compressed. */
const PAGE_CHARACTERS = 2_000_000;
const OPS_PER_PAGE = 5_000;

/** The revision at which a page ends, which is always between two pushes. */
async function pageEnd(db: Db, cemeteryId: string, after: number, latest: number): Promise<number> {
  if (after === latest) return latest;
  const ops = await db
    .selectFrom('ops')
    .select(['revision', 'size'])
    .where('cemeteryId', '=', cemeteryId)
    .where('revision', '>', after)
    .orderBy('revision')
    .limit(OPS_PER_PAGE)
    .execute();
  let characters = 0;
  const last = ops.find(({ size }) => (characters += size) >= PAGE_CHARACTERS);
  return (last ?? ops[OPS_PER_PAGE - 1])?.revision ?? latest;
}

export async function pull(db: Db, userId: string, request: PullRequest): Promise<PullPage> {
  const { cemeteryId } = request;
  const { page, lastSyncedAt } = await inSnapshot(db, async (trx) => {
    const { epoch } = await readServer(trx);
    requireEpoch(request.epoch, epoch);
    const after = readCursor(request.since, epoch);
    const { role, lastSyncedAt } = await requireMember(trx, userId, cemeteryId);
    const { counter } = await trx
      .selectFrom('cemeteries')
      .select('counter')
      .where('id', '=', cemeteryId)
      .executeTakeFirstOrThrow();
    // The phone has seen more than the server holds: someone put an old database file in place.
    if (after > counter) throw epochChanged();
    const end = await pageEnd(trx, cemeteryId, after, counter);
    const records = await readRecords(trx, cemeteryId, after, end);
    const page = { epoch, cursor: writeCursor(epoch, end), more: end < counter, role, records };
    return { page, lastSyncedAt };
  });
  // To the minute, so that an idle phone's pulls seldom write to the disk.
  if ((lastSyncedAt ?? '') < timeFromNow(-MINUTE_MS)) {
    await db
      .updateTable('members')
      .set({ lastSyncedAt: timeFromNow() })
      .where((eb) => eb.and({ userId, cemeteryId }))
      .execute();
  }
  return page;
}
