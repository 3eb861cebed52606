import assert from 'node:assert/strict';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Op } from '@cemetery/core/ops/op';
import Sqlite from 'better-sqlite3';
import type { RunningServer } from '../../e2e/support/server';
import { burial, opsOf, signUp } from '../../server/test/support/client';

const KILLS = 50;
const WRITERS = 4;
const BURIALS_PER_OP = 20;
const MOST_OPS_PER_LIFE = 500;

/** Kills the server while writers are pushing. Each op that was cut off is sent again, as a phone would. */
export async function kills(server: RunningServer): Promise<void> {
  const keeper = await signUp(server.url);
  const { cemeteryId } = await keeper.found();
  const seen = await keeper.pull(cemeteryId);
  const acknowledged: string[] = [];
  const cutOff: Op[] = [];
  let interruptions = 0;

  async function send(op: Op): Promise<boolean> {
    const reply = await keeper.post('/ops', { cemeteryId, ops: [op] }).catch(() => null);
    if (reply) assert.equal(reply.body.results[0].status, 200);
    if (reply) acknowledged.push(op.id);
    else cutOff.push(op);
    return reply !== null;
  }
  async function write(): Promise<void> {
    for (let sent = 0; sent < MOST_OPS_PER_LIFE; sent += 1) {
      const op =
        cutOff.shift() ??
        opsOf(
          seen,
          Array.from({ length: BURIALS_PER_OP }, () => burial('Made Up')),
        )[0];
      if (op && !(await send(op))) return void (interruptions += 1);
    }
  }

  for (let kill = 0; kill < KILLS; kill += 1) {
    // The first push after a start only reads the records in, and the kill should land on a write.
    await keeper.save(
      cemeteryId,
      [{ entity: 'cemetery', id: cemeteryId, set: { town: `Life ${kill}` } }],
      seen,
    );
    const writers = Promise.all(Array.from({ length: WRITERS }, write));
    await sleep(60 + ((kill * 37) % 200));
    await server.restart(async () => void (await writers), 'SIGKILL');
  }
  for (const op of cutOff.splice(0)) assert.ok(await send(op));

  const database = new Sqlite(join(server.dataDir, 'records.sqlite'), { readonly: true });
  assert.equal(database.pragma('integrity_check', { simple: true }), 'ok');
  const effects = new Map(
    database
      .prepare<[], [string, number]>('select op_id, count(*) from changes group by op_id')
      .raw()
      .all(),
  );
  database.close();
  for (const id of acknowledged) assert.equal(effects.get(id), BURIALS_PER_OP);
  assert.equal(
    (await keeper.pull(cemeteryId)).count('burial'),
    acknowledged.length * BURIALS_PER_OP,
  );
  console.log(
    `  ${KILLS} kills cut off ${interruptions} pushes. All ${acknowledged.length} acknowledged ops are there exactly once.`,
  );
}
