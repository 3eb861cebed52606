import { mkdirSync, readdirSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { backUp } from '../src/backups/backUp';
import { backUpIfDue } from '../src/backups/daily';
import { restore } from '../src/backups/restore';
import { startServer } from '../src/server';
import { burial, PASSWORD, signUp } from './support/client';
import { openPhone } from './support/phone';
import { addPhoto } from './support/pictures';
import { runCli } from './support/process';
import { startTestServer } from './support/server';

let server, settings, folder;
beforeEach(async () => {
  server = await startTestServer();
  settings = server.services.settings;
  folder = join(settings.dataDir, 'a backup');
});
afterEach(() => server.close());

async function signInAgain(client) {
  client.session = await client.ok('/auth/login', { email: client.user.email, password: PASSWORD });
}

const names = (ledger) =>
  ledger
    .allLive('burial')
    .map(({ fullName }) => fullName)
    .sort();

test('after a restore beside the running server, phones send again what it lost', async () => {
  const keeper = await signUp(server.url);
  const { cemeteryId, at } = await keeper.found();
  const volunteer = await keeper.addVolunteer(cemeteryId);
  const { storageKey } = await addPhoto(keeper, cemeteryId);
  const [office, field] = [
    await openPhone(keeper, cemeteryId),
    await openPhone(volunteer, cemeteryId),
  ];
  const record = async (phone, name, col) => {
    await phone.sync();
    await phone.save([burial(name, at(1, col))]);
    await phone.sync();
  };
  await record(office, 'Before', 1);
  await keeper.ok('/publish', { cemeteryId });
  expect(await runCli(['backup', folder], server.env).ended).toMatchObject({ code: 0 });
  await record(office, 'Keeper’s', 2);
  await record(field, 'Volunteer’s', 3);
  await field.save([burial('Unsent', at(1, 4))]);
  rmSync(join(settings.dataDir, 'photos'), { recursive: true });

  expect(await runCli(['restore', folder], server.env).ended).toMatchObject({
    code: 0,
    stderr: '',
  });
  expect([(await office.sync()).state, (await field.sync()).state]).toEqual([
    'signed-out',
    'signed-out',
  ]);
  for (const client of [keeper, volunteer]) await signInAgain(client);
  expect(names(await keeper.pull(cemeteryId))).toEqual(['Before']);
  expect((await keeper.get(`/photos/${storageKey}`, { cemeteryId })).status).toBe(200);
  expect(await server.db.selectFrom('publicPages').select('snapshot').execute()).toEqual([
    { snapshot: null },
  ]);

  expect((await field.sync()).state).toBe('refused');
  await keeper.ok('/team/confirm', { cemeteryId, userId: volunteer.user.id });
  for (const phone of [office, field, office]) expect((await phone.sync()).state).toBe('synced');
  for (const ledger of [
    office.replica.ledger,
    field.replica.ledger,
    await keeper.pull(cemeteryId),
  ]) {
    expect(names(ledger)).toEqual(['Before', 'Keeper’s', 'Unsent', 'Volunteer’s']);
  }
  expect(readdirSync(settings.backupDir)).toEqual([expect.stringMatching(/^before-restore/)]);
});

test('a cemetery founded after the backup comes back from its keeper’s phone', async () => {
  const keeper = await signUp(server.url);
  await backUp(settings, folder);
  const id = crypto.randomUUID();
  const phone = await openPhone(keeper, id);
  await phone.save([{ entity: 'cemetery', id, set: { name: 'Late Hill' } }]);
  await phone.save([burial('Ann Dale')]);
  await phone.sync();
  await restore(settings, folder);
  await signInAgain(keeper);
  expect((await phone.sync()).state).toBe('synced');
  expect(names(await keeper.pull(id))).toEqual(['Ann Dale']);
});

test('a restore keeps newer passwords and accounts', async () => {
  const keeper = await signUp(server.url);
  await backUp(settings, folder);
  await keeper.ok('/auth/password', { currentPassword: PASSWORD, newPassword: 'a new password' });
  const newcomer = await signUp(server.url);
  await restore(settings, folder);
  const status = async ({ user }, password) =>
    (await keeper.post('/auth/login', { email: user.email, password })).status;
  expect([
    await status(keeper, PASSWORD),
    await status(keeper, 'a new password'),
    await status(newcomer, PASSWORD),
  ]).toEqual([401, 200, 200]);
});

test('a backup taken during writes holds each op with its records', async () => {
  const keeper = await signUp(server.url);
  const { cemeteryId } = await keeper.found();
  let writing = true;
  const writer = (async () => {
    while (writing) await keeper.save(cemeteryId, [burial('Ann Dale')]);
  })();
  await runCli(['backup', folder], server.env).ended;
  writing = false;
  await writer;
  await restore(settings, folder);
  const count = async (table) => (await server.db.selectFrom(table).selectAll().execute()).length;
  expect(await count('burials')).toBeGreaterThan(0);
  expect(await count('burials')).toBe((await count('ops')) - 1);
});

test('a damaged or empty backup is refused and changes nothing', async () => {
  const keeper = await signUp(server.url);
  await expect(restore(settings, folder)).rejects.toThrow(/is no backup/);
  mkdirSync(folder);
  for (const contents of ['', 'not a database, though long enough to be read as one']) {
    writeFileSync(join(folder, 'records.sqlite'), contents);
    await expect(restore(settings, folder)).rejects.toThrow(/damaged or empty|not a database/);
  }
  expect((await keeper.get('/cemeteries')).status).toBe(200);
});

test('a backup is taken once a day, and the recent ones are kept', async () => {
  const daily = { ...settings, backupKeep: 2 };
  await signUp(server.url);
  const taken = new Set();
  for (let day = 0; day < 3; day += 1) {
    for (let look = 0; look < 2; look += 1) await backUpIfDue(daily, server.db);
    for (const name of readdirSync(settings.backupDir)) {
      taken.add(name);
      utimesSync(join(settings.backupDir, name), 0, 0);
    }
  }
  expect(taken.size).toBe(3);
  expect(readdirSync(settings.backupDir)).toEqual([...taken].slice(1));
});

test('with default settings a SQLite server backs itself up', async () => {
  const defaults = { ...settings, databaseUrl: undefined, dataDir: folder, backupKeep: 14 };
  const first = await startServer(defaults);
  await signUp(first.url);
  await first.close();
  const second = await startServer(defaults);
  await vi.waitFor(
    () => expect(readdirSync(settings.backupDir)).toEqual([expect.stringMatching(/^daily-.*Z$/)]),
    20_000,
  );
  await second.close();
});
