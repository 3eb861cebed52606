import { selectionAsync } from 'expo-haptics';

/** A tick under the finger, where the device has one to give. */
export function tick(): void {
  selectionAsync().catch(() => undefined);
}
