import { router } from 'expo-router';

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

/** Opens the map centred on a plot, with its sheet showing. */
export function showOnMap(cellId: string): void {
  const href = { pathname: '/map', params: { plot: cellId } };
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
