import { DONE, endpoint } from '@cemetery/core/api/endpoint';
import { dismissRejection, listRejections } from '@cemetery/core/api/rejections';
import {
  pullPageSchema,
  pullRequestSchema,
  pushReplySchema,
  pushRequestSchema,
} from '@cemetery/core/sync/protocol';
import type { Routes } from '../http/routes';
import type { Services } from '../services';
import { requireAbility, requireMember } from '../team/membership';
import { pull } from './pull';
import { push } from './push';
import { markSeenTo, openRejections } from './rejections';

const pushOps = endpoint({
  method: 'POST',
  path: '/ops',
  summary: 'Apply a phone’s queued ops in order, and answer with a status for each.',
  request: pushRequestSchema,
  reply: pushReplySchema,
});

const pullRecords = endpoint({
  method: 'GET',
  path: '/sync',
  summary: 'A page of the records that have changed since a cursor.',
  request: pullRequestSchema,
  reply: pullPageSchema,
});

export function syncRoutes(routes: Routes, { db, cemeteries }: Services): void {
  routes.signedIn(pushOps, (request, caller) => push(cemeteries, caller, request));
  routes.signedIn(pullRecords, (request, { userId }) => pull(db, userId, request));

  routes.signedIn(listRejections, async ({ cemeteryId }, { userId }) => {
    await requireAbility(db, userId, cemeteryId, 'settings');
    return openRejections(db, cemeteryId);
  });

  routes.signedIn(dismissRejection, async ({ cemeteryId, saveId }, { userId }) => {
    await markSeenTo(db, await requireMember(db, userId, cemeteryId), [saveId]);
    return DONE;
  });
}
