/** A phone's storage is the app's alone, so there is nothing to wait for. */
export async function claimStorage(_onWaiting: () => void): Promise<void> {}
