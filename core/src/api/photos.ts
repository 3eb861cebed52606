import { z } from 'zod';
import { idField } from '../records/fields';
import { FIELD_SCHEMAS } from '../records/schemas';
import { endpoint, inCemetery } from './endpoint';

export const storageKeyField = FIELD_SCHEMAS.photo.shape.storageKey.unwrap();

/**
 * Multipart: the request's fields and one file, in any order. Sending a photo again is harmless.
 * 403: role, plan or membership. 404 `photo-unknown`: its record has not synced. 413 `too-large`.
 * 415 `not-an-image`.
 */
export const uploadPhoto = endpoint({
  method: 'POST',
  path: '/photos',
  summary: 'Store the picture of a photo record, without its metadata, and set its storageKey.',
  request: inCemetery.extend({ photoId: idField }),
  reply: z.object({ storageKey: storageKeyField }),
});

/** A GET with the bearer token gives a JPEG, or 404 `photo-missing`. */
export function photoPath(cemeteryId: string, storageKey: string): string {
  return `${uploadPhoto.path}/${storageKey}?cemeteryId=${cemeteryId}`;
}
