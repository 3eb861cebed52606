import type { Copy } from '@cemetery/core/store/copies';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { messageOf, tell } from '@/lib/dialogs';
import { goHome } from '@/lib/navigation';
import {
  CEMETERIES_KEY,
  CemeteryRepository,
  currentCemetery,
  type OpenCemetery,
} from '@/repositories/cemeteryRepository';
import { useSession } from './useSession';
import { useSignal } from './useSignal';

export function useShownCemetery(): OpenCemetery | null {
  return useSignal(currentCemetery);
}

export interface CemeteryList {
  /** Undefined until the device has been read. */
  copies: (Copy & { waiting: number })[] | undefined;
  /** Whether the server has answered, or failed to. */
  settled: boolean;
  error: Error | null;
  refresh(): void;
}

/** What is on the device at once, and what the server adds when it answers. */
export function useCemeteryList(): CemeteryList {
  const userId = useSession()?.user.id;
  const shownId = useShownCemetery()?.replica.copy.id;
  const local = useQuery({
    queryKey: [CEMETERIES_KEY, 'device', userId, shownId],
    queryFn: CemeteryRepository.list,
    gcTime: 0,
  });
  const remote = useQuery({
    queryKey: [CEMETERIES_KEY, 'server', userId, shownId],
    queryFn: () => CemeteryRepository.refreshList().then(CemeteryRepository.list),
    enabled: userId !== undefined,
    gcTime: 0,
  });
  return {
    copies: remote.data ?? local.data,
    settled: !remote.isLoading && !local.isLoading,
    error: remote.error ?? local.error,
    refresh: () => void remote.refetch(),
  };
}

export function useShowCemetery(): UseMutationResult<void, Error, Copy | 'sample'> {
  return useMutation({
    mutationFn: (copy: Copy | 'sample') =>
      copy === 'sample' ? CemeteryRepository.showSample() : CemeteryRepository.show(copy),
    onError: (error) => void tell('The cemetery could not be opened', messageOf(error)),
  });
}

export function useLeaveCemetery(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: CemeteryRepository.leave });
}

export function useResetSample(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: CemeteryRepository.resetSample,
    onSuccess: () => goHome(),
    onError: (error) => void tell('The sample could not be reset', messageOf(error)),
  });
}

export function useCreateCemetery(): UseMutationResult<
  void,
  Error,
  { name: string; town: string }
> {
  return useMutation({ mutationFn: CemeteryRepository.create });
}
