import { newId } from '@cemetery/core/ids';
import sharp from 'sharp';
import type { Client } from './client';

export function picture(width = 64, height = 48, background = 'gray') {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}

export async function addPhotoRecord(client: Client, cemeteryId: string) {
  const id = newId();
  await client.save(cemeteryId, [{ entity: 'photo', id, set: { width: 64, height: 48 } }]);
  return id;
}

export async function addPhoto(client: Client, cemeteryId: string, background = 'gray') {
  const photoId = await addPhotoRecord(client, cemeteryId);
  const { body } = await client.uploadPhoto(
    cemeteryId,
    photoId,
    await picture(64, 48, background).toBuffer(),
  );
  return { photoId, storageKey: body.storageKey as string };
}
