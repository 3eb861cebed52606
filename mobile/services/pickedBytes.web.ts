import type { DocumentPickerAsset } from 'expo-document-picker';

export async function bytesOf({ file, name }: DocumentPickerAsset): Promise<Uint8Array> {
  if (!file) throw new Error(`The browser could not read ${name}.`);
  return new Uint8Array(await file.arrayBuffer());
}
