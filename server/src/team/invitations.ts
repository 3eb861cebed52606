/** Whoever holds a link can use it, once. Having the invited e-mail address proves nothing. */
import { randomUUID } from 'node:crypto';
import type { SentInvitation } from '@cemetery/core/api/team';
import type { Role } from '@cemetery/core/records/types';
import type { CemeterySummary } from '@cemetery/core/sync/protocol';
import type { Caller } from '../accounts/sessions';
import { linkExpired, newToken, sha256, timeFromNow } from '../accounts/tokens';
import { findUser } from '../accounts/users';
import type { Db, Tables } from '../database/tables';
import { Problem } from '../http/problem';
import { DAY_MS } from '../http/rateLimits';
import type { Services } from '../services';
import { admitMember, findMember, readDetails } from './membership';
import { readTeam } from './roster';

const LIFETIME_DAYS = 14;

function alreadyMember(who: string, role: Role): Problem {
  return new Problem(
    409,
    'already-member',
    `${who} is already ${role === 'keeper' ? 'the keeper' : 'a volunteer'} of this cemetery.`,
  );
}

/** Only a volunteer who is offered the cemetery gains anything from a link. */
async function refuseIfNoGain(
  db: Db,
  userId: string,
  { cemeteryId, role }: { cemeteryId: string; role: Role },
  who: string,
): Promise<void> {
  const member = await findMember(db, userId, cemeteryId);
  if (member && (member.role === 'keeper' || role === 'volunteer'))
    throw alreadyMember(who, member.role);
}

export async function invite(
  { db, cemeteries, mailer, settings }: Services,
  { userId, userName }: Caller,
  offer: { cemeteryId: string; email: string; role: Role },
): Promise<SentInvitation> {
  const { cemeteryId, email, role } = offer;
  const token = newToken();
  const invitation = {
    id: randomUUID(),
    email,
    role,
    expiresAt: timeFromNow(LIFETIME_DAYS * DAY_MS),
  };

  // Under the cemetery's lock, so that two invitations can't both take the last seat.
  await cemeteries.lockAs(
    userId,
    cemeteryId,
    role === 'keeper' ? 'settings' : 'team',
    async ({ trx }) => {
      const invitee = await findUser(trx, 'email', email);
      if (invitee) await refuseIfNoGain(trx, invitee.id, offer, email);
      const replaced = role === 'keeper' ? { cemeteryId, role } : offer;
      await trx
        .deleteFrom('invitations')
        .where((eb) => eb.and(replaced))
        .execute();
      const { seats, seatsUsed } = await readTeam(trx, cemeteryId);
      if (seatsUsed + (role === 'volunteer' ? 1 : 0) > seats) {
        throw new Problem(
          409,
          'seat-limit',
          `All ${seats} volunteer seats are taken. Revoke a volunteer or withdraw an invitation to free one.`,
        );
      }
      await trx
        .insertInto('invitations')
        .values({ ...invitation, cemeteryId, tokenHash: sha256(token), invitedBy: userName })
        .execute();
    },
  );

  const { name } = await readDetails(db, cemeteryId);
  const path = `/join/${token}`;
  const task = role === 'keeper' ? 'take over as keeper of' : 'help keep the records of';
  const mail = await mailer.send(email, `An invitation to ${name}`, [
    `${userName} invites you to ${task} ${name}.`,
    `Open this link to accept. It works once, for ${LIFETIME_DAYS} days.`,
    mailer.origin + path,
  ]);
  return {
    ...invitation,
    token,
    path,
    link: settings.publicUrl ? settings.publicUrl + path : null,
    mail,
  };
}

export function findInvitation(db: Db, token: string): Promise<Tables['invitations']> {
  return db
    .selectFrom('invitations')
    .selectAll()
    .where('tokenHash', '=', sha256(token))
    .where('expiresAt', '>', timeFromNow())
    .executeTakeFirstOrThrow(() => linkExpired('Ask the keeper for a new one.'));
}

/** The former keeper stays as a volunteer even if that is a seat too many: revoking would wipe their unsent changes. */
async function stepAside(trx: Db, cemeteryId: string): Promise<void> {
  // Their open invitations end with their office.
  await trx.deleteFrom('invitations').where('cemeteryId', '=', cemeteryId).execute();
  await trx
    .updateTable('members')
    .set({ role: 'volunteer' })
    .where('cemeteryId', '=', cemeteryId)
    .execute();
}

export async function accept(
  { db, cemeteries }: Services,
  { userId }: Caller,
  token: string,
): Promise<CemeterySummary> {
  const { cemeteryId } = await findInvitation(db, token);
  return cemeteries.lock(cemeteryId, async (trx) => {
    const invitation = await findInvitation(trx, token);
    const { id, role } = invitation;
    await refuseIfNoGain(trx, userId, invitation, 'This account');
    await trx.deleteFrom('invitations').where('id', '=', id).execute();
    if (role === 'keeper') await stepAside(trx, cemeteryId);
    await admitMember(trx, userId, cemeteryId, role);
    const { name, town } = await readDetails(trx, cemeteryId);
    return { id: cemeteryId, name, town, role };
  });
}
