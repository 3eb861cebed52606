import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { call } from '@cemetery/core/api/endpoint';
import { acceptInvitation, inviteVolunteer } from '@cemetery/core/api/team';
import type { Locator, Page } from '@playwright/test';
import { button, field, openTab, shown } from './app';
import { addBurial } from './burial';
import { plotSheet, tapPlot } from './map';
import { register, type Person, type RemoteCemetery } from './person';
import { CLI, type RunningServer } from './server';

export async function addVolunteer(cemetery: RemoteCemetery, name = 'Vera Test'): Promise<Person> {
  const volunteer = await register(cemetery.keeper.serverUrl, name);
  const offer = { cemeteryId: cemetery.id, email: volunteer.email };
  const { token } = await call(cemetery.keeper.api, inviteVolunteer, offer);
  await call(volunteer.api, acceptInvitation, { token });
  return volunteer;
}

/** Runs one of the operator's commands, and gives what it printed. */
export async function operate(server: RunningServer, ...command: string[]): Promise<string> {
  const env = { DATA_DIR: server.dataDir, PUBLIC_URL: server.url };
  return (await promisify(execFile)(process.execPath, [CLI, ...command], { env })).stdout.trim();
}

/** Opens a card of the More tab. */
export async function openMore(page: Page, title: string): Promise<void> {
  await openTab(page, 'More');
  await button(page, new RegExp(`^${title}(?!:)`)).click();
}

export function syncNow(page: Page): Promise<void> {
  return button(page, /Sync now$/).click();
}

export function card(page: Page, name: string | RegExp): Locator {
  return page.getByRole('article', { name });
}

export function invitationLink(page: Page): Promise<string> {
  return shown(page, /^http.*\/join\//).innerText();
}

/** Starts and ends on the map, with no plot open. */
async function onPlot(page: Page, row: number, col: number, work: () => Promise<void>) {
  await tapPlot(page, row, col);
  await work();
  await button(plotSheet(page), 'Close').click();
}

export function writePlotNotes(page: Page, row: number, col: number, notes: string) {
  return onPlot(page, row, col, async () => {
    await button(plotSheet(page), /^Edit/).click();
    await field(page, 'Notes').fill(notes);
    await button(page, 'Save').click();
  });
}

export function recordBurial(page: Page, row: number, col: number, name: string) {
  return onPlot(page, row, col, () => addBurial(page, { name }));
}
