import { plotAt } from '@cemetery/core/grid/plots';
import type { Page } from '@playwright/test';
import { allSent, answer, button, enter, openTab, shown } from './support/app';
import { RemoteCemetery } from './support/person';
import { expect, expectAccessible, test } from './support/test';

async function openImport(page: Page, cemetery: RemoteCemetery) {
  await enter(page, cemetery);
  await openTab(page, 'More');
  await button(page, /^Import/).click();
}

async function choose(page: Page, lines: string[] | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  const buffer = Array.isArray(lines) ? Buffer.from(lines.join('\r\n')) : lines;
  await (await chooser).setFiles({ name: 'ledger.csv', mimeType: 'text/csv', buffer });
}

function tally(page: Page) {
  return page.getByRole('status').filter({ hasText: 'skipped' });
}

async function finish(page: Page) {
  await button(page, 'See the map').click();
  await allSent(page);
}

test('30 rows with 5 duplicates and a nameless one @acceptance-6', async ({ page, keeper }) => {
  const cemetery = await RemoteCemetery.create(keeper, 'solo');
  const name = (row: number) => `Ann Fenwick-${String.fromCharCode(65 + (row % 26))}`;
  for (let row = 1; row <= 5; row += 1) {
    await cemetery.addBurial({ fullName: name(row).toUpperCase(), death: { year: 1900 + row } });
  }
  const rows = Array.from({ length: 30 }, (_, index) => index + 1).map(
    (row) => `${row === 12 ? '' : name(row)},4 Mar ${1900 + row},North,${1 + (row % 3)},${row}`,
  );
  await openImport(page, cemetery);
  await expectAccessible(page);
  await choose(page, ['Name,Died,Section,Row,Plot', ...rows]);
  await expect(button(page, 'Died: Death date')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Preview').click();
  await expect(tally(page)).toHaveText(/24\snew\s*5\sskipped\s*1\serror$/);
  await expectAccessible(page);
  await button(page, 'Import 24 rows').click();
  await expect(tally(page)).toHaveText(/24\sadded\s*5\sskipped\s*1\serror$/);
  await expect(shown(page, /^Line 13 ·/)).toBeVisible();
  await expectAccessible(page);
  await finish(page);
  expect((await cemetery.read()).allLive('burial')).toHaveLength(29);
});

test('a section grows to fit, with no signal @acceptance-7', async ({ page, cemetery }) => {
  await cemetery.addSection({ name: 'North' });
  const at = await cemetery.addSection({ name: 'East', rows: 5 });
  await openImport(page, cemetery);
  await page.context().setOffline(true);
  await choose(page, ['Name,Died,Section,Row,Plot', 'Ida Moss,1912,East,8,2']);
  await button(page, 'Preview').click();
  await expect(shown(page, 'East grows from 5 rows of 10 plots to 8 rows')).toBeVisible();
  await button(page, 'Import 1 row').click();
  await expect(shown(page, 'Offline – 1 change waiting')).toBeVisible();
  await page.context().setOffline(false);
  await finish(page);
  await expect(page.getByRole('img', { name: '79 available' })).toBeVisible();
  const ledger = await cemetery.read();
  expect(ledger.sections).toMatchObject([{ rows: 5 }, { name: 'East', rows: 8 }]);
  expect(plotAt(ledger, at(8, 2))?.status).toBe('occupied');
});

test('refuses a workbook, takes corrections and asks the date order', async ({
  page,
  cemetery,
}) => {
  await openImport(page, cemetery);
  await choose(page, Buffer.from('PK\x03\x04'));
  await expect(page.getByRole('alert')).toContainText('Save As');

  await choose(page, ['Name,Gone,Age', 'Ida Moss,3/4/1912,71']);
  await button(page, /^Gone:/).click();
  await answer(page, 'Birth date');
  await button(page, /^Age:/).click();
  await answer(page, 'Leave out');
  await button(page, 'Preview').click();
  await answer(page, 'OK');
  await page.getByRole('radio', { name: 'Day first' }).click();
  await button(page, 'Preview').click();
  await button(page, 'Import 1 row').dblclick();
  await finish(page);
  expect((await cemetery.read()).allLive('burial')).toMatchObject([
    { birth: { year: 1912, month: 4, day: 3 }, death: null, notes: '' },
  ]);
});

test('adds a skipped row, reserves named plots and undoes it all', async ({ page, cemetery }) => {
  const at = await cemetery.addSection();
  await openImport(page, cemetery);
  await choose(page, [
    'Name,Died,Section,Row,Plot',
    'Ida Moss,1912,North,1,3-4',
    'Ida Moss,1912,North,7,1',
    ',1920,West,1,1',
  ]);
  await button(page, 'Preview').click();
  await button(page, 'Import 1 row').click();
  await expect(shown(page, 'Plots that may be in use (3)')).toBeVisible();
  await button(page, 'Add anyway: line 3').click();
  await expect(tally(page)).toHaveText(/2\sadded\s*0\sskipped/);
  await button(page, 'Reserve them all').click();
  await expect(shown(page, '2 plots reserved')).toBeVisible();
  await expect.poll(async () => (await cemetery.read()).cell(at(1, 4)).reserved).toBe(true);

  await button(page, 'Undo import').click();
  await answer(page, 'Undo import');
  await expect.poll(async () => (await cemetery.read()).allLive('burial')).toEqual([]);
  const ledger = await cemetery.read();
  expect(ledger.sections).toMatchObject([{ name: 'North', rows: 5 }]);
  expect(plotAt(ledger, at(1, 4))?.status).toBe('available');
});
