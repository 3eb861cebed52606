import {
  numericOrderShownBy,
  parseDate,
  type CenturyRule,
  type DateReading,
  type NumericOrder,
} from '../dates/parseDate';
import {
  compareAtSharedPrecision,
  formatDate,
  type LifeDates,
  type PartialDate,
} from '../dates/partialDate';
import { oneLine } from '../text/phrases';
import type { ColumnRole } from './roles';
import { type RowReader } from './rowReader';
import type { Sheet } from './sheet';

type Field = keyof LifeDates;

const FIELDS: Field[] = ['birth', 'death', 'burialDate'];
const WORDS: Record<Field, string> = { birth: 'Born', death: 'Died', burialDate: 'Buried' };
const PARTS: Record<Field, [day: ColumnRole, month: ColumnRole, year: ColumnRole]> = {
  birth: ['birthDay', 'birthMonth', 'birthYear'],
  death: ['deathDay', 'deathMonth', 'deathYear'],
  burialDate: ['burialDay', 'burialMonth', 'burialYear'],
};
const LIFESPAN = /^(.*?\d{4}\??|\??)\s*(?:-|–|—|to)\s*((?:.*\d{4}.*)?\??)$/;
const ORDER_HINT = /\b(?:(dd?\Wmm?)|mm?\Wdd?)\Wy/i;
const LONGEST_LIFE = 110;
const LONGEST_WAIT_FOR_BURIAL = 10;
/** Dates written the other way round are slips while they are fewer than one in this many. */
const SLIPS = 10;

export interface OrderEvidence {
  /** Null when the file can't tell. */
  order: NumericOrder | null;
  /** A date that can be read both ways; null when the order makes no difference. */
  example: string | null;
}

export function findNumericOrder(sheet: Sheet, roles: readonly ColumnRole[]): OrderEvidence {
  const votes = { 'day-first': 0, 'month-first': 0 };
  let example: string | null = null;
  for (const [column, role] of roles.entries()) {
    if (role !== 'lifespan' && !FIELDS.some((field) => field === role)) continue;
    // A heading such as "Died (dd/mm/yyyy)" counts as one date.
    const hinted = ORDER_HINT.exec(sheet.headings[column] ?? '');
    if (hinted) votes[hinted[1] ? 'day-first' : 'month-first'] += 1;
    for (const { cells } of sheet.rows) {
      const cell = cells[column] ?? '';
      for (const text of role === 'lifespan' ? halvesOf(cell) : [cell]) {
        const shown = numericOrderShownBy(text);
        if (shown === 'either') example ??= text;
        else if (shown) votes[shown] += 1;
      }
    }
  }
  const [dayFirst, monthFirst] = [votes['day-first'], votes['month-first']];
  if (dayFirst > monthFirst * SLIPS) return { order: 'day-first', example };
  return { order: monthFirst > dayFirst * SLIPS ? 'month-first' : null, example };
}

/** "1841-1912" as birth and death. A date alone is the death. */
function halvesOf(lifespan: string): [string, string] {
  const [, birth, death = ''] = LIFESPAN.exec(oneLine(lifespan).slice(0, 100)) ?? [];
  return birth === undefined ? ['', lifespan] : [birth, death];
}

function wholeText(row: RowReader, field: Field): string {
  const own = row.text(field);
  if (own || field === 'burialDate' || !row.has('lifespan')) return own;
  return halvesOf(row.text('lifespan'))[field === 'birth' ? 0 : 1];
}

function readParts(row: RowReader, field: Field, century?: CenturyRule): DateReading {
  const [day = '', month = '', year = ''] = PARTS[field].map((role) =>
    row.text(role).replace(/[.,]0+$|[,. ](?=\d{3}$)/g, ''),
  );
  if (!day && !month) return parseDate(year, 'day-first', century);
  const [dayText, monthText] = [day || '??', month || '??'];
  return /\d{4}$/.test(year)
    ? parseDate(`${year}-${monthText}-${dayText}`, 'day-first')
    : parseDate(`${dayText}/${monthText}/${year || '????'}`, 'day-first', century);
}

