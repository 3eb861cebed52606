/**
 * Reads a date as people type it or a ledger gives it. A form accepts a reading only when it has
 * no `problem`; the importer also keeps what could be made out of the rest.
 */
import { dateFault, MONTH_NAMES, type PartialDate } from './partialDate';

export type NumericOrder = 'day-first' | 'month-first';

export interface DateReading {
  /** Null for a blank or "unknown". With a problem, this is only the part that is sound. */
  date: PartialDate | null;
  /** Why the text wasn't read in full, or null. */
  problem: string | null;
}

/** Gives the year that two digits stand for, or null where nothing settles the century. */
export type CenturyRule = (twoDigits: number) => number | null;

const UNREADABLE = 'That can’t be read as a date. Try 1912, Mar 1912 or 4 Mar 1912.';
const NO_YEAR = 'A date needs a year, such as 1912.';
const SHORT_YEAR = 'Write the year with four digits, such as 1912.';
const SPAN = 'That gives more than one date. Choose one, and mark it “about” if it is unsure.';

const NO_DATE = /^(?:unk(?:nown)?|not known|none|n[/.]?[ad]|(?:yyyy|mm|dd|[\s?0/.-])*)\.?$/;
const ABOUT_BEFORE = /^(?:~|(?:about|around|circa|approx|abt|est|ca|c)(?![a-z])\.?)\s*/;
const ABOUT_AFTER = /(\d{4}.*?|\s)\s*(?:\(\?\)|\?|\(?(?:approx|about|circa|est)\.?\)?)$/;
const TIME = /(?:,? |t)\d\d?:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m)? ?(?:z|utc|[+-]\d\d:?\d\d)?$/;
/** A spreadsheet that takes a year for a quantity writes "1,912" or "1912.00". */
const YEAR_AS_NUMBER = /^([12])[,.'’ ]?(\d{3})(?:[.,]0+)?$/;
const WEEKDAY = /^(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b/;
const FILLER = /(\d)(?:st|nd|rd|th)\b|\b(?:of|the)\b/g;
const PIECES = /\d+|[a-z]+|[?_]+|[^\s/\\.,'’–—-]/g;
const UNKNOWN_PIECE = /^(?:[?_]+|0{1,2}|mm|dd|xx?)$/;
const PACKED = /^(\d{4})(\d\d)(\d\d)$/;
const REMARK = /^(.*\d)\s*(\([^)]*\)|[a-z][a-z .]*)$/;
const DOUBTFUL_REMARK = /\d|bur|bap|poss|prob|\?/;
const DAY_SPAN = /(^|[/ ])\d\d? ?[–-] ?\d\d?(?=[/ ])/;
const YEARS = /(?:^|\D)(\d{4})(?!\d)/g;
const VAGUE_YEAR = /\d{4}(?:’|')?s\b|\d{4} ?(?:[–/-]|or) ?\d\d?$|\b(?:bef|aft|by|pre|post)|[<>]/;
const LONGEST_DATE = 100;

const MONTHS = new Map<string, number>([
  ['ap', 4],
  ...MONTH_NAMES.flatMap((name, index) =>
    Array.from({ length: name.length - 2 }, (_, extra): [string, number] => [
      name.slice(0, extra + 3).toLowerCase(),
      index + 1,
    ]),
  ),
]);

interface Parts {
  year: string;
  month?: string;
  day?: string;
}

function tidy(text: string): string {
  return text
    .trim()
    .slice(0, LONGEST_DATE)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(TIME, '')
    .replace(YEAR_AS_NUMBER, '$1$2');
}

function piecesOf(text: string): string[] {
  const bare = text.replace(WEEKDAY, '').replace(FILLER, '$1 ').replace(PACKED, '$1-$2-$3');
  return bare.match(PIECES) ?? [];
}

function orderOfPair(first: string, second: string): NumericOrder | null {
  if (MONTHS.has(first)) return 'month-first';
  if (MONTHS.has(second)) return 'day-first';
  const [firstIsDay, secondIsDay] = [Number(first) > 12, Number(second) > 12];
  if (firstIsDay === secondIsDay) return null;
  return firstIsDay ? 'day-first' : 'month-first';
}

function arrange(pieces: string[], order: NumericOrder): Parts | null {
  const [first = '', second, third] = pieces;
  if (pieces.length > 3) return null;
  if (second === undefined) return { year: first };
  if (/^\d{4}$/.test(first)) return { year: first, month: second, day: third };
  if (third === undefined) return { year: second, month: first };
  return (orderOfPair(first, second) ?? order) === 'day-first'
    ? { year: third, month: second, day: first }
    : { year: third, month: first, day: second };
}

/** Undefined for a part left out or marked unknown, NaN for one that makes no sense. */
function numberOf(piece: string | undefined): number | undefined {
  if (piece === undefined || UNKNOWN_PIECE.test(piece)) return undefined;
  return /^\d\d?$/.test(piece) ? Number(piece) : NaN;
}

/** The year, or why there is none. */
function yearOf(text: string, { year, month, day }: Parts, century?: CenturyRule): number | string {
  if (/^\d{4}$/.test(year)) return Number(year);
  // "Mar 12" and "3/12" may as well be a day, and "19--" has lost its end.
  const isShort = /^\d\d$/.test(year) && text.endsWith(year) && (day || Number(year) > 31);
  if (!isShort) return /^\d{3}$|^\d{5}/.test(year) ? SHORT_YEAR : NO_YEAR;
  return (month && century?.(Number(year))) || SHORT_YEAR;
}

/** Null when the text isn't a day, month and year in some order. */
function readPlain(text: string, order: NumericOrder, century?: CenturyRule): DateReading | null {
  const parts = arrange(piecesOf(text), order);
  if (!parts || !(/^[\d?]+$/.test(parts.year) || MONTHS.has(parts.year))) return null;
  const month = MONTHS.get(parts.month ?? '') ?? numberOf(parts.month);
  const day = numberOf(parts.day);
  if (Number.isNaN(month) || Number.isNaN(day)) return null;
  const year = yearOf(text, parts, century);
  if (typeof year === 'string') return { date: null, problem: year };

  const date: PartialDate = { year };
  if (month) date.month = month;
  if (day) date.day = day;
  const problem = dateFault(date);
  if (!problem) return { date, problem };
  return { date: dateFault({ year }) ? null : { year }, problem };
}

/** "1856-58" and "1911/12" are two years, while "1911-12" is December as data files write it. */
function isYearSpan(text: string): boolean {
  const [, year, mark, end] = /^(\d{4}) ?([–/-]) ?(\d\d)$/.exec(text) ?? [];
  const ahead = Number(end) - (Number(year) % 100);
  return Number(end) > 12 ? ahead > 0 : mark !== '-' && ahead === 1;
}

function about(date: PartialDate | null): PartialDate | null {
  return date && { ...date, about: true };
}

function salvage(text: string, order: NumericOrder): DateReading {
  const years = Array.from(text.matchAll(YEARS), (match) => Number(match[1]));
  const [year] = years;
  if (year === undefined || dateFault({ year })) return { date: null, problem: UNREADABLE };
  if (years.some((other) => other !== year)) return { date: about({ year }), problem: SPAN };
  if (VAGUE_YEAR.test(text)) return { date: about({ year }), problem: SPAN };

  const withoutSpan = DAY_SPAN.test(text) && readPlain(text.replace(DAY_SPAN, '$1?'), order)?.date;
  if (withoutSpan) return { date: withoutSpan, problem: SPAN };
  const [, head = '', remark = ''] = REMARK.exec(text) ?? [];
  const date = readPlain(head, order)?.date ?? { year };
  return { date: DOUBTFUL_REMARK.test(remark) ? about(date) : date, problem: UNREADABLE };
}

/** `order` settles "3/4/1912". A date that can be read only one way is read that way. */
export function parseDate(text: string, order: NumericOrder, century?: CenturyRule): DateReading {
  const whole = text && tidy(text);
  if (NO_DATE.test(whole)) return { date: null, problem: null };
  const opened = whole.replace(ABOUT_BEFORE, '');
  // In "1912-03-??" the mark stands for the day; in "1912?" it doubts the whole date.
  const bare = /[?/-]\?$/.test(opened) ? opened : opened.replace(ABOUT_AFTER, '$1').trim();
  const reading = (!isYearSpan(bare) && readPlain(bare, order, century)) || salvage(bare, order);
  return bare === whole ? reading : { ...reading, date: about(reading.date) };
}

/** What an all-figure date shows about its writer's habit; 'either' when both readings differ. */
export function numericOrderShownBy(text: string): NumericOrder | 'either' | null {
  const pieces = piecesOf(tidy(text).replace(ABOUT_BEFORE, ''));
  const [first = '', second = '', year = ''] = pieces;
  if (pieces.length !== 3 || !/^(\d\d){1,2}$/.test(year)) return null;
  const values = [numberOf(first), numberOf(second)];
  if (values.some((value) => Number.isNaN(value) || (value ?? 0) > 31)) return null;
  const hasMonth = values.some((value) => value !== undefined && value <= 12);
  if (!hasMonth || values[0] === values[1]) return null;
  return orderOfPair(first, second) ?? 'either';
}
