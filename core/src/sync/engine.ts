/**
 * Keeps a replica in step with the server: push the queue, then pull. Pulled pages are held back
 * until the last has come and the queue is empty, and then applied together, so local edits are
 * never rebased and the map never shows half a pull.
 */
import { LIMITS } from '../limits';
import type { Op } from '../ops/op';
import { OP_CHARACTERS } from '../ops/split';
import { refuse } from '../rules/refusal';
import { createSerial } from '../serial';
import { ApiProblem } from './apiProblem';
import { PROBLEM_CODES, type PullPage, type PushReply } from './protocol';
import type { Replica } from './replica';
import type { Transport } from './transport';

export type SyncOutcome =
  | { state: 'synced' }
  /** `refused`: the server is there but won't serve this cemetery to this account. */
  | { state: 'offline' | 'signed-out' | 'revoked' | 'refused'; message: string };

const FAULTS_BEFORE_SETTING_ASIDE = 5;
/** Failures that say nothing about the ops that were sent. */
const BLAMELESS_STATUSES = [401, 403, 404, 408, 409, 429];

function outcomeOf(problem: ApiProblem): SyncOutcome {
  const { status, code, message } = problem;
  if (problem.needsSignIn) return { state: 'signed-out', message };
  if (status === 403 && code === PROBLEM_CODES.revoked) return { state: 'revoked', message };
  return { state: code && (status === 403 || status === 404) ? 'refused' : 'offline', message };
}

export class SyncEngine {
  private readonly serial = createSerial();
  private queued: Promise<SyncOutcome> | null = null;
  private batchSize: number = LIMITS.opsPerPush;
  private pages: PullPage[] = [];

  constructor(
    private readonly replica: Replica,
    private readonly transport: Transport,
  ) {}

  /** Runs one round after any that is under way. It throws only when the phone's own store fails. */
  sync(): Promise<SyncOutcome> {
    this.queued ??= this.serial(() => {
      this.queued = null;
      return this.round();
    });
    return this.queued;
  }

  private async round(): Promise<SyncOutcome> {
    try {
      do await this.pushQueue();
      while (!(await this.pull()));
      return { state: 'synced' };
    } catch (error) {
      if (!(error instanceof ApiProblem)) throw error;
      const knewAnEpoch = this.pages.length > 0 || this.replica.copy.epoch !== null;
      if (error.code !== PROBLEM_CODES.epochChanged || !knewAnEpoch) return outcomeOf(error);
      this.pages = [];
      await this.replica.startOver();
      return this.round();
    }
  }

  private get identity(): { cemeteryId: string; epoch?: string } {
    const { cemeteryId, epoch } = this.replica.copy;
    return { cemeteryId, epoch: epoch ?? undefined };
  }

  private async pushQueue(): Promise<void> {
    while (this.replica.counts.waiting > 0) {
      const ops = await this.replica.store.readWaiting({
        ops: this.batchSize,
        characters: OP_CHARACTERS,
      });
      const reply = await this.transport
        .push({ ...this.identity, ops })
        .catch((error: unknown) => this.recover(ops, error));
      if (!reply) continue;
      if (ops.some((op, index) => reply.results[index]?.id !== op.id)) throw new ApiProblem(null);
      await this.replica.settle(reply);
    }
    this.batchSize = LIMITS.opsPerPush;
  }

  /** Throws to end the round, or returns to try the queue again at once. */
  private async recover(ops: Op[], error: unknown): Promise<PushReply | null> {
    await this.replica.store.noteAttempt(ops.map((op) => op.id));
    const [first] = ops;
    const status = error instanceof ApiProblem ? error.status : null;
    if (!first || status === null || BLAMELESS_STATUSES.includes(status)) throw error;

    // An empty push that works shows that the server is well, and the trouble is in these ops.
    await this.transport.push({ ...this.identity, ops: [] });
    if (ops.length > 1) {
      this.batchSize = Math.ceil(ops.length / 2);
      return null;
    }
    if ((await this.replica.store.noteFault(first.id)) < FAULTS_BEFORE_SETTING_ASIDE) throw error;
    const reason =
      status === 413
        ? 'It is larger than the server accepts.'
        : 'The server failed each time this was sent.';
    this.pages = [];
    await this.replica.setAside(first, refuse(reason));
    return null;
  }

  private async pull(): Promise<boolean> {
    let page: PullPage;
    do {
      const since = this.pages.at(-1)?.cursor ?? this.replica.copy.cursor ?? undefined;
      page = await this.transport.pull({ ...this.identity, since });
      this.pages.push(page);
    } while (page.more);
    const applied = await this.replica.applyPull(this.pages);
    if (applied) this.pages = [];
    return applied;
  }
}
