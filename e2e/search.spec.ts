import { button, enter, field, openTab, shown } from './support/app';
import { clearArea, plotSheet, pointOf } from './support/map';
import { expect, expectAccessible, test } from './support/test';

test('a search result opens the map on its plot with the sheet showing @acceptance-5', async ({
  page,
  cemetery,
}) => {
  const north = await cemetery.addSection();
  const east = await cemetery.addSection({ name: 'East', rows: 40, cols: 40 });
  await cemetery.addBurial({ fullName: 'Anna Müller', cellId: north(1, 1) });
  await cemetery.addBurial({
    fullName: 'John Smith',
    cellId: east(30, 25),
    birth: { year: 1841 },
    death: { year: 1912 },
  });
  await enter(page, cemetery);
  await openTab(page, 'Search');
  await field(page, 'Search').pressSequentially('smith');
  await expect(shown(page, '1 burial')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'John Smith 1841 – 1912 East–30–25').click();

  await expect(plotSheet(page)).toContainText('East–30–25');
  await expect(plotSheet(page)).toContainText('John Smith');
  const { x, y } = await pointOf(page, 30, 25);
  const { left, top, right, bottom } = await clearArea(page);
  expect(Math.hypot(x - (left + right) / 2, y - (top + bottom) / 2)).toBeLessThan(60);
});

test('deed holders and unplaced burials are found, and no match says so', async ({
  page,
  cemetery,
}) => {
  const at = await cemetery.addSection();
  await cemetery.addDeed({ name: 'Edwin Whitlock', deedNumber: '41' }, [at(2, 2)]);
  await cemetery.addBurial({ fullName: 'Pat O’Brien' });
  await enter(page, cemetery);
  await openTab(page, 'Search');
  await field(page, 'Search').fill('zzz');
  await expect(shown(page, 'No burials found')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Search').fill('obrien');
  await button(page, 'Pat O’Brien Unplaced').click();
  await expect(button(page, 'Place on the map')).toBeVisible();
  await button(page, 'Back').click();
  await field(page, 'Search').fill('whitlock, ed');
  await button(page, 'Edwin Whitlock Deed 41 North–2–2').click();
  await expect(plotSheet(page)).toContainText('North–2–2');
});
