import { call } from '@cemetery/core/api/endpoint';
import { inviteVolunteer } from '@cemetery/core/api/team';
import sharp from 'sharp';
import { allSent, answer, button, enter, field, openTab, shown, submitSignIn } from './support/app';
import { groundAt, plotSheet, showSection, tapPlot } from './support/map';
import { register, RemoteCemetery } from './support/person';
import { startServer } from './support/server';
import { addVolunteer, invitationLink, openMore, writePlotNotes } from './support/team';
import { expect, expectAccessible, test } from './support/test';

async function invite(page, email) {
  await field(page, 'Volunteer’s e-mail').fill(email);
  await button(page, 'Invite').click();
}

test('a third volunteer joins by link, and a fourth is refused @acceptance-11', async ({
  page,
  newPhone,
  cemetery,
}) => {
  for (const name of ['Vera Test', 'Walt Test']) await addVolunteer(cemetery, name);
  await enter(page, cemetery);
  await openMore(page, 'Team');
  await expect(shown(page, 'Seats: 2/3')).toBeVisible();
  await invite(page, `third-${cemetery.id}@example.org`);
  await expect(shown(page, 'Seats: 3/3')).toBeVisible();
  const link = await invitationLink(page);
  await expectAccessible(page);

  const third = await newPhone();
  await third.goto(link);
  await expect(shown(third, /invites you to help keep the records of Maple Hill/)).toBeVisible();
  await button(third, 'Create an account').click();
  await field(third, 'Your name').fill('Xena Test');
  await field(third, 'Password').fill('a long test password');
  await expectAccessible(third);
  await button(third, 'Create account').click();
  await button(third, 'Accept').click();
  await allSent(third);
  await third.goto(link);
  await expect(third.getByRole('alert')).toContainText('Ask the keeper for a new one');

  await invite(page, 'fourth@example.org');
  await expect(page.getByRole('alert')).toContainText('All 3 volunteer seats are taken');
  await expect(button(page, /^Revoke /)).toHaveCount(3);
  await expect(button(page, /^Withdraw /)).toHaveCount(0);
});

test('after stepping down to Standard, three sections open and can be edited but not added to @acceptance-12', async ({
  page,
  newPhone,
  cemetery,
}) => {
  const sections = ['North', 'East', 'West'];
  for (const name of sections) {
    const at = await cemetery.addSection({ name });
    await cemetery.addBurial({ fullName: `Ida ${name}`, cellId: at(1, 1) });
  }
  await enter(page, cemetery);
  await openMore(page, 'Plans');
  await button(page, 'Step down to Standard').click();
  await answer(page, 'Step down');
  await expect(shown(page, 'Current plan: Standard')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Map');

  const leadsToPlans = async (control) => {
    await control.click();
    await expect(shown(page, /The Standard plan covers one section/)).toBeVisible();
    await button(page, 'Back').click();
  };
  await leadsToPlans(button(page, 'Add section'));
  for (const name of sections) {
    await showSection(page, name);
    expect(await groundAt(page, 1, 1)).toBe('occupied');
    await writePlotNotes(page, 1, 1, `Mown in ${name}`);
    await tapPlot(page, 1, 2);
    await leadsToPlans(button(plotSheet(page), 'Add burial'));
  }
  const [{ id }] = cemetery.replica.ledger.allLive('burial');
  await page.goto(`/burial/${id}`);
  await button(page, 'Edit').click();
  await field(page, 'Full name').fill('Ida Corrected');
  await button(page, 'Save').click();

  await expect
    .poll(async () => (await cemetery.read()).stored('burial', id).fullName)
    .toBe('Ida Corrected');
  const ledger = await cemetery.read();
  expect([ledger.cemetery.tier, ledger.sections.length, ledger.count('burial')]).toEqual([
    'standard',
    3,
    3,
  ]);
  const second = await newPhone();
  await enter(second, cemetery);
  await showSection(second, 'West');
  await tapPlot(second, 1, 1);
  await expect(plotSheet(second)).toContainText('Mown in West');
});

test('revoking wipes the volunteer’s copy, photos included', async ({
  page,
  newPhone,
  cemetery,
}) => {
  const at = await cemetery.addSection();
  const phone = await newPhone();
  await enter(phone, cemetery, await addVolunteer(cemetery));
  await phone.goto(`/burial/new?cell=${at(1, 1)}`);
  await field(phone, 'Full name').fill('Ida Fenwick');
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, /^Choose/).click();
  const create = { width: 60, height: 80, channels: 3, background: 'grey' } as const;
  const buffer = await sharp({ create }).jpeg().toBuffer();
  await (await chooser).setFiles({ name: 'stone.jpg', mimeType: 'image/jpeg', buffer });
  await button(phone, /^Remove/).waitFor();
  await button(phone, 'Save').click();
  await expect
    .poll(async () => (await cemetery.read()).allLive('photo')[0]?.storageKey)
    .toBeTruthy();
  const photoFolders = () =>
    phone.evaluate(async () => (await caches.keys()).filter((name) => name.startsWith('photos')));
  expect(await photoFolders()).toHaveLength(1);

  await enter(page, cemetery);
  await openMore(page, 'Team');
  await button(page, 'Revoke Vera Test').click();
  await expect(page.getByRole('dialog')).toContainText(/Last synced \d/);
  await answer(page, 'Revoke');
  await expect(shown(page, 'Seats: 0/3')).toBeVisible();

  await expect(shown(phone, 'Maple Hill has been removed from this device')).toBeVisible({
    timeout: 30_000,
  });
  expect(await photoFolders()).toEqual([]);
  await phone.context().setOffline(true);
  await phone.goto('/map');
  await expect(shown(phone, /Only the cemeteries on this device/)).toBeVisible();
  await expect(phone.getByText('Maple Hill')).toHaveCount(0);
});

