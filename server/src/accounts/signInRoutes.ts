import { login, logout, refresh, register } from '@cemetery/core/api/accounts';
import { DONE } from '@cemetery/core/api/endpoint';
import { normalizeIP } from '@fastify/rate-limit';
import { Problem } from '../http/problem';
import { HOUR_MS, MINUTE_MS, rateLimit } from '../http/rateLimits';
import type { Routes } from '../http/routes';
import type { Services } from '../services';
import { hashPassword } from './passwords';
import { bearerToken, endSession, lockUser, refreshSession } from './sessions';
import { createUser, findUser, signIn } from './users';

function wrongCredentials(): Problem {
  return new Problem(401, 'wrong-credentials', 'That e-mail address or password is not right.');
}

export function signInRoutes(routes: Routes, { db, settings, passwords }: Services): void {
  routes.open(
    register,
    async ({ name, email, password }) => {
      const passwordHash = await hashPassword(password);
      return signIn(db, await createUser(db, { name: name.trim(), email, passwordHash }));
    },
    rateLimit(settings, 60, HOUR_MS),
  );

  routes.open(
    login,
    async ({ email, password }, request) => {
      const user = await findUser(db, 'email', email);
      const right = await passwords.check(user, password, {
        email,
        source: normalizeIP(request.ip),
      });
      if (!user || !right) throw wrongCredentials();
      return db.transaction().execute(async (trx) => {
        await lockUser(trx, user.id);
        const current = await findUser(trx, 'id', user.id);
        if (current?.passwordHash !== user.passwordHash) throw wrongCredentials();
        return signIn(trx, user);
      });
    },
    rateLimit(settings, 100, 15 * MINUTE_MS),
  );

  routes.open(refresh, ({ refreshToken }) => refreshSession(db, refreshToken));

  routes.open(logout, async (body, request) => {
    await endSession(db, body?.refreshToken ?? bearerToken(request.headers.authorization));
    return DONE;
  });
}
