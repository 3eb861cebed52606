import { getHistory, HISTORY_RECORDS, type HistoryEntry } from '@cemetery/core/api/history';
import { call } from '@cemetery/core/api/endpoint';
import { apiFor } from '@/lib/api';
import type { OpenCemetery } from './cemeteryRepository';
import { SyncRepository } from './syncRepository';

export interface HistoryPage {
  entries: HistoryEntry[];
  next: string | null;
}

export const HistoryRepository = {
  /** The first page follows a sync, so that it has this device's own changes. */
  async page({ replica }: OpenCemetery, ids?: string[], before?: string): Promise<HistoryPage> {
    if (!before) await SyncRepository.requireSynced();
    const { account, cemeteryId } = replica.copy;
    const recordIds = ids?.slice(0, HISTORY_RECORDS);
    return call(apiFor(account), getHistory, {
      cemeteryId,
      recordIds,
      before,
      limit: before ? 200 : 50,
    });
  },
};
