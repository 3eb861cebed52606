import humanparser from 'humanparser';
import { LIMITS } from '../limits';

const ASIDES = /\([^)]*\)|\[[^\]]*\]|["“][^"“”]*["”]|\sn[ée]e\s[^,]*/gi;
const KINSHIP = /,?\s(?:son|daughter|dau\.?|child|infant|wife|widow|husband) of\s.*$/i;
const TITLE_LAST = /, ?(?:mrs?|miss|dr|rev|capt|col|maj|lt|sgt|cpl|pvt|pfc)\.?$/i;
const OPTIONS = {
  extraSuffixes: ['esq', 'jnr', 'snr', 'dd', 'dds', 'rn', 'obe', 'mbe', '2nd', '3rd'],
  extraCompound: ['le', 'mc', 'mac', 'dos', 'las', 'los'],
  // More often a middle name or a surname than a particle or a degree.
  ignoreCompound: ['ben', 'al', 'pietro', 'vere'],
  ignoreSuffix: ['ma', 'pe', 'apr'],
};

/** The name to file someone under. A single word, such as "Unknown", is its own surname. */
export function surnameOf(fullName: string): string {
  // Nothing longer is a name, and the patterns would be slow on it.
  if (fullName.length > LIMITS.shortText) return surnameOf(fullName.slice(-LIMITS.shortText));
  const name =
    fullName.replace(ASIDES, ' ').replace(/\s*,/g, ', ').replace(/\s+/g, ' ').trim() ||
    fullName.trim();
  // "Mary Dale, wife of John" is a Dale, and so is "Infant son of John Dale".
  const own = name.replace(KINSHIP, '').replace(TITLE_LAST, '');
  const parts = humanparser.parseName(own.includes(' ') ? own : name, OPTIONS);
  return parts.lastName || parts.firstName || name;
}
