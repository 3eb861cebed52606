import type { Ledger } from '../records/ledger';
import type { Burial, Photo } from '../records/types';
import { inWalkingOrder } from '../reports/burialOrder';
import { plotLabel } from '../grid/plots';
import { csvFile } from './csv';
import { photoFileName } from './fileNames';
import { Archive, writeWhole, type Output } from './output';

/** A picture's bytes, or null where neither this device nor the server has it. */
export type PhotoReader = (photo: Photo) => Promise<Uint8Array | null>;

/** A ZIP holds at most 65,535 files and 4 GB, and a phone struggles to share far less. */
const PART_LIMITS = { photos: 60_000, bytes: 500 * 1024 * 1024 };

/** Fetches overlap, so the wait for one doesn't hold up the next. */
const FETCHED_AT_ONCE = 4;

export function burialsWithPhotos(ledger: Ledger): Burial[] {
  return ledger.allLive('burial').filter((burial) => burial.photoId);
}

/** Writes as many ZIPs as the photos need. Gives the number of photos that couldn't be found. */
export async function writePhotoZips(
  ledger: Ledger,
  nameOfPart: (part: number) => string,
  output: Output,
  readPhoto: PhotoReader,
  limits = PART_LIMITS,
): Promise<number> {
  const startPart = (number: number) => ({
    number,
    archive: new Archive(output.create(nameOfPart(number))),
    photos: 0,
    bytes: 0,
  });
  const read = async (burial: Burial) => {
    const photo = ledger.stored('photo', burial.photoId ?? '');
    return { burial, picture: photo ? await readPhoto(photo) : null };
  };

  const burials = inWalkingOrder(ledger, burialsWithPhotos(ledger));
  const missing: Burial[] = [];
  let part = startPart(1);
  for (let done = 0; done < burials.length; done += FETCHED_AT_ONCE) {
    await output.progress(done, burials.length);
    const fetched = await Promise.all(burials.slice(done, done + FETCHED_AT_ONCE).map(read));
    for (const { burial, picture } of fetched) {
      if (!picture) {
        missing.push(burial);
        continue;
      }
      if (part.photos >= limits.photos || part.bytes + picture.length > limits.bytes) {
        part.archive.close();
        part = startPart(part.number + 1);
      }
      writeWhole(part.archive.start(photoFileName(burial), { compress: false }), picture);
      part.photos += 1;
      part.bytes += picture.length;
    }
  }
  if (missing.length > 0) {
    writeWhole(part.archive.start('missing-photos.csv'), missingList(ledger, missing));
  }
  part.archive.close();
  return missing.length;
}

function missingList(ledger: Ledger, burials: readonly Burial[]): Uint8Array {
  return csvFile(
    ['Name', 'Plot label', 'Photo file'],
    burials.map((burial) => [
      burial.fullName,
      burial.cellId && plotLabel(ledger, burial.cellId),
      photoFileName(burial),
    ]),
  );
}
