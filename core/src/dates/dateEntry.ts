/** A date field: its text, its Day / Month / Year switch and its "about" tick, kept in step. */
import { z } from 'zod';
import { parseDate, type DateReading, type NumericOrder } from './parseDate';
import { formatDate, precisionOf, type PartialDate } from './partialDate';

export const dateEntrySchema = z.object({
  text: z.string(),
  precision: z.enum(['day', 'month', 'year']),
  about: z.boolean(),
});

export type DateEntry = z.infer<typeof dateEntrySchema>;

/** How a locale writes 3/4/1912; the device's own when none is named. */
export function numericOrderOf(locale?: string): NumericOrder {
  const written = new Date(2003, 10, 22).toLocaleDateString(locale, {
    calendar: 'gregory',
    numberingSystem: 'latn',
    day: 'numeric',
    month: 'numeric',
  });
  return written.indexOf('22') < written.indexOf('11') ? 'day-first' : 'month-first';
}

export function dateEntryOf(date: PartialDate | null): DateEntry {
  return {
    text: formatDate(date && { ...date, about: undefined }),
    precision: date ? precisionOf(date) : 'day',
    about: date?.about ?? false,
  };
}

/** The switch and the tick follow the text. A tick made by hand stays. */
export function withText(entry: DateEntry, text: string, order: NumericOrder): DateEntry {
  const { date, problem } = parseDate(text, order);
  const tickedByText = parseDate(entry.text, order).date?.about;
  return {
    text,
    precision: date && !problem ? precisionOf(date) : entry.precision,
    about: date?.about ?? (entry.about && !tickedByText),
  };
}

/** Taking the tick away also takes "c." out of the text. */
export function withAbout(entry: DateEntry, about: boolean, order: NumericOrder): DateEntry {
  const { date, problem } = parseDate(entry.text, order);
  const text = date?.about && !problem && !about ? dateEntryOf(date).text : entry.text;
  return { ...entry, text, about };
}

/** A switch set coarser than the text cuts the date short; one set finer asks for the rest. */
export function readDateEntry(entry: DateEntry, order: NumericOrder): DateReading {
  const { date: typed, problem } = parseDate(entry.text, order);
  if (!typed || problem) return { date: null, problem };
  const { precision, about } = entry;
  const date: PartialDate = { year: typed.year };
  if (precision !== 'year') {
    if (!typed.month || (precision === 'day' && !typed.day)) {
      const missing = typed.month ? 'day' : precision === 'day' ? 'day and month' : 'month';
      const choice = typed.month ? 'Month' : 'Year';
      return { date: null, problem: `Add the ${missing}, or choose ${choice}.` };
    }
    date.month = typed.month;
    if (precision === 'day') date.day = typed.day;
  }
  if (about) date.about = true;
  return { date, problem: null };
}
