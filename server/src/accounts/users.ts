import type { SignInReply } from '@cemetery/core/sync/protocol';
import type { Db, Tables } from '../database/tables';
import { Problem } from '../http/problem';
import { readServer } from '../records/cemeteries';
import { issueTokens } from './sessions';
import { sha256, timeFromNow } from './tokens';

export type User = Tables['users'];

export function findUser(db: Db, by: 'id' | 'email', value: string): Promise<User | undefined> {
  return db.selectFrom('users').selectAll().where(by, '=', value).executeTakeFirst();
}

/**
 * An id follows from the server and the address. If a restore from backup loses an account, its
 * owner registers again, and their phone knows its copy and sends it. A deleted account keeps its id.
 */
async function freeUserId(db: Db, email: string): Promise<string> {
  const server = await readServer(db);
  for (let earlier = 0; ; earlier += 1) {
    const id = sha256(`${server.id} ${email} ${earlier}`).replace(
      /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
      '$1-$2-8$3-8$4-$5',
    );
    if ((await findUser(db, 'id', id))?.email !== null) return id;
  }
}

export async function createUser(
  db: Db,
  fields: { name: string; email: string; passwordHash: string },
): Promise<User> {
  const taken = 'There is already an account with this e-mail address. Sign in instead.';
  return db
    .insertInto('users')
    .values({ ...fields, id: await freeUserId(db, fields.email), createdAt: timeFromNow() })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new Problem(409, 'email-taken', taken));
}

export async function signIn(db: Db, { id, name, email }: User): Promise<SignInReply> {
  const tokens = await issueTokens(db, id);
  return { ...tokens, user: { id, name, email: email ?? '' }, serverId: (await readServer(db)).id };
}
