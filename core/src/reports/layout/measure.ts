/**
 * How much room text needs, worked out without a browser. Every figure is an upper bound: too high
 * a guess leaves a little white at the foot of a page, while too low a one would overfill it.
 */
import { oneLine } from '../../text/phrases';
import { LETTER_WIDTHS } from './letterWidths';

export type Face = keyof typeof LETTER_WIDTHS;

/** Sizes are CSS pixels, 96 to the inch. */
export interface Type {
  face: Face;
  size: number;
  lineHeight: number;
}

/** Ems for letters that the device's own fonts draw. The first match counts. */
const BORROWED_WIDTHS: readonly [RegExp, number][] = [
  [/[\p{Mn}\p{Me}\u200b-\u200f]/u, 0.25],
  // Whole Arabic phrases as one sign, and the longest dashes.
  [/[\ufdf0-\ufdff\u2e3a\u2e3b\ua9c1-\ua9c5]/, 11],
  // Cuneiform.
  [/[\u{12000}-\u{1254f}]/u, 4.7],
  // South Indian and South-East Asian scripts, and Arabic ligatures.
  [/[\u0b80-\u0dff\u1000-\u109f\u1780-\u1bff\ua980-\uaa7f\ufb50-\ufdff\u{11000}-\u{11fff}]/u, 2.3],
  // Small Greek and Cyrillic letters, Hebrew, Devanagari and Thai.
  [/[\u03ac-\u03ce\u0430-\u045f\u0590-\u05ff\u0900-\u097f\u0e00-\u0e7f]/, 0.9],
  // Chinese, Japanese and Korean.
  [/[\u2e80-\u9fff\uac00-\ud7af\uff00-\uffef\u{20000}-\u{3ffff}]/u, 1.05],
];
const OTHER_WIDTH = 1.45;
/** For engines that round each letter to a whole pixel. */
const ROUNDING = 1.03;

function widthTable(face: Face): Map<string, number> {
  const table = new Map<string, number>();
  for (const [hundredths, letters] of Object.entries(LETTER_WIDTHS[face])) {
    for (const letter of letters) table.set(letter, Number(hundredths) / 100);
  }
  return table;
}

const tables: Partial<Record<Face, Map<string, number>>> = {};

function widthOf(text: string, { face, size }: Type): number {
  const table = (tables[face] ??= widthTable(face));
  let ems = 0;
  for (const letter of text) {
    let width = table.get(letter);
    if (width === undefined) {
      width = BORROWED_WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? OTHER_WIDTH;
      table.set(letter, width);
    }
    ems += width;
  }
  return ems * size * ROUNDING;
}

/** A letter with its marks. Past a sane number of them, marks count as letters. */
const CLUSTERS = /.(?:\p{M}|\u200d.){0,8}/gsu;

/** Breaks `oneLine` text at spaces, and inside a word only if the word is wider than a line. */
export function wrap(text: string, type: Type, width: number): string[] {
  const lines: string[] = [];
  let line = '';
  let used = 0;
  const add = (piece: string, gap: string): void => {
    const needed = widthOf(gap + piece, type);
    if (line && used + needed <= width) {
      line += gap + piece;
      used += needed;
      return;
    }
    if (line) lines.push(line);
    line = piece;
    used = widthOf(piece, type);
  };
  for (const word of text.split(' ')) {
    const pieces = widthOf(word, type) <= width ? [word] : (word.match(CLUSTERS) ?? []);
    pieces.forEach((piece, index) => add(piece, index === 0 ? ' ' : ''));
  }
  return line ? [...lines, line] : lines;
}

/** The most height that `oneLine` text takes when the browser wraps it. */
export function heightOf(text: string, type: Type, width: number): number {
  if (!text) return 0;
  if (widthOf(text, type) <= width) return type.lineHeight;
  // Inside a long word the browser picks its own places to break, but any two of its lines fill one.
  const breaksWords = text.split(' ').some((word) => widthOf(word, type) > width);
  return wrap(text, type, width).length * (breaksWords ? 2 : 1) * type.lineHeight;
}

/** As much as fits one line. Only for running heads, whose text is printed whole elsewhere. */
export function shortened(text: string, type: Type, width: number): string {
  const [first = '', second] = wrap(oneLine(text), type, width - widthOf('…', type));
  return second ? `${first}…` : first;
}
