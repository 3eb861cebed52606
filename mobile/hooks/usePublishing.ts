import type { Publishing } from '@cemetery/core/api/publishing';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { queryClient } from '@/lib/queryClient';
import { showToast } from '@/lib/toasts';
import type { OpenCemetery } from '@/repositories/cemeteryRepository';
import { PublishingRepository } from '@/repositories/publishingRepository';
import { useCemetery } from './useLedger';

type PublishingAction = 'publish' | 'unpublish';

const DONE = { publish: 'The public page is up to date', unpublish: 'The public page is down' };

function keyOf({ replica }: OpenCemetery): unknown[] {
  return ['publishing', replica.copy.id];
}

export function usePublishing(): UseQueryResult<Publishing> {
  const cemetery = useCemetery();
  return useQuery({
    queryKey: keyOf(cemetery),
    queryFn: () => PublishingRepository.read(cemetery),
  });
}

export function useChangePublishing(): UseMutationResult<Publishing, Error, PublishingAction> {
  const cemetery = useCemetery();
  return useMutation({
    mutationFn: (action: PublishingAction) => PublishingRepository[action](cemetery),
    onSuccess: (publishing, action) => {
      queryClient.setQueryData(keyOf(cemetery), publishing);
      showToast({ message: DONE[action] });
    },
  });
}
