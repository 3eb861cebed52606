import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { newId } from '../src/ids';
import { ensureCopy, wipeCopy } from '../src/store/copies';
import { SqlReplicaStore } from '../src/store/sqlReplicaStore';
import { Replica } from '../src/sync/replica';
import { openPhoneDatabase } from './support/sqlite';

test.each(['ON', 'OFF'])(
  'a wiped cemetery can’t be read from the device’s files, if edited with secure_delete %s',
  async (setting) => {
    const folder = mkdtempSync(join(tmpdir(), 'cemetery-wipe-'));
    const { database, sqlite } = await openPhoneDatabase(join(folder, 'phone.db'));
    onTestFinished(() => {
      sqlite.close();
      rmSync(folder, { recursive: true });
    });
    const onDisk = () =>
      readdirSync(folder).some((name) => readFileSync(join(folder, name)).includes('Whitlock'));
    await database.all(`PRAGMA secure_delete = ${setting}`);
    const id = newId();
    const copy = await ensureCopy(database, 'keeper', { id, name: '', town: '', role: 'keeper' });
    const replica = await Replica.open(new SqlReplicaStore(database, copy.id), copy);
    const save = (edit) => replica.save({ title: 'Edit', edits: [edit] });
    await save({ entity: 'cemetery', id, set: { name: 'Maple Hill' } });
    const burial = { entity: 'burial', id: newId() };
    for (const length of [2000, 900, 1]) {
      await save({
        ...burial,
        set: { fullName: 'Amos Whitlock', notes: 'Whitlock '.repeat(length) },
      });
    }
    expect(onDisk()).toBe(true);

    await database.configure();
    await wipeCopy(database, copy.id);
    expect(onDisk()).toBe(false);
  },
);
