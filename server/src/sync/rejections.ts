/** The server keeps each rejected op, so that the keeper sees it even if its phone is never seen again. */
import type { MemberRejection } from '@cemetery/core/api/rejections';
import { opSchema } from '@cemetery/core/ops/op';
import { refuse } from '@cemetery/core/rules/refusal';
import type { Db, Tables } from '../database/tables';

const LIST_CHARACTERS = 5_000_000;
const LIST_SAVES = 200;

/** The keeper may mark anyone's saves as seen to, and a volunteer their own. */
export async function markSeenTo(
  db: Db,
  { cemeteryId, userId, role }: Tables['members'],
  saveIds: string[],
): Promise<void> {
  if (saveIds.length === 0) return;
  await db
    .updateTable('rejectedOps')
    .set({ seenTo: 1 })
    .where('cemeteryId', '=', cemeteryId)
    .where('saveId', 'in', saveIds)
    .$if(role !== 'keeper', (query) =>
      query.where(({ exists, selectFrom }) =>
        exists(
          selectFrom('ops')
            .select('id')
            .where('ops.cemeteryId', '=', cemeteryId)
            .whereRef('ops.id', '=', 'rejectedOps.opId')
            .where('ops.userId', '=', userId),
        ),
      ),
    )
    .execute();
}

function rejectedOps(db: Db, cemeteryId: string) {
  return db
    .selectFrom('rejectedOps')
    .innerJoin('ops', (join) =>
      join.onRef('ops.cemeteryId', '=', 'rejectedOps.cemeteryId').onRef('ops.id', '=', 'opId'),
    )
    .where('rejectedOps.cemeteryId', '=', cemeteryId)
    .orderBy('revision')
    .orderBy('position');
}

export async function rejectedSaveIds(
  db: Db,
  cemeteryId: string,
  among: string[],
): Promise<Set<string>> {
  const rows = await db
    .selectFrom('rejectedOps')
    .select('saveId')
    .where('cemeteryId', '=', cemeteryId)
    .where('saveId', 'in', among)
    .execute();
  return new Set(rows.map(({ saveId }) => saveId));
}

export async function openRejections(
  db: Db,
  cemeteryId: string,
): Promise<{ saves: MemberRejection[]; more: boolean }> {
  const open = rejectedOps(db, cemeteryId).where('seenTo', '=', 0);
  const parts = await open.select(['ops.saveId', 'size']).execute();
  const sizes = new Map<string, number>();
  for (const { saveId, size } of parts) sizes.set(saveId, (sizes.get(saveId) ?? 0) + size);

  const saves: MemberRejection[] = [];
  let characters = 0;
  for (const [saveId, size] of sizes) {
    if (characters >= LIST_CHARACTERS || saves.length >= LIST_SAVES) break;
    characters += size;
    const rows = await open
      .where('rejectedOps.saveId', '=', saveId)
      .select(['userId', 'userName', 'at', 'kind', 'title'])
      .select(['refusalCode', 'refusalMessage', 'body'])
      .execute();
    if (!rows[0]) continue;
    const { refusalCode, refusalMessage, body, ...heading } = rows[0];
    const ops = rows.map((row) => opSchema.safeParse(JSON.parse(row.body)).data);
    saves.push({
      ...heading,
      saveId,
      refusal: refuse(refusalMessage ?? '', refusalCode ?? undefined),
      changes: ops.includes(undefined) ? [] : ops.flatMap((op) => op?.changes ?? []),
    });
  }
  return { saves, more: saves.length < sizes.size };
}
