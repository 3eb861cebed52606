import { router } from 'expo-router';
import { mapTarget } from './map/target';

/** A screen opened from a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Leaves whatever screens are open and starts from the top, or from a path inside the app. */
export function goHome(path = '/'): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(/^\/\w/.test(path) ? path : '/');
}

function openMap(): void {
  if (router.canDismiss()) router.dismissTo('/map');
  else router.navigate('/map');
}

/** Opens the map centred on a plot, with its sheet showing. */
export function showOnMap(cellId: string): void {
  mapTarget.set({ cellId });
  openMap();
}

export function showSectionOnMap(sectionId: string): void {
  mapTarget.set({ sectionId });
  openMap();
}
