/** Copies, since desktop browsers have no share sheet. Throws if the browser refuses. */
export async function shareLink(url: string, _title: string): Promise<'shared' | 'copied'> {
  await navigator.clipboard.writeText(url);
  return 'copied';
}
