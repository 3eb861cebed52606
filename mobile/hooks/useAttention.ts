import { concernsOf, type Concern } from '@cemetery/core/rules/attention';
import type { RejectedSave } from '@cemetery/core/sync/replica';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useCemetery, useLedger, useReplica } from './useLedger';

/** Long enough for a save to be painted first. */
const RECOUNT_DELAY_MS = 300;

export function useConcerns(): Concern[] {
  return concernsOf(useLedger());
}

export function useRejectedSaves(): RejectedSave[] {
  const { replica } = useCemetery();
  const count = useReplica(({ counts }) => counts.rejected);
  const queryKey = ['rejected-saves', replica.copy.id, count];
  return (
    useQuery({
      queryKey,
      queryFn: () => replica.rejectedSaves(),
      gcTime: 0,
      placeholderData: keepPreviousData,
    }).data ?? []
  );
}

export function useAttentionCount(): number {
  const ledger = useLedger();
  const [concerns, setConcerns] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setConcerns(concernsOf(ledger).length), RECOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [ledger]);
  return concerns + useReplica(({ counts }) => counts.rejected);
}
