import { newId } from '@cemetery/core/ids';
import { editsOf } from '@cemetery/core/ops/draft';
import { Ledger } from '@cemetery/core/records/ledger';
import { generateCemetery, SAMPLE_SHAPE } from '@cemetery/core/sample/generate';
import { AxiosError, getAdapter } from 'axios';
import { expect, test } from 'vitest';
import { burial, opsOf, signUp } from './support/client';
import { openPhone } from './support/phone';
import { sharedServer } from './support/sharedServer';

const server = sharedServer();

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
});

test('a large cemetery comes in pages, and no map is ready before the last', async () => {
  const keeper = await signUp(server.url);
  const { cemeteryId } = await keeper.found();
  const author = await openPhone(keeper, cemeteryId);
  await author.sync();
  const edits = Array.from({ length: 300 }, () => ({
    entity: 'burial',
    id: newId(),
    set: { fullName: 'Ann Dale', notes: 'x'.repeat(19_000) },
  }));
  await author.save(edits);
  expect(author.replica.counts.waiting).toBe(1);
  await author.sync();

  const readiness = [];
  const transformResponse = [
    (text) => (readiness.push(phone.replica.copy.ready), JSON.parse(text)),
  ];
  const phone = await openPhone(keeper, cemeteryId, { http: { transformResponse } });
  await phone.sync();
  expect(readiness.length).toBeGreaterThan(2);
  expect(readiness).not.toContain(true);
  expect(phone.replica.ledger.allLive('burial')).toHaveLength(300);
});

test('a repeated op does nothing twice, even after a later edit', async () => {
  const keeper = await signUp(server.url);
  const { cemeteryId, at } = await keeper.found();
  const first = await keeper.save(cemeteryId, [
    { entity: 'cell', id: at(1, 1), set: { notes: 'First' } },
  ]);
  await keeper.save(cemeteryId, [{ entity: 'cell', id: at(1, 1), set: { notes: 'Second' } }]);
  expect((await keeper.pushOps(cemeteryId, [...first, ...first])).results).toMatchObject([
    { status: 200 },
    { status: 200 },
  ]);
  expect((await keeper.pull(cemeteryId)).cell(at(1, 1)).notes).toBe('Second');
  expect((await keeper.ok('/history', { cemeteryId, recordIds: [at(1, 1)] })).entries).toHaveLength(
    2,
  );
});

test('naming another cemetery’s record ids neither reads nor changes them', async () => {
  const [victim, other] = [await signUp(server.url), await signUp(server.url)];
  const [theirs, own] = [await victim.found(), await other.found()];
  const id = newId();
  await victim.save(theirs.cemeteryId, [burial('Private Name', theirs.at(1, 1), id)]);
  const before = await victim.pull(theirs.cemeteryId);
  const ops = [
    [{ entity: 'burial', id, set: { notes: 'Changed' } }],
    [{ entity: 'cell', id: theirs.at(1, 1), set: { reserved: true } }],
    [{ entity: 'cemetery', id: theirs.cemeteryId, set: { name: 'Taken' } }],
  ].flatMap((edits) => opsOf(before, edits));
  const reply = await other.pushOps(own.cemeteryId, ops);
  expect(reply.results.map(({ status }) => status)).toEqual([409, 409, 400]);
  expect(reply.corrections).toEqual({});
  await other.save(own.cemeteryId, [burial('Same Id', null, id)]);

  const founding = opsOf(new Ledger(theirs.cemeteryId), [
    { entity: 'cemetery', id: theirs.cemeteryId, set: { name: 'Taken' } },
  ]);
  expect((await other.post('/ops', { cemeteryId: theirs.cemeteryId, ops: founding })).status).toBe(
    403,
  );
  expect((await victim.pull(theirs.cemeteryId)).toRecordSet()).toEqual(before.toRecordSet());
});

