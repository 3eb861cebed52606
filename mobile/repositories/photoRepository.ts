import type { PhotoChoice } from '@cemetery/core/actions/photos';
import { photoPath, uploadPhoto } from '@cemetery/core/api/photos';
import { newId } from '@cemetery/core/ids';
import type { Photo } from '@cemetery/core/records/types';
import { ApiProblem } from '@cemetery/core/sync/apiProblem';
import { triesAfter, UPLOAD_TRIES } from '@cemetery/core/sync/photoUploads';
import { z } from 'zod';
import { apiFor } from '@/lib/api';
import { messageOf } from '@/lib/dialogs';
import { queryClient } from '@/lib/queryClient';
import { PhotoFolder } from '@/services/photoFolder';
import { shrinkPicture } from '@/services/shrinkPicture';
import type { OpenCemetery } from './cemeteryRepository';

const TRANSFER_TIMEOUT_MS = 180_000;

export const UPLOAD_KEY = 'photo-upload';

interface UploadFailure {
  tries: number;
  reason: string;
}

const uploading = new WeakSet<OpenCemetery>();

function folderOf({ replica }: OpenCemetery): PhotoFolder {
  return new PhotoFolder(replica.copy.id);
}

function readFailure({ memos }: OpenCemetery, photoId: string): Promise<UploadFailure | null> {
  return memos.read<UploadFailure>(`upload:${photoId}`);
}

async function writeFailure(
  { memos }: OpenCemetery,
  photoId: string,
  failure: UploadFailure | null,
): Promise<void> {
  await memos.write(`upload:${photoId}`, failure);
  void queryClient.invalidateQueries({ queryKey: [UPLOAD_KEY, photoId] });
}

async function download(
  { replica }: OpenCemetery,
  { storageKey }: Photo,
): Promise<Uint8Array | null> {
  if (!storageKey) return null;
  const { account, cemeteryId } = replica.copy;
  const jpeg = z
    .instanceof(ArrayBuffer)
    .transform((buffer) => new Uint8Array(buffer))
    .refine(([first, second]) => first === 0xff && second === 0xd8);
  try {
    return await apiFor(account).request(jpeg, {
      url: photoPath(cemeteryId, storageKey),
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    });
  } catch (error) {
    if (error instanceof ApiProblem && error.status === 404) return null;
    throw error;
  }
}

/** `stop` means that no other photo would get through either. */
async function upload(
  cemetery: OpenCemetery,
  photoId: string,
): Promise<'sent' | 'skipped' | 'stop'> {
  const { account, cemeteryId } = cemetery.replica.copy;
  const picture = await folderOf(cemetery).formPart(photoId);
  const triesBefore = picture ? ((await readFailure(cemetery, photoId))?.tries ?? 0) : 0;
  if (!picture || triesBefore >= UPLOAD_TRIES) return 'skipped';

  const data = new FormData();
  data.append('cemeteryId', cemeteryId);
  data.append('photoId', photoId);
  data.append('photo', picture);
  try {
    // Without the header, axios on a phone would send the form as URL-encoded text.
    const headers = { 'Content-Type': 'multipart/form-data' };
    await apiFor(account).request(uploadPhoto.reply, {
      method: uploadPhoto.method,
      url: uploadPhoto.path,
      data,
      headers,
      timeout: TRANSFER_TIMEOUT_MS,
    });
  } catch (error) {
    const tries = triesAfter(error, triesBefore);
    if (tries === null) return 'stop';
    await writeFailure(cemetery, photoId, { tries, reason: messageOf(error) });
    return 'skipped';
  }
  await writeFailure(cemetery, photoId, null);
  return 'sent';
}

export const PhotoRepository = {
  /** Shrinks a picked picture and keeps it on the device. */
  async keep(cemetery: OpenCemetery, uri: string): Promise<PhotoChoice> {
    const { bytes, width, height } = await shrinkPicture(uri);
    const id = newId();
    await folderOf(cemetery).write(id, bytes);
    return { id, width, height };
  },

  /** From the device or else the server; null where neither has it. Throws an `ApiProblem` offline. */
  async read(cemetery: OpenCemetery, photo: Photo): Promise<Uint8Array | null> {
    return (await folderOf(cemetery).read(photo.id)) ?? download(cemetery, photo);
  },

  /** As `read`, for showing. A fetched picture stays on the device, to be shown with no signal. */
  async uri(cemetery: OpenCemetery, photoId: string): Promise<string | null> {
    const folder = folderOf(cemetery);
    const kept = await folder.uri(photoId);
    const photo = cemetery.replica.ledger.stored('photo', photoId);
    const bytes = !kept && photo && (await download(cemetery, photo));
    if (!bytes) return kept;
    await folder.write(photoId, bytes);
    return folder.uri(photoId);
  },

  /** Why the upload has been given up, or null. */
  async failure(cemetery: OpenCemetery, photoId: string): Promise<string | null> {
    const failure = await readFailure(cemetery, photoId);
    return failure && failure.tries >= UPLOAD_TRIES ? failure.reason : null;
  },

  forgetFailure: (cemetery: OpenCemetery, photoId: string): Promise<void> =>
    writeFailure(cemetery, photoId, null),

  /**
   * Tries once each picture that is here and not on the server, as after a restore from a backup
   * too. Call it when the records have synced. True if any was sent.
   */
  async uploadWaiting(cemetery: OpenCemetery): Promise<boolean> {
    const { ledger, counts } = cemetery.replica;
    if (uploading.has(cemetery) || counts.waiting > 0) return false;
    uploading.add(cemetery);
    let anySent = false;
    try {
      for (const { id } of ledger.allLive('photo').filter(({ storageKey }) => !storageKey)) {
        const result = await upload(cemetery, id);
        if (result === 'stop') break;
        anySent ||= result === 'sent';
      }
    } finally {
      uploading.delete(cemetery);
    }
    return anySent;
  },
};
