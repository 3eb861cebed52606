import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, test } from '@playwright/test';
import { allSent, button, enter, openTab, shown } from './support/app';
import { register, RemoteCemetery } from './support/person';
import { startServer } from './support/server';

const MARKER = 'Zebulon';

test('a crash offers a way back, and its report holds no records, whether or not it gets through', async ({
  page,
}) => {
  const received = [];
  const collector = createServer(async (request, response) => {
    received.push(`${request.url} ${JSON.stringify(request.headers)} ${await text(request)}`);
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  });
  await once(collector.listen(0, '127.0.0.1'), 'listening');
  const server = await startServer({
    SENTRY_DSN: `http://key@127.0.0.1:${collector.address().port}/1`,
  });
  const cemetery = await RemoteCemetery.create(
    await register(server.url, MARKER),
    'pro',
    `${MARKER} Hill`,
  );
  await enter(page, cemetery);

  const crash = async () => {
    await page.goto(`${server.url}/more?name=${MARKER}`);
    await allSent(page);
    await page.waitForFunction(() => '__SENTRY__' in window);
    await page.evaluate((marker) => {
      console.log(marker);
      setTimeout(() => {
        throw new Error(`${marker}\n    at ${marker} (${marker}:1:2)`);
      });
      // The register's screen asks for the locale as it is drawn.
      Intl.DateTimeFormat = () => {
        throw new RangeError(marker);
      };
    }, MARKER);
    await openTab(page, 'Reports');
    await button(page, /^Burial register/).click();
    await expect(shown(page, 'Something went wrong')).toBeVisible();
  };

  await crash();
  await expect.poll(() => received.join()).toMatch(/"type":"Error"[^]*"type":"RangeError"/);
  expect(received.join()).toMatch(/"filename":"app:\/\/\/index-\w+\.js"/);
  for (const secret of [MARKER, cemetery.id, cemetery.keeper.email])
    expect(received.join()).not.toContain(secret);

  collector.closeAllConnections();
  collector.close();
  await crash();
  await button(page, 'Back to the map').click();
  await allSent(page);
  await server.close();
});
