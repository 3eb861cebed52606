/**
 * A session is one signed-in device, and each refresh adds a pair of tokens to it. The reply can be
 * lost, so the older pairs end only when a newer one is first used.
 */
import { randomUUID } from 'node:crypto';
import type { Tokens } from '@cemetery/core/sync/protocol';
import type { Db } from '../database/tables';
import { Problem } from '../http/problem';
import { DAY_MS, HOUR_MS } from '../http/rateLimits';
import { newToken, sha256, timeFromNow } from './tokens';

const LIFETIME_MS = { tokenHash: HOUR_MS, refreshHash: 400 * DAY_MS };

export interface Caller {
  userId: string;
  userName: string;
  sessionId: string;
}

export function bearerToken(authorization: string | undefined): string {
  return /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1] ?? '';
}

export async function issueTokens(
  db: Db,
  userId: string,
  sessionId: string = randomUUID(),
): Promise<Tokens> {
  const tokens = { token: newToken(), refreshToken: newToken() };
  await db
    .insertInto('sessionTokens')
    .values({
      tokenHash: sha256(tokens.token),
      refreshHash: sha256(tokens.refreshToken),
      sessionId,
      userId,
      issuedAt: timeFromNow(),
      used: 0,
    })
    .execute();
  return tokens;
}

/** Sessions change under their user's lock, so that a refresh can't outrun being signed out. */
export async function lockUser(trx: Db, userId: string): Promise<void> {
  await trx
    .updateTable('users')
    .set((eb) => ({ name: eb.ref('name') }))
    .where('id', '=', userId)
    .execute();
}

async function findPair(db: Db, column: keyof typeof LIFETIME_MS, token: string) {
  return db
    .selectFrom('sessionTokens')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'name as userName', 'sessionId', 'tokenHash', 'used'])
    .where(column, '=', sha256(token))
    .where('issuedAt', '>', timeFromNow(-LIFETIME_MS[column]))
    .executeTakeFirstOrThrow(() => new Problem(401, 'signed-out', 'Please sign in again.'));
}

/** Call under the user's lock. */
async function usePair(trx: Db, column: keyof typeof LIFETIME_MS, token: string): Promise<Caller> {
  const { used, tokenHash, ...caller } = await findPair(trx, column, token);
  if (used) return caller;
  await trx
    .deleteFrom('sessionTokens')
    .where((eb) => eb.and({ userId: caller.userId, sessionId: caller.sessionId }))
    .where('tokenHash', '!=', tokenHash)
    .execute();
  await trx
    .updateTable('sessionTokens')
    .set({ used: 1 })
    .where('tokenHash', '=', tokenHash)
    .execute();
  return caller;
}

export async function authenticate(db: Db, authorization: string | undefined): Promise<Caller> {
  const token = bearerToken(authorization);
  const pair = await findPair(db, 'tokenHash', token);
  if (pair.used) return pair;
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, pair.userId);
    return usePair(trx, 'tokenHash', token);
  });
}

export async function refreshSession(db: Db, refreshToken: string): Promise<Tokens> {
  const { userId, sessionId } = await findPair(db, 'refreshHash', refreshToken);
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    await usePair(trx, 'refreshHash', refreshToken);
    return issueTokens(trx, userId, sessionId);
  });
}

/** Takes either token of a pair, even an expired one. */
export async function endSession(db: Db, token: string): Promise<void> {
  const hash = sha256(token);
  const session = await db
    .selectFrom('sessionTokens')
    .select(['userId', 'sessionId'])
    .where((eb) => eb.or({ tokenHash: hash, refreshHash: hash }))
    .executeTakeFirst();
  if (!session) return;
  await db.transaction().execute(async (trx) => {
    await lockUser(trx, session.userId);
    await trx
      .deleteFrom('sessionTokens')
      .where((eb) => eb.and(session))
      .execute();
  });
}

/** Call under the user's lock. Ends their reset links too. */
export async function signOutEverywhere(
  trx: Db,
  userId: string,
  exceptSessionId = '',
): Promise<void> {
  await trx
    .deleteFrom('sessionTokens')
    .where('userId', '=', userId)
    .where('sessionId', '!=', exceptSessionId)
    .execute();
  await trx.deleteFrom('passwordResets').where('userId', '=', userId).execute();
}
