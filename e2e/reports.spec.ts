import { generateCemetery, SAMPLE_SHAPE } from '@cemetery/core/sample/generate';
import { unzipSync } from 'fflate';
import { answer, button, enter, field, openTab, shown } from './support/app';
import { download, printedPages } from './support/pdf';
import { register, RemoteCemetery } from './support/person';
import { expect, expectAccessible, test } from './support/test';

test('the register shows a year as a year, with no signal @acceptance-3', async ({
  page,
  context,
  keeper,
}) => {
  const cemetery = await RemoteCemetery.create(keeper, 'standard');
  const at = await cemetery.addSection({ rowStyle: 'letters' });
  await cemetery.addBurial({ fullName: 'Ida Fenwick', death: { year: 1912 }, cellId: at(1, 1) });
  await cemetery.addBurial({ fullName: 'Amos Whitlock', death: { year: 1950 }, cellId: at(1, 2) });
  await enter(page, cemetery);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await openTab(page, 'Reports');
  await expectAccessible(page);
  await button(page, /^Burial register/).click();
  await expect(shown(page, '2 burials')).toBeVisible();
  await field(page, 'To year').fill('19');
  await expect(button(page, 'Print or share PDF')).toBeDisabled();
  await field(page, 'To year').fill('1912');
  await expect(shown(page, '1 burial')).toBeVisible();
  await expectAccessible(page);
  expect(await printedPages(page)).toEqual([
    expect.stringContaining('1 Ida Fenwick 1912 North–A–1'),
  ]);

  await button(page, 'Back').click();
  await button(page, /^Export/).click();
  await expect(shown(page, 'You need the Solo plan to export records.')).toBeVisible();
});

test('a deed is printed with the keeper’s own wording', async ({ page, cemetery }) => {
  const at = await cemetery.addSection();
  await cemetery.addDeed({ name: 'Edwin Whitlock', deedNumber: '41' }, [at(2, 2)]);
  await enter(page, cemetery);
  await openTab(page, 'Reports');
  await button(page, /^Deed/).click();
  await button(page, /^Holder/).click();
  await answer(page, /Edwin Whitlock/);
  await button(page, 'Edit the wording').click();
  await field(page, 'Wording').fill('By leave of the <vestry>.');
  await button(page, 'Save the wording').click();
  await button(page, 'Edit the wording').waitFor();
  await expectAccessible(page);
  expect(await printedPages(page)).toEqual([
    expect.stringMatching(/North–2–2.*By leave of the <vestry>\./),
  ]);
});

test('everything is exported, and the JSON loads into another account’s cemetery', async ({
  page,
  cemetery,
  newPhone,
  server,
}) => {
  await cemetery.load(generateCemetery(2, SAMPLE_SHAPE));
  await enter(page, cemetery);
  await page.goto('/export');
  const csv = await download(page, /^Burials/);
  expect(csv.name).toMatch(/^Maple-Hill-burials-\d{4}-\d\d-\d\d\.csv$/);
  expect(csv.bytes.toString().trim().split('\r\n')).toHaveLength(SAMPLE_SHAPE.burials + 1);
  expect(Object.keys(unzipSync((await download(page, /^All spreadsheets/)).bytes)).sort()).toEqual([
    'burials.csv',
    'deeds.csv',
    'plots.csv',
    'sections.csv',
    'transfers.csv',
  ]);
  const json = await download(page, /^Full copy/);
  await expectAccessible(page);
  await button(page, /^Load a full copy/).click();
  await expect(page.getByRole('dialog')).toContainText('only into an empty cemetery');

  const empty = await RemoteCemetery.create(await register(server.url), 'solo', 'New Ground');
  const second = await newPhone();
  await enter(second, empty);
  await second.goto('/export');
  const load = async (buffer) => {
    const chooser = second.waitForEvent('filechooser');
    await button(second, /^Load a full copy/).click();
    await (await chooser).setFiles({ name: json.name, mimeType: 'application/json', buffer });
  };
  await load(json.bytes.subarray(0, 5000));
  await expect(second.getByRole('dialog')).toContainText('cut short');
  await answer(second, 'OK');
  await load(json.bytes);
  await expect(shown(second, /^Loading the file/)).toBeVisible();
  await answer(second, 'Load');
  await expect(second.getByRole('heading', { name: 'Maple Hill' })).toBeVisible();
  await expect
    .poll(async () => new Set((await empty.read()).allLive('burial')))
    .toEqual(new Set((await cemetery.read()).allLive('burial')));
});