function within(earliest: number, latest: number): CenturyRule {
  return (twoDigits) => {
    const first = earliest + ((((twoDigits - earliest) % 100) + 100) % 100);
    const last = Math.min(latest, new Date().getFullYear());
    return first <= last && first + 100 > last ? first : null;
  };
}

function centuryFor(
  field: Field,
  { birth, death, burialDate }: LifeDates,
): CenturyRule | undefined {
  const end = (death ?? burialDate)?.year;
  if (field === 'birth') return end ? within(end - LONGEST_LIFE, end) : undefined;
  if (end && field === 'death') return within(end - LONGEST_WAIT_FOR_BURIAL, end);
  if (end) return within(end, end + LONGEST_WAIT_FOR_BURIAL);
  return birth ? within(birth.year, birth.year + LONGEST_LIFE) : undefined;
}

function readField(
  row: RowReader,
  field: Field,
  order: NumericOrder,
  century?: CenturyRule,
): DateReading {
  const text = wholeText(row, field);
  const parts = readParts(row, field, century);
  if (!text) return parts;
  const year = parts.date?.year;
  let whole = parseDate(text, order, year ? within(year, year) : century);
  // "4 March" beside a year column.
  if (year && !whole.date && whole.problem && /\D/.test(text)) {
    const joined = parseDate(`${text} ${year}`, order);
    if (!joined.problem) whole = joined;
  }
  if (!whole.date) return { date: parts.date, problem: whole.problem ?? parts.problem };
  return parts.problem || (parts.date && compareAtSharedPrecision(whole.date, parts.date) !== 0)
    ? { date: whole.date, problem: 'Its columns disagree.' }
    : whole;
}

function isAfter(a: PartialDate | null, b: PartialDate | null): boolean {
  return a !== null && b !== null && compareAtSharedPrecision(a, b) > 0;
}

/** Keeps the wording in the notes, and tells the keeper what was made of it. */
function flag(row: RowReader, field: Field, outcome: string): void {
  const parts = PARTS[field].map((role) => row.text(role));
  const wording = oneLine([wholeText(row, field), ...parts].join(' '));
  row.kept.push(`${WORDS[field]}: ${wording}`);
  row.flags.push(`${WORDS[field]} “${wording}” ${outcome}.`);
}

/** A day number isn't read, since "19925" may as well be a mistyped year. */
function whyUnread(text: string): string {
  return /^\d{5}(?:[.,]\d+)?$/.test(text)
    ? 'may be a spreadsheet’s day number. Format the column as dates and save the file again'
    : 'can’t be read as a date';
}

export function readDates(row: RowReader, order: NumericOrder): LifeDates {
  const dates: LifeDates = { birth: null, death: null, burialDate: null };
  const doubts = new Map<Field, string>();
  const read = (field: Field, century?: CenturyRule): void => {
    const { date, problem } = readField(row, field, order, century);
    dates[field] = date;
    const shown = date?.day ? numericOrderShownBy(wholeText(row, field)) : null;
    const isTurnedRound = shown !== null && shown !== 'either' && shown !== order;
    if (!problem && !isTurnedRound) doubts.delete(field);
    else
      doubts.set(field, date ? `is read as ${formatDate(date)}` : whyUnread(wholeText(row, field)));
  };
  for (const field of FIELDS) read(field);
  for (const field of ['death', 'burialDate', 'birth'] as const) {
    if (!dates[field] && doubts.has(field)) read(field, centuryFor(field, dates));
  }

  const empty = (field: Field, reason: string): void => {
    dates[field] = null;
    doubts.set(field, `is left empty, as it comes ${reason}`);
  };
  if (isAfter(dates.death, dates.burialDate)) empty('burialDate', 'before the death');
  if (isAfter(dates.birth, dates.death)) empty('birth', 'after the death');
  if (isAfter(dates.birth, dates.burialDate)) empty('birth', 'after the burial');
  for (const [field, outcome] of doubts) flag(row, field, outcome);
  if (row.text('birth') || row.text('death')) row.keep('lifespan');
  return dates;
}
