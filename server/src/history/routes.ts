import { getHistory } from '@cemetery/core/api/history';
import type { Routes } from '../http/routes';
import type { Services } from '../services';
import { requireAbility } from '../team/membership';

export function historyRoutes(routes: Routes, { db }: Services): void {
  routes.signedIn(getHistory, async ({ cemeteryId, recordIds, before, limit }, { userId }) => {
    await requireAbility(db, userId, cemeteryId, 'history');
    let changes = db.selectFrom('changes').selectAll().where('cemeteryId', '=', cemeteryId);
    if (recordIds) changes = changes.where('entityId', 'in', recordIds);
    if (before) {
      const [revision = 0, position = 0] = before.split('.').map(Number);
      changes = changes.where((eb) =>
        eb(eb.refTuple('revision', 'position'), '<', eb.tuple(revision, position)),
      );
    }
    const page = changes
      .orderBy('revision', 'desc')
      .orderBy('position', 'desc')
      .limit(limit + 1);
    const rows = await db
      .selectFrom(page.as('page'))
      .innerJoin('ops', (join) =>
        join.onRef('ops.cemeteryId', '=', 'page.cemeteryId').onRef('ops.id', '=', 'page.opId'),
      )
      .select([
        'page.revision',
        'page.position',
        'page.at',
        'entity',
        'entityId as recordId',
        'field',
      ])
      .select(['oldValue', 'newValue', 'saveId', 'title', 'userName', 'receivedAt'])
      .orderBy('page.revision', 'desc')
      .orderBy('page.position', 'desc')
      .execute();

    const entries = rows
      .slice(0, limit)
      .map(({ revision, position, oldValue, newValue, ...entry }) => ({
        ...entry,
        id: `${revision}.${position}`,
        old: JSON.parse(oldValue) as unknown,
        new: JSON.parse(newValue) as unknown,
      }));
    return { entries, next: rows.length > limit ? (entries.at(-1)?.id ?? null) : null };
  });
}
