import { inCemetery } from '@cemetery/core/api/endpoint';
import { storageKeyField, uploadPhoto } from '@cemetery/core/api/photos';
import { LIMITS } from '@cemetery/core/limits';
import { megabytes } from '@cemetery/core/text/phrases';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Problem } from '../http/problem';
import { signedInOptions, type Routes } from '../http/routes';
import { writeRecords } from '../records/recordTables';
import type { Services } from '../services';
import { requireAbility, requireMember } from '../team/membership';
import { cleanPicture } from './cleanPicture';
import { holdPhotos, holdsPhoto } from './holdings';
import { photoMissing } from './photoStore';

/** Room for the form's fields and boundaries. */
const FORM_BYTES = 16_384;
const keyParams = z.object({ key: storageKeyField });

function tooLarge(): Problem {
  return new Problem(413, 'too-large', `A photo can be at most ${megabytes(LIMITS.photoBytes)}.`);
}

async function readForm(
  request: FastifyRequest,
): Promise<z.infer<typeof uploadPhoto.request> & { upload: Buffer }> {
  if (Number(request.headers['content-length']) > LIMITS.photoBytes + FORM_BYTES) throw tooLarge();
  const fields = new Map<string, unknown>();
  let upload: Buffer | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') upload = await part.toBuffer();
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
    throw new Problem(
      400,
      'invalid',
      'Send a multipart form with cemeteryId, photoId and one file.',
    );
  }
  if (!upload) throw new Problem(400, 'invalid', 'photo: Send the picture as a file.');
  return { ...uploadPhoto.request.parse(Object.fromEntries(fields)), upload };
}

export async function photoRoutes(
  { app }: Routes,
  { db, cemeteries, photos }: Services,
): Promise<void> {
  await app.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 200 },
  });

  const { path, summary, reply } = uploadPhoto;
  const description = 'A multipart form with the fields cemeteryId and photoId, and one file.';
  app.post(
    path,
    signedInOptions(db, { summary, description, response: { 200: reply } }),
    async (request) => {
      const { userId } = request.caller;
      const { cemeteryId, photoId, upload } = await readForm(request);
      await requireAbility(db, userId, cemeteryId, 'edit');
      const jpeg = await cleanPicture(upload);

      return cemeteries.lockAs(
        userId,
        cemeteryId,
        'edit',
        async ({ trx, revision, ledger: readLedger }) => {
          const ledger = await readLedger();
          const photo = ledger.stored('photo', photoId);
          if (!photo)
            throw new Problem(
              404,
              'photo-unknown',
              'That photo’s record has not reached the server.',
            );
          // A picture is never replaced: a new photo is a new record, which History shows.
          const held =
            photo.storageKey &&
            photos.has(photo.storageKey) &&
            (await holdsPhoto(trx, cemeteryId, photo.storageKey));
          if (held) return { storageKey: photo.storageKey };

          const storageKey = await photos.put(jpeg);
          const records = { photo: [{ ...photo, storageKey }] };
          await holdPhotos(trx, cemeteryId, [storageKey]);
          await writeRecords(trx, cemeteryId, revision, records);
          ledger.putAll(records);
          return { storageKey };
        },
      );
    },
  );

  app.get(
    `${path}/:key`,
    signedInOptions(db, {
      summary: 'A JPEG, for members of a cemetery that holds it.',
      params: keyParams,
      querystring: inCemetery,
    }),
    async (request, response) => {
      const { key } = request.params as z.infer<typeof keyParams>;
      const { cemeteryId } = request.query as z.infer<typeof inCemetery>;
      await requireMember(db, request.caller.userId, cemeteryId);
      if (!(await holdsPhoto(db, cemeteryId, key))) throw photoMissing();
      const jpeg = await photos.read(key);
      // The app keeps its own copy, which a revocation wipes. A browser's cache would outlast that.
      return response.type('image/jpeg').header('cache-control', 'no-store').send(jpeg);
    },
  );
}
