const PLAIN = /^[a-z0-9 ]*$/;
const MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’‘`´ʻʼ]/g;
const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;
const LETTERS_WITHOUT_DECOMPOSITION: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ð: 'd',
  đ: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
};

/** Text as it is searched and sorted: no case, accents or punctuation, and single spaces. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  if (PLAIN.test(lower) && !lower.includes('  ')) return lower.trim();
  return lower
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(MARKS, '')
    .replace(/[ßæœøðđþłı]/g, (letter) => LETTERS_WITHOUT_DECOMPOSITION[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Code-unit order. Sort folded text with it: a collator is many times slower on phones. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** Sorts "Lot 9" before "Lot 10", and is the same for "A-007" and "a 7". */
export function naturalKey(text: string): string {
  return fold(text).replace(/ ?(\d+) ?/g, (_, digits: string) => `${digits.padStart(16, '0')} `);
}
