import { propose, type Draft } from '../ops/draft';
import { judge } from '../ops/judge';
import { changeSchema, describeIssue, type Op, type Proposal } from '../ops/op';
import { splitIntoOps } from '../ops/split';
import { Ledger } from '../records/ledger';
import { addRecord, forEachRecord } from '../records/recordSet';
import type { RecordSet } from '../records/types';
import { refuse, RefusalError, type Refusal } from '../rules/refusal';
import { createSerial } from '../serial';
import { SAMPLE_ACCOUNT, type Copy } from '../store/copies';
import { correctedRecords } from './corrections';
import type { PullPage, PushReply } from './protocol';
import type { Commit, QueueCounts, ReplicaStore } from './store';

export interface SaveOptions extends Pick<Commit, 'onProgress'> {
  /** The rejected save that this one tries again. */
  retryOf?: string;
}

export interface RejectedSave extends Proposal {
  saveId: string;
  at: string;
  refusal: Refusal;
}

/**
 * A phone's copy of one cemetery: the records in memory, and the store behind them. Memory changes
 * only after the store has committed, so the screen never shows what a restart would lose.
 */
export class Replica {
  private readonly serial = createSerial();
  private readonly listeners = new Set<() => void>();

  private constructor(
    readonly store: ReplicaStore,
    public copy: Copy,
    /** Takes a new identity whenever a record changes. */
    public ledger: Ledger,
    public counts: QueueCounts,
  ) {}

  static async open(store: ReplicaStore, copy: Copy): Promise<Replica> {
    const ledger = new Ledger(copy.cemeteryId);
    await store.readInto(ledger);
    return new Replica(store, copy, ledger, await store.readCounts());
  }

  get isSample(): boolean {
    return this.copy.account === SAMPLE_ACCOUNT;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Stores a save and queues it. Gives what `undoOf` needs, or throws a `RefusalError`. */
  save(input: Draft | Proposal, { retryOf, onProgress }: SaveOptions = {}): Promise<Proposal> {
    return this.serial(async () => {
      const proposal = validated('edits' in input ? propose(this.ledger, input) : input);
      if (proposal.changes.length === 0) return proposal;
      const verdict = judge(this.ledger, proposal, this.copy.role);
      if (verdict.refusal) throw new RefusalError(verdict.refusal);
      const founds = verdict.steps.some((step) => step.entity === 'cemetery' && !step.before);
      await this.commit({
        records: verdict.writes,
        onProgress,
        enqueue: this.isSample ? [] : splitIntoOps(proposal, retryOf),
        dropSave: retryOf,
        copy: founds ? { ready: true } : undefined,
      });
      return proposal;
    });
  }

  async rejectedSaves(): Promise<RejectedSave[]> {
    const saves = new Map<string, RejectedSave>();
    for (const { op, refusal } of await this.store.readRejected()) {
      const { saveId, at, kind, title } = op;
      const save = saves.get(saveId) ?? { saveId, at, kind, title, refusal, changes: [] };
      save.changes.push(...op.changes);
      saves.set(saveId, save);
    }
    return [...saves.values()];
  }

  retry({ saveId, kind, title, changes }: RejectedSave): Promise<Proposal> {
    return this.save({ kind, title, changes }, { retryOf: saveId });
  }

  discard(saveId: string): Promise<void> {
    return this.serial(() => this.commit({ dropSave: saveId }));
  }

  /** Records the server's answer to a push. */
  settle(reply: PushReply): Promise<void> {
    return this.serial(async () => {
      const settle = reply.results.map(({ id, status, code, message }) => ({
        opId: id,
        refusal: status < 400 ? null : refuse(message ?? 'The server turned this down.', code),
      }));
      const commit: Commit = { settle, copy: { epoch: reply.epoch } };
      if (!settle.some(({ refusal }) => refusal)) return this.commit(commit);
      const answered = new Set(settle.map(({ opId }) => opId));
      const waiting = (await this.store.readWaiting()).filter((op) => !answered.has(op.id));
      return this.commit({ ...commit, ...correctedRecords(reply, waiting) });
    });
  }

  /** Moves a save that the server can't take to Needs attention. The next pull takes back its effects. */
  setAside({ saveId }: Op, refusal: Refusal): Promise<void> {
    return this.serial(async () => {
      const parts = (await this.store.readWaiting()).filter((op) => op.saveId === saveId);
      await this.commit({
        settle: parts.map((op) => ({ opId: op.id, refusal })),
        copy: { cursor: null },
      });
    });
  }

  /** After the server was restored from a backup: send everything again, then pull afresh. */
  startOver(): Promise<void> {
    return this.serial(() => this.commit({ requeue: true, copy: { cursor: null, epoch: null } }));
  }

  /** Applies a whole pull at once. False if a save has been queued meanwhile, which must go first. */
  applyPull(pages: readonly PullPage[]): Promise<boolean> {
    return this.serial(async () => {
      const last = pages.at(-1);
      if (!last || this.counts.waiting > 0) return false;
      const { cursor, epoch, role } = last;
      if (cursor === this.copy.cursor && role === this.copy.role) return true;
      const records: RecordSet = {};
      for (const page of pages)
        forEachRecord(page.records, (entity, record) => addRecord(records, entity, record));
      await this.commit({
        afresh: this.copy.cursor === null,
        records,
        copy: { cursor, epoch, role, ready: true },
      });
      return true;
    });
  }

  private async commit(commit: Commit): Promise<void> {
    this.counts = await this.store.commit(commit);
    if (commit.copy) this.copy = { ...this.copy, ...commit.copy };
    if (commit.records) {
      this.ledger = commit.afresh ? new Ledger(this.copy.cemeteryId) : this.ledger.renewed();
      for (const { entity, id } of commit.remove ?? []) this.ledger.put(entity, id, undefined);
      this.ledger.putAll(commit.records);
    }
    for (const listener of this.listeners) listener();
  }
}

function validated(proposal: Proposal): Proposal {
  const changes = proposal.changes.map((change) => {
    const parsed = changeSchema.safeParse(change);
    if (!parsed.success) throw new RefusalError(refuse(describeIssue(parsed.error), 'invalid'));
    return parsed.data;
  });
  return { ...proposal, changes };
}
