import { randomUUID } from 'node:crypto';
import type { SignInReply } from '@cemetery/core/sync/protocol';
import type { Db, Tables } from '../database/tables';
import { Problem } from '../http/problem';
import { readServer } from '../records/cemeteries';
import { issueTokens } from './sessions';
import { timeFromNow } from './tokens';

export type User = Tables['users'];

export function findUser(db: Db, by: 'id' | 'email', value: string): Promise<User | undefined> {
  return db.selectFrom('users').selectAll().where(by, '=', value).executeTakeFirst();
}

export async function createUser(
  db: Db,
  fields: { name: string; email: string; passwordHash: string },
): Promise<User> {
  const taken = 'There is already an account with this e-mail address. Sign in instead.';
  return db
    .insertInto('users')
    .values({ ...fields, id: randomUUID(), createdAt: timeFromNow() })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new Problem(409, 'email-taken', taken));
}

export async function signIn(db: Db, { id, name, email }: User): Promise<SignInReply> {
  const tokens = await issueTokens(db, id);
  return { ...tokens, user: { id, name, email: email ?? '' }, serverId: (await readServer(db)).id };
}
