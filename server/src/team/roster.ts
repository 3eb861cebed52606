import type { Team } from '@cemetery/core/api/team';
import { LIMITS } from '@cemetery/core/limits';
import { timeFromNow } from '../accounts/tokens';
import type { Db } from '../database/tables';

export async function readTeam(db: Db, cemeteryId: string): Promise<Team> {
  const members = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'name', 'email', 'confirmed', 'lastSyncedAt'])
    .where((eb) => eb.and({ cemeteryId, role: 'volunteer' }))
    .orderBy('name')
    .execute();
  const invitations = await db
    .selectFrom('invitations')
    .select(['id', 'email', 'role', 'expiresAt'])
    .where('cemeteryId', '=', cemeteryId)
    .where('expiresAt', '>', timeFromNow())
    .orderBy('expiresAt')
    .execute();
  return {
    seats: LIMITS.volunteerSeats,
    seatsUsed: members.length + invitations.filter(({ role }) => role === 'volunteer').length,
    volunteers: members.map((member) => ({
      ...member,
      email: member.email ?? '',
      confirmed: member.confirmed === 1,
    })),
    invitations,
  };
}
