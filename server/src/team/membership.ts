import type { Role } from '@cemetery/core/records/types';
import { accessRefusal, type Ability } from '@cemetery/core/rules/access';
import { PROBLEM_CODES, type CemeterySummary } from '@cemetery/core/sync/protocol';
import type { Db, Tables } from '../database/tables';
import { Problem } from '../http/problem';

/** The same whether or not the cemetery exists. */
export function notAMember(): Problem {
  return new Problem(
    403,
    'not-a-member',
    'This account doesn’t belong to that cemetery. Ask its keeper for an invitation.',
  );
}

export function findMember(
  db: Db,
  userId: string,
  cemeteryId: string,
): Promise<Tables['members'] | undefined> {
  return db
    .selectFrom('members')
    .selectAll()
    .where((eb) => eb.and({ userId, cemeteryId }))
    .executeTakeFirst();
}

export function cemeteriesOf(db: Db, userId: string): Promise<CemeterySummary[]> {
  return db
    .selectFrom('members')
    .innerJoin('cemeteryDetails', 'cemeteryDetails.cemeteryId', 'members.cemeteryId')
    .select(['members.cemeteryId as id', 'name', 'town', 'role'])
    .where('userId', '=', userId)
    .orderBy('name')
    .execute();
}

export async function refuseFormerMember(
  db: Db,
  userId: string,
  cemeteryId: string,
): Promise<void> {
  const former = await db
    .selectFrom('formerMembers')
    .select('userId')
    .where((eb) => eb.and({ userId, cemeteryId }))
    .executeTakeFirst();
  if (former)
    throw new Problem(403, PROBLEM_CODES.revoked, 'You no longer have access to this cemetery.');
}

export async function requireMember(
  db: Db,
  userId: string,
  cemeteryId: string,
): Promise<Tables['members']> {
  const member = await findMember(db, userId, cemeteryId);
  if (member?.confirmed) return member;
  if (member) {
    throw new Problem(
      403,
      'awaiting-confirmation',
      'The server was restored from a backup. Ask the keeper to confirm you under Team; your changes are kept until then.',
    );
  }
  await refuseFormerMember(db, userId, cemeteryId);
  throw notAMember();
}

/** A role or plan that falls short gives 403 with the code `role` or `tier`. */
export async function requireAbility(
  db: Db,
  userId: string,
  cemeteryId: string,
  ability: Ability,
): Promise<void> {
  const { role } = await requireMember(db, userId, cemeteryId);
  const { tier } = await readDetails(db, cemeteryId);
  const refusal = accessRefusal(ability, role, tier);
  if (refusal) throw new Problem(403, refusal.code, refusal.message);
}

export function readDetails(db: Db, cemeteryId: string): Promise<Tables['cemeteryDetails']> {
  return db
    .selectFrom('cemeteryDetails')
    .select(['cemeteryId', 'name', 'town', 'tier'])
    .where('cemeteryId', '=', cemeteryId)
    .executeTakeFirstOrThrow(notAMember);
}

/** Lets someone in, or changes their role. */
export async function admitMember(
  db: Db,
  userId: string,
  cemeteryId: string,
  role: Role,
): Promise<void> {
  await db
    .insertInto('members')
    .values({ userId, cemeteryId, role, confirmed: 1 })
    .onConflict((conflict) =>
      conflict.columns(['cemeteryId', 'userId']).doUpdateSet({ role, confirmed: 1 }),
    )
    .execute();
  await db
    .deleteFrom('formerMembers')
    .where((eb) => eb.and({ userId, cemeteryId }))
    .execute();
}

/** Ends the memberships that match, so that those phones wipe their copies. */
export async function revokeMembers(
  db: Db,
  match: { cemeteryId: string; userId?: string; role?: Role },
): Promise<void> {
  const ended = await db
    .deleteFrom('members')
    .where((eb) => eb.and(match))
    .returning(['cemeteryId', 'userId'])
    .execute();
  if (ended.length > 0) await db.insertInto('formerMembers').values(ended).execute();
}
