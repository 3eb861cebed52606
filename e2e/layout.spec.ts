import { generateCemetery, SAMPLE_SHAPE } from '@cemetery/core/sample/generate';
import { button, enter, field, openTab, shown } from './support/app';
import { heading } from './support/burial';
import { plotSheet, showSection, tapPlot } from './support/map';
import { openMore, recordBurial, syncNow } from './support/team';
import { expect, test } from './support/test';

const SCREENS = [
  ...['map', 'search', 'owners', 'reports', 'more', 'attention', 'changes', 'deleted', 'export'],
  ...['import', 'plans', 'public-page', 'settings', 'volunteers', 'my-account', 'choose'],
  ...[
    'report/register',
    'report/deed',
    'section/new',
    'burial/new',
    'burial/unplaced',
    'owner/new',
  ],
];

/** Controls that lie outside the box once everything is scrolled as far as it must be to reach them. */
function controlsOutside(page, box) {
  return page.evaluate(({ top, bottom, right }) => {
    const controls = [...document.querySelectorAll('button, input, [role=tab], [role=radio]')];
    return controls
      .filter((control) => control.checkVisibility({ visibilityProperty: true }))
      .filter((control) => {
        control.scrollIntoView({ block: 'nearest', inline: 'nearest' });
        const edges = control.getBoundingClientRect();
        return edges.top < top - 1 || edges.bottom > bottom + 1 || edges.right > right + 1;
      })
      .map((control) => control.ariaLabel ?? control.textContent);
  }, box);
}

test('on a small phone every control is clear of the notch and the home bar', async ({
  page,
  cemetery,
}) => {
  await cemetery.load(generateCemetery(2, SAMPLE_SHAPE));
  await page.setViewportSize({ width: 320, height: 640 });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await enter(page, cemetery);
  for (const screen of SCREENS) {
    await page.goto(`/${screen}`);
    await page.getByRole('heading', { level: 1 }).waitFor();
    await expect
      .poll(() => controlsOutside(page, { top: 47, bottom: 640 - 34, right: 320 }), screen)
      .toEqual([]);
  }
});

test('in the room that a keyboard leaves, the field being typed in and Save both show', async ({
  page,
  cemetery,
}) => {
  await cemetery.addSection();
  await enter(page, cemetery);
  await tapPlot(page, 1, 1);
  await button(page, 'Add burial').click();
  await page.setViewportSize({ width: 390, height: 400 });
  for (const name of ['Full name', 'Born', 'Died', 'Buried']) {
    await expect(field(page, name)).toBeFocused();
    await expect(field(page, name)).toBeInViewport({ ratio: 0.5 });
    await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
    await page.keyboard.press('Enter');
  }
});

test('a message hides no control, and leaves when another form opens @desktop', async ({
  page,
  cemetery,
}) => {
  await cemetery.addSection();
  await enter(page, cemetery);
  await recordBurial(page, 1, 1, 'Ida Moss');
  await button(page, /Sync now$/).click({ trial: true, timeout: 3000 });
  await expect(shown(page, /^Saved Ida Moss/)).toBeVisible();
  await page.waitForTimeout(1000);
  await tapPlot(page, 1, 2);
  await button(plotSheet(page), 'Add burial').click();
  await heading(page, /^New burial/).waitFor();
  await expect(shown(page, /^Saved Ida Moss/)).toHaveCount(0, { timeout: 3000 });
});

test('the map opens on the section that it showed last', async ({ page, cemetery }) => {
  await cemetery.addSection();
  await cemetery.addSection({ name: 'East' });
  await enter(page, cemetery);
  await showSection(page, 'East');
  await syncNow(page);
  await shown(page, 'Everything is up to date').waitFor();
  await page.reload();
  await expect(page.getByLabel(/^Map of East/)).toBeVisible();
});

test('the Tab key stays out of the map while the burial form covers it @desktop', async ({
  page,
  cemetery,
}) => {
  await cemetery.addSection();
  await enter(page, cemetery);
  await tapPlot(page, 1, 1);
  const add = page.locator('button', { hasText: 'Add burial' });
  await add.click();
  await expect(field(page, 'Full name')).toBeFocused();
  for (let press = 0; press < 8; press += 1) {
    await page.keyboard.press('Shift+Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
  await button(page, 'Back').click();
  await expect(add).toHaveAttribute('tabindex', '0');
});

test('a long list keeps its place, and draws no more lines, under another screen', async ({
  page,
  cemetery,
}) => {
  await cemetery.load(
    generateCemetery(3, { sections: 1, rows: 30, cols: 40, burials: 600, deeds: 300 }),
  );
  await enter(page, cemetery);
  await openTab(page, 'Search');
  await openTab(page, 'Owners');
  const deeds = shown(page, /^Deed \d+/);
  const atTheTop = await deeds.first().innerText();
  await deeds.first().hover();
  await page.mouse.wheel(0, 3000);
  await expect(page.getByText(atTheTop)).not.toBeInViewport();
  const inTheMiddle = () => page.evaluate(() => document.elementFromPoint(20, 400).textContent);
  const elements = () => page.locator('div').count();
  const before = { line: await inTheMiddle(), elements: await elements() };

  await button(page, 'New deed').click();
  await field(page, 'Owner’s name').click();
  expect(await elements()).toBeLessThan(2 * before.elements);
  await button(page, 'Back').click();
  await expect.poll(inTheMiddle).toBe(before.line);

  await openMore(page, 'Your cemeteries');
  await button(page, 'Create a cemetery').hover();
  expect(await elements()).toBeLessThan(2 * before.elements);
});
