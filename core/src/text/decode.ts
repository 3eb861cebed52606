import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ensureString } from 'ensure-string';

// Hermes decodes only UTF-8, and Node 20 loses the curly quotes of Windows-1252.
Object.assign(globalThis, { TextDecoder });

/** A file's text, whether it was saved as UTF-8, UTF-16 or Windows-1252. */
export function decodeText(bytes: Uint8Array): string {
  return ensureString(bytes);
}
