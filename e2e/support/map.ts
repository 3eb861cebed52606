/** Rows and columns here count from 1 at the top left of the drawing, whatever their labels. */
import { createRequire } from 'node:module';
import type { Locator, Page } from '@playwright/test';
import type * as theme from '../../mobile/constants/theme';
import type * as camera from '../../mobile/lib/map/camera';
import { button, field } from './app';

// The app's package is CommonJS, whose names Node can't import.
const require = createRequire(import.meta.url);
const { COLORS, WIDE_SCREEN }: typeof theme = require('../../mobile/constants/theme');
const { GAP, PITCH }: typeof camera = require('../../mobile/lib/map/camera');
type Point = camera.Point;

const GROUNDS = {
  [COLORS.available]: 'available',
  [COLORS.owned]: 'owned',
  [COLORS.occupied]: 'occupied',
  [COLORS.reserved]: 'reserved',
  [COLORS.field]: 'feature',
};

/** The sheet on a phone, the side panel on a desktop. */
export function plotSheet(page: Page): Locator {
  return page.getByRole('region', { name: 'Plot', exact: true });
}

/** One figure of the legend, such as `legend(page, '50 available')`. */
export function legend(page: Page, text: string): Locator {
  return page.getByRole('img', { name: text, exact: true });
}

function ground(page: Page): Locator {
  return page.getByTestId('ground').filter({ visible: true });
}

function pitchOf(page: Page) {
  return PITCH[page.viewportSize()!.width >= WIDE_SCREEN ? 'wide' : 'narrow'];
}

/** How the drawing lies on the screen, once it has stopped moving. */
export function cameraOf(page: Page): Promise<Point & { zoom: number }> {
  return ground(page).evaluate(async (view) => {
    for (let before = '', still = 0; ; await new Promise(requestAnimationFrame)) {
      const matrix = view.querySelector('svg')?.getScreenCTM();
      const now = matrix ? [matrix.e, matrix.f, matrix.a * 1000].map(Math.round).join() : '';
      still = now && now === before ? still + 1 : 0;
      before = now;
      if (matrix && still === 6) return { x: matrix.e, y: matrix.f, zoom: matrix.a };
    }
  });
}

/** The middle of a square on the screen. */
export async function pointOf(page: Page, row: number, col: number): Promise<Point> {
  const { x, y, zoom } = await cameraOf(page);
  const { width, height } = pitchOf(page);
  return {
    x: x + ((col - 0.5) * width + GAP / 2) * zoom,
    y: y + ((row - 0.5) * height + GAP / 2) * zoom,
  };
}

/** The part of the map that the sheet leaves in sight. */
export async function clearArea(page: Page) {
  const box = (await ground(page).boundingBox())!;
  const sheet = (await plotSheet(page).isVisible()) ? await plotSheet(page).boundingBox() : null;
  const covers = sheet && sheet.x < box.x + box.width;
  const bottom = Math.min(box.y + box.height, covers ? sheet.y : Infinity);
  return { left: box.x, top: box.y, right: box.x + box.width, bottom };
}

/** Drags the map until the square is in sight. */
async function bringIntoSight(page: Page, row: number, col: number): Promise<Point> {
  for (let drags = 0; drags < 200; drags += 1) {
    const point = await pointOf(page, row, col);
    const { left, top, right, bottom } = await clearArea(page);
    if (point.x > left + 2 && point.x < right - 2 && point.y > top + 2 && point.y < bottom - 2)
      return point;
    if (await button(page, 'Done').isVisible()) {
      // While selecting, a drag would take a block.
      await button(page, 'Fit the section').click();
      return pointOf(page, row, col);
    }
    const middle = { x: (left + right) / 2, y: (top + bottom) / 2 };
    const pull = (distance: number) => Math.max(-150, Math.min(150, distance));
    await page.mouse.move(middle.x, middle.y);
    await page.mouse.down();
    const end = { x: middle.x + pull(middle.x - point.x), y: middle.y + pull(middle.y - point.y) };
    await page.mouse.move(end.x, end.y, { steps: 6 });
    // Resting before letting go leaves no momentum.
    await page.waitForTimeout(200);
    await page.mouse.up();
  }
  throw new Error(`Row ${row}, column ${col} is not on this map.`);
}

export async function tapAt(page: Page, { x, y }: Point): Promise<void> {
  const touch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  await (touch ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));
}

export async function tapPlot(page: Page, row: number, col: number): Promise<void> {
  await tapAt(page, await bringIntoSight(page, row, col));
}

/** What is really painted at each of these places, which may fall between squares (1.5). */
export function groundsAt(page: Page, places: [row: number, col: number][]) {
  const { width, height } = pitchOf(page);
  const points = places.map(([row, col]) => ({
    x: (col - 0.5) * width + GAP / 2,
    y: (row - 0.5) * height + GAP / 2,
  }));
  return ground(page).evaluate(
    (view, { points, grounds }) => {
      const paths = Array.from(view.querySelectorAll('path')).filter(
        (path) => path.getAttribute('fill')! in grounds,
      );
      return points.map(({ x, y }) => {
        const fill = paths.findLast((path) => path.isPointInFill(new DOMPoint(x, y)));
        return fill ? grounds[fill.getAttribute('fill')!] : 'nothing';
      });
    },
    { points, grounds: GROUNDS as Record<string, string> },
  );
}

/** 'available', 'owned', 'occupied', 'reserved', 'feature', or 'nothing' if it is not drawn. */
export async function groundAt(page: Page, row: number, col: number): Promise<string> {
  return (await groundsAt(page, [[row, col]]))[0]!;
}

export function namesOnMap(page: Page): Promise<string[]> {
  return ground(page).locator('text').allTextContents();
}

export function showSection(page: Page, name: string): Promise<void> {
  return button(page.getByRole('group', { name: 'Sections' }), name).click();
}

/** Adds a section through the editor, starting from the Map tab. */
export async function drawSection(page: Page, name: string, rows: number, cols: number) {
  await button(page, 'Add section').click();
  await field(page, 'Section name').fill(name);
  await field(page, 'Rows').fill(String(rows));
  await field(page, 'Plots per row').fill(String(cols));
  await button(page, 'Save').click();
}
