import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';

export type PictureSource = 'camera' | 'library';

const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'] };

/** A null `uri` means that the user backed out. The system's library picker needs no permission. */
export async function pickPicture(
  source: PictureSource,
): Promise<{ uri: string | null } | 'denied'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)(
    OPTIONS,
  );
  return { uri: assets?.[0]?.uri ?? null };
}

/** Android may close the app while the camera is open, and hands the picture over afterwards. */
export async function interruptedPicture(): Promise<string | null> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
}
