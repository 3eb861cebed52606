import { newId } from '@cemetery/core/ids';
import { editsOf } from '@cemetery/core/ops/draft';
import { generateCemetery, SAMPLE_SHAPE } from '@cemetery/core/sample/generate';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signUp } from './support/client';
import { openPhone } from './support/phone';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('a whole cemetery reaches a second phone unchanged', async () => {
  const keeper = await signUp(server.url);
  const { cemetery, ...records } = generateCemetery(1, SAMPLE_SHAPE).toRecordSet();
  const id = newId();
  const [first, second] = [await openPhone(keeper, id), await openPhone(keeper, id)];
  await first.save([{ entity: 'cemetery', id, set: { name: 'Test Hill', tier: 'solo' } }]);
  await first.save({ title: 'Load', kind: 'load', edits: editsOf(records) });
  expect(await first.sync()).toEqual({ state: 'synced' });
  expect(await second.sync()).toEqual({ state: 'synced' });
  expect(second.replica.ledger.allStored('burial')).toHaveLength(records.burial!.length);
  for (const record of records.burial!)
    expect(second.replica.ledger.stored('burial', record.id)).toEqual(record);
  expect((await keeper.get('/cemeteries')).body.cemeteries).toEqual([
    { id, name: 'Test Hill', town: '', role: 'keeper' },
  ]);
  expect((await keeper.get('/openapi.json')).status).toBe(200);
  expect((await keeper.post('/auth/logout')).status).toBe(200);
  expect((await keeper.get('/cemeteries')).status).toBe(401);
});
