import { deleteDeed } from '@cemetery/core/actions/deeds';
import { plotsOfOwner, type Plot } from '@cemetery/core/grid/plots';
import { propose } from '@cemetery/core/ops/draft';
import { deedTitle } from '@cemetery/core/records/names';
import type { Owner } from '@cemetery/core/records/types';
import { additionRefusal } from '@cemetery/core/rules/access';
import { listInWords } from '@cemetery/core/text/phrases';
import { router } from 'expo-router';
import { confirm } from '@/lib/dialogs';
import { useGuard, useRefusal } from './useAccess';
import { useCemetery } from './useLedger';
import { useSave } from './useSave';

const MOST_PLOTS_NAMED = 40;

interface DeedActions {
  locked: boolean;
  /** A new deed, for the holder of `like` if that is given. */
  add(like?: Owner): void;
  edit(deed: Owner): void;
  transfer(deed: Owner): void;
  /** True once it is deleted. */
  remove(deed: Owner): Promise<boolean>;
}

function deletionWarning(plots: readonly Plot[]): string {
  const list = (owned: boolean): string =>
    listInWords(
      plots.filter(({ status }) => (status === 'owned') === owned).map(({ label }) => label),
      MOST_PLOTS_NAMED,
    );
  const [freed, inUse] = [list(true), list(false)];
  return [
    freed && `${freed} will become available.`,
    inUse && `${inUse} will have no owner, but stay occupied or reserved.`,
    'The deed can be brought back from Recently deleted, under More.',
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function useDeedActions(): DeedActions {
  const { replica } = useCemetery();
  const refusal = useRefusal('deeds');
  const guard = useGuard();
  const save = useSave();
  return {
    locked: refusal !== null,
    add(like) {
      if (guard(refusal, additionRefusal(replica.ledger)))
        router.push({ pathname: '/owner/new', params: like ? { like: like.id } : {} });
    },
    edit({ id }) {
      if (guard(refusal)) router.push({ pathname: '/owner/edit', params: { id } });
    },
    transfer({ id }) {
      if (guard(refusal)) router.push({ pathname: '/owner/transfer', params: { id } });
    },
    async remove(deed) {
      // Drafted before asking, so that a plot sold to it meanwhile is not freed unseen.
      const proposal = propose(replica.ledger, deleteDeed(replica.ledger, deed));
      const sure =
        guard(refusal) &&
        (await confirm({
          title: `Delete ${deedTitle(deed)}?`,
          message: deletionWarning(plotsOfOwner(replica.ledger, deed.id)),
          action: 'Delete',
          danger: true,
        }));
      const done = `Deleted the deed of ${deed.name}`;
      return sure && (await save(proposal, { done })) !== null;
    },
  };
}
