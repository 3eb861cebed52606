import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { allSent, button, enter, shown } from './support/app';
import { fillBurial } from './support/burial';
import { download } from './support/pdf';
import { register, RemoteCemetery } from './support/person';
import { expect, expectAccessible, test } from './support/test';

/** Held sideways, as a phone stores it, and with a location. */
const STONE = await sharp({
  create: { width: 4000, height: 3000, channels: 3, background: 'slategray' },
})
  .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
  .withMetadata({ orientation: 6 })
  .jpeg()
  .toBuffer();

const picture = (page) => page.getByRole('img', { name: 'Headstone', exact: true }).last();
const sizeShown = (page) =>
  picture(page).evaluate((image) => `${image.naturalWidth}×${image.naturalHeight}`);

async function attach(page, control, buffer = STONE, name = 'stone.jpg', mimeType = 'image/jpeg') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, control).click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

async function startBurial(page, cemetery) {
  const at = await cemetery.addSection();
  await enter(page, cemetery);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.goto(`/burial/new?cell=${at(1, 1)}`);
  await fillBurial(page, { name: 'Ida Fenwick' });
}

async function stored(cemetery) {
  const ledger = await cemetery.read();
  return {
    burial: ledger.allLive('burial')[0],
    storageKey: ledger.allLive('photo')[0]?.storageKey,
  };
}

test('a photo taken with no signal reaches a second device, which then shows it with none', async ({
  page,
  context,
  cemetery,
  newPhone,
}) => {
  await startBurial(page, cemetery);
  await context.setOffline(true);
  await attach(page, 'Take headstone photo');
  await picture(page).waitFor();
  await page.reload();
  await expect.poll(() => sizeShown(page)).toBe('1536×2048');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Offline – 1 change waiting')).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(async () => (await stored(cemetery)).storageKey, { timeout: 30_000 })
    .toMatch(/^\w{64}$/);
  const { burial } = await stored(cemetery);
  expect(burial.photoPublic).toBe(false);

  const second = await newPhone();
  await enter(second, cemetery);
  await second.goto(`/burial/${burial.id}`);
  await expect.poll(() => sizeShown(second)).toBe('1536×2048');
  await second.waitForFunction(() => navigator.serviceWorker.controller);
  await second.context().setOffline(true);
  await second.reload();
  await button(second, 'Show the headstone photo full screen').click();
  await button(second, 'Close the photo').waitFor();
  const { width } = await picture(second).boundingBox();
  await button(second, 'Zoom in').click();
  await expect.poll(async () => (await picture(second).boundingBox()).width).toBe(width * 2);
});

test('a photo is exported, and shows as missing where its file is loaded by someone else', async ({
  page,
  cemetery,
  newPhone,
  server,
}) => {
  await startBurial(page, cemetery);
  await attach(page, 'Choose a photo from the library', Buffer.from('no picture'));
  await expect(shown(page, /That picture could not be kept/)).toBeVisible();
  await attach(page, 'Choose a photo from the library');
  await picture(page).waitFor();
  await button(page, 'Save').click();
  await expect.poll(async () => (await stored(cemetery)).storageKey).toMatch(/^\w{64}$/);
  await page.goto('/export');
  const [[name, jpeg]] = Object.entries(unzipSync((await download(page, /^Photos/)).bytes));
  expect((await download(page, /^Burials/)).bytes.toString()).toContain(name);
  expect(await sharp(jpeg).metadata()).toMatchObject({ width: 1536, height: 2048 });
  expect((await sharp(jpeg).metadata()).exif).toBeUndefined();

  const other = await RemoteCemetery.create(await register(server.url));
  await other.load(await cemetery.read());
  const second = await newPhone();
  await enter(second, other);
  await second.goto(`/burial/${(await stored(cemetery)).burial.id}`);
  await expect(shown(second, 'Photo missing: it is not on this server.')).toBeVisible();
});

for (const [status, tries] of [
  [500, 5],
  [403, 1],
]) {
  test(`after ${tries} uploads that get ${status} the retry badge shows; lost ones don’t count`, async ({
    page,
    context,
    cemetery,
  }) => {
    let requests = 0;
    const LOST = 6;
    await context.route('**/photos', (route) =>
      ++requests <= LOST
        ? route.abort()
        : route.fulfill({ status, json: { code: 'refused', message: 'Not now.' } }),
    );
    await startBurial(page, cemetery);
    await attach(page, 'Take headstone photo');
    await picture(page).waitFor();
    await button(page, 'Save').click();
    await button(page, 'Dismiss').click();
    await allSent(page);
    const syncAgain = async () => {
      await button(page, /Sync now$/).click();
      await button(page, 'Dismiss').click();
      return requests;
    };
    await expect.poll(syncAgain, { intervals: [50], timeout: 60_000 }).toBe(LOST + tries);
    await page.goto(`/burial/${(await stored(cemetery)).burial.id}`);
    await button(page, 'Not sent – retry').waitFor();
    expect(requests).toBe(LOST + tries);

    await context.unroute('**/photos');
    await button(page, 'Not sent – retry').click();
    await expect.poll(async () => (await stored(cemetery)).storageKey).toMatch(/^\w{64}$/);
    await expect(button(page, 'Not sent – retry')).toBeHidden();
  });
}
