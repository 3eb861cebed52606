import type { SyncOutcome } from '@cemetery/core/sync/engine';
import type { QueueCounts } from '@cemetery/core/sync/store';
import { SyncRepository, syncOutcome } from '@/repositories/syncRepository';
import { useReplica } from './useLedger';
import { useSignal } from './useSignal';

export function useSyncState(): QueueCounts & { outcome: SyncOutcome | null } {
  return {
    waiting: useReplica(({ counts }) => counts.waiting),
    rejected: useReplica(({ counts }) => counts.rejected),
    outcome: useSignal(syncOutcome),
  };
}

/** Sends waiting changes and fetches others', now. */
export function syncNow(): Promise<SyncOutcome> {
  return SyncRepository.syncNow();
}
