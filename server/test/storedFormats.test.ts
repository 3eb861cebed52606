/** The fixtures are what a release stored. They never change; later releases have to open them whole. */
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listCopies } from '@cemetery/core/store/copies';
import { NewerStoreError } from '@cemetery/core/store/migrations';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { openPhoneDatabase } from '../../core/test/support/sqlite';
import { restore } from '../src/backups/restore';
import { Client, PASSWORD } from './support/client';
import { openPhone } from './support/phone';
import { sharedServer } from './support/sharedServer';

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');
const records = JSON.parse(fixture('records.json'));
const cemeteryId = records.cemetery[0].id;
const server = sharedServer();

function stored(name, statements) {
  const folder = join(server.env.DATA_DIR, name);
  mkdirSync(folder);
  const file = join(folder, 'records.sqlite');
  new Sqlite(file).exec(statements).close();
  return { folder, file };
}

function expectWhole(ledger) {
  for (const [entity, list] of Object.entries(records)) {
    expect(list).not.toEqual([]);
    for (const record of list) {
      // The fixtures hold no picture, so a restore forgets the photo's key.
      const { storageKey, ...fields } = record;
      expect(ledger.stored(entity, record.id)).toMatchObject(fields);
    }
  }
}

test('a server database and a phone’s store with its queue open whole, and sync', async () => {
  await restore(server.services.settings, stored('server', fixture('server-v2.sql')).folder);
  const keeper = new Client(server.url);
  keeper.session = await keeper.ok('/auth/login', {
    email: 'keeper@example.org',
    password: PASSWORD,
  });
  expectWhole(await keeper.pull(cemeteryId));
  expect((await keeper.get('/team', { cemeteryId })).body.volunteers).toMatchObject([
    { name: 'Sample Volunteer' },
  ]);
  expect((await keeper.get('/rejections', { cemeteryId })).body.saves).toHaveLength(1);
  expect((await keeper.ok('/history', { cemeteryId })).entries[0].new.fullName).toBe('Sent Sample');

  const { database } = await openPhoneDatabase(stored('phone', fixture('phone-v1.sql')).file);
  expect(await listCopies(database, keeper.user.id)).toMatchObject([{ ready: true, waiting: 1 }]);
  const phone = await openPhone(keeper, cemeteryId, { database });
  expectWhole(phone.replica.ledger);
  expect(await phone.replica.rejectedSaves()).toMatchObject([
    { changes: [{ new: { kind: 'path' } }] },
  ]);
  expect(await phone.sync()).toEqual({ state: 'synced' });
  const names = (await keeper.pull(cemeteryId)).allStored('burial').map(({ fullName }) => fullName);
  expect(names.sort()).toEqual(
    [...records.burial.map(({ fullName }) => fullName), 'Unsent Sample'].sort(),
  );
});

test('a phone’s store from a newer release is left alone', async () => {
  await expect(openPhoneDatabase(stored('newer', 'pragma user_version = 99').file)).rejects.toThrow(
    NewerStoreError,
  );
});
