import { sectionIdOf } from '@cemetery/core/ids';
import { answer, button, enter, field, openTab, shown } from './support/app';
import { choose, heading } from './support/burial';
import { groundAt, plotSheet, tapPlot } from './support/map';
import { RemoteCemetery } from './support/person';
import { expect, expectAccessible, test } from './support/test';

async function holders(cemetery: RemoteCemetery, cellIds: string[]) {
  const ledger = await cemetery.read();
  return cellIds.map((id) => ledger.stored('owner', ledger.cell(id).ownerId ?? '')?.name);
}

test('several plots are sold to a new deed, and another to the same one', async ({
  page,
  cemetery,
}) => {
  const at = await cemetery.addSection();
  await cemetery.addDeed({ name: 'Amos Whitlock', deedNumber: '41' }, [at(5, 5)]);
  await enter(page, cemetery);
  await button(page, 'Select').click();
  await tapPlot(page, 1, 1);
  await tapPlot(page, 1, 3);
  await button(page, 'Set owner').click();
  await expect(field(page, 'Deed number')).toHaveValue('42');
  await field(page, 'Owner’s name').fill('Nora Pike');
  await field(page, 'Deed number').fill('41');
  await expect(page.getByRole('alert')).toHaveText(/Amos Whitlock also has the number 41/);
  await field(page, 'Deed number').fill('42');
  await field(page, 'Purchased').fill('May 1998');
  await field(page, 'Price paid (USD)').fill('$1,200.50');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect.poll(() => groundAt(page, 1, 3)).toBe('owned');

  await page.goto(`/map?plot=${at(2, 2)}`);
  await button(page, 'Set owner').click();
  await choose(page, 'Existing deed');
  await button(page, /^Deed:/).click();
  await answer(page, 'Nora Pike (deed 42)');
  await button(page, 'Save').click();
  await expect
    .poll(() => holders(cemetery, [at(1, 1), at(1, 2), at(1, 3), at(2, 2)]))
    .toEqual(['Nora Pike', undefined, 'Nora Pike', 'Nora Pike']);
  expect(cemetery.replica.ledger.allLive('owner').at(-1)).toMatchObject({
    priceCents: 120_050,
    purchaseDate: { year: 1998, month: 5 },
  });
});

test('part of a deed is transferred, and the sheet shows the chain on Standard', async ({
  page,
  keeper,
}) => {
  const cemetery = await RemoteCemetery.create(keeper, 'standard');
  const at = await cemetery.addSection();
  await cemetery.addDeed({ name: 'Amos Whitlock', deedNumber: '7' }, [at(1, 1), at(1, 2)]);
  await enter(page, cemetery);
  await openTab(page, 'Owners');
  await button(page, 'Amos Whitlock Deed 7').click();
  await button(page, 'Transfer').click();
  await page.getByRole('checkbox', { name: 'North–1–1' }).click();
  await field(page, 'Transferred').fill('1912');
  await field(page, 'Note').fill('By will');
  await field(page, 'Owner’s name').fill('Edwin Whitlock');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(
    button(page, 'Transferred to Edwin Whitlock (deed 8) North–1–2 · 1912 · By will'),
  ).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Show North–1–2 on the map').click();
  await expect(plotSheet(page)).toContainText(/Edwin Whitlock.*from Amos Whitlock, 1912/);
  await expect
    .poll(() => holders(cemetery, [at(1, 1), at(1, 2)]))
    .toEqual(['Amos Whitlock', 'Edwin Whitlock']);
});

test('an owner is not replaced without a reason, and Undo takes it back', async ({
  page,
  cemetery,
}) => {
  const at = await cemetery.addSection();
  await cemetery.addDeed({ name: 'Amos Whitlock' }, [at(1, 1)]);
  await enter(page, cemetery);
  await tapPlot(page, 1, 1);
  await button(page, 'Set owner').click();
  await field(page, 'Owner’s name').fill('Nora Pike');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('a transfer or a correction');
  await choose(page, 'Correction');
  await button(page, 'Save').click();
  await expect(plotSheet(page)).toContainText('Nora Pike');
  await expect(plotSheet(page)).not.toContainText('Amos Whitlock');
  await button(page, 'Undo').click();
  await expect(plotSheet(page)).toContainText('Amos Whitlock');
});

test('the list is by surname and filters, and a person gets a second deed', async ({
  page,
  cemetery,
}) => {
  await cemetery.addDeed({ name: 'Amos Whitlock', deedNumber: '1', contact: '4 Mill Lane' }, []);
  await cemetery.addDeed({ name: 'Zoe Abbot', deedNumber: '2' }, []);
  await enter(page, cemetery);
  await openTab(page, 'Owners');
  await button(page, 'More for Amos Whitlock (deed 1)').click();
  await answer(page, 'New deed for this person');
  await expect(field(page, 'Contact')).toHaveValue('4 Mill Lane');
  await button(page, 'Save').click();
  await expect(heading(page, 'Amos Whitlock')).toBeVisible();
  await button(page, 'Edit').click();
  await field(page, 'Price paid (USD)').fill('1200,50');
  await button(page, 'Save').click();
  await expect(shown(page, /^\$1,200\.50$/)).toBeVisible();
  await button(page, 'Back').click();

  const rows = button(page, /no plots$/);
  await expect(rows).toHaveText([/Abbot/, /WhitlockDeed 1/, /WhitlockDeed 3/]);
  await expectAccessible(page);
  await field(page, 'Filter owners').fill('abb');
  await expect(rows).toHaveText([/Abbot/]);
});

test('deleting a deed names its plots, and restoring gives back those not sold since', async ({
  page,
  cemetery,
}) => {
  const at = await cemetery.addSection();
  const cells = [at(1, 1), at(1, 2)];
  await cemetery.addDeed({ name: 'Amos Whitlock' }, cells);
  await enter(page, cemetery);
  await openTab(page, 'Owners');
  await button(page, 'More for Amos Whitlock').click();
  await answer(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText(
    'North–1–1 and North–1–2 will become available',
  );
  await answer(page, 'Delete');
  await expect.poll(() => holders(cemetery, cells)).toEqual([undefined, undefined]);

  await cemetery.addDeed({ name: 'Nora Pike' }, [at(1, 2)]);
  await page.reload();
  await expect(shown(page, 'Nora Pike')).toBeVisible();
  await page.goto('/deleted');
  await button(page, 'Restore Amos Whitlock').click();
  await expect(page.getByRole('dialog')).toContainText('new owner: North–1–2');
  await answer(page, 'Restore the deed');
  await expect.poll(() => holders(cemetery, cells)).toEqual(['Amos Whitlock', 'Nora Pike']);
});

test('a deleted section is restored on Standard', async ({ page, keeper }) => {
  const cemetery = await RemoteCemetery.create(keeper, 'standard');
  const id = sectionIdOf((await cemetery.addSection())(1, 1));
  await cemetery.save([{ entity: 'section', id, set: { deletedAt: new Date().toISOString() } }]);
  await enter(page, cemetery);
  await page.goto('/deleted');
  await button(page, 'Restore North').click();
  await expect.poll(async () => (await cemetery.read()).sections).toHaveLength(1);
});
