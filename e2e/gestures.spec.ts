import type { Page } from '@playwright/test';
import { answer, button, enter, shown } from './support/app';
import {
  cameraOf,
  clearArea,
  groundAt,
  legend,
  plotSheet,
  pointOf,
  tapAt,
  tapPlot,
} from './support/map';
import { expect, test } from './support/test';
import { Fingers } from './support/touch';

const LARGE = { rows: 60, cols: 60 };

async function expectStillAt(
  page: Page,
  row: number,
  col: number,
  point: { x: number; y: number },
) {
  const { x, y } = await pointOf(page, row, col);
  expect(Math.hypot(x - point.x, y - point.y)).toBeLessThan(16);
}

test('a pinch zooms about the fingers, and the map is redrawn to fill the window', async ({
  page,
  cemetery,
}) => {
  await cemetery.addSection(LARGE);
  await enter(page, cemetery);
  const fingers = await Fingers.on(page);
  const focus = await pointOf(page, 4, 4);
  const apart = (reach: number) => [-reach, reach].map((by) => ({ x: focus.x + by, y: focus.y }));

  await fingers.down(...apart(30));
  await fingers.moveTo(apart(140), 20);
  await fingers.rest();
  expect((await cameraOf(page)).zoom).toBeGreaterThan(1.8);
  await expectStillAt(page, 4, 4, focus);

  for (let pinches = 0; pinches < 2; pinches += 1) {
    await fingers.down(...apart(140));
    await fingers.moveTo(apart(20), 20);
    await fingers.rest();
  }
  expect((await cameraOf(page)).zoom).toBeLessThan(0.3);
  await expect.poll(() => groundAt(page, 25, 22)).toBe('available');
  await expect(plotSheet(page)).toBeHidden();
  await expect(button(page, 'Select')).toBeVisible();
});

test('a flick carries on, and the headings stay in view over their plots', async ({
  page,
  cemetery,
}) => {
  await cemetery.addSection(LARGE);
  await enter(page, cemetery);
  const fingers = await Fingers.on(page);
  const before = await cameraOf(page);
  await fingers.flick({ x: 340, y: 560 }, { x: -20, y: -30 }, 10);
  await expect.poll(async () => before.y - (await cameraOf(page)).y).toBeGreaterThan(320);

  // A touch stops whatever glide is left.
  await fingers.down({ x: 200, y: 400 });
  await fingers.moveTo([{ x: 200, y: 370 }]);
  await fingers.rest();
  const { x, y } = await cameraOf(page);
  const [row, col] = [Math.ceil((400 - y) / 61), Math.ceil((200 - x) / 45)];
  const square = await pointOf(page, row, col);
  const heading = async (strip: string, label: number) =>
    (await page.getByTestId(strip).getByText(String(label), { exact: true }).boundingBox())!;
  const [above, beside] = [await heading('plot-headings', col), await heading('row-headings', row)];
  const { left, top } = await clearArea(page);
  expect(Math.abs(above.x + above.width / 2 - square.x)).toBeLessThan(2);
  expect(Math.abs(beside.y + beside.height / 2 - square.y)).toBeLessThan(2);
  expect(top - above.y).toBeLessThan(30);
  expect(left - beside.x).toBeLessThan(40);
  await tapAt(page, square);
  await expect(plotSheet(page)).toContainText(`North–${row}–${col}`);
});

test('a double tap zooms in, and presses nothing on the sheet', async ({ page, cemetery }) => {
  await cemetery.addSection(LARGE);
  await enter(page, cemetery);
  const { x, y } = await pointOf(page, 8, 4);
  await page.mouse.dblclick(x, y, { delay: 30 });
  await expect.poll(async () => (await cameraOf(page)).zoom).toBeCloseTo(2, 1);
  await expect(plotSheet(page)).toBeHidden();
});

test('a long press selects, a drag takes a block and a heading its column', async ({
  page,
  cemetery,
}) => {
  const at = await cemetery.addSection();
  await enter(page, cemetery);
  const fingers = await Fingers.on(page);
  await fingers.hold(await pointOf(page, 1, 1));
  await fingers.up();
  await expect(shown(page, '1 plot selected')).toBeVisible();
  await button(page, 'Done').click();

  await fingers.hold(await pointOf(page, 2, 2));
  await fingers.moveTo([await pointOf(page, 3, 4)]);
  await fingers.up();
  await expect(shown(page, '6 plots selected')).toBeVisible();

  await fingers.down(await pointOf(page, 5, 1));
  await fingers.moveTo([await pointOf(page, 5, 3)]);
  await fingers.up();
  await expect(shown(page, '9 plots selected')).toBeVisible();

  await tapAt(page, { x: (await pointOf(page, 1, 7)).x, y: (await clearArea(page)).top - 12 });
  await expect(shown(page, '14 plots selected')).toBeVisible();
  await button(page, 'Mark').click();
  await answer(page, 'Path');
  await expect(legend(page, '36 available')).toBeVisible();
  expect(await groundAt(page, 4, 7)).toBe('feature');
  await expect.poll(async () => (await cemetery.read()).cell(at(3, 4)).kind).toBe('path');

  await tapPlot(page, 1, 7);
  await button(page, 'Change what is here').click();
  await answer(page, 'Back to plot');
  await expect(plotSheet(page)).toContainText('Available');
  await button(page, 'Undo').click();
  await expect(plotSheet(page)).toContainText('Path');
});

test('the chosen plot stays above the sheet, which a pull closes', async ({ page, cemetery }) => {
  await cemetery.addSection(LARGE);
  await enter(page, cemetery);
  await tapPlot(page, 8, 3);
  await button(page, 'Add burial').click({ trial: true });
  expect((await pointOf(page, 8, 3)).y).toBeLessThan((await clearArea(page)).bottom - 30);

  const { y } = (await plotSheet(page).boundingBox())!;
  const fingers = await Fingers.on(page);
  await fingers.down({ x: 195, y: y + 12 });
  await fingers.moveTo([{ x: 195, y: y + 140 }]);
  await fingers.up();
  await expect(plotSheet(page)).toBeHidden();
});

test('the wheel, the zoom buttons and the keys work @desktop', async ({ page, cemetery }) => {
  await cemetery.addSection(LARGE);
  await enter(page, cemetery);
  const zoom = async () => (await cameraOf(page)).zoom;
  const focus = await pointOf(page, 3, 3);
  await page.mouse.move(focus.x, focus.y);
  await page.mouse.wheel(0, -200);
  await expect.poll(zoom).toBeGreaterThan(1.3);
  await expectStillAt(page, 3, 3, focus);

  await button(page, 'Fit the section').click();
  await expect.poll(() => groundAt(page, 60, 60)).toBe('available');
  const fitted = await zoom();
  await button(page, 'Zoom in').click();
  await expect.poll(zoom).toBeGreaterThan(fitted * 1.5);
  await button(page, 'Zoom out').click();
  await expect.poll(zoom).toBeCloseTo(fitted, 2);

  await page.getByRole('application').focus();
  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowRight', 'ArrowRight', 'Enter'])
    await page.keyboard.press(key);
  await expect(plotSheet(page)).toContainText('North–2–3');
  await page.keyboard.press('Escape');
  await expect(plotSheet(page)).toBeHidden();
});
