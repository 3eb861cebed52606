import { router } from 'expo-router';
import { useGuard, useRefusal } from './useAccess';

/** Opens the changes made to one record, or to a plot and those who lie in it. */
export function useOpenHistory(): (id: string) => void {
  const refusal = useRefusal('history');
  const guard = useGuard();
  return (id) => void (guard(refusal) && router.push({ pathname: '/changes', params: { id } }));
}
