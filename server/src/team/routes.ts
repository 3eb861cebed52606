import { DONE } from '@cemetery/core/api/endpoint';
import {
  acceptInvitation,
  cancelInvitation,
  confirmVolunteer,
  getTeam,
  inviteVolunteer,
  offerHandover,
  previewInvitation,
  revokeVolunteer,
} from '@cemetery/core/api/team';
import type { Caller } from '../accounts/sessions';
import type { Db } from '../database/tables';
import { HOUR_MS, rateLimit } from '../http/rateLimits';
import type { Routes } from '../http/routes';
import type { Services } from '../services';
import { accept, findInvitation, invite } from './invitations';
import { readDetails, requireAbility, revokeMembers } from './membership';
import { readTeam } from './roster';

export function teamRoutes(routes: Routes, services: Services): void {
  const { db, cemeteries, settings } = services;
  const mailLimit = rateLimit(settings, 30, HOUR_MS);

  /** Seeing and ending access works on every plan, so a keeper is never stuck with a volunteer. */
  async function asKeeper(
    { userId }: Caller,
    cemeteryId: string,
    work: (trx: Db) => Promise<unknown>,
  ): Promise<typeof DONE> {
    await cemeteries.lockAs(userId, cemeteryId, 'settings', ({ trx }) => work(trx));
    return DONE;
  }

  routes.signedIn(getTeam, async ({ cemeteryId }, { userId }) => {
    await requireAbility(db, userId, cemeteryId, 'settings');
    return readTeam(db, cemeteryId);
  });

  routes.signedIn(
    inviteVolunteer,
    (offer, caller) => invite(services, caller, { ...offer, role: 'volunteer' }),
    mailLimit,
  );
  routes.signedIn(
    offerHandover,
    (offer, caller) => invite(services, caller, { ...offer, role: 'keeper' }),
    mailLimit,
  );

  routes.signedIn(cancelInvitation, ({ cemeteryId, invitationId }, caller) =>
    asKeeper(caller, cemeteryId, (trx) =>
      trx
        .deleteFrom('invitations')
        .where((eb) => eb.and({ cemeteryId, id: invitationId }))
        .execute(),
    ),
  );

  routes.signedIn(revokeVolunteer, (volunteer, caller) =>
    asKeeper(caller, volunteer.cemeteryId, (trx) =>
      revokeMembers(trx, { ...volunteer, role: 'volunteer' }),
    ),
  );

  routes.signedIn(confirmVolunteer, (volunteer, caller) =>
    asKeeper(caller, volunteer.cemeteryId, (trx) =>
      trx
        .updateTable('members')
        .set({ confirmed: 1 })
        .where((eb) => eb.and(volunteer))
        .execute(),
    ),
  );

  routes.open(previewInvitation, async ({ token }) => {
    const { cemeteryId, invitedBy, email, role } = await findInvitation(db, token);
    return { cemeteryName: (await readDetails(db, cemeteryId)).name, invitedBy, email, role };
  });

  routes.signedIn(acceptInvitation, ({ token }, caller) => accept(services, caller, token));
}
