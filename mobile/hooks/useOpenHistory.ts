import { router } from 'expo-router';
import { useGuard, useRefusal } from './useAccess';

/** Opens the changes made to one record. */
export function useOpenHistory(): (id: string) => void {
  const refusal = useRefusal('history');
  const guard = useGuard();
  return (id) =>
    void (guard(refusal) && router.push({ pathname: '/changes', params: { ids: id } }));
}
