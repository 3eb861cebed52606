import type { MemberRejection } from '@cemetery/core/api/rejections';
import { concernsOf, type Concern } from '@cemetery/core/rules/attention';
import type { RejectedSave } from '@cemetery/core/sync/replica';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { messageOf, tell } from '@/lib/dialogs';
import { showToast } from '@/lib/toasts';
import { AttentionRepository } from '@/repositories/attentionRepository';
import { useCemetery, useLedger, useReplica } from './useLedger';
import { useSave } from './useSave';
import { useSignal } from './useSignal';
import { syncNow } from './useSync';

/** Long enough for a save to be painted first. */
const RECOUNT_DELAY_MS = 300;

export function useConcerns(): Concern[] {
  return concernsOf(useLedger());
}

export interface Rejections {
  /** This device's own; undefined until they have been read. */
  here: RejectedSave[] | undefined;
  /** Made on other devices. Only the keeper has any. */
  elsewhere: MemberRejection[];
  more: boolean;
}

export function useRejections(): Rejections {
  const cemetery = useCemetery();
  const { replica } = cemetery;
  const count = useReplica(({ counts }) => counts.rejected);
  const here = useQuery({
    queryKey: ['rejected-saves', replica.copy.id, count],
    queryFn: () => (count > 0 ? replica.rejectedSaves() : []),
    gcTime: 0,
    placeholderData: keepPreviousData,
  }).data;
  const { saves, more } = useSignal(AttentionRepository.serverList(cemetery));
  const ids = new Set(here?.map(({ saveId }) => saveId));
  return { here, elsewhere: here ? saves.filter(({ saveId }) => !ids.has(saveId)) : [], more };
}

export function useAttentionCount(): number {
  const ledger = useLedger();
  const [concerns, setConcerns] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setConcerns(concernsOf(ledger).length), RECOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [ledger]);
  const { here = [], elsewhere } = useRejections();
  return concerns + here.length + elsewhere.length;
}

export function useRejectionActions({ saveId, kind, title, changes }: RejectedSave): {
  retry(): Promise<void>;
  discard(): Promise<void>;
} {
  const cemetery = useCemetery();
  const save = useSave();
  return {
    async retry() {
      if (!(await save({ kind, title, changes }, { retryOf: saveId }))) return;
      AttentionRepository.hide(cemetery, saveId);
      showToast({ message: 'Saved again' });
    },
    discard: () =>
      AttentionRepository.discard(cemetery, saveId).then(
        () => void syncNow(),
        (error: unknown) => tell('It could not be removed', messageOf(error)),
      ),
  };
}
