import { allSent, answer, button, enter, field, openTab, shown, signIn } from './support/app';
import { RemoteCemetery } from './support/person';
import { expect, expectAccessible, test } from './support/test';

test('a new keeper makes an account and a cemetery, which a second device then opens', async ({
  page,
  newPhone,
  server,
}) => {
  const person = {
    serverUrl: server.url,
    email: `new-${Date.now()}@example.org`,
    password: 'a long test password',
  };
  await page.goto('/');
  await button(page, 'Create an account').click();
  await button(page, 'Create account').click();
  await expect(shown(page, 'Enter a name.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Your name').fill('Test Keeper');
  await field(page, 'E-mail').fill(person.email);
  await field(page, 'Password').fill(person.password);
  await button(page, 'Create account').click();
  await field(page, 'Cemetery name').fill('Cedar Rise');
  await expectAccessible(page);
  await button(page, 'Create cemetery').click();
  await allSent(page);

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Cedar Rise' })).toBeVisible();

  const second = await newPhone();
  await signIn(second, person);
  await button(second, /Cedar Rise/).click();
  await allSent(second);
});

test('wrong credentials are shown on the form', async ({ page, keeper }) => {
  await signIn(page, { ...keeper, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText(/password/i);
});

test('a second tab waits until the first is closed', async ({ page, context, cemetery }) => {
  await enter(page, cemetery);
  const second = await context.newPage();
  await second.goto('/');
  await expect(shown(second, 'Open in another tab')).toBeVisible();
  await page.close();
  await allSent(second);
});

test('a link opens its own cemetery, after signing in', async ({ page, keeper, cemetery }) => {
  const other = await RemoteCemetery.create(keeper, 'solo', 'Cedar Rise');
  await page.goto(`/plans?cemetery=${other.id}`);
  await field(page, 'E-mail').fill(keeper.email);
  await field(page, 'Password').fill(keeper.password);
  await button(page, 'Sign in').click();
  await expect(shown(page, 'Current plan: Solo')).toBeVisible();
  await page.goto(`/plans?cemetery=${cemetery.id}`);
  await expect(shown(page, 'Current plan: Pro')).toBeVisible();
});

test('the sample opens without an account and sends nothing', async ({ page }) => {
  const requests = [];
  page.on(
    'request',
    (request) => /\/(ops|sync)/.test(request.url()) && requests.push(request.url()),
  );
  await page.goto('/');
  await button(page, 'Try a sample cemetery').click();
  await expect(shown(page, /made-up records/)).toBeVisible();
  await openTab(page, 'More');
  await expectAccessible(page);
  await button(page, /Leave the sample/).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(requests).toEqual([]);
});

test('plans are bought, refused, stepped down from and restored', async ({
  page,
  keeper,
  newPhone,
}) => {
  const cemetery = await RemoteCemetery.create(keeper, 'standard');
  const tier = async () => (await cemetery.read()).cemetery.tier;
  await enter(page, cemetery);
  await openTab(page, 'More');
  await button(page, /^Import/).click();
  await expect(shown(page, 'You need the Solo plan to import records.')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Buy Pro').click();
  await expectAccessible(page);
  await answer(page, 'Cancel');
  await expect(shown(page, 'Current plan: Standard')).toBeVisible();

  for (const plan of ['Solo, lifetime', 'Pro']) {
    await button(page, `Buy ${plan}`).click();
    await answer(page, 'Confirm');
  }
  await expect.poll(tier).toBe('pro');

  const second = await newPhone();
  await enter(second, cemetery);
  await second.goto('/plans');
  await button(second, 'Restore purchases').click();
  await answer(second, 'OK');
  await expect(shown(second, 'Current plan: Pro')).toBeVisible();

  await expect(button(page, 'Step down to Standard')).toHaveCount(0);
  await button(page, 'Step down to Solo').click();
  await answer(page, 'Step down');
  await expect.poll(tier).toBe('solo');
});
