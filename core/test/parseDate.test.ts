import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { numericOrderShownBy, parseDate } from '../src/dates/parseDate';
import { dateFault, encodeDate, formatDate, type PartialDate } from '../src/dates/partialDate';

function read(text, order = 'month-first', century = undefined) {
  const { date, problem } = parseDate(text, order, century);
  return [date && encodeDate(date), problem];
}

const orders = fc.constantFrom('day-first', 'month-first');
const dates = fc
  .record(
    {
      year: fc.integer({ min: 1600, max: 2025 }),
      month: fc.integer({ min: 1, max: 12 }),
      day: fc.integer({ min: 1, max: 31 }),
      about: fc.constant(true),
    },
    { requiredKeys: ['year'], noNullPrototype: true },
  )
  .filter((date) => !dateFault(date as PartialDate));

describe('parseDate', () => {
  test.each([
    ['1912', '1912'],
    ['Mar 1912', '1912-03'],
    ['Sept. 1928', '1928-09'],
    ['4 March 1912', '1912-03-04'],
    ['March 4th, 1912', '1912-03-04'],
    ['Monday the 4th of March 1912', '1912-03-04'],
    ['04-MAR-1912', '1912-03-04'],
    ['4Mar1912', '1912-03-04'],
    ['26 Ap 1988', '1988-04-26'],
    ['3/4/1912', '1912-03-04'],
    ['27.4.1915', '1915-04-27'],
    ['02\\01\\1957', '1957-02-01'],
    ['2/1956', '1956-02'],
    ['19120304', '1912-03-04'],
    ['1918-08-27 00:00:00', '1918-08-27'],
    ['1918-08-27T23:30:00Z', '1918-08-27'],
    ['8/27/1918 12:00:00 AM', '1918-08-27'],
    ['8/?/1835', '1835-08'],
    ['5/00/1921', '1921-05'],
    ['1863-mm-dd', '1863'],
    ['1912-03-??', '1912-03'],
    ['c. 1850', '~1850'],
    ['c1850', '~1850'],
    ['Abt Mar 1850', '~1850-03'],
    ['1863?', '~1863'],
    ['1863 (?)', '~1863'],
    ['  ', null],
    ['Unknown', null],
    ['yyyy-mm-dd', null],
  ])('reads %j in full', (text, expected) => {
    expect(read(text)).toEqual([expected, null]);
  });

  test.each([
    ['30 Feb 1908', '1908', /no day 30/],
    ['14/14/1908', '1908', /no month 14/],
    ['0/19/1997', '1997', /./],
    ['5/21/2932', null, /year must be/],
    ['6/14/12', null, /four digits/],
    ['12/19/195?', null, /./],
    ['1/2', null, /needs a year/],
    ['April', null, /needs a year/],
    ['06/17-21/1932', '1932-06', /more than one/],
    ['1856-58', '~1856', /more than one/],
    ['1911/12', '~1911', /more than one/],
    ['1867 or 1886', '~1867', /more than one/],
    ['before 1900', '~1900', /./],
    ['02/23/1916 (stone)', '1916-02-23', /can’t be read/],
    ['05/22/1956\n(Burial)', '~1956-05-22', /can’t be read/],
    ['Spring 1912', '1912', /can’t be read/],
    ['in infancy', null, /can’t be read/],
  ])('keeps what is sound in %j and names the cause', (text, expected, cause) => {
    expect(read(text)).toEqual([expected, expect.stringMatching(cause)]);
  });

  test('follows the numeric order only where both readings are possible', () => {
    expect(read('3/4/1912', 'day-first')).toEqual(['1912-04-03', null]);
    expect(read('3/24/1912', 'day-first')).toEqual(['1912-03-24', null]);
    expect(read('1912-03-04', 'day-first')).toEqual(['1912-03-04', null]);
  });

  test('asks for the century only of a year that was written with two digits', () => {
    const century = (digits) => 1900 + digits;
    expect(read('3/14/55', 'month-first', century)).toEqual(['1955-03-14', null]);
    expect(read('3/14/00', 'month-first', century)).toEqual(['1900-03-14', null]);
    for (const text of ['9/15/18??', '10/24/19--', 'Mar 12', '55']) {
      expect(read(text, 'month-first', century)[0]).toBeNull();
    }
  });

  test('reads back whatever the app writes', () => {
    fc.assert(
      fc.property(dates, orders, (date, order) => {
        for (const text of [formatDate(date), formatDate(date, 'long'), encodeDate(date)]) {
          expect(parseDate(text, order)).toEqual({ date, problem: null });
        }
      }),
      { seed: 1912, numRuns: 2000 },
    );
  });

  test('never gives an unreal date, whatever is typed', () => {
    const pieces = fc.oneof(
      fc.nat(2100).map(String),
      fc.nat(35).map(String),
      fc.constantFrom('/', '-', ' ', '?', 'Feb', 'c.', 'or', '(', ')', 'th'),
    );
    fc.assert(
      fc.property(fc.array(pieces, { maxLength: 8 }), orders, (parts, order) => {
        const { date } = parseDate(parts.join(''), order);
        expect(date && dateFault(date)).toBeNull();
      }),
      { seed: 1850, numRuns: 5000 },
    );
  });
});

test.each([
  ['27/4/1915', 'day-first'],
  ['4/27/15', 'month-first'],
  ['3/4/1912', 'either'],
  ['8/?/1835', 'either'],
  ['4/4/1912', null],
  ['27 Apr 1915', null],
  ['1915-04-27', null],
  ['0/19/1997', null],
])('%s shows the order %s', (text, order) => {
  expect(numericOrderShownBy(text)).toBe(order);
});
