import { answer, button, enter, field, shown } from './support/app';
import {
  drawSection,
  groundAt,
  groundsAt,
  legend,
  plotSheet,
  showSection,
  tapPlot,
} from './support/map';
import { RemoteCemetery } from './support/person';
import { expect, expectAccessible, test } from './support/test';

test('a new section of 5 rows of 10 shows 50 green cells @acceptance-1', async ({
  page,
  keeper,
}) => {
  const cemetery = await RemoteCemetery.create(keeper, 'standard');
  await enter(page, cemetery);
  await expect(shown(page, 'Add your first section')).toBeVisible();
  await expectAccessible(page);
  await drawSection(page, 'North', 5, 10);

  await expect(legend(page, '50 available')).toBeVisible();
  const places = Array.from({ length: 6 * 11 }, (_, index): [number, number] => [
    Math.floor(index / 11) + 1,
    (index % 11) + 1,
  ]);
  await expect
    .poll(() => groundsAt(page, places))
    .toEqual(places.map(([row, col]) => (row <= 5 && col <= 10 ? 'available' : 'nothing')));
  await expectAccessible(page);
  await expect
    .poll(async () => (await cemetery.read()).sections)
    .toMatchObject([{ name: 'North', rows: 5, cols: 10 }]);
});

test('a second section on Standard leads to Plans @acceptance-2', async ({ page, keeper }) => {
  const cemetery = await RemoteCemetery.create(keeper, 'standard');
  await cemetery.addSection();
  await enter(page, cemetery);
  await button(page, 'Add section').click();
  await expect(shown(page, 'Current plan: Standard')).toBeVisible();
  await expect(shown(page, /covers one section of up to 200 plots/)).toBeVisible();
  expect((await cemetery.read()).sections).toHaveLength(1);
});

test('the editor explains bad input, and numbers a section as the old plan does', async ({
  page,
  cemetery,
}) => {
  await cemetery.addSection();
  await enter(page, cemetery);
  await drawSection(page, ' NORTH ', 201, 4);
  await expect(shown(page, 'Enter a whole number from 1 to 200.')).toBeVisible();
  await expect(shown(page, 'There is already a section named “North”.')).toBeVisible();

  await field(page, 'Section name').fill('East');
  await field(page, 'Rows').fill('3');
  await page.getByRole('radio', { name: 'Letters' }).click();
  await field(page, 'First row').fill('c');
  await field(page, 'First plot').fill('101');
  await button(page, /^Counting starts at/).click();
  await answer(page, 'Bottom right');
  await expect(shown(page, '12 plots, from East–C–101 to East–E–104')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(legend(page, '12 available')).toBeVisible();
  await tapPlot(page, 3, 4);
  await expect(plotSheet(page)).toContainText('East–C–101');
  await tapPlot(page, 1, 1);
  await expect(plotSheet(page)).toContainText('East–E–104');
});

test('records hold a section back from shrinking, renumbering and deletion', async ({
  page,
  cemetery,
}) => {
  const at = await cemetery.addSection();
  await cemetery.addBurial({ fullName: 'Ida Fenwick', cellId: at(5, 2) });
  await enter(page, cemetery);
  await button(page, 'Edit section').click();
  await button(page, 'Delete section').click();
  await expect(page.getByRole('dialog')).toContainText('burials in North–5–2');
  await answer(page, 'OK');

  await field(page, 'Rows').fill('4');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('would remove North–5–2');
  await answer(page, 'OK');

  await field(page, 'Rows').fill('6');
  await page.getByRole('radio', { name: 'Letters' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('North–5–2 will become North–E–2');
  await answer(page, 'Change numbering');
  await expect(legend(page, '59 available')).toBeVisible();
  await expect.poll(() => groundAt(page, 5, 2)).toBe('occupied');
});

test('a section is moved, and deleted after its deeds are named', async ({ page, cemetery }) => {
  const names = async () => (await cemetery.read()).sections.map(({ name }) => name);
  await cemetery.addSection();
  const at = await cemetery.addSection({ name: 'East' });
  await cemetery.addDeed({ name: 'Edwin Whitlock', deedNumber: '41' }, [at(1, 1)]);
  await enter(page, cemetery);
  await showSection(page, 'East');
  await button(page, 'Edit section').click();
  await button(page, /^Place among the sections/).click();
  await answer(page, 'First');
  await button(page, 'Save').click();
  await expect.poll(names).toEqual(['East', 'North']);

  await button(page, 'Edit section').click();
  await button(page, 'Delete section').click();
  await expect(page.getByRole('dialog')).toContainText('Edwin Whitlock (deed 41)');
  await answer(page, 'Delete section');
  await expect(legend(page, '50 available')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(legend(page, '1 owned')).toBeVisible();
});
