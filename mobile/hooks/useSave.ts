import type { Draft } from '@cemetery/core/ops/draft';
import type { Proposal } from '@cemetery/core/ops/op';
import { undoOf } from '@cemetery/core/ops/undo';
import { RefusalError } from '@cemetery/core/rules/refusal';
import type { SaveOptions } from '@cemetery/core/sync/replica';
import { useMemo } from 'react';
import { messageOf, tell } from '@/lib/dialogs';
import { showToast } from '@/lib/toasts';
import { SyncRepository } from '@/repositories/syncRepository';
import { useGuard } from './useAccess';
import { useCemetery } from './useLedger';

interface Options extends SaveOptions {
  /** Shown afterwards, with an Undo button. */
  done?: string;
}

/** Gives what was saved. If it gives null the user has been told why, and the form should stay. */
export type Save = (input: Draft | Proposal, options?: Options) => Promise<Proposal | null>;

export function useSave(): Save {
  const { replica } = useCemetery();
  const guard = useGuard();
  return useMemo(() => {
    const save: Save = async (input, { done, ...options } = {}) => {
      let saved: Proposal;
      try {
        saved = await replica.save(input, options);
      } catch (error) {
        if (error instanceof RefusalError) guard(error.refusal);
        else
          void tell(
            'Not saved',
            `This device could not store the change. Its storage may be full: free some space and save again. (${messageOf(error)})`,
          );
        return null;
      }
      const undo = async (): Promise<void> => {
        if (await save(undoOf(saved))) showToast({ message: 'Undone' });
      };
      if (done && saved.changes.length > 0)
        showToast({ message: done, action: { label: 'Undo', run: () => void undo() } });
      // After the screen has had its turn to draw.
      setTimeout(() => void SyncRepository.syncNow(), 100);
      return saved;
    };
    return save;
  }, [replica, guard]);
}
