import { deleteBurial, nameBurials, unplaceBurial } from '@cemetery/core/actions/burials';
import type { Burial } from '@cemetery/core/records/types';
import { additionRefusal } from '@cemetery/core/rules/access';
import { router } from 'expo-router';
import { confirm } from '@/lib/dialogs';
import { goBack } from '@/lib/navigation';
import { placing } from '@/lib/placing';
import { useGuard, useRefusal } from './useAccess';
import { useCemetery } from './useLedger';
import { useSave } from './useSave';

interface BurialActions {
  locked: boolean;
  addUnplaced(): void;
  edit(burial: Burial): void;
  /** Goes to the map, where a tap on a plot moves or places them. */
  place(burials: readonly Burial[]): void;
  unplace(burial: Burial): Promise<void>;
  remove(burial: Burial): Promise<void>;
}

export function useBurialActions(): BurialActions {
  const { replica } = useCemetery();
  const refusal = useRefusal('edit');
  const guard = useGuard();
  const save = useSave();
  return {
    locked: refusal !== null,
    addUnplaced() {
      if (guard(refusal, additionRefusal(replica.ledger))) router.push('/burial/new');
    },
    edit({ id }) {
      if (guard(refusal)) router.push({ pathname: '/burial/edit', params: { id } });
    },
    place(burials) {
      if (!guard(refusal)) return;
      placing.set({ burialIds: burials.map(({ id }) => id), description: nameBurials(burials) });
      router.dismissTo('/map');
    },
    async unplace(burial) {
      if (guard(refusal))
        await save(unplaceBurial(burial), { done: `${burial.fullName} is now unplaced` });
    },
    async remove(burial) {
      const sure =
        guard(refusal) &&
        (await confirm({
          title: `Delete ${burial.fullName}?`,
          message: 'The burial can be brought back from Recently deleted, under More.',
          action: 'Delete',
          danger: true,
        }));
      if (sure && (await save(deleteBurial(burial), { done: `Deleted ${burial.fullName}` })))
        goBack();
    },
  };
}
