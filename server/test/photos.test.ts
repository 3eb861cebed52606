import { newId } from '@cemetery/core/ids';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { signUp } from './support/client';
import { addPhoto, addPhotoRecord, picture } from './support/pictures';
import { sharedServer } from './support/sharedServer';

const server = sharedServer();

test('a photo is stored upright, shrunk and without its location, and its key is synced', async () => {
  const keeper = await signUp(server.url);
  const { cemeteryId } = await keeper.found();
  const photoId = await addPhotoRecord(keeper, cemeteryId);
  const sideways = await picture(4000, 3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { storageKey } = (await keeper.uploadPhoto(cemeteryId, photoId, sideways)).body;
  const { width, height, exif } = await sharp(
    (await keeper.get(`/photos/${storageKey}`, { cemeteryId })).bytes,
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 1536, height: 2048, exif: undefined });
  expect((await keeper.pull(cemeteryId)).live('photo', photoId).storageKey).toBe(storageKey);
  expect((await keeper.uploadPhoto(cemeteryId, photoId, await picture().toBuffer())).body).toEqual({
    storageKey,
  });
});

test('what is no photo, or too large a one, is refused with the cause', async () => {
  const keeper = await signUp(server.url);
  const { cemeteryId } = await keeper.found();
  const photoId = await addPhotoRecord(keeper, cemeteryId);
  const upload = async (bytes, id = photoId) =>
    (await keeper.uploadPhoto(cemeteryId, id, bytes)).body;
  const whole = await picture(900, 900).toBuffer();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bytes of [
    Buffer.from('text'),
    Buffer.alloc(0),
    svg,
    whole.subarray(0, whole.length / 2),
  ])
    expect((await upload(bytes)).code).toBe('not-an-image');
  expect((await upload(await picture(8000, 8000).toBuffer())).message).toContain('60 megapixels');
  expect((await upload(Buffer.alloc(15 * 1024 * 1024 + 1))).message).toContain('15 MB');
  expect((await upload(whole, newId())).code).toBe('photo-unknown');
  expect((await keeper.post('/photos', { cemeteryId })).status).toBe(400);
});

test('a loaded file finds its photos only for someone who could already see them', async () => {
  const [keeper, stranger] = [await signUp(server.url), await signUp(server.url)];
  const first = await keeper.found();
  const { photoId, storageKey } = await addPhoto(keeper, first.cemeteryId, 'green');
  const load = async (client) => {
    const { cemeteryId } = await client.found();
    await client.save(cemeteryId, {
      title: 'Load',
      kind: 'load',
      edits: [{ entity: 'photo', id: photoId, set: { width: 1, height: 1, storageKey } }],
    });
    return {
      cemeteryId,
      status: async () => (await client.get(`/photos/${storageKey}`, { cemeteryId })).status,
    };
  };
  const [own, foreign] = [await load(keeper), await load(stranger)];
  expect([await own.status(), await foreign.status()]).toEqual([200, 404]);

  await keeper.ok('/cemeteries/delete', { cemeteryId: first.cemeteryId, name: 'Test Hill' });
  expect(await own.status()).toBe(200);
  await keeper.ok('/cemeteries/delete', { cemeteryId: own.cemeteryId, name: 'Test Hill' });
  expect(server.services.photos.has(storageKey)).toBe(false);
});
