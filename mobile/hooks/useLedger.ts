import type { Ledger } from '@cemetery/core/records/ledger';
import type { Role } from '@cemetery/core/records/types';
import type { Replica } from '@cemetery/core/sync/replica';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, useEffect } from 'react';
import { queryClient } from '@/lib/queryClient';
import type { OpenCemetery } from '@/repositories/cemeteryRepository';

export const CemeteryContext = createContext<OpenCemetery | null>(null);

type Snapshot = Pick<Replica, 'ledger' | 'copy' | 'counts'>;

function snapshotOf({ ledger, copy, counts }: Replica): Snapshot {
  return { ledger, copy, counts };
}

function keyOf(replica: Replica): unknown[] {
  return ['replica', replica.copy.id];
}

/** The cemetery that this screen belongs to. */
export function useCemetery(): OpenCemetery {
  const cemetery = useContext(CemeteryContext);
  if (!cemetery) throw new Error('No cemetery is open.');
  return cemetery;
}

/** Feeds the replica's changes to the queries below. The cemetery's layout calls it once. */
export function useReplicaFeed(): void {
  const { replica } = useCemetery();
  useEffect(() => {
    const feed = (): void => void queryClient.setQueryData(keyOf(replica), snapshotOf(replica));
    feed();
    return replica.subscribe(feed);
  }, [replica]);
}

/** Screens out of sight don't listen, and catch up when they come back, so a save redraws one screen. */
export function useReplica<T>(select: (snapshot: Snapshot) => T): T {
  const { replica } = useCemetery();
  return useQuery({
    queryKey: keyOf(replica),
    queryFn: () => snapshotOf(replica),
    initialData: () => snapshotOf(replica),
    staleTime: Infinity,
    structuralSharing: false,
    subscribed: useIsFocused(),
    select,
  }).data;
}

/** The records, with a new identity after each change: `useMemo(() => read(ledger), [ledger])`. */
export function useLedger(): Ledger {
  return useReplica(({ ledger }) => ledger);
}

export function useRole(): Role {
  return useReplica(({ copy }) => copy.role);
}
