import { newId } from '@cemetery/core/ids';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { z } from 'zod';
import { answer, button, enter, openTab, shown } from './support/app';
import { fillBurial } from './support/burial';
import type { RemoteCemetery } from './support/person';
import { expect, expectAccessible, test } from './support/test';

async function openSettings(page: Page) {
  await openTab(page, 'More');
  await button(page, /^Public page/).click();
  return shown(page, /^http.*\/public\//).innerText();
}

async function publish(page: Page) {
  const published = page.waitForResponse(
    (response) => response.url().endsWith('/publish') && response.request().method() === 'POST',
  );
  await button(page, 'Publish').click();
  await published;
}

async function search(visitor: Page, address: string, surname: string) {
  await visitor.goto(address);
  await visitor.getByRole('searchbox').fill(surname);
  await button(visitor, 'Search').click();
  await visitor.getByRole('status').waitFor();
}

async function addPhoto(cemetery: RemoteCemetery, background: string) {
  const photoId = newId();
  const size = { width: 300, height: 400 };
  await cemetery.save([{ entity: 'photo', id: photoId, set: size }]);
  const bytes = await sharp({ create: { ...size, channels: 3, background } })
    .jpeg()
    .toBuffer();
  const data = new FormData();
  data.set('cemeteryId', cemetery.id);
  data.set('photoId', photoId);
  data.set('photo', new Blob([bytes], { type: 'image/jpeg' }), 'headstone.jpg');
  await cemetery.keeper.api.request(z.unknown(), { method: 'POST', url: '/photos', data });
  return photoId;
}

test('an edit shows only after publishing again @acceptance-9', async ({
  page,
  cemetery,
  browser,
  viewport,
}) => {
  const at = await cemetery.addSection();
  const id = await cemetery.addBurial({
    fullName: 'Ida Müller',
    death: { year: 1912 },
    cellId: at(2, 3),
  });
  await cemetery.addBurial({ fullName: 'Una Müller', birth: { year: 1990 } });
  const visitor = await browser.newPage({ javaScriptEnabled: false, viewport });
  await enter(page, cemetery);
  const address = await openSettings(page);
  expect((await visitor.goto(address))?.status()).toBe(404);

  await publish(page);
  await expect(shown(page, 'Left out: 1 person who may be living')).toBeVisible();
  await expectAccessible(page);
  await search(visitor, address, 'muller');
  await expect(visitor.getByRole('heading', { level: 1 })).toHaveText('Maple Hill');
  await expect(visitor.getByRole('article')).toContainText(
    /Ida Müller.*1912.*North, row 2, plot 3/,
  );

  await page.goto(`/burial/${id}`);
  await button(page, 'Edit').click();
  await fillBurial(page, { name: 'Ada Müller' });
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await cemetery.read()).live('burial', id)?.fullName)
    .toBe('Ada Müller');
  await visitor.reload();
  await expect(visitor.getByRole('article')).toContainText('Ida Müller');
  await page.goto('/public-page');
  await publish(page);
  await visitor.reload();
  await expect(visitor.getByRole('article')).toContainText('Ada Müller');

  await button(page, 'Unpublish').click();
  await answer(page, 'Unpublish');
  await expect(shown(page, 'Nothing is public')).toBeVisible();
  expect((await visitor.reload())?.status()).toBe(404);
  await visitor.close();
});

test('no owner or price shows, and a photo only when flagged @acceptance-10', async ({
  page,
  cemetery,
  newPhone,
  server,
}) => {
  const at = await cemetery.addSection();
  await cemetery.addDeed({ name: 'Edwin Holder', priceCents: 987_600 }, [at(1, 1), at(1, 2)]);
  const [open, closed] = [await addPhoto(cemetery, 'grey'), await addPhoto(cemetery, 'tan')];
  await cemetery.addBurial({
    fullName: 'Amos Kerr',
    cellId: at(1, 1),
    photoId: open,
    photoPublic: true,
  });
  await cemetery.addBurial({ fullName: 'Clara Kerr', cellId: at(1, 2), photoId: closed });
  await enter(page, cemetery);
  const address = await openSettings(page);
  await publish(page);

  const visitor = await newPhone();
  const origins = new Set<string>();
  visitor.on('request', (request) => origins.add(new URL(request.url()).origin));
  await search(visitor, address, 'kerr');
  const photos = visitor.getByRole('article').getByAltText('Headstone');
  await expect(visitor.getByRole('img', { name: /^Map with row 1/ })).toHaveCount(2);
  await expect(photos).toHaveCount(1);
  await expect(
    visitor.getByRole('article').filter({ has: visitor.getByAltText('Headstone') }),
  ).toContainText('Amos Kerr');
  await expect(photos).toHaveJSProperty('naturalWidth', 300);
  expect(await visitor.content()).not.toMatch(/Holder|9,?876\b/);
  expect([...origins]).toEqual([server.url]);
  await expectAccessible(visitor);
});

test('publishing waits for changes that have not been sent', async ({ page, cemetery }) => {
  const id = await cemetery.addBurial({ fullName: 'Ida Moss' });
  await enter(page, cemetery);
  await page.context().route('**/ops', (route) => route.abort());
  await page.goto(`/burial/${id}`);
  await button(page, 'Edit').click();
  await fillBurial(page, { name: 'Ada Moss' });
  await button(page, 'Save').click();
  await shown(page, 'Offline – 1 change waiting').waitFor();
  await page.goto('/public-page');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Nothing was published')).toBeVisible();

  await page.context().unroute('**/ops');
  await publish(page);
  await search(page, await shown(page, /^http.*\/public\//).innerText(), 'moss');
  await expect(page.getByRole('article')).toContainText('Ada Moss');
});
