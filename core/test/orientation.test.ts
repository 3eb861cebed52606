import { expect, test } from 'vitest';
import { colAtX, rowAtY, xOfCol, yOfRow } from '../src/grid/orientation';

test.each([
  ['top-left', 1, 0],
  ['top-right', 8, 0],
  ['bottom-left', 1, 4],
  ['bottom-right', 8, 4],
] as const)('row 1, plot 2 counted from the %s', (corner, x, y) => {
  const section = { rows: 5, cols: 10, corner };
  expect([xOfCol(section, 2), yOfRow(section, 1)]).toEqual([x, y]);
  expect([colAtX(section, x), rowAtY(section, y)]).toEqual([2, 1]);
});
