import { newId } from '@cemetery/core/ids';
import { expect, test } from 'vitest';
import { burial, signUp } from './support/client';
import { sharedServer } from './support/sharedServer';

const server = sharedServer();

async function founded(options = {}) {
  const keeper = await signUp(server.url);
  return { keeper, ...(await keeper.found(options)) };
}

test('of racing invitations only three get seats, and withdrawing one frees its seat', async () => {
  const { keeper, cemeteryId } = await founded();
  const invite = () => keeper.post('/team/invite', { cemeteryId, email: `${newId()}@example.org` });
  const replies = await Promise.all(Array.from({ length: 6 }, invite));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409, 409, 409]);
  expect(replies.find(({ status }) => status === 409).body.code).toBe('seat-limit');
  const { invitations, seatsUsed } = (await keeper.get('/team', { cemeteryId })).body;
  expect(seatsUsed).toBe(3);
  await keeper.ok('/team/cancel', { cemeteryId, invitationId: invitations[0].id });
  expect((await invite()).status).toBe(200);
});

test('it takes the link to get in, once, before it expires', async () => {
  const { keeper, cemeteryId } = await founded();
  const email = `${newId()}@example.org`;
  const { token } = await keeper.ok('/team/invite', { cemeteryId, email });
  const [invited, other] = [await signUp(server.url, 'Invited', email), await signUp(server.url)];
  expect((await invited.get('/sync', { cemeteryId })).status).toBe(403);
  expect((await keeper.post('/invitations/accept', { token })).body.code).toBe('already-member');
  expect(await invited.ok('/invitations/accept', { token })).toMatchObject({
    id: cemeteryId,
    role: 'volunteer',
  });
  expect((await other.post('/invitations/accept', { token })).status).toBe(410);

  const late = await keeper.ok('/team/invite', { cemeteryId, email: other.user.email });
  await server.db
    .updateTable('invitations')
    .set({ expiresAt: '2000' })
    .where('id', '=', late.id)
    .execute();
  expect((await other.post('/invitations/accept', late)).status).toBe(410);
  expect((await keeper.get('/team', { cemeteryId })).body.seatsUsed).toBe(1);
});

test('a revoked volunteer is told so, and can be invited again', async () => {
  const { keeper, cemeteryId } = await founded();
  const volunteer = await keeper.addVolunteer(cemeteryId);
  await volunteer.pull(cemeteryId);
  expect((await keeper.get('/team', { cemeteryId })).body.volunteers[0].lastSyncedAt).toMatch(
    /^20/,
  );
  for (const { id } of [volunteer.user, keeper.user])
    await keeper.ok('/team/revoke', { cemeteryId, userId: id });
  expect(await volunteer.get('/sync', { cemeteryId })).toMatchObject({
    status: 403,
    body: { code: 'membership-revoked' },
  });
  await volunteer.ok(
    '/invitations/accept',
    await keeper.ok('/team/invite', { cemeteryId, email: volunteer.user.email }),
  );
  expect((await volunteer.get('/sync', { cemeteryId })).status).toBe(200);
});

test('a cemetery on Standard can be handed over, but takes no volunteers', async () => {
  const { keeper, cemeteryId } = await founded({ tier: 'standard' });
  const successor = await signUp(server.url);
  const offer = { cemeteryId, email: successor.user.email };
  expect((await keeper.post('/team/invite', offer)).body.code).toBe('tier');
  await successor.ok('/invitations/accept', await keeper.ok('/team/handover', offer));
  expect((await successor.get('/sync', { cemeteryId })).body.role).toBe('keeper');
  expect((await keeper.get('/sync', { cemeteryId })).body.role).toBe('volunteer');
});

test('a handover with every seat taken keeps the former keeper in, and admits nobody more', async () => {
  const { keeper, cemeteryId } = await founded();
  for (let seat = 0; seat < 3; seat += 1) await keeper.addVolunteer(cemeteryId);
  const successor = await signUp(server.url);
  await successor.ok(
    '/invitations/accept',
    await keeper.ok('/team/handover', { cemeteryId, email: successor.user.email }),
  );
  await keeper.save(cemeteryId, [burial('Saved With No Signal')]);
  for (const path of ['/team/invite', '/team/handover']) {
    expect((await successor.post(path, { cemeteryId, email: 'next@example.org' })).body.code).toBe(
      'seat-limit',
    );
  }
});

test('history is recorded on every tier, shows overwritten values and pages newest first', async () => {
  const { keeper, cemeteryId, at } = await founded({ tier: 'standard' });
  const id = newId();
  await keeper.save(cemeteryId, [burial('Ann Dale', at(1, 1), id)]);
  expect((await keeper.post('/history', { cemeteryId })).body.code).toBe('tier');
  await keeper.save(cemeteryId, [{ entity: 'cemetery', id: cemeteryId, set: { tier: 'pro' } }]);
  const volunteer = await keeper.addVolunteer(cemeteryId);
  const stale = await volunteer.pull(cemeteryId);
  await keeper.save(cemeteryId, [{ entity: 'burial', id, set: { fullName: 'Anne Dale' } }]);
  await volunteer.save(
    cemeteryId,
    [{ entity: 'burial', id, set: { fullName: 'Anna Dale' } }],
    stale,
  );

  const query = { cemeteryId, recordIds: [id], limit: 2 };
  const first = await keeper.ok('/history', query);
  expect(first.entries).toMatchObject([
    { userName: volunteer.user.name, field: 'fullName', old: 'Anne Dale', new: 'Anna Dale' },
    { userName: keeper.user.name, old: 'Ann Dale', new: 'Anne Dale' },
  ]);
  expect(await keeper.ok('/history', { ...query, before: first.next })).toMatchObject({
    entries: [{ field: null, new: { fullName: 'Ann Dale' } }],
    next: null,
  });
});
