import { listRejections } from '@cemetery/core/api/rejections';
import { call } from '@cemetery/core/api/endpoint';
import { newId } from '@cemetery/core/ids';
import { allSent, answer, button, enter, openTab, shown } from './support/app';
import { groundAt, plotSheet } from './support/map';
import { RemoteCemetery } from './support/person';
import { addVolunteer, card, openMore, recordBurial, writePlotNotes } from './support/team';
import { expect, expectAccessible, test } from './support/test';

const setTier = (cemetery, tier) =>
  cemetery.save([{ entity: 'cemetery', id: cemetery.id, set: { tier } }]);

test('a volunteer’s rejected burials are kept for them and for the keeper', async ({
  page,
  context,
  newPhone,
  cemetery,
}) => {
  await cemetery.addSection();
  await enter(page, cemetery, await addVolunteer(cemetery));
  await context.setOffline(true);
  for (const [index, name] of ['Ida Fenwick', 'Tom Reed', 'Una Vale', 'Wes Young'].entries())
    await recordBurial(page, 1, index + 1, name);
  await setTier(cemetery, 'solo');
  await context.setOffline(false);
  await expect.poll(() => groundAt(page, 1, 1)).toBe('available');
  await button(page, 'Needs attention: 4 items').click();
  await expect(card(page, /Ida Fenwick/)).toContainText('until the keeper returns to the Pro plan');
  await expect(card(page, /Ida Fenwick/)).toContainText('Grave: North–1–1');
  await expectAccessible(page);

  await button(card(page, /Ida Fenwick/), 'Retry').click();
  await answer(page, 'OK');
  await context.setOffline(true);
  await button(card(page, /Wes Young/), 'Discard').click();
  await answer(page, 'Discard');
  await expect(page.getByRole('article')).toHaveCount(3);
  await context.setOffline(false);
  const onServer = async () =>
    (await call(cemetery.keeper.api, listRejections, { cemeteryId: cemetery.id })).saves;
  await expect.poll(onServer).toHaveLength(3);

  const keeper = await newPhone();
  await enter(keeper, cemetery);
  await openTab(keeper, 'Reports');
  await button(keeper, /^Export/).click();
  await expect(shown(keeper, /^Exports leave out 3 turned-down changes/)).toBeVisible();
  await button(keeper, 'Back').click();
  await button(keeper, 'Needs attention: 3 items').click();
  await expect(card(keeper, /Tom Reed/)).toContainText('Vera Test');
  await button(card(keeper, /Tom Reed/), 'Retry').click();
  await button(card(keeper, /Una Vale/), 'Dismiss').click();
  await answer(keeper, 'Dismiss');
  await expect(keeper.getByRole('article')).toHaveCount(1);

  await setTier(cemetery, 'pro');
  await page.reload();
  await button(page, 'Back').click();
  await allSent(page);
  await button(page, /^Needs attention: /).click();
  await button(card(page, /Ida Fenwick/), 'Retry').click();
  await expect.poll(onServer).toEqual([]);
  const burials = (await cemetery.read()).allLive('burial');
  expect(burials.map(({ fullName }) => fullName).sort()).toEqual(['Ida Fenwick', 'Tom Reed']);
  await expect(shown(keeper, 'Nothing needs attention')).toBeVisible({ timeout: 30_000 });
});

