import { newId } from '@cemetery/core/ids';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { burial, Client, opsOf, signUp } from './support/client';
import { openPhone } from './support/phone';
import { runCli } from './support/process';
import { freshPlace, startTestServer } from './support/server';
import { sharedServer } from './support/sharedServer';

const server = sharedServer();

test('--help names the commands', async () => {
  expect(await runCli(['--help']).ended).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(/backup[^]*restore[^]*reset-link/),
  });
});

test('what the operator can put right is said in one line', async () => {
  const refusal = (message) => ({
    code: 1,
    stderr: expect.stringMatching(new RegExp(`^.*${message}.*\n$`)),
  });
  expect(await runCli(['serve-it']).ended).toMatchObject(refusal('is not a command'));
  expect(await runCli([], { PORT: 'eighty' }).ended).toMatchObject(refusal('PORT must be'));
  expect(await runCli([], { ...server.env, PORT: new URL(server.url).port }).ended).toMatchObject(
    refusal('is in use'),
  );
  const newer = await startTestServer();
  await sql`insert into migrations values (99)`.execute(newer.db);
  expect(await runCli([], newer.env).ended).toMatchObject(refusal('newer release'));
  await newer.close();
});

test('reset-link prints a link that sets the password', async () => {
  const { email } = (await signUp(server.url)).user;
  const { stdout } = await runCli(['reset-link', email], {
    ...server.env,
    PUBLIC_URL: 'https://records.example.org',
  }).ended;
  const [, token] = /^https:\/\/records\.example\.org\/reset\/(\S+)\n$/.exec(stdout);
  expect(
    await new Client(server.url).ok('/auth/reset', { token, password: 'a new password' }),
  ).toMatchObject({ user: { email } });
});

test('it stops cleanly, and even a fault logs no record or token', async () => {
  const neighbour = await startTestServer();
  const running = runCli([], neighbour.env);
  const keeper = await signUp(await running.listening());
  const { cemeteryId } = await keeper.found();
  const ops = opsOf(await keeper.pull(cemeteryId), [burial('Secret Name')]);
  await sql`drop table changes`.execute(neighbour.db);
  expect((await keeper.post('/ops?surname=Secret', { cemeteryId, ops })).status).toBe(500);
  expect((await keeper.pull(cemeteryId)).allStored('burial')).toEqual([]);
  running.child.kill('SIGTERM');
  const { code, stdout, stderr } = await running.ended;
  expect(code).toBe(0);
  expect(stderr).toContain('A request failed');
  for (const secret of ['Secret', keeper.session.token, keeper.user.email])
    expect(stdout + stderr).not.toContain(secret);
  await neighbour.close();
});

test('two processes on one database miss none of each other’s writes', async () => {
  const place = await freshPlace();
  const processes = [runCli([], place.env), runCli([], place.env)];
  const urls = await Promise.all(processes.map(({ listening }) => listening()));
  const keeper = await signUp(urls[0]);
  const { cemeteryId } = await keeper.found();
  const clients = [0, 1, 0, 1].map((index) => new Client(urls[index], keeper.session));
  const phones = await Promise.all(clients.map((client) => openPhone(client, cemeteryId)));
  await Promise.all(
    phones.map(async (phone) => {
      for (let turn = 0; turn < 40; turn += 1) {
        await phone.save([burial('Ann Dale')]);
        expect((await phone.sync()).state).toBe('synced');
      }
    }),
  );
  for (const phone of phones) {
    await phone.sync();
    expect(phone.replica.ledger.allLive('burial')).toHaveLength(160);
  }
  const invitations = await Promise.all(
    [...clients, ...clients].map((client) =>
      client.post('/team/invite', { cemeteryId, email: `${newId()}@example.org` }),
    ),
  );
  expect(invitations.filter(({ status }) => status === 200)).toHaveLength(3);
  for (const { child, ended } of processes) await (child.kill(), ended);
  await place.remove();
});
