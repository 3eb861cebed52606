/** From a file's bytes to its headings and rows, however the spreadsheet was laid out and saved. */
import Papa from 'papaparse';
import { parseDate } from '../dates/parseDate';
import { unguardFormula } from '../export/csv';
import { LIMITS } from '../limits';
import { refuse, RefusalError } from '../rules/refusal';
import { decodeText } from '../text/decode';
import { formatCount, megabytes } from '../text/phrases';
import { meaningOf } from './headings';

export interface SheetRow {
  /** The row's number in the spreadsheet, where a cell of several lines is still one row. */
  line: number;
  cells: string[];
}

export interface Sheet {
  /** One for each column; blank where the file gives none. */
  headings: string[];
  /** How many cells the heading row has. A row with more has probably slipped sideways. */
  width: number;
  rows: SheetRow[];
  /** Titles, totals and page numbers: shown to the keeper, but not imported. */
  leftOut: SheetRow[];
}

/** A comma comes last, as the likeliest to be part of the text. */
const SEPARATORS = ['\t', ';', '|', ','];
const NO_SEPARATOR = '\u001f';
const OPENING_ROWS = 50;
const MOST_COLUMNS = 200;
const WORKBOOK_SIGNATURES = ['80,75,3,4', '208,207,17,224'];
const OTHER_FORMATS = /^\s*(?:%PDF|<[?!a-z]|\{)|\0[^\0]+\0[^\0]+\0[^\0]/i;
const SAVE_AS_CSV = 'Open it in your spreadsheet program, choose Save As, and pick CSV.';
const RULED_LINE = /^[-=_*`~\t ]{3,}$/;
const TOTAL = /^(?:grand |sub-?)?totals?(?: (?:burials|graves|records|rows))?\W*\d*$/i;
const CAPTION = /^(?:page \d|(?:printed|updated)\b|(?:section|row|block) (?:\d+|[a-z])$)/i;

function fail(message: string): never {
  throw new RefusalError(refuse(message, 'invalid'));
}

/** Call it before reading a file, so that a huge one is never loaded. */
export function checkFileSize(bytes: number): void {
  if (bytes <= LIMITS.importBytes) return;
  const limit = megabytes(LIMITS.importBytes);
  fail(`This file is over ${limit}. Split it into smaller files and import each in turn.`);
}

function textOf(bytes: Uint8Array): string {
  checkFileSize(bytes.length);
  if (WORKBOOK_SIGNATURES.includes(bytes.subarray(0, 4).join())) {
    fail(`This is a workbook, such as .xlsx, and not a CSV file. ${SAVE_AS_CSV}`);
  }
  // DOS programs end a file with Ctrl-Z, and some pad it with NULs.
  const text = decodeText(bytes).replaceAll('\u001a', '');
  if (OTHER_FORMATS.test(text.slice(0, 1000))) fail(`This is not a CSV file. ${SAVE_AS_CSV}`);
  return text
    .replaceAll('\0', '')
    .replace(/\r\n?/g, '\n')
    .replace(/^"?sep=."?\n/i, '');
}

function cleanCell(cell: string): string {
  return cell && unguardFormula(cell.replace(/^="(.*)"$/, '$1')).trim();
}

/** Up to `most` rows that aren't blank, and the first line whose quotation marks don't pair up. */
function split(text: string, delimiter: string, most: number): [SheetRow[], number | null] {
  const rows: SheetRow[] = [];
  let line = 0;
  let misquoted: number | null = null;
  // A space before an opening quotation mark would make it part of the text.
  const tight = delimiter === '\t' ? text : withoutSpacesBeforeQuotes(text, delimiter);
  Papa.parse<string[]>(tight, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      line += 1;
      if (errors.length > 0) misquoted ??= line;
      const cells = data.map(cleanCell);
      if (cells.some(Boolean)) rows.push({ line, cells });
      if (rows.length >= most) parser.abort();
    },
  });
  return [rows, misquoted];
}

function withoutSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  const quotedCell = new RegExp(
    `(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*)*")(?= *(?:[${delimiter}\\n]|$))`,
    'g',
  );
  return text.replace(quotedCell, '$1$2');
}

function filled({ cells }: SheetRow): string[] {
  return cells.filter(Boolean);
}

function usedWidth({ cells }: SheetRow): number {
  return cells.map(Boolean).lastIndexOf(true) + 1;
}

function holdsData({ cells }: SheetRow): boolean {
  return cells.some((cell) => /^\d+$/.test(cell) || (/\d{4}/.test(cell) && cell.length < 20));
}

