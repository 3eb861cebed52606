import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareAtSharedPrecision } from '../src/dates/partialDate';
import { DatesSeen } from '../src/import/datesSeen';

const small = fc.integer({ min: 1, max: 2 });
const date = fc.oneof(
  fc.constant(null),
  fc.record({ year: small }),
  fc.record({ year: small, month: small }),
  fc.record({ year: small, month: small, day: small }),
);
const life = fc.record({ birth: date, death: date, burialDate: date });

test('it finds the same earlier line as comparing every pair would', () => {
  const agree = (a, b) =>
    Object.keys(a).every(
      (key) => !a[key] || !b[key] || compareAtSharedPrecision(a[key], b[key]) === 0,
    );
  fc.assert(
    fc.property(fc.array(life, { maxLength: 30 }), (rows) => {
      const seen = new DatesSeen();
      rows.forEach((row, line) => {
        const first = rows.slice(0, line).findIndex((earlier) => agree(earlier, row));
        expect(seen.lineAgreeing(row) ?? -1).toBe(first);
        seen.add(row, line);
      });
    }),
    { seed: 11 },
  );
});
