import { accessRefusal, type Ability } from '@cemetery/core/rules/access';
import type { Refusal } from '@cemetery/core/rules/refusal';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { tell } from '@/lib/dialogs';
import { useCemetery, useReplica, useRole } from './useLedger';

/** Why the user may not do this, or null: what a lock on a button means. */
export function useRefusal(ability: Ability): Refusal | null {
  return accessRefusal(
    ability,
    useRole(),
    useReplica(({ ledger }) => ledger.cemetery.tier),
  );
}

/** True if there is no refusal. Otherwise it explains the first, leading a keeper to Plans if that helps. */
export function useGuard(): (...refusals: (Refusal | null)[]) => boolean {
  const { replica } = useCemetery();
  return useCallback(
    (...refusals) => {
      const refusal = refusals.find(Boolean);
      if (!refusal) return true;
      if (refusal.code === 'tier' && replica.copy.role === 'keeper') {
        router.push({ pathname: '/plans', params: { reason: refusal.message } });
      } else void tell('That can’t be done', refusal.message);
      return false;
    },
    [replica],
  );
}
