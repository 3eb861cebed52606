import { accessRefusal, newSectionRefusal } from '@cemetery/core/rules/access';
import { router } from 'expo-router';
import { useGuard } from './useAccess';
import { useCemetery } from './useLedger';

/** Opens the editor on a section, or on a new one, if the user's role and plan allow it. */
export function useSectionEditor(): (sectionId?: string) => void {
  const { replica } = useCemetery();
  const guard = useGuard();
  return (sectionId) => {
    const { ledger, copy } = replica;
    const locked = accessRefusal('sections', copy.role, ledger.cemetery.tier);
    if (guard(locked, sectionId ? null : newSectionRefusal(ledger)))
      router.push(`/section/${sectionId ?? 'new'}`);
  };
}
