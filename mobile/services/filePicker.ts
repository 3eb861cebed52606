import { getDocumentAsync } from 'expo-document-picker';
import { bytesOf } from './pickedBytes';

export interface PickedFile {
  name: string;
  /** Check it before reading. Some providers don't tell. */
  size?: number;
  read(): Promise<Uint8Array>;
}

/** Null if the user backs out. Any type is offered, since phones label CSV files every which way. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  const asset = assets?.[0];
  return asset ? { name: asset.name, size: asset.size, read: () => bytesOf(asset) } : null;
}