test('each race between two phones is told in a keeper’s words', async ({
  page,
  context,
  cemetery,
}) => {
  const at = await cemetery.addSection();
  const late = await RemoteCemetery.open(cemetery.keeper, cemetery.id);
  const doomedDeed = await cemetery.addDeed({ name: 'Cy Doom' }, []);
  const keptDeed = await cemetery.addDeed({ name: 'Di Kept' }, []);
  await late.read();
  await enter(page, cemetery);

  await context.setOffline(true);
  await recordBurial(page, 1, 1, 'Ida Fenwick');
  await recordBurial(page, 1, 2, 'Una Vale');
  const cell = (row, col, set) => ({ entity: 'cell', id: at(row, col), set }) as const;
  const join = (cols, groupId = newId()) => cols.map((col) => cell(4, col, { groupId }));
  const remove = (id) => ({ entity: 'owner', id, set: { deletedAt: new Date().toISOString() } });
  const ownerId = newId();
  const lateSaves = {
    'Sell to Bo': [
      { entity: 'owner', id: ownerId, set: { name: 'Bo Park' } },
      cell(2, 1, { ownerId }),
    ],
    'Mark a tree': [cell(1, 3, { kind: 'tree' })],
    'Sell to Cy': [cell(2, 2, { ownerId: doomedDeed })],
    'Delete Di’s deed': [remove(keptDeed)],
    'Join two plots': join([2, 3]),
  };
  for (const [title, edits] of Object.entries(lateSaves)) await late.replica.save({ title, edits });

  await cemetery.addBurial({ fullName: 'Tom Reed', cellId: at(1, 1) });
  await cemetery.addBurial({ fullName: 'Wes Young', cellId: at(1, 3) });
  await cemetery.addDeed({ name: 'Ann Lee' }, [at(2, 1)]);
  await cemetery.save([cell(1, 2, { kind: 'path' }), cell(2, 3, { ownerId: keptDeed })]);
  await cemetery.save([remove(doomedDeed), ...join([1, 2])]);
  await late.read();
  await context.setOffline(false);

  await button(page, 'Needs attention: 7 items').click();
  await expect(card(page, 'Mark a tree')).toContainText('Ground: Plot → Tree');
  await expect(card(page, 'Sell to Cy')).toContainText('has been deleted');
  await expect(card(page, 'Delete Di’s deed')).toContainText('Di Kept now holds North–2–3');
  await expect(card(page, 'Join two plots')).toContainText('Already part of a joined plot');
  await expectAccessible(page);
  await button(card(page, /Sold twice.*Ann Lee.*Bo Park/), 'Tick off').click();
  await expect(card(page, /Sold twice/)).toHaveCount(0);
  await button(card(page, /Una Vale.*kept as unplaced/), 'Open the burial').click();
  await expect(shown(page, 'North–1–2')).toBeVisible();
  await button(page, 'Back').click();
  await button(card(page, /North–1–1 is over capacity/), 'Show on the map').click();
  await expect(plotSheet(page)).toContainText('Tom Reed');
  await expect(plotSheet(page)).toContainText('Ida Fenwick');
});

test('History shows who changed what, an overwritten value too, newest first and in pages', async ({
  page,
  context,
  cemetery,
}) => {
  const at = await cemetery.addSection();
  await cemetery.save(
    Array.from({ length: 60 }, (_, index) => ({
      entity: 'burial',
      id: newId(),
      set: { fullName: `Person ${index}` },
    })),
  );
  await enter(page, cemetery, await addVolunteer(cemetery));
  await context.setOffline(true);
  await writePlotNotes(page, 1, 1, 'Stone reset');
  await openMore(page, 'History');
  await expect(shown(page, 'This needs the server')).toBeVisible();
  await cemetery.save([{ entity: 'cell', id: at(1, 1), set: { notes: 'Stone leaning' } }]);
  await context.setOffline(false);
  await button(page, 'Try again').click();

  const saves = page.getByRole('article');
  await expect(saves.first()).toContainText('Vera Test');
  await expect(saves.first()).toContainText('Notes: Stone leaning → Stone reset');
  await expectAccessible(page);
  await expect(shown(page, 'New section: North')).toHaveCount(0);
  await button(page, 'Show older changes').click();
  await expect(shown(page, 'New section: North')).toBeVisible();
  await expect(button(page, 'Show older changes')).toHaveCount(0);

  await page.goto(`/changes?id=${at(1, 1)}`);
  await expect(saves).toHaveCount(2);
  await expect(saves.last()).toContainText('Notes: (blank) → Stone leaning');

  await cemetery.save([
    { entity: 'burial', id: newId(), set: { fullName: 'Ida Fenwick', cellId: at(1, 1) } },
  ]);
  await page.reload();
  await expect(saves.first()).toContainText('Ida Fenwick');
});
