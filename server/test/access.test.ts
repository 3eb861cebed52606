import { newId } from '@cemetery/core/ids';
import { expect, test } from 'vitest';
import { burial, Client, opsOf, PASSWORD, signUp } from './support/client';
import { addPhoto, picture } from './support/pictures';
import { sharedServer } from './support/sharedServer';

const server = sharedServer();

/** The status for: a stranger who is not signed in, another cemetery's keeper, a revoked volunteer, a volunteer, the keeper. */
const ANYONE = (status = 200) => Array(5).fill(status);
const SIGNED_IN = (status = 200) => [401, status, status, status, status];
const MEMBERS = [401, 403, 403, 200, 200];
const KEEPER = [401, 403, 403, 403, 200];

const email = () => `${newId()}@example.org`;
const NO_LINK = { token: 'no such link', password: PASSWORD };

/** In the order tried. Each gives the request's input from the scene and the caller. */
const ROUTES = {
  'GET /health': [ANYONE()],
  'GET /openapi.json': [ANYONE()],
  'GET /app-settings': [ANYONE()],
  'POST /auth/register': [ANYONE(), () => ({ name: 'New', email: email(), password: PASSWORD })],
  'POST /auth/login': [
    ANYONE(401),
    ({ keeper }) => ({ email: keeper.user.email, password: 'wrong' }),
  ],
  'POST /auth/refresh': [ANYONE(401), () => ({ refreshToken: 'wrong' })],
  'POST /auth/forgot': [ANYONE(), () => ({ email: email() })],
  'POST /auth/reset': [ANYONE(410), () => NO_LINK],
  'POST /auth/password': [
    SIGNED_IN(),
    () => ({ currentPassword: PASSWORD, newPassword: PASSWORD }),
  ],
  'POST /account/delete': [SIGNED_IN(403), () => ({ password: 'wrong' })],
  'GET /cemeteries': [SIGNED_IN()],
  'GET /sync': [MEMBERS],
  'POST /ops': [MEMBERS, ({ ledger }) => ({ ops: opsOf(ledger, [burial('Ann Dale')]) })],
  'POST /history': [MEMBERS],
  'GET /rejections': [KEEPER],
  'POST /rejections/dismiss': [MEMBERS, () => ({ saveId: newId() })],
  'POST /photos': [MEMBERS],
  'GET /photos/{key}': [MEMBERS],
  'GET /team': [KEEPER],
  'POST /team/invite': [KEEPER, () => ({ email: email() })],
  'POST /team/handover': [KEEPER, () => ({ email: email() })],
  'POST /team/cancel': [KEEPER, () => ({ invitationId: newId() })],
  'POST /team/confirm': [KEEPER, ({ revoked }) => ({ userId: revoked.user.id })],
  'POST /team/revoke': [KEEPER, ({ revoked }) => ({ userId: revoked.user.id })],
  'POST /invitations/preview': [ANYONE(410), () => NO_LINK],
  'POST /invitations/accept': [SIGNED_IN(410), () => NO_LINK],
  'GET /publish': [KEEPER],
  'POST /publish': [KEEPER],
  'GET /public/{slug}': [ANYONE()],
  'GET /public/{slug}/': [ANYONE()],
  'GET /public/{slug}/search': [ANYONE(), () => ({ surname: 'Dale' })],
  'GET /public/{slug}/photos/{key}': [ANYONE(404)],
  'POST /unpublish': [KEEPER],
  'POST /cemeteries/delete': [KEEPER, () => ({ name: 'Test Hill' })],
  'POST /auth/logout': [ANYONE()],
};

test('every route answers each kind of caller as it should', async () => {
  const [keeper, otherKeeper] = [await signUp(server.url), await signUp(server.url)];
  await otherKeeper.found({ name: 'Other Hill' });
  const { cemeteryId } = await keeper.found();
  const [volunteer, revoked] = [
    await keeper.addVolunteer(cemeteryId),
    await keeper.addVolunteer(cemeteryId),
  ];
  await keeper.ok('/team/revoke', { cemeteryId, userId: revoked.user.id });
  const { photoId, storageKey } = await addPhoto(keeper, cemeteryId);
  const slug = (await keeper.ok('/publish', { cemeteryId })).address.split('/').at(-1);
  const scene = { keeper, revoked, ledger: await keeper.pull(cemeteryId) };

  const { paths } = (await keeper.get('/openapi.json')).body;
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(ROUTES)).toEqual(expect.arrayContaining(served));

  for (const [route, [expected, inputOf]] of Object.entries(ROUTES)) {
    const [method, path] = route.replace('{slug}', slug).replace('{key}', storageKey).split(' ');
    const statuses = [];
    for (const caller of [new Client(server.url), otherKeeper, revoked, volunteer, keeper]) {
      const input = { cemeteryId, ...inputOf?.(scene) };
      const reply =
        path === '/photos'
          ? await caller.uploadPhoto(cemeteryId, photoId, await picture().toBuffer())
          : await (method === 'GET' ? caller.get(path, input) : caller.post(path, input));
      statuses.push(reply.status);
      expect(reply.headers.get('x-content-type-options')).toBe('nosniff');
      if (reply.status === 403)
        expect(reply.body.code === 'membership-revoked', route).toBe(
          caller === revoked && expected[4] === 200,
        );
    }
    expect(statuses, route).toEqual(expected);
  }
});