/** The heading row's index, or -1 when the file starts straight in with people. */
function findHeadings(rows: SheetRow[]): number {
  const opening = rows.slice(0, OPENING_ROWS);
  const scores = opening.map((row) => {
    const known = new Set(filled(row).flatMap((cell) => meaningOf(cell) ?? [])).size;
    return holdsData(row) && known < 3 ? 0 : known;
  });
  const best = Math.max(...scores);
  const firstData = opening.findIndex(holdsData);
  const index = scores.indexOf(best);
  if (best > 1 || (best === 1 && (firstData < 0 || index < firstData))) return index;
  // Headings in words that we don't know: a full row of text above rows with figures.
  const width = opening[firstData]?.cells.filter(Boolean).length ?? Infinity;
  return opening.slice(0, firstData).findIndex((row) => {
    const cells = filled(row);
    return cells.length >= width && cells.every((cell) => parseDate(cell, 'day-first').problem);
  });
}

function findSeparator(text: string): string {
  const opening = text.slice(0, 200_000);
  const scores = SEPARATORS.map((separator) => {
    const [rows] = split(opening, separator, 2 * OPENING_ROWS);
    const table = rows.slice(Math.max(findHeadings(rows), 0));
    const width = table[0]?.cells.length ?? 0;
    if (width < 2) return 0;
    const weights = table.map(({ cells }) => (cells.length === width ? 2 : +(cells.length > 1)));
    return weights.reduce((sum, weight) => sum + weight, 0) / table.length;
  });
  const best = Math.max(...scores);
  return (best > 0 && SEPARATORS[scores.indexOf(best)]) || NO_SEPARATOR;
}

function signatureOf(row: SheetRow): string {
  return filled(row).join('\t').toLowerCase();
}

function isCaption(row: SheetRow): boolean {
  const [first = '', ...rest] = filled(row);
  if (TOTAL.test(first)) return !rest.some((cell) => /[a-z]/i.test(cell));
  return rest.length === 0 && CAPTION.test(first);
}

/** Reading on under the first headings would put people's details in the wrong fields. */
function checkNoSecondTable(row: SheetRow, headings: Set<string>): void {
  const cells = filled(row);
  const repeated = cells.filter((cell) => headings.has(cell.toLowerCase())).length;
  if (repeated < 2 || repeated * 2 <= cells.length || holdsData(row)) return;
  fail(`Line ${row.line} starts a table with other headings. Save each table as its own file.`);
}

function tooManyRows(): never {
  const most = formatCount(LIMITS.importRows);
  fail(`This file has over ${most} rows. Split it into files of up to ${most} and import each.`);
}

/** Throws a `RefusalError` that says what to do with a file that can't be read. */
export function readSheet(bytes: Uint8Array): Sheet {
  const text = textOf(bytes);
  // The margin is for titles and repeated headings, which don't count.
  const most = 2 * LIMITS.importRows;
  const [all, misquoted] = split(text, findSeparator(text), most);
  if (all.length >= most) tooManyRows();
  if (misquoted) {
    fail(
      `Line ${misquoted} has a quotation mark (") out of place or without its partner, so rows would run together. Correct that line and try again.`,
    );
  }

  const headingIndex = findHeadings(all);
  const headingRow = all[headingIndex];
  const firstRow = all.findIndex((row) => filled(row).length > 1);
  const start = headingRow ? headingIndex + 1 : Math.max(firstRow, 0);
  const leftOut = all.slice(0, headingRow ? headingIndex : start);
  const repeats = new Set(all.slice(0, start).map(signatureOf));
  const headingSet = new Set(headingRow && filled(headingRow).map((cell) => cell.toLowerCase()));
  const rows: SheetRow[] = [];
  let columns = headingRow ? usedWidth(headingRow) : 0;
  for (const row of all.slice(start)) {
    const signature = signatureOf(row);
    if (repeats.has(signature) || RULED_LINE.test(signature)) continue;
    checkNoSecondTable(row, headingSet);
    (isCaption(row) ? leftOut : rows).push(row);
    columns = Math.max(columns, usedWidth(row));
  }
  if (rows.length > LIMITS.importRows) tooManyRows();
  if (rows.length === 0) fail('This file has no rows to import. Check that it is the right one.');

  if (columns > MOST_COLUMNS) {
    fail(`This file has over ${MOST_COLUMNS} columns. Delete those that you don’t need.`);
  }
  const headings = Array.from({ length: columns }, (_, index) =>
    (headingRow?.cells[index] ?? '').replace(/\s+/g, ' '),
  );
  return { headings, width: headingRow?.cells.length ?? columns, rows, leftOut };
}
