import { fold } from '../text/fold';
import { oneLine } from '../text/phrases';
import { surnameOf } from '../text/surname';
import { type RowReader } from './rowReader';

export interface Name {
  fullName: string;
  surname: string;
}

const SUFFIX = /,? ((?:jr|sr|jnr|snr|ii|iii|iv)\.?)(?=,|$)/i;
/** "FENWICK Ida", as many transcriptions write it. */
const CAPITALS_FIRST =
  /^(?!(?:REV|MRS|MISS|CAPT|SGT|PVT|COL) )([\p{Lu}'’-]{3,}) (\p{Lu}\p{Ll}.*)$/u;
const NOBODY = /^(?:[\s\p{Pd}._]*|vacant|empty|available|unused|unsold|n\/a|#n\/a)$/iu;
const STAND_IN =
  /\b(?:infants?|baby|babies|unknown|unnamed|unidentified|unmarked|stillborn|child|twins?|no name)\b/;

/** "Hill Jr., Ernest" becomes "Ernest Hill Jr."; any other name stays as it is written. */
export function inSpokenOrder(name: string, surname?: string): string {
  if (!name.includes(',')) return name;
  const suffix = SUFFIX.exec(name);
  const [family = '', ...given] = name.replace(SUFFIX, '').split(',');
  if (given.length === 0 || (surname ?? surnameOf(name)) !== family.trim()) return name;
  return oneLine([...given, family, suffix?.[1] ?? ''].join(' '));
}

function fromWholeName(written: string): Name {
  const [, capitals, given] = CAPITALS_FIRST.exec(written) ?? [];
  if (capitals && !written.includes(',')) {
    return { fullName: `${given} ${capitals}`, surname: capitals };
  }
  const surname = surnameOf(written);
  return { fullName: inSpokenOrder(written, surname), surname };
}

/** Null when the row names nobody. */
export function readName(row: RowReader): Name | null {
  const [whole, surname] = [row.line('fullName'), row.line('surname')];
  if (row.exported && whole) return { fullName: whole, surname };

  const [title, suffix] = [row.line('title'), row.line('suffix')];
  const given = oneLine(`${row.line('givenNames')} ${row.line('middleNames')}`);
  const written = whole || oneLine(`${given} ${surname}`);
  if (NOBODY.test(written)) return null;
  // A column headed "Surname" may hold "Fenwick, Ida" whole.
  const isWhole = Boolean(whole) || (!given && surname.includes(','));
  const name = isWhole ? fromWholeName(written) : { fullName: written, surname };
  if (whole && surname) name.surname = surname;
  else if (!isWhole && !row.has('surname')) name.surname = surnameOf(written);
  if (whole && !fold(whole).includes(fold(given))) row.keep('givenNames', 'middleNames');

  const missing = (part: string): string => (name.fullName.includes(part) ? '' : part);
  return {
    fullName: oneLine(`${missing(title)} ${name.fullName} ${missing(suffix)}`),
    surname: name.surname.replace(SUFFIX, ''),
  };
}

/** "Infant Dodd" or "Unknown": many people may share such a name. */
export function isStandIn(fullName: string): boolean {
  return fullName.includes('?') || STAND_IN.test(fold(fullName));
}
