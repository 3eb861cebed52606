import type { Op } from '../ops/op';
import type { Ledger } from '../records/ledger';
import type { RecordKey, RecordSet } from '../records/types';
import type { Refusal } from '../rules/refusal';
import type { Copy } from '../store/copies';

export interface QueueCounts {
  /** Saves, not ops. */
  waiting: number;
  rejected: number;
}

export interface RejectedOp {
  op: Op;
  refusal: Refusal;
}

/** Everything here is stored in one transaction. */
export interface Commit {
  /** Drop every record first. */
  afresh?: boolean;
  remove?: RecordKey[];
  records?: RecordSet;
  /** Told what share of the records has been written so far. */
  onProgress?(fraction: number): void;
  enqueue?: Op[];
  /** A null refusal acknowledges the op. */
  settle?: { opId: string; refusal: Refusal | null }[];
  /** Forget this rejected save. */
  dropSave?: string;
  /** Queue acknowledged ops again, in their first order. */
  requeue?: boolean;
  copy?: Partial<Pick<Copy, 'role' | 'ready' | 'cursor' | 'epoch'>>;
}

/** Where a phone keeps one cemetery's records and its queue of ops. */
export interface ReplicaStore {
  readInto(ledger: Ledger): Promise<void>;
  readCounts(): Promise<QueueCounts>;
  /** The oldest waiting ops within both limits, and always at least one if any is waiting. */
  readWaiting(limit?: { ops: number; characters: number }): Promise<Op[]>;
  readRejected(): Promise<RejectedOp[]>;
  commit(commit: Commit): Promise<QueueCounts>;
  noteAttempt(opIds: string[]): Promise<void>;
  /** Counts a failure that seems to be this op's own, and gives the total so far. */
  noteFault(opId: string): Promise<number>;
}
