import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { register, RemoteCemetery, type Person } from './person';
import { startServer, type RunningServer } from './server';

interface Fixtures {
  keeper: Person;
  /** An empty cemetery on Pro, named Maple Hill. */
  cemetery: RemoteCemetery;
  /** Another device, with storage of its own. */
  newPhone: () => Promise<Page>;
  pageErrors: void;
}

export const test = base.extend<Fixtures, { server: RunningServer }>({
  server: [
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  keeper: async ({ server }, use) => use(await register(server.url)),
  cemetery: async ({ keeper }, use) => use(await RemoteCemetery.create(keeper)),
  newPhone: async ({ browser, viewport, hasTouch, baseURL }, use) => {
    const pages: Page[] = [];
    await use(async () => {
      const page = await (await browser.newContext({ viewport, hasTouch, baseURL })).newPage();
      pages.push(page);
      return page;
    });
    for (const page of pages) await page.context().close();
  },
  pageErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', (error) => errors.push(error.error().stack ?? error.error().message));
      await use();
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`),
  ).toEqual([]);
}
