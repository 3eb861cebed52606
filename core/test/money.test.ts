import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../src/limits';
import { formatPrice, parsePrice, plainPrice } from '../src/text/money';

test.each([
  ['$1,200.50', 120_050],
  ['1200,50', 120_050],
  ['1.200,50 €', 120_050],
  ['1\u202f200,5', 120_050],
  ["CHF 1'200.-", 120_000],
  ['1,200', 120_000],
  ['1.200.000', 120_000_000],
  ['₹1,20,000', 12_000_000],
  [' US$ 25. ', 2_500],
  ['25 dollars', 2_500],
  ['.5', 50],
  ['19.99', 1_999],
  ['0', 0],
  ['  ', null],
])('reads %j', (text, cents) => {
  expect(parsePrice(text)).toEqual({ cents, fault: null });
});

test.each([
  ['1.200', /thousands or cents/],
  ['1200.505', /two digits/],
  ['0,500', /out of place/],
  ['1,2,3', /out of place/],
  ['1,200,50', /out of place/],
  ['12 50', /out of place/],
  ['-$5', /less than zero/],
  ['50¢', /not a price/],
  ['5k', /not a price/],
  ['1e3', /not a price/],
  ['100-200', /not a price/],
  ['gift', /not a price/],
  ['100000000', /at most 99999999.99/],
  ['1'.repeat(50_000), /too long/],
])('names the fault in price %#', (text, fault) => {
  expect(parsePrice(text)).toEqual({ cents: null, fault: expect.stringMatching(fault) });
});

test('reads back every price that it writes', () => {
  const currencies = fc.constantFrom('USD', 'CAD', 'GBP', 'EUR', 'SEK', 'JPY');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: LIMITS.priceCents }), currencies, (cents, currency) => {
      expect(parsePrice(plainPrice(cents)).cents).toBe(cents);
      expect(parsePrice(formatPrice(cents, currency)).cents).toBe(cents);
    }),
    { seed: 5 },
  );
});
