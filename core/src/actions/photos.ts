import type { Edit } from '../ops/draft';
import type { Ledger } from '../records/ledger';
import type { Photo } from '../records/types';

/** A picture that is already kept on the device, and may have no record yet. */
export type PhotoChoice = Pick<Photo, 'id' | 'width' | 'height'>;

export function choiceOf(ledger: Ledger, photoId: string | null): PhotoChoice | null {
  const photo = photoId ? ledger.stored('photo', photoId) : undefined;
  return photo ? { id: photo.id, width: photo.width, height: photo.height } : null;
}

/** Makes the photo's record if it has none. Save these together with the burial that points at it. */
export function photoEdits(ledger: Ledger, choice: PhotoChoice | null): Edit[] {
  if (!choice || ledger.live('photo', choice.id)) return [];
  const { id, width, height } = choice;
  return [{ entity: 'photo', id, set: { width, height, deletedAt: null } }];
}
