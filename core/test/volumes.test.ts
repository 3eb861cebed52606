import { expect, test } from 'vitest';
import { burialRegister } from '../src/reports/register';
import { volumesOf } from '../src/reports/volumes';
import { generateCemetery, USUAL_SHAPE } from '../src/sample/generate';

test('a register is one volume up to 12,000 entries, and equal ones beyond', () => {
  expect(volumesOf(0)).toEqual([{ number: 1, first: 1, last: 0 }]);
  expect(volumesOf(12_000)).toEqual([{ number: 1, first: 1, last: 12_000 }]);
  expect(volumesOf(24_001)).toEqual([
    { number: 1, first: 1, last: 8_000 },
    { number: 2, first: 8_001, last: 16_000 },
    { number: 3, first: 16_001, last: 24_001 },
  ]);
});

test('the volumes hold each burial once, numbered straight through, and say which they are', () => {
  const ledger = generateCemetery(4, { ...USUAL_SHAPE, sections: 16, burials: 12_001 });
  ledger.allLive('burial').forEach((burial, index) => {
    ledger.put('burial', burial.id, { ...burial, officiant: `E${index}x` });
  });
  const scope = { sectionId: null, fromYear: null, toYear: null, veteransOnly: false };
  const volumes = [1, 2].map((volume) =>
    burialRegister(
      ledger,
      { ...scope, order: 'surname', inscriptions: false, plans: false, volume },
      { paper: 'a4', now: new Date(2026, 4, 30) },
    ),
  );
  const [first, second] = volumes.map(({ sheets }) => sheets.map(({ html }) => html).join(''));

  const officiants = (first + second).match(/E\d+x/g);
  expect(officiants).toHaveLength(12_001);
  expect(new Set(officiants).size).toBe(12_001);
  expect(first).toContain('End of volume 1 of 2: 6,000 entries.');
  expect(second).toContain('Volume 2 of 2: entries 6,001 to 12,001');
  expect(second).toMatch(/>6001<[^]*>12001</);
  expect(volumes[1].fileName).toBe('Maple-Hill-sample-register-volume-2-of-2-2026-05-30.pdf');
});
