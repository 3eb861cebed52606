import { getHistory, HISTORY_RECORDS, type HistoryEntry } from '@cemetery/core/api/history';
import { plotAt } from '@cemetery/core/grid/plots';
import type { Ledger } from '@cemetery/core/records/ledger';
import { call } from '@cemetery/core/api/endpoint';
import { apiFor } from '@/lib/api';
import type { OpenCemetery } from './cemeteryRepository';
import { SyncRepository } from './syncRepository';

export interface HistoryPage {
  entries: HistoryEntry[];
  next: string | null;
}

/** A plot's history is that of its graves and of those who lie in them. */
function idsShownWith(ledger: Ledger, id: string): string[] {
  const plot = plotAt(ledger, id);
  const records = plot ? [...plot.burials, ...plot.cells] : [{ id }];
  return records.slice(0, HISTORY_RECORDS).map((record) => record.id);
}

export const HistoryRepository = {
  /** The first page follows a sync, so that it has this device's own changes. */
  async page({ replica }: OpenCemetery, id?: string, before?: string): Promise<HistoryPage> {
    if (!before) await SyncRepository.requireSynced();
    const { account, cemeteryId } = replica.copy;
    const recordIds = id ? idsShownWith(replica.ledger, id) : undefined;
    return call(apiFor(account), getHistory, {
      cemeteryId,
      recordIds,
      before,
      limit: before ? 200 : 50,
    });
  },
};
