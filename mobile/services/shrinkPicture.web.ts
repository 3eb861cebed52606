import { JPEG_QUALITY, keptSize, type Size } from '@/constants/photos';
import { COLORS } from '@/constants/theme';

/** expo-image-manipulator resamples in JavaScript on the web, which takes seconds for one photo. */
export async function shrinkPicture(uri: string): Promise<Size & { bytes: Uint8Array }> {
  const picture = new Image();
  picture.src = uri;
  await picture.decode().finally(() => URL.revokeObjectURL(uri));
  const { width, height } = keptSize({
    width: picture.naturalWidth,
    height: picture.naturalHeight,
  });
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser could not draw the picture.');
  context.fillStyle = COLORS.card;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { width, height, bytes: new Uint8Array(await jpeg.arrayBuffer()) };
}
