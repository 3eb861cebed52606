import type { Page } from '@playwright/test';
import { button, field } from './app';

interface BurialText {
  name: string;
  born?: string;
  died?: string;
  buried?: string;
}

/** Types into the burial form that is on screen. */
export async function fillBurial(page: Page, { name, born, died, buried }: BurialText) {
  await field(page, 'Full name').fill(name);
  if (born) await field(page, 'Born').fill(born);
  if (died) await field(page, 'Died').fill(died);
  if (buried) await field(page, 'Buried').fill(buried);
}

/** From a plot's open sheet. A question about capacity is left for the caller to answer. */
export async function addBurial(page: Page, text: BurialText) {
  await button(page, 'Add burial').click();
  await fillBurial(page, text);
  await button(page, 'Save').click();
}

export function choose(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function heading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}
