import { newSectionRefusal } from '@cemetery/core/rules/access';
import { router } from 'expo-router';
import { useGuard, useRefusal } from './useAccess';
import { useCemetery } from './useLedger';

/** Opens the editor on a section, or on a new one, if the user's role and plan allow it. */
export function useSectionEditor(): (sectionId?: string) => void {
  const { replica } = useCemetery();
  const guard = useGuard();
  const locked = useRefusal('sections');
  return (sectionId) => {
    if (guard(locked, sectionId ? null : newSectionRefusal(replica.ledger)))
      router.push(`/section/${sectionId ?? 'new'}`);
  };
}
