/** An installed app starts with no signal as it is. */
export function prepareOfflineStart(): void {}
