import { Signal } from './signal';

export interface Toast {
  message: string;
  action?: { label: string; run(): void };
}

export const currentToast = new Signal<Toast | null>(null);

/** A message this new belongs to the step that opened the screen. */
const FRESH_MS = 1_000;
let shownAt = 0;

/** The user has moved on, and needs to read the title under the message. */
export function clearOldToast(): void {
  if (Date.now() - shownAt > FRESH_MS) currentToast.set(null);
}

export function showToast(toast: Toast): void {
  shownAt = Date.now();
  currentToast.set(toast);
}
