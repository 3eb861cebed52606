import { expect, test } from 'vitest';
import { issueResetPath } from '../src/accounts/resets';
import { Client, PASSWORD, signUp } from './support/client';
import { startTestServer } from './support/server';
import { sharedServer } from './support/sharedServer';

const server = sharedServer();
const login = (email, password = PASSWORD) =>
  new Client(server.url).post('/auth/login', { email, password });
const statusWith = async (session) =>
  (await new Client(server.url, session).get('/cemeteries')).status;

test('signing in ignores the address’s case, and a wrong password is 401', async () => {
  const { user } = await signUp(server.url);
  expect(await login(` ${user.email.toUpperCase()}`)).toMatchObject({
    status: 200,
    body: { token: expect.any(String), refreshToken: expect.any(String) },
  });
  expect((await login(user.email, 'wrong')).status).toBe(401);
  expect((await login('nobody@example.org')).status).toBe(401);
  await expect(signUp(server.url, 'Again', user.email)).rejects.toThrow(/409/);
});

test('passwords and tokens are stored only as hashes', async () => {
  const { session } = await signUp(server.url);
  const stored = JSON.stringify([
    await server.db.selectFrom('users').selectAll().execute(),
    await server.db.selectFrom('sessionTokens').selectAll().execute(),
  ]);
  expect(stored).toContain('$argon2id$');
  for (const secret of [PASSWORD, session.token, session.refreshToken])
    expect(stored).not.toContain(secret);
});

test('an old refresh token stays good until its successor is used', async () => {
  const client = await signUp(server.url);
  const refresh = () => client.post('/auth/refresh', { refreshToken: client.session.refreshToken });
  await refresh();
  const { body: renewed } = await refresh();
  expect(await statusWith(renewed)).toBe(200);
  expect((await refresh()).status).toBe(401);
  await client.ok('/auth/logout', { refreshToken: renewed.refreshToken });
  expect(await statusWith(renewed)).toBe(401);
});

test('changing the password signs out the other devices', async () => {
  const client = await signUp(server.url);
  const { body: other } = await login(client.user.email);
  expect(
    (
      await client.post('/auth/password', {
        currentPassword: 'wrong',
        newPassword: 'a new password',
      })
    ).status,
  ).toBe(403);
  await client.ok('/auth/password', { currentPassword: PASSWORD, newPassword: 'a new password' });
  expect([await statusWith(client.session), await statusWith(other)]).toEqual([200, 401]);
  expect((await login(client.user.email, 'a new password')).status).toBe(200);
});

test('a reset link works once, and not after it has expired', async () => {
  const client = await signUp(server.url);
  const issue = async () => ({
    token: (await issueResetPath(server.db, client.user.id)).split('/')[2],
    password: 'a new password',
  });
  const reset = await issue();
  expect(await statusWith(await client.ok('/auth/reset', reset))).toBe(200);
  expect(await statusWith(client.session)).toBe(401);
  expect((await client.post('/auth/reset', reset)).status).toBe(410);
  const late = await issue();
  await server.db.updateTable('passwordResets').set({ expiresAt: '2000' }).execute();
  expect((await client.post('/auth/reset', late)).status).toBe(410);
});

test('an account is deleted only once its cemeteries are', async () => {
  const keeper = await signUp(server.url);
  const { cemeteryId } = await keeper.found();
  const volunteer = await keeper.addVolunteer(cemeteryId);
  expect((await keeper.post('/account/delete', { password: PASSWORD })).body.code).toBe(
    'still-keeper',
  );
  expect((await login(keeper.user.email)).status).toBe(200);
  expect((await keeper.post('/cemeteries/delete', { cemeteryId, name: 'Other' })).status).toBe(400);
  await keeper.ok('/cemeteries/delete', { cemeteryId, name: 'test hill' });
  expect((await volunteer.get('/sync', { cemeteryId })).body.code).toBe('membership-revoked');
  await keeper.ok('/account/delete', { password: PASSWORD });
  expect([await statusWith(keeper.session), (await login(keeper.user.email)).status]).toEqual([
    401, 401,
  ]);
  // Phones find their copies by the id, so a newcomer with the address must get another.
  expect((await signUp(server.url, 'Newcomer', keeper.user.email)).user.id).not.toBe(
    keeper.user.id,
  );
});

test.each([
  ['', 429],
  ['127.0.0.1', 200],
])(
  'guessing is stopped, and with TRUST_PROXY=%j another forwarded client gets %i',
  async (TRUST_PROXY, expected) => {
    const limited = await startTestServer({ RATE_LIMIT_FACTOR: '1', TRUST_PROXY });
    const { email } = (await signUp(limited.url)).user;
    const attempt = async (password, from) =>
      (
        await new Client(limited.url).send(
          'POST',
          '/auth/login',
          { email, password },
          { 'x-forwarded-for': from },
        )
      ).status;
    const statuses = [];
    for (let guess = 0; guess < 11; guess += 1) statuses.push(await attempt('wrong', '192.0.2.1'));
    expect(statuses).toEqual([...Array(10).fill(401), 429]);
    expect(await attempt(PASSWORD, '192.0.2.2')).toBe(expected);
    await limited.close();
  },
);
