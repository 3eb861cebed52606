import type { SignInReply } from '@cemetery/core/sync/protocol';
import type { Db } from '../database/tables';
import { HOUR_MS } from '../http/rateLimits';
import { hashPassword } from './passwords';
import { signOutEverywhere } from './sessions';
import { linkExpired, newToken, sha256, timeFromNow } from './tokens';
import { signIn } from './users';

export const RESET_HOURS = 24;

/** The path of a link that sets this user's password, once. */
export async function issueResetPath(db: Db, userId: string): Promise<string> {
  const token = newToken();
  await db
    .insertInto('passwordResets')
    .values({ tokenHash: sha256(token), userId, expiresAt: timeFromNow(RESET_HOURS * HOUR_MS) })
    .execute();
  return `/reset/${token}`;
}

export async function resetWithToken(
  db: Db,
  token: string,
  password: string,
): Promise<SignInReply> {
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async (trx) => {
    const { userId } = await trx
      .deleteFrom('passwordResets')
      .where('tokenHash', '=', sha256(token))
      .where('expiresAt', '>', timeFromNow())
      .returning('userId')
      .executeTakeFirstOrThrow(() => linkExpired('Ask for a new one from the sign-in screen.'));
    const user = await trx
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    await signOutEverywhere(trx, userId);
    return signIn(trx, user);
  });
}