test('malformed input is refused with the field’s name, and spares the other ops', async () => {
  const keeper = await signUp(server.url);
  const { cemeteryId } = await keeper.found();
  expect(await keeper.post('/ops', { cemeteryId: 'x', ops: [] })).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('cemeteryId') },
  });
  expect((await keeper.get('/sync', { cemeteryId, since: 'nonsense' })).body.message).toContain(
    'since',
  );
  const seen = await keeper.pull(cemeteryId);
  const impossible = [
    {
      entity: 'burial',
      id: newId(),
      set: { fullName: 'Ann Dale', death: { year: 1908, month: 2, day: 30 } },
    },
  ];
  const { results } = await keeper.pushOps(cemeteryId, [
    ...opsOf(seen, impossible),
    ...opsOf(seen, [burial('Tom\0 Dale')]),
  ]);
  expect(results).toMatchObject([
    { status: 400, message: expect.stringContaining('death') },
    { status: 200 },
  ]);
  expect((await keeper.pull(cemeteryId)).allLive('burial')).toMatchObject([
    { fullName: 'Tom Dale' },
  ]);
});

test('a save that the tier refuses is taken back, kept whole, shown to the keeper and retried', async () => {
  const keeper = await signUp(server.url);
  const { cemeteryId, at } = await keeper.found();
  const phone = await openPhone(await keeper.addVolunteer(cemeteryId), cemeteryId);
  await phone.sync();
  const id = newId();
  await phone.save([burial('Ann Dale', at(1, 1), id)]);
  await phone.save([{ entity: 'burial', id, set: { notes: 'Depends on the first' } }]);
  const setTier = (tier) =>
    keeper.save(cemeteryId, [{ entity: 'cemetery', id: cemeteryId, set: { tier } }]);
  await setTier('solo');
  await phone.sync();
  expect(phone.replica.ledger.allStored('burial')).toEqual([]);
  expect(phone.replica.counts).toEqual({ waiting: 0, rejected: 2 });
  expect((await keeper.get('/rejections', { cemeteryId })).body.saves).toMatchObject([
    { refusal: { code: 'tier' } },
    {},
  ]);

  await setTier('pro');
  await phone.sync();
  for (const save of await phone.replica.rejectedSaves()) await phone.replica.retry(save);
  await phone.sync();
  expect((await keeper.pull(cemeteryId)).live('burial', id).notes).toBe('Depends on the first');
  expect((await keeper.get('/rejections', { cemeteryId })).body.saves).toEqual([]);
});

test.each([500, 413])(
  'an op that always gets %i is set aside, and the rest go through',
  async (status) => {
    const keeper = await signUp(server.url);
    const { cemeteryId } = await keeper.found();
    const adapter = async (config) => {
      if (config.data?.includes('Poison'))
        throw new AxiosError('Failed', '', config, null, { status, data: '<html>' });
      return getAdapter('http')(config);
    };
    const phone = await openPhone(keeper, cemeteryId, { http: { adapter } });
    await phone.sync();
    for (const name of ['Before', 'Poison', 'After']) await phone.save([burial(name)]);
    for (let round = 0; round < 4; round += 1) expect((await phone.sync()).state).toBe('offline');
    expect((await phone.sync()).state).toBe('synced');
    for (const ledger of [phone.replica.ledger, await keeper.pull(cemeteryId)]) {
      expect(
        ledger
          .allLive('burial')
          .map(({ fullName }) => fullName)
          .sort(),
      ).toEqual(['After', 'Before']);
    }
    expect(await phone.replica.rejectedSaves()).toMatchObject([
      { changes: [{ new: { fullName: 'Poison' } }] },
    ]);
  },
);

test.each([200, 401, 403, 503])(
  'a %i that is not our server’s rejects and wipes nothing',
  async (status) => {
    const keeper = await signUp(server.url);
    const { cemeteryId } = await keeper.found();
    const adapter = async (config) => {
      const response = { status, data: '<html>Sign in to the Wi-Fi</html>', headers: {}, config };
      if (status === 200) return response;
      throw new AxiosError('Failed', '', config, null, response);
    };
    const phone = await openPhone(keeper, cemeteryId, { http: { adapter } });
    await phone.save([burial('Ann Dale')]);
    for (let round = 0; round < 8; round += 1) expect((await phone.sync()).state).toBe('offline');
    expect(phone.replica.counts).toEqual({ waiting: 1, rejected: 0 });
  },
);