test('a pasted link is used on the server that it names', async ({ page, cemetery }) => {
  const elsewhere = await startServer();
  try {
    const far = await RemoteCemetery.create(await register(elsewhere.url), 'pro', 'Cedar Rise');
    const person = await register(elsewhere.url);
    const offer = { cemeteryId: far.id, email: person.email };
    const { path } = await call(far.keeper.api, inviteVolunteer, offer);
    await enter(page, cemetery);
    await openMore(page, 'Your cemeteries');
    await button(page, 'I have an invitation').click();
    await field(page, 'Invitation link').fill('hello');
    await button(page, 'Open the invitation').click();
    await expect(page.getByRole('alert')).toContainText('not an invitation link');
    await field(page, 'Invitation link').fill(`Here it is: ${elsewhere.url}${path}`);
    await button(page, 'Open the invitation').click();
    await expect(shown(page, /not to your usual server/)).toBeVisible();
    await submitSignIn(page, person);
    await button(page, 'Accept').click();
    await allSent(page);
    await expect(page.getByRole('heading', { name: 'Cedar Rise' })).toBeVisible();
  } finally {
    await elsewhere.close();
  }
});

test('a keeper on Standard hands over, and the successor renames and deletes', async ({
  page,
  newPhone,
  keeper,
  server,
}) => {
  const cemetery = await RemoteCemetery.create(keeper, 'standard');
  const successor = await register(server.url, 'Sam Test');
  await enter(page, cemetery);
  await openMore(page, 'Cemetery');
  await field(page, 'Successor’s e-mail').fill(successor.email);
  await button(page, 'Offer the cemetery').click();
  const phone = await newPhone();
  await phone.goto(await invitationLink(page));
  await expectAccessible(page);
  await submitSignIn(phone, successor);
  await button(phone, 'Accept').click();
  await expect(shown(page, /^Only the keeper can/)).toBeVisible({ timeout: 30_000 });

  await openMore(phone, 'Cemetery');
  await field(phone, 'Cemetery name').fill('Maple Rise ');
  await field(phone, 'Currency').fill('cad');
  await button(phone, 'Save').click();
  await expect
    .poll(async () => (await cemetery.read()).cemetery)
    .toMatchObject({ name: 'Maple Rise', currency: 'CAD' });

  await field(phone, 'Type the cemetery’s name').fill('Maple Hill');
  await button(phone, 'Delete cemetery').click();
  await expect(phone.getByRole('alert')).toContainText('Type “Maple Rise”');
  await field(phone, 'Type the cemetery’s name').fill('maple rise');
  await button(phone, 'Delete cemetery').click();
  await answer(phone, 'Delete for good');
  await expect(button(phone, 'Create cemetery')).toBeVisible();
  await expect(cemetery.read()).rejects.toThrow('no longer have access');
});

test('the sample can be renamed and reset', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Try a sample cemetery').click();
  await openMore(page, 'Cemetery');
  const name = await field(page, 'Cemetery name').inputValue();
  await field(page, 'Cemetery name').fill('Scribbled on');
  await button(page, 'Save').click();
  await button(page, 'Reset the sample').click();
  await answer(page, 'Reset');
  await expect(page.getByRole('heading', { name })).toBeVisible();
});
