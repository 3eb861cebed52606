import { strToU8 } from 'fflate';
import { encodeDate, type PartialDate } from '../dates/partialDate';

/** Without it Excel reads the file as Windows-1252 and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

/** Text that already has apostrophes before the sign gets one more, so the guard can be undone. */
const FORMULA = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** A spreadsheet may split on semicolons and tabs as well as on commas. */
const NEEDS_CARE = /[",;\t\r\n]|^[\s'=+\-@＝＋－＠]| $/;

/** Takes off the apostrophe that an export puts before text which a spreadsheet would run. */
export function unguardFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}

/** Null is an empty cell. */
export type Row = readonly (string | number | null)[];

/** One test settles nearly every cell, which makes this several times faster than `Papa.unparse`. */
function csvCell(cell: Row[number]): Row[number] {
  if (typeof cell !== 'string' || !NEEDS_CARE.test(cell)) return cell;
  return `"${FORMULA.test(cell) ? "'" : ''}${cell.replaceAll('"', '""')}"`;
}

function csvLines(rows: readonly Row[]): string {
  return [...rows.map((row) => row.map(csvCell).join(',')), ''].join(LINE_END);
}

/** A CSV file, or the start of one that `csvRows` continues. */
export function csvFile(headings: Row, rows: readonly Row[]): Uint8Array {
  return strToU8(BYTE_ORDER_MARK + csvLines([headings, ...rows]));
}

export function csvRows(rows: readonly Row[]): Uint8Array {
  return strToU8(csvLines(rows));
}

/** "1912-03-04", "1912-03", "1912" or "about 1850". */
export function dateCell(date: PartialDate | null): string | null {
  if (!date) return null;
  return date.about ? encodeDate(date).replace('~', 'about ') : encodeDate(date);
}
