import { router } from 'expo-router';
import { Signal } from './signal';

/** Thousands of plots don't fit in an address, so several are handed over here. */
export const plotsForOwner = new Signal<readonly string[]>([]);

/** Opens the screen that sells, transfers or corrects these plots. */
export function openSetOwner(cellIds: readonly string[]): void {
  plotsForOwner.set(cellIds);
  router.push({ pathname: '/owner/set', params: cellIds.length === 1 ? { cell: cellIds[0] } : {} });
}
