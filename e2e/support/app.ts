import type { Locator, Page } from '@playwright/test';
import type { Person, RemoteCemetery } from './person';

export function button(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function field(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Screens that are out of sight stay in the page, so plain `getByText` finds too much. */
export function shown(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Presses a button of the dialog that is open. */
export function answer(page: Page, name: string | RegExp): Promise<void> {
  return button(page.getByRole('dialog'), name).click();
}

/** Fills in the sign-in form that is on screen. */
export async function submitSignIn(
  page: Page,
  { email, password }: Pick<Person, 'email' | 'password'>,
): Promise<void> {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

export async function signIn(page: Page, person: Person): Promise<void> {
  await page.goto(`${person.serverUrl}/sign-in`);
  await submitSignIn(page, person);
}

export function allSent(page: Page): Promise<void> {
  return button(page, /^All changes sent/).waitFor();
}

/** Signs in and opens the cemetery on its Map tab. */
export async function enter(
  page: Page,
  cemetery: RemoteCemetery,
  person = cemetery.keeper,
): Promise<void> {
  await signIn(page, person);
  await page.getByRole('button', { name: cemetery.replica.ledger.cemetery.name }).click();
  await allSent(page);
}
