import assert from 'node:assert/strict';
import { editsOf } from '@cemetery/core/ops/draft';
import { generateCemetery, SAMPLE_SHAPE, USUAL_SHAPE } from '@cemetery/core/sample/generate';
import type { RunningServer } from '../../e2e/support/server';
import { burial, Client, signUp } from '../../server/test/support/client';
import { openPhone } from '../../server/test/support/phone';

const CEMETERIES = 20;
const PHONES_EACH = 10;
const SAVES_EACH = 10;
const SEARCHERS = 10;
const MOST_SEARCHES_EACH = 5_000;

async function filled(
  url: string,
  seed: number,
  shape = SAMPLE_SHAPE,
): Promise<{ keeper: Client; cemeteryId: string }> {
  const keeper = await signUp(url);
  const { cemeteryId, sectionId } = await keeper.found();
  await keeper.save(cemeteryId, [{ entity: 'section', id: sectionId, set: { name: 'First' } }]);
  const edits = editsOf({ ...generateCemetery(seed, shape).toRecordSet(), cemetery: [] });
  await keeper.save(cemeteryId, { title: 'Load', kind: 'load', edits });
  return { keeper, cemeteryId };
}

export async function crowd({ url }: RunningServer): Promise<void> {
  const published = await filled(url, 0, USUAL_SHAPE);
  const { address } = await published.keeper.ok('/publish', { cemeteryId: published.cemeteryId });
  const statuses = new Map<number, number>();
  const count = (status: number): boolean => {
    statuses.set(status, (statuses.get(status) ?? 0) + 1);
    return status < 300;
  };
  const phones = [];
  for (let seed = 1; seed <= CEMETERIES; seed += 1) {
    const { keeper, cemeteryId } = await filled(url, seed);
    for (let n = 0; n < PHONES_EACH; n += 1)
      phones.push(await openPhone(keeper, cemeteryId, { http: { validateStatus: count } }));
  }

  let busy = true;
  const searchers = Array.from({ length: SEARCHERS }, async () => {
    for (let n = 0; busy && n < MOST_SEARCHES_EACH; n += 1)
      count((await new Client(url).get(`${address}/search`, { surname: 'smith' })).status);
  });
  const started = performance.now();
  await Promise.all(
    phones.map(async (phone) => {
      for (let n = 0; n < SAVES_EACH; n += 1) {
        assert.equal((await phone.sync()).state, 'synced');
        await phone.save([burial('Made Up')]);
      }
      await phone.sync();
    }),
  ).finally(() => (busy = false));
  const seconds = ((performance.now() - started) / 1000).toFixed(1);
  await Promise.all([...searchers, ...phones.map((phone) => phone.sync())]);

  assert.deepEqual([...statuses.keys()], [200]);
  for (const { replica } of phones)
    assert.equal(replica.ledger.count('burial'), SAMPLE_SHAPE.burials + PHONES_EACH * SAVES_EACH);
  console.log(
    `  ${phones.length} phones and ${SEARCHERS} searchers got ${statuses.get(200)} replies in ${seconds} s, all 200, and every copy is whole.`,
  );
}
