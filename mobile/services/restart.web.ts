/** From the top, since reloading this address would open the same screen again. */
export function restartApp(): void {
  location.assign('/');
}
