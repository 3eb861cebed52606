const LOCK = 'cemetery-records-store';
/** A page that is reloading lets go of the lock well within this. */
const PATIENCE_MS = 600;

/** Only one tab can have the database open. Resolves once this one may, for as long as it lives. */
export function claimStorage(onWaiting: () => void): Promise<void> {
  if (!isSecureContext) {
    throw new Error(
      'This browser keeps records only for an address that starts with https://, or for localhost. Ask whoever runs the server for its https address.',
    );
  }
  void navigator.storage.persist();
  const timer = setTimeout(onWaiting, PATIENCE_MS);
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK, () => {
        clearTimeout(timer);
        resolve();
        return new Promise(() => undefined);
      })
      .catch(reject);
  });
}
