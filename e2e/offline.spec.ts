import { join } from 'node:path';
import { changePassword } from '@cemetery/core/api/accounts';
import { call } from '@cemetery/core/api/endpoint';
import { allSent, answer, button, enter, openTab, shown, submitSignIn } from './support/app';
import { groundAt, plotSheet, tapPlot } from './support/map';
import { register, RemoteCemetery } from './support/person';
import { startServer } from './support/server';
import {
  addVolunteer,
  openMore,
  operate,
  recordBurial,
  syncNow,
  writePlotNotes,
} from './support/team';
import { expect, expectAccessible, test } from './support/test';

const names = async (cemetery: RemoteCemetery) =>
  (await cemetery.read()).allLive('burial').map(({ fullName }) => fullName);

test('three edits wait with no signal, then reach a second phone @acceptance-8', async ({
  page,
  context,
  newPhone,
  cemetery,
}) => {
  await cemetery.addSection();
  const second = await newPhone();
  await enter(second, cemetery, await addVolunteer(cemetery));
  await enter(page, cemetery);

  await context.setOffline(true);
  for (const col of [1, 2, 3]) await writePlotNotes(page, 1, col, `Stone ${col} is leaning`);
  await expect(shown(page, 'Offline – 3 changes waiting')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(shown(page, /^Offline/)).toHaveCount(0);
  await allSent(page);
  for (const col of [1, 2, 3]) {
    await tapPlot(second, 1, col);
    // Nobody asks the second phone to sync.
    await expect(plotSheet(second)).toContainText(`Stone ${col} is leaning`, { timeout: 30_000 });
  }
});

test('the app starts with no signal, with its records and its queue', async ({
  page,
  context,
  cemetery,
}) => {
  await cemetery.addSection();
  await enter(page, cemetery);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await recordBurial(page, 1, 1, 'Ida Fenwick');

  await page.goto('/map');
  await expect(shown(page, 'Offline – 1 change waiting')).toBeVisible();
  expect(await groundAt(page, 1, 1)).toBe('occupied');
  await context.setOffline(false);
  await allSent(page);
  expect(await names(cemetery)).toEqual(['Ida Fenwick']);
});

test.describe('with something else answering', () => {
  test.use({ serviceWorkers: 'block' });

  test('a Wi-Fi sign-in page rejects nothing, wipes nothing and signs nobody out', async ({
    page,
    cemetery,
  }) => {
    await cemetery.addSection();
    await enter(page, cemetery);
    let status = 200;
    await page.route(/\/(ops|sync|auth)\b/, (route) =>
      route.fulfill({ status, contentType: 'text/html', body: '<h1>Accept our terms</h1>' }),
    );
    await recordBurial(page, 1, 1, 'Ida Fenwick');
    for (status of [200, 401, 403, 511]) {
      await Promise.all([page.waitForResponse('**/ops'), syncNow(page)]);
      await button(page, 'Dismiss').click();
      await expect(shown(page, 'Offline – 1 change waiting')).toBeVisible();
    }
    await page.unrouteAll();
    await syncNow(page);
    await allSent(page);
    expect(await names(cemetery)).toEqual(['Ida Fenwick']);
  });

  test('a slow server counts as no signal', async ({ page, cemetery }) => {
    await cemetery.addSection();
    await enter(page, cemetery);
    const held = [];
    await page.route('**/ops', (route) => void held.push(route));
    await recordBurial(page, 1, 1, 'Ida Fenwick');
    await expect(shown(page, 'Offline – 1 change waiting')).toBeVisible();
    await held[0].continue();
    await allSent(page);
    expect(await names(cemetery)).toEqual(['Ida Fenwick']);
  });
});

test('unsent changes outlast signing out, and the next account neither sees nor sends them', async ({
  page,
  context,
  cemetery,
}) => {
  await cemetery.addSection();
  const volunteer = await addVolunteer(cemetery);
  await enter(page, cemetery);
  await context.setOffline(true);
  await recordBurial(page, 1, 1, 'Ida Fenwick');
  await openMore(page, 'Your account');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change not sent yet');
  await answer(page, 'Sign out anyway');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page.getByText(/Ida Fenwick/)).toHaveCount(0);

  await context.setOffline(false);
  await submitSignIn(page, volunteer);
  await button(page, /Maple Hill/).click();
  await allSent(page);
  expect(await groundAt(page, 1, 1)).toBe('available');
  expect(await names(cemetery)).toEqual([]);

  await openMore(page, 'Your account');
  await button(page, 'Sign out').click();
  await submitSignIn(page, cemetery.keeper);
  await allSent(page);
  expect(await names(cemetery)).toEqual(['Ida Fenwick']);
});

test('an ended session keeps the queue until its owner signs in again', async ({
  page,
  cemetery,
  keeper,
}) => {
  await cemetery.addSection();
  await enter(page, cemetery);
  const newPassword = 'another long password';
  await call(keeper.api, changePassword, { currentPassword: keeper.password, newPassword });
  await recordBurial(page, 1, 1, 'Ida Fenwick');
  await button(page, 'Sign in again – 1 change waiting').click();
  await submitSignIn(page, await register(keeper.serverUrl));
  await answer(page, 'Stay signed in');
  await submitSignIn(page, { ...keeper, password: newPassword });
  await allSent(page);
  expect(await names(cemetery)).toEqual(['Ida Fenwick']);
});

test('after a restore from backup, phones send again what the backup lacked', async ({
  page,
  newPhone,
}) => {
  const server = await startServer();
  try {
    const cemetery = await RemoteCemetery.create(await register(server.url));
    await cemetery.addSection();
    const volunteer = await addVolunteer(cemetery);
    const backup = join(server.dataDir, 'yesterday');
    await operate(server, 'backup', backup);
    const second = await newPhone();
    await enter(second, cemetery, volunteer);
    await recordBurial(second, 1, 2, 'Tom Reed');
    await expect.poll(() => names(cemetery)).toEqual(['Tom Reed']);
    await enter(page, cemetery);

    await operate(server, 'restore', backup);
    for (const [phone, person] of [
      [page, cemetery.keeper],
      [second, volunteer],
    ] as const) {
      await phone.reload();
      await button(phone, /^Sign in again/).click();
      await submitSignIn(phone, person);
    }
    await expect(shown(second, /Ask the keeper to confirm you/)).toBeVisible();
    expect(await groundAt(second, 1, 2)).toBe('occupied');
    await openMore(page, 'Team');
    await button(page, 'Confirm Vera Test').click();
    await expect(button(page, 'Confirm Vera Test')).toHaveCount(0);
    await syncNow(second);
    await allSent(second);

    await button(page, 'Back').click();
    await openTab(page, 'Map');
    await syncNow(page);
    await expect.poll(() => groundAt(page, 1, 2)).toBe('occupied');
  } finally {
    await server.close();
  }
});
