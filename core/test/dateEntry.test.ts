import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  dateEntryOf,
  numericOrderOf,
  readDateEntry,
  withAbout,
  withText,
} from '../src/dates/dateEntry';
import { dateFault, formatDate, precisionOf, type PartialDate } from '../src/dates/partialDate';

const ORDER = 'month-first';
const BLANK = dateEntryOf(null);

/** Key by key, as the field receives it. */
function type(text: string, entry = BLANK) {
  return [...text].reduce((now, key) => withText(now, now.text + key, ORDER), entry);
}

const dates = fc
  .tuple(fc.integer({ min: 1600, max: 2020 }), fc.nat(12), fc.nat(31), fc.boolean())
  .map(([year, month, day, about]): PartialDate => ({
    year,
    ...(month && { month }),
    ...(month && day && { day }),
    ...(about && { about }),
  }))
  .filter((date) => !dateFault(date));

test('any date typed key by key sets the switch and the tick, and survives being reopened', () => {
  fc.assert(
    fc.property(dates, fc.constantFrom('short' as const, 'long' as const), (date, months) => {
      const entry = type(formatDate(date, months));
      expect(entry).toMatchObject({ precision: precisionOf(date), about: date.about ?? false });
      expect(readDateEntry(entry, ORDER)).toEqual({ date, problem: null });
      expect(readDateEntry(dateEntryOf(date), ORDER).date).toEqual(date);
    }),
    { seed: 1912, numRuns: 300 },
  );
});

test('a coarser switch cuts the date short and a finer one asks for the rest', () => {
  expect(readDateEntry({ ...type('4 Mar 1912'), precision: 'month' }, ORDER).date).toEqual({
    year: 1912,
    month: 3,
  });
  expect(readDateEntry({ ...type('1912'), precision: 'month' }, ORDER).problem).toBe(
    'Add the month, or choose Year.',
  );
  expect(readDateEntry({ ...type('Mar 1912'), precision: 'day' }, ORDER).problem).toBe(
    'Add the day, or choose Month.',
  );
});

test('a tick made by hand stays, and taking it away clears “c.”', () => {
  expect(readDateEntry(type('1850', withAbout(BLANK, true, ORDER)), ORDER).date).toEqual({
    year: 1850,
    about: true,
  });
  expect(withAbout(type('c. 1850'), false, ORDER)).toEqual({
    text: '1850',
    precision: 'year',
    about: false,
  });
  expect(withText(type('c. 1850'), '1850', ORDER).about).toBe(false);
});

test.each([
  ['en-US', 'month-first'],
  ['en-GB', 'day-first'],
  ['de-DE', 'day-first'],
  ['ar-EG', 'day-first'],
  ['ja-JP', 'month-first'],
])('%s is %s', (locale, order) => expect(numericOrderOf(locale)).toBe(order));
