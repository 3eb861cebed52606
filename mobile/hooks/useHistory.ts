import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { HistoryRepository, type HistoryPage } from '@/repositories/historyRepository';
import { useCemetery } from './useLedger';

export function useHistory(recordId?: string): UseInfiniteQueryResult<InfiniteData<HistoryPage>> {
  const cemetery = useCemetery();
  return useInfiniteQuery({
    queryKey: ['history', cemetery.replica.copy.id, recordId],
    queryFn: ({ pageParam }) => HistoryRepository.page(cemetery, recordId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    gcTime: 0,
  });
}
