import { format } from 'date-fns/format';
import type { Burial } from '../records/types';

const UNSAFE = /[^\p{L}\p{M}\p{N}]+/gu;
/** Two parts this long stay under the 255 bytes that a file's name may have, in any script. */
const PART_CHARACTERS = 25;
const LATIN_PART_CHARACTERS = 60;

/** Letters and digits joined by hyphens, which every file system and address accepts. */
function namePart(text: string): string {
  const part = text.normalize('NFC').replace(/['’]/g, '').replace(UNSAFE, '-');
  const most = /^[ -ÿ]*$/.test(part) ? LATIN_PART_CHARACTERS : PART_CHARACTERS;
  const short = part.length > most ? Array.from(part).slice(0, most).join('') : part;
  return short.replace(/^-|-$/g, '');
}

/** "Maple-Hill-burials-2026-05-30.csv", by the device's own calendar. */
export function fileName(cemetery: string, subject: string, extension: string, now: Date): string {
  const day = format(now, 'yyyy-MM-dd');
  return `${namePart(cemetery) || 'Cemetery'}-${namePart(subject)}-${day}.${extension}`;
}

/** "Amos-Whitlock-5d1c09e47ab2.jpg". The end of the burial's id tells namesakes apart. */
export function photoFileName({ id, fullName }: Burial): string {
  return `${namePart(fullName) || 'Burial'}-${id.slice(-12)}.jpg`;
}
