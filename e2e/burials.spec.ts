import { newId } from '@cemetery/core/ids';
import type { Page } from '@playwright/test';
import { allSent, answer, button, enter, field, openTab, shown } from './support/app';
import { addBurial, choose, fillBurial, heading } from './support/burial';
import { groundAt, plotSheet, tapPlot } from './support/map';
import type { RemoteCemetery } from './support/person';
import { expect, expectAccessible, test } from './support/test';

async function burialsOf(cemetery: RemoteCemetery) {
  return (await cemetery.read())
    .allLive('burial')
    .sort((a, b) => a.fullName.localeCompare(b.fullName));
}

function precision(page: Page, date: string) {
  return page.getByRole('radiogroup', { name: date }).getByRole('radio', { checked: true });
}

async function openForm(page: Page, row: number, col: number) {
  await tapPlot(page, row, col);
  await button(page, 'Add burial').click();
}

test('a burial with a death year turns its plot grey and is found by the year @acceptance-3', async ({
  page,
  cemetery,
}) => {
  await cemetery.addSection({ rowStyle: 'letters' });
  await enter(page, cemetery);
  expect(await groundAt(page, 1, 1)).toBe('available');
  await openForm(page, 1, 1);
  await expect(heading(page, 'New burial · North–A–1')).toBeVisible();
  await fillBurial(page, { name: 'Amos Whitlock', died: '1912' });
  await expect(precision(page, 'Died')).toHaveText('Year');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect.poll(() => groundAt(page, 1, 1)).toBe('occupied');

  await openTab(page, 'Search');
  await field(page, 'Search').fill('1912');
  await expect(button(page, 'Amos Whitlock died 1912 North–A–1')).toBeVisible();
  await expect.poll(async () => (await burialsOf(cemetery))[0]?.death).toEqual({ year: 1912 });
});

test('a burial takes three taps and two fields, and its deed two more and one field', async ({
  page,
  cemetery,
}) => {
  const at = await cemetery.addSection();
  await enter(page, cemetery);
  const effort = await page.evaluateHandle(() => {
    const count = { taps: 0, fields: new Set<EventTarget | null>() };
    addEventListener('pointerdown', () => (count.taps += 1), true);
    addEventListener('input', ({ target }) => count.fields.add(target), true);
    return count;
  });
  const spent = () => effort.evaluate(({ taps, fields }) => [taps, fields.size]);

  await tapPlot(page, 2, 2);
  await addBurial(page, { name: 'Ida Fenwick', died: '1931' });
  await expect(shown(plotSheet(page), 'Ida Fenwick')).toBeVisible();
  expect(await spent()).toEqual([3, 2]);

  await button(page, 'Set owner').click();
  await field(page, 'Owner’s name').fill('Tom Fenwick');
  await button(page, 'Save').click();
  await expect(shown(plotSheet(page), 'Tom Fenwick')).toBeVisible();
  expect(await spent()).toEqual([5, 3]);
  await expect.poll(async () => (await cemetery.read()).cell(at(2, 2)).ownerId).not.toBeNull();
});

