import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, keptSize, type Size } from '@/constants/photos';

/** An upright JPEG. It is drawn afresh, which leaves the location and all other metadata behind. */
export async function shrinkPicture(uri: string): Promise<Size & { bytes: Uint8Array }> {
  const context = ImageManipulator.manipulate(uri);
  // The size is read once the picture is upright: the picker's may be from before it was turned.
  const upright = await context.renderAsync();
  const shrunk = await context.resize(keptSize(upright)).renderAsync();
  const {
    width,
    height,
    uri: savedUri,
  } = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const held of [upright, shrunk, context]) held.release();
  const file = new File(savedUri);
  const bytes = await file.bytes();
  file.delete();
  return { width, height, bytes };
}
