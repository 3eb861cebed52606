import {
  changePassword,
  deleteAccount,
  forgotPassword,
  resetPassword,
} from '@cemetery/core/api/accounts';
import { DONE } from '@cemetery/core/api/endpoint';
import { listInWords } from '@cemetery/core/text/phrases';
import type { Db } from '../database/tables';
import { Problem } from '../http/problem';
import { HOUR_MS, rateLimit } from '../http/rateLimits';
import type { Routes } from '../http/routes';
import type { Services } from '../services';
import { cemeteriesOf, revokeMembers } from '../team/membership';
import { hashPassword } from './passwords';
import { issueResetPath, RESET_HOURS, resetWithToken } from './resets';
import { signOutEverywhere, type Caller } from './sessions';
import { findUser } from './users';

/** The row stays, emptied, because History points at it. */
async function eraseAccount(trx: Db, userId: string): Promise<void> {
  await trx
    .updateTable('users')
    .set({ name: '', email: null, passwordHash: '' })
    .where('id', '=', userId)
    .execute();
  const cemeteries = await cemeteriesOf(trx, userId);
  const kept = cemeteries.filter(({ role }) => role === 'keeper').map(({ name }) => name);
  if (kept.length > 0) {
    throw new Problem(
      409,
      'still-keeper',
      `You are the keeper of ${listInWords(kept)}. Hand each over or delete it first.`,
    );
  }
  for (const { id } of cemeteries) await revokeMembers(trx, { cemeteryId: id, userId });
  await signOutEverywhere(trx, userId);
}

export function accountRoutes(routes: Routes, { db, settings, passwords, mailer }: Services): void {
  async function requirePassword({ userId, sessionId }: Caller, password: string): Promise<void> {
    const user = await findUser(db, 'id', userId);
    if (await passwords.check(user, password, { email: user?.email ?? '', source: sessionId }))
      return;
    throw new Problem(403, 'wrong-password', 'That is not your present password.');
  }

  routes.signedIn(changePassword, async ({ currentPassword, newPassword }, caller) => {
    await requirePassword(caller, currentPassword);
    const passwordHash = await hashPassword(newPassword);
    await db.transaction().execute(async (trx) => {
      await trx
        .updateTable('users')
        .set({ passwordHash })
        .where('id', '=', caller.userId)
        .execute();
      await signOutEverywhere(trx, caller.userId, caller.sessionId);
    });
    return DONE;
  });

  routes.open(
    forgotPassword,
    async ({ email }) => {
      const user = mailer.canMail ? await findUser(db, 'email', email) : undefined;
      if (user) {
        void mailer.send(email, 'Set a new password for Cemetery Plot Records', [
          `Open this link to set a new password. It works once, for ${RESET_HOURS} hours.`,
          mailer.origin + (await issueResetPath(db, user.id)),
          'If you did not ask for it, do nothing and your password stays as it is.',
        ]);
      }
      return { canMail: mailer.canMail };
    },
    rateLimit(settings, 10, HOUR_MS),
  );

  routes.open(
    resetPassword,
    ({ token, password }) => resetWithToken(db, token, password),
    rateLimit(settings, 30, HOUR_MS),
  );

  routes.signedIn(deleteAccount, async ({ password }, caller) => {
    await requirePassword(caller, password);
    await db.transaction().execute((trx) => eraseAccount(trx, caller.userId));
    return DONE;
  });
}
