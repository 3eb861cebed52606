import type { Page } from '@playwright/test';
import { answer, button, enter, field, openTab, shown } from './support/app';
import { addBurial } from './support/burial';
import {
  clearArea,
  groundAt,
  groundsAt,
  legend,
  namesOnMap,
  plotSheet,
  pointOf,
  tapPlot,
} from './support/map';
import { expect, expectAccessible, test } from './support/test';

async function select(page: Page, ...places: [number, number][]) {
  await button(page, 'Select').click();
  for (const [row, col] of places) await tapPlot(page, row, col);
}

test('two joined cells are a double plot, and a third burial asks for more room @acceptance-4', async ({
  page,
  cemetery,
}) => {
  const at = await cemetery.addSection();
  await enter(page, cemetery);
  await select(page, [2, 2], [2, 3]);
  await expectAccessible(page);
  await button(page, 'Join').click();
  const sheet = plotSheet(page);
  await expect(sheet).toContainText('Double plot, graves 2 and 3 · room for 2');
  await expect(legend(page, '49 available')).toBeAttached();
  expect(
    await groundsAt(page, [
      [2, 2.5],
      [2, 3.5],
    ]),
  ).toEqual(['available', 'nothing']);

  await addBurial(page, { name: 'Amos Whitlock' });
  await addBurial(page, { name: 'Clara Whitlock' });
  await expect(sheet).toContainText('· full');
  await expectAccessible(page);
  await addBurial(page, { name: 'Edwin Whitlock' });
  await expect(page.getByRole('dialog')).toContainText('Raise the capacity?');
  await answer(page, 'Make it a family plot');
  await expect(sheet).toContainText('Family plot');
  await expect(sheet).toContainText('Edwin Whitlock');
  expect(await groundAt(page, 2, 3)).toBe('occupied');
  await expect.poll(async () => (await cemetery.read()).cell(at(2, 2)).capacity).toBe('family');
});

test('an L-shaped join takes on the deed, which stays when it is unjoined', async ({
  page,
  cemetery,
}) => {
  const at = await cemetery.addSection({ cols: 6 });
  await cemetery.addDeed({ name: 'Edwin Whitlock', deedNumber: '41' }, [at(1, 1)]);
  await enter(page, cemetery);
  await select(page, [1, 1], [2, 2]);
  await button(page, 'Join').click();
  await expect(page.getByRole('dialog')).toContainText('must touch along their sides');
  await answer(page, 'OK');
  await button(page, 'Mark').click();
  await expect(page.getByRole('dialog')).toContainText('There are records in North–1–1');
  await answer(page, 'OK');

  await tapPlot(page, 2, 1);
  await button(page, 'Join').click();
  await expect(page.getByRole('dialog')).toContainText('will also cover North–2–1 and North–2–2');
  await answer(page, 'Join');
  await expect(plotSheet(page)).toContainText('Family plot');
  const gaps: [number, number][] = [
    [1.5, 1],
    [2, 1.5],
    [1.5, 2],
  ];
  expect(await groundsAt(page, gaps)).toEqual(['owned', 'owned', 'nothing']);
  expect(await namesOnMap(page)).toEqual(['Whitlock']);

  await button(page, 'Unjoin').click();
  await expect(legend(page, '3 owned')).toBeAttached();
  await button(page, 'Undo').click();
  await expect(legend(page, '1 owned')).toBeAttached();
});

test('a plot is edited, reserved and released from its sheet', async ({ page, cemetery }) => {
  const at = await cemetery.addSection();
  await cemetery.addBurial({ fullName: 'Ida Fenwick', cellId: at(1, 1), remains: 'casket' });
  await enter(page, cemetery);
  const sheet = plotSheet(page);
  await tapPlot(page, 1, 1);
  await button(sheet, 'Edit').click();
  await field(page, 'Old ledger reference').fill('Book 2, no. 17');
  await field(page, 'Notes').fill('Stone leans');
  await page.getByRole('radio', { name: 'Cremation' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('don’t fit a cremation plot');
  await answer(page, 'OK');
  await page.getByRole('radio', { name: 'Double' }).click();
  await button(page, 'Save').click();
  await expect(sheet).toContainText(/room for 1.*1 casket.*Book 2, no\. 17.*Stone leans/);

  await button(sheet, 'Reserve').click();
  await expect.poll(() => groundAt(page, 1, 1)).toBe('reserved');
  await button(sheet, 'Release').click();
  await expect.poll(() => groundAt(page, 1, 1)).toBe('occupied');
});

test('a plot’s link opens the map on it, clear of the sheet @desktop', async ({
  page,
  context,
  cemetery,
}) => {
  await cemetery.addSection();
  const at = await cemetery.addSection({ name: 'East', rows: 120, cols: 90 });
  await enter(page, cemetery);
  await page.goto(`/map?plot=${at(120, 77)}`);
  await expect(plotSheet(page)).toContainText('East–120–77');
  const { x, y } = await pointOf(page, 120, 77);
  const { left, top, right, bottom } = await clearArea(page);
  expect(Math.abs(x - (left + right) / 2)).toBeLessThan(10);
  expect(y).toBeGreaterThan(top + 25);
  expect(y).toBeLessThan(bottom - 25);

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'More for East–120–77').click();
  await answer(page, 'Share link');
  await expect(shown(page, 'Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${cemetery.keeper.serverUrl}/map?plot=${at(120, 77)}&cemetery=${cemetery.id}`);
  await page.goto(link);
  await expect(plotSheet(page)).toContainText('East–120–77');

  for (const plot of [at(121, 1), 'nonsense']) {
    await page.goto(`/map?plot=${plot}`);
    await expect(page.getByRole('dialog')).toContainText('That plot is not on the map');
  }
});

test('the same plot can be shown again after its sheet was closed', async ({ page, cemetery }) => {
  const at = await cemetery.addSection({ rows: 40, cols: 40 });
  await cemetery.addBurial({ fullName: 'Ida Fenwick', cellId: at(30, 30) });
  await enter(page, cemetery);
  for (let turn = 0; turn < 2; turn += 1) {
    await openTab(page, 'Search');
    await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('fenwick');
    await button(page, /^Ida Fenwick/).click();
    await expect(plotSheet(page)).toContainText('North–30–30');
    await button(plotSheet(page), 'Close').click();
    await expect(plotSheet(page)).toBeHidden();
  }
});

test('the list does in words what the map does', async ({ page, cemetery }) => {
  const at = await cemetery.addSection({ rows: 200, cols: 200 });
  await cemetery.addBurial({ fullName: 'Ida Fenwick', cellId: at(1, 1) });
  await enter(page, cemetery);
  await button(page, 'Show as a list').click();
  await button(page, /^North–1–1 Occupied · Ida Fenwick/).click();
  await expect(plotSheet(page)).toContainText('Ida Fenwick');
  await expectAccessible(page);
  await button(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'North–1–2 · Available' }).click();
  await page.getByRole('checkbox', { name: 'North–1–3 · Available' }).click();
  await button(page, 'Reserve').click();
  await expect(legend(page, '2 reserved')).toBeVisible();
});
