/** SCHEDULES and SEED in the environment run it longer or differently. */
import { isPlotCell } from '@cemetery/core/grid/plots';
import { undoOf } from '@cemetery/core/ops/undo';
import { Ledger } from '@cemetery/core/records/ledger';
import { RefusalError } from '@cemetery/core/rules/refusal';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { timeFromNow } from '../../src/accounts/tokens';
import { Client, PASSWORD, signUp } from '../support/client';
import { openPhone } from '../support/phone';
import { sharedServer } from '../support/sharedServer';
import { editsFor, SIDE } from './edits';
import { FAULTS, faultyNetwork, PhoneDied } from './network';

const SCHEDULES = Number(process.env.SCHEDULES ?? 25);
const DAY_MS = 86_400_000;
const CLOCK_ERRORS_MS = [0, -400 * DAY_MS, 200 * DAY_MS];
const EDITS = Object.keys(editsFor(new Ledger(''), '', 0));

const who = fc.nat(2);
const stepArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.record({ who, edit: fc.constant('bury'), n: fc.nat(99) }) },
  { weight: 8, arbitrary: fc.record({ who, edit: fc.constantFrom(...EDITS), n: fc.nat(99) }) },
  {
    weight: 5,
    arbitrary: fc.record({ who, faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 3 }) }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ who, event: fc.constantFrom('undo', 'retry', 'expire', 'replay') }),
  },
);

const server = sharedServer();

async function device(client, cemeteryId, clockError) {
  const network = faultyNetwork();
  const open = (database?) =>
    openPhone(client, cemeteryId, { database, http: { adapter: network.adapter } });
  const self = {
    client,
    network,
    phone: await open(),
    lastSave: null,
    async sync(faults = []) {
      network.faults = [...faults];
      return self.phone.sync().catch(async (error) => {
        if (!(error instanceof PhoneDied)) throw error;
        self.phone = await open(self.phone.database);
      });
    },
    /** The server is idle meanwhile, so only this phone sees the wrong clock. */
    async save(work) {
      vi.setSystemTime(Date.now() + clockError);
      try {
        self.lastSave = await work(self.phone.replica);
        return self.lastSave;
      } catch (error) {
        if (!(error instanceof RefusalError)) throw error;
      } finally {
        vi.useRealTimers();
      }
    },
  };
  await self.sync();
  return self;
}

function contents(ledger) {
  return Object.values(ledger.toRecordSet()).map((records) =>
    records.sort((a, b) => a.id.localeCompare(b.id)),
  );
}

test(
  'three phones on a bad network converge and lose no burial',
  { timeout: 60_000 + SCHEDULES * 3000 },
  async () => {
    const [keeper, volunteer] = [await signUp(server.url), await signUp(server.url)];
    const second = new Client(
      server.url,
      await keeper.ok('/auth/login', { email: keeper.user.email, password: PASSWORD }),
    );
    const tally = { burials: 0, rejected: 0, notices: 0 };

    async function run(steps) {
      const { cemeteryId, sectionId } = await keeper.found({ rows: SIDE, cols: SIDE });
      await volunteer.ok(
        '/invitations/accept',
        await keeper.ok('/team/invite', { cemeteryId, email: volunteer.user.email }),
      );
      const devices = [];
      for (const [index, client] of [keeper, second, volunteer].entries())
        devices.push(await device(client, cemeteryId, CLOCK_ERRORS_MS[index]));
      const saved = new Set();
      const deleted = new Set();

      for (const { who, edit, n, faults, event } of steps) {
        const { sync, save, network, lastSave, client, phone } = devices[who];
        let proposal;
        if (edit)
          proposal = await save((replica) =>
            replica.save({ title: edit, edits: editsFor(replica.ledger, sectionId, n)[edit]() }),
          );
        if (faults) await sync(faults);
        if (event === 'undo' && lastSave)
          proposal = await save((replica) => replica.save(undoOf(lastSave)));
        if (event === 'retry')
          for (const rejected of await phone.replica.rejectedSaves())
            await save((replica) => replica.retry(rejected));
        if (event === 'replay') await network.delayed?.();
        if (event === 'expire')
          await server.db
            .updateTable('sessionTokens')
            .set({ issuedAt: timeFromNow(-DAY_MS) })
            .where('userId', '=', client.user.id)
            .execute();
        for (const change of proposal?.changes ?? []) {
          if (change.entity === 'burial') (change.new.deletedAt ? deleted : saved).add(change.id);
        }
      }

      for (const { sync } of [...devices, ...devices])
        expect(await sync()).toEqual({ state: 'synced' });
      const truth = await keeper.pull(cemeteryId);
      const rejected = [];
      for (const { phone, client } of devices) {
        expect(contents(phone.replica.ledger)).toEqual(contents(truth));
        expect(
          contents(
            (await openPhone(client, cemeteryId, { database: phone.database })).replica.ledger,
          ),
        ).toEqual(contents(truth));
        rejected.push(...(await phone.replica.rejectedSaves()));
      }
      const awaitingAttention = rejected.flatMap(({ changes }) =>
        changes.filter(({ old }) => !old).map(({ id }) => id),
      );
      for (const id of saved) {
        const accountedFor =
          truth.live('burial', id) ||
          (truth.stored('burial', id) ? deleted.has(id) : awaitingAttention.includes(id));
        expect(accountedFor, `burial ${id}`).toBeTruthy();
      }
      for (const { cellId } of truth.allLive('burial'))
        expect(cellId === null || isPlotCell(truth, cellId)).toBe(true);
      for (const { id, ownerId } of truth.allStored('cell')) {
        if (ownerId)
          expect([truth.cell(id).kind, truth.stored('owner', ownerId).deletedAt]).toEqual([
            'plot',
            null,
          ]);
      }
      tally.burials += saved.size;
      tally.rejected += rejected.length;
      tally.notices += truth.count('notice');
    }

    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 30, maxLength: 70, size: 'max' }), run),
      { seed: Number(process.env.SEED ?? 1887), numRuns: SCHEDULES },
    );
    console.log(`${SCHEDULES} schedules:`, tally);
    expect(Math.min(...Object.values(tally))).toBeGreaterThan(0);
  },
);
