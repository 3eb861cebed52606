/** Decides when to sync: after a save, on reconnecting, on returning to the app, and at intervals. */
import { ApiProblem } from '@cemetery/core/sync/apiProblem';
import { SyncEngine, type SyncOutcome } from '@cemetery/core/sync/engine';
import type { Replica } from '@cemetery/core/sync/replica';
import { httpTransport, type Transport } from '@cemetery/core/sync/transport';
import { countOf, listInWords } from '@cemetery/core/text/phrases';
import { apiFor } from '@/lib/api';
import { messageOf, tell } from '@/lib/dialogs';
import { currentSession } from '@/lib/session';
import { Signal } from '@/lib/signal';
import { watchConnection, watchReturnToApp } from '@/services/connectivity';
import { PhotoFolder } from '@/services/photoFolder';
import { AttentionRepository } from './attentionRepository';
import { CemeteryRepository, currentCemetery, type OpenCemetery } from './cemeteryRepository';
import { PhotoRepository } from './photoRepository';

const INTERVAL_MS = 15_000;
/** How often cemeteries that are not on screen are synced, which is how a revoked one gets wiped. */
const OTHERS_INTERVAL_MS = 600_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;
/** A server that takes longer than this is as good as out of reach. */
const SLOW_MS = 5_000;
const OFFLINE: SyncOutcome = { state: 'offline', message: new ApiProblem(null).message };

/** How the cemetery on screen last fared; null before its first round has ended. */
export const syncOutcome = new Signal<SyncOutcome | null>(null);

const engines = new WeakMap<Replica, SyncEngine>();
const lastSynced = new Map<number, number>();
let failures = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

function transportFor({ copy }: Replica): Transport {
  const connect = (): Transport => httpTransport(apiFor(copy.account));
  return {
    push: async (request) => connect().push(request),
    pull: async (request) => connect().pull(request),
  };
}

async function syncCemetery(cemetery: OpenCemetery): Promise<SyncOutcome> {
  const { replica } = cemetery;
  const engine = engines.get(replica) ?? new SyncEngine(replica, transportFor(replica));
  engines.set(replica, engine);
  const outcome = await engine.sync().catch((error: unknown): SyncOutcome => ({
    state: 'refused',
    message: `This device could not store the latest records. Free some space on it. (${messageOf(error)})`,
  }));
  if (outcome.state !== 'offline' && outcome.state !== 'signed-out')
    lastSynced.set(replica.copy.id, Date.now());
  if (outcome.state === 'synced') {
    void AttentionRepository.refresh(cemetery);
    // Photos follow the records without holding them up. Another round fetches their keys.
    void PhotoRepository.uploadWaiting(cemetery).then(async (anySent) => {
      if (anySent) await syncCemetery(cemetery);
    });
  }
  // Rounds that waited together share one outcome, and only the first of them has a copy to wipe.
  if (outcome.state === 'revoked' && engines.delete(replica)) {
    await CemeteryRepository.wipe(replica.copy.id);
    const { waiting } = replica.counts;
    const lost = waiting > 0 ? ` ${countOf(waiting, 'change')} could not be sent.` : '';
    const name = replica.ledger.cemetery.name || replica.copy.name;
    void tell(`${name} has been removed from this device`, outcome.message + lost);
  }
  return outcome;
}

async function syncShown(cemetery: OpenCemetery): Promise<SyncOutcome> {
  const report = (outcome: SyncOutcome): void => {
    if (currentCemetery.get() === cemetery) syncOutcome.set(outcome);
  };
  const slow = cemetery.replica.copy.ready ? setTimeout(() => report(OFFLINE), SLOW_MS) : undefined;
  const outcome = await syncCemetery(cemetery).finally(() => clearTimeout(slow));
  report(outcome);
  return outcome;
}

async function syncOthers(): Promise<void> {
  for (const copy of await CemeteryRepository.list()) {
    const shown = copy.id === currentCemetery.get()?.replica.copy.id;
    const due = Math.abs(Date.now() - (lastSynced.get(copy.id) ?? 0)) > OTHERS_INTERVAL_MS;
    if (!shown && (copy.waiting > 0 || (due && copy.ready)))
      await syncCemetery(await CemeteryRepository.open(copy));
  }
}

async function syncNow(): Promise<SyncOutcome> {
  clearTimeout(timer);
  if (!currentSession.get()) return { state: 'signed-out', message: 'Sign in first.' };
  const shown = currentCemetery.get();
  const outcome: SyncOutcome =
    shown && !shown.replica.isSample ? await syncShown(shown) : { state: 'synced' };
  failures = outcome.state === 'synced' ? 0 : failures + 1;
  clearTimeout(timer);
  const delay =
    failures === 0 ? INTERVAL_MS : Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
  timer = setTimeout(() => void syncNow(), delay);
  if (outcome.state !== 'offline') await syncOthers();
  return outcome;
}

async function photosWaiting({ replica }: OpenCemetery): Promise<number> {
  const folder = new PhotoFolder(replica.copy.id);
  const missing = replica.ledger.allLive('photo').filter(({ storageKey }) => !storageKey);
  return (await Promise.all(missing.map(({ id }) => folder.formPart(id)))).filter(Boolean).length;
}

export const SyncRepository = {
  syncNow,

  /** For what only makes sense once the server has this device's changes. Throws the reason. */
  async requireSynced(): Promise<void> {
    const outcome = await syncNow();
    if (outcome.state !== 'synced') throw new Error(outcome.message);
  },

  /** What the account has on this device alone: "2 changes and 1 photo", or empty. */
  async unsent(): Promise<string> {
    const counts = { change: 0, photo: 0 };
    for (const copy of await CemeteryRepository.list()) {
      counts.change += copy.waiting;
      counts.photo += await photosWaiting(await CemeteryRepository.open(copy));
    }
    return listInWords(
      Object.entries(counts).flatMap(([thing, count]) => (count > 0 ? countOf(count, thing) : [])),
    );
  },

  /** Call once the store is open. Gives the function that stops it. */
  start(): () => void {
    const sync = (): void => void syncNow();
    const stops = [
      watchConnection((connected) => (connected ? sync() : syncOutcome.set(OFFLINE))),
      watchReturnToApp(sync),
      currentCemetery.subscribe(() => {
        syncOutcome.set(null);
        sync();
      }),
      () => clearTimeout(timer),
    ];
    sync();
    return () => stops.forEach((stop) => stop());
  },
};