test('every field is saved, once, and mistakes are shown beside their fields', async ({
  page,
  cemetery,
}) => {
  const at = await cemetery.addSection();
  const groupId = newId();
  await cemetery.save([1, 2].map((col) => ({ entity: 'cell', id: at(1, col), set: { groupId } })));
  await enter(page, cemetery);
  await openForm(page, 1, 1);
  await fillBurial(page, { name: '', born: 'c. 1850', died: '1849', buried: '31 Feb 1912' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a name.',
    'The death can’t come before the birth.',
    'February 1912 has no day 31.',
  ]);
  await expect(field(page, 'Full name')).toBeFocused();
  await button(page, 'Unknown').click();
  await expect(field(page, 'Full name')).toHaveValue('Unknown');

  await fillBurial(page, { name: 'Wong Mei', died: '3/4/1912', buried: 'Mar 1912' });
  await expect(shown(page, 'Read as 4 March 1912')).toBeVisible();
  await expect(precision(page, 'Buried')).toHaveText('Month');
  await expect(page.getByRole('checkbox', { name: 'Born about' })).toBeChecked();
  await button(page, 'Filed under Mei').click();
  await field(page, 'Surname').fill('Wong');
  await choose(page, 'Cremains');
  await choose(page, 'Grave 2');
  await button(page, 'Funeral, inscription and notes').click();
  await page.getByRole('checkbox', { name: 'Veteran' }).click();
  for (const name of ['Other names', 'Funeral home', 'Officiant', 'Inscription', 'Notes'])
    await field(page, name).fill(`The ${name}`);
  await expectAccessible(page);
  await button(page, 'Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);

  await button(plotSheet(page), /Wong Mei/).click();
  await expect(shown(page, 'about 1850').first()).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(() => burialsOf(cemetery))
    .toMatchObject([
      {
        cellId: at(1, 2),
        fullName: 'Wong Mei',
        surname: 'Wong',
        birth: { year: 1850, about: true },
        death: { year: 1912, month: 3, day: 4 },
        burialDate: { year: 1912, month: 3 },
        remains: 'cremains',
        veteran: true,
        otherNames: 'The Other names',
        funeralHome: 'The Funeral home',
        officiant: 'The Officiant',
        inscription: 'The Inscription',
        notes: 'The Notes',
      },
    ]);
});

test.describe('on a British device', () => {
  test.use({ locale: 'en-GB' });
  test('figures are read day first', async ({ page, cemetery }) => {
    await enter(page, cemetery);
    await page.goto('/burial/new');
    await field(page, 'Died').fill('3/4/1912');
    await expect(shown(page, 'Read as 3 April 1912')).toBeVisible();
  });
});

test('a row is copied by keyboard alone @desktop', async ({ page, cemetery, hasTouch }) => {
  const at = await cemetery.addSection({ rows: 2, cols: 4 });
  await cemetery.save([{ entity: 'cell', id: at(1, 2), set: { kind: 'path' } }]);
  await enter(page, cemetery);
  await openForm(page, 1, 1);
  for (const [label, name] of [
    ['1–1', 'Amos Lind'],
    ['1–3', ''],
    ['1–4', 'Clara Kerr'],
  ] as const) {
    await expect(heading(page, `New burial · North–${label}`)).toBeVisible();
    await expect(field(page, 'Full name')).toBeFocused();
    await page.keyboard.type(name ? `${name}\n1841\n1912\n` : '\n\n\n');
    if (hasTouch) await button(page, name ? 'Save and next' : 'Skip to the next plot').click();
    else await page.keyboard.press('Enter');
  }
  await expect(heading(page, 'New burial · North–2–1')).toBeVisible();
  await expect(shown(page, 'That row is finished')).toBeVisible();
  await expect
    .poll(() => burialsOf(cemetery))
    .toMatchObject([
      { cellId: at(1, 1), surname: 'Lind', birth: { year: 1841 }, death: { year: 1912 } },
      { cellId: at(1, 4), surname: 'Kerr' },
    ]);
  await button(page, 'Back').click();
  await expect.poll(() => groundAt(page, 1, 4)).toBe('occupied');
});

test('a double entry, a casket among urns and a reservation are each asked about', async ({
  page,
  cemetery,
}) => {
  const at = await cemetery.addSection();
  await cemetery.addBurial({
    fullName: 'Ida May Fenwick',
    cellId: at(3, 3),
    death: { year: 1931 },
  });
  await cemetery.save([
    { entity: 'cell', id: at(1, 1), set: { capacity: 'cremation', reserved: true } },
  ]);
  await enter(page, cemetery);
  await openForm(page, 1, 1);
  await fillBurial(page, { name: 'Ida Fenwick', died: 'Mar 1931' });
  await choose(page, 'Casket');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Ida May Fenwick: died 1931 · North–3–3');
  await answer(page, 'Go back');
  await button(page, 'Save').click();
  await answer(page, 'Save as another person');
  await answer(page, 'Make it a single plot');
  await answer(page, 'Release it');
  await expect.poll(() => groundAt(page, 1, 1)).toBe('occupied');
  await expect
    .poll(async () => (await cemetery.read()).cell(at(1, 1)))
    .toMatchObject({ capacity: 'single', reserved: false });

  await button(page, 'Undo').click();
  await expect.poll(() => groundAt(page, 1, 1)).toBe('reserved');
});

test('a half-filled form survives Back and a restart, and is gone once saved', async ({
  page,
  cemetery,
}) => {
  await cemetery.addSection();
  await enter(page, cemetery);
  await openForm(page, 1, 1);
  await fillBurial(page, { name: 'Amos Whitlock', born: 'Mar 18' });
  await button(page, 'Back').click();
  await expect(shown(page, 'Not saved yet')).toBeVisible();
  await button(page, 'Add burial').click();
  await expect(field(page, 'Born')).toHaveValue('Mar 18');
  await page.reload();
  await expect(field(page, 'Full name')).toHaveValue('Amos Whitlock');
  await field(page, 'Born').fill('Mar 1841');
  await button(page, 'Save').click();
  await expect.poll(() => groundAt(page, 1, 1)).toBe('occupied');
  await openForm(page, 1, 1);
  await expect(field(page, 'Full name')).toHaveValue('');
});

test('a full disk is reported, and the form is kept until the save works', async ({
  page,
  cemetery,
}) => {
  await cemetery.addSection();
  await enter(page, cemetery);
  await openForm(page, 1, 1);
  // SQLite runs in a worker, and writes its file through this method.
  const disk = await page.workers()[0]!.evaluateHandle(`{
    const disk = { full: true };
    const { write } = FileSystemSyncAccessHandle.prototype;
    FileSystemSyncAccessHandle.prototype.write = function (...args) {
      if (disk.full) throw new DOMException('No space left', 'QuotaExceededError');
      return write.apply(this, args);
    };
    disk;
  }`);
  await fillBurial(page, { name: 'Amos Whitlock', died: '1912' });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('storage may be full');
  await answer(page, 'OK');
  await button(page, 'Back').click();
  await answer(page, 'Keep editing');
  await expect(field(page, 'Full name')).toHaveValue('Amos Whitlock');
  expect(await burialsOf(cemetery)).toEqual([]);

  await disk.evaluate((state) => Object.assign(state as object, { full: false }));
  await button(page, 'Save').click();
  await expect.poll(() => groundAt(page, 1, 1)).toBe('occupied');
  await expect.poll(() => burialsOf(cemetery)).toHaveLength(1);

  // With the server out of reach, a restart can find the burial only on the disk.
  await page.route('**/sync?*', (route) => route.abort());
  await page.reload();
  await expect.poll(() => groundAt(page, 1, 1)).toBe('occupied');
});

test('an edit leaves alone what another device changed meanwhile', async ({ page, cemetery }) => {
  const at = await cemetery.addSection();
  const id = await cemetery.addBurial({ fullName: 'Amos Whitlok', cellId: at(1, 1) });
  await enter(page, cemetery);
  await page.goto(`/burial/${id}`);
  await button(page, 'Edit').click();
  await field(page, 'Full name').fill('Amos Whitlock');
  await cemetery.save([{ entity: 'burial', id, set: { cellId: at(2, 2), notes: 'Leaning' } }]);
  await button(page, 'Save').click();
  await expect
    .poll(() => burialsOf(cemetery))
    .toMatchObject([{ surname: 'Whitlock', cellId: at(2, 2), notes: 'Leaning' }]);
});

test('a burial is moved by tapping its new plot, deleted and restored', async ({
  page,
  cemetery,
}) => {
  const at = await cemetery.addSection();
  await cemetery.addBurial({ fullName: 'Amos Whitlock', cellId: at(1, 1) });
  await enter(page, cemetery);
  await tapPlot(page, 1, 1);
  await button(plotSheet(page), /Amos Whitlock/).click();
  await button(page, 'Move').click();
  await expect(shown(page, 'Tap the plot for Amos Whitlock')).toBeVisible();
  await tapPlot(page, 2, 3);
  await expect.poll(() => groundAt(page, 2, 3)).toBe('occupied');
  expect(await groundAt(page, 1, 1)).toBe('available');

  await button(plotSheet(page), /Amos Whitlock/).click();
  await button(page, 'More for Amos Whitlock').click();
  await answer(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('Delete Amos Whitlock?');
  await answer(page, 'Delete');
  await expect.poll(() => groundAt(page, 2, 3)).toBe('available');

  await openTab(page, 'More');
  await button(page, /Recently deleted/).click();
  await expect(shown(page, 'North–2–3')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Restore Amos Whitlock').click();
  await expect(shown(page, 'Nothing has been deleted')).toBeVisible();
  await button(page, 'Back').click();
  await allSent(page);
  await expect.poll(() => burialsOf(cemetery)).toMatchObject([{ cellId: at(2, 3) }]);
});

test('unplaced burials are recorded, listed by note and placed as a group', async ({
  page,
  cemetery,
}) => {
  const at = await cemetery.addSection();
  await enter(page, cemetery);
  await button(page, 'Unplaced').click();
  await button(page, 'Record an unplaced burial').click();
  await fillBurial(page, { name: 'Amos Lind' });
  await field(page, 'Location note').fill('Lot 14');
  await button(page, 'Save and next').click();
  await expect(field(page, 'Full name')).toHaveValue('');
  await fillBurial(page, { name: 'Clara Lind' });
  await button(page, 'Save').click();

  await button(page, 'Back').click();
  await button(page, '2 unplaced').click();
  await expect(heading(page, 'Lot 14')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Place all 2 of Lot 14').click();
  await tapPlot(page, 3, 3);
  await answer(page, 'Make it a double plot');
  await expect
    .poll(() => burialsOf(cemetery))
    .toMatchObject([{ cellId: at(3, 3) }, { cellId: at(3, 3) }]);
});

test('over Standard’s limits a burial can be edited but not added', async ({ page, cemetery }) => {
  const at = await cemetery.addSection({ rows: 30 });
  const id = await cemetery.addBurial({ fullName: 'Amos Whitlok', cellId: at(1, 1) });
  await cemetery.save([{ entity: 'cemetery', id: cemetery.id, set: { tier: 'standard' } }]);
  await enter(page, cemetery);
  await page.goto(`/burial/new?cell=${at(1, 2)}`);
  await button(page, 'See plans').click();
  await expect(heading(page, 'Plans')).toBeVisible();
  await page.goto(`/burial/edit?id=${id}`);
  await field(page, 'Full name').fill('Amos Whitlock');
  await button(page, 'Save').click();
  await expect.poll(() => burialsOf(cemetery)).toMatchObject([{ fullName: 'Amos Whitlock' }]);
});
