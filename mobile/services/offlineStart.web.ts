export function prepareOfflineStart(): void {
  // Private windows refuse service workers, and the app works without one while it stays open.
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
}
