import { LIMITS } from '@cemetery/core/limits';
import sharp from 'sharp';
import { Problem } from '../http/problem';

/** What cameras make. SVG, which can hold scripts and name other files, is left out. */
const FORMATS = ['jpeg', 'png', 'webp', 'heif'];

function notAnImage(): never {
  throw new Problem(415, 'not-an-image', 'That file is not a whole JPEG, PNG or WebP photo.');
}

/** An upright JPEG of bounded size, with no location or other metadata. */
export async function cleanPicture(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) notAnImage();
  const picture = sharp(upload, { limitInputPixels: false, failOn: 'truncated' });
  const { format, width, height } = await picture.metadata().catch(notAnImage);
  if (!FORMATS.includes(format)) notAnImage();
  if (width * height > LIMITS.photoPixels) {
    throw new Problem(
      413,
      'too-large',
      `A photo can be at most ${LIMITS.photoPixels / 1e6} megapixels.`,
    );
  }
  return picture
    .autoOrient()
    .resize(LIMITS.photoSide, LIMITS.photoSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 88 })
    .toBuffer()
    .catch(notAnImage);
}
