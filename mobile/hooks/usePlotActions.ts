import {
  joinPlots,
  joinWarning,
  markGround,
  reservePlots,
  unjoinPlot,
} from '@cemetery/core/actions/plots';
import { cellLabel } from '@cemetery/core/grid/labels';
import { plotLabel, plotsAt, type Plot } from '@cemetery/core/grid/plots';
import { GROUND_WORDS } from '@cemetery/core/grid/plotWords';
import { CELL_KINDS } from '@cemetery/core/records/schemas';
import { markRefusal } from '@cemetery/core/rules/ground';
import { joinRefusal, unjoinRefusal } from '@cemetery/core/rules/joins';
import { countOf } from '@cemetery/core/text/phrases';
import { ask, confirm, tell } from '@/lib/dialogs';
import { currentSession } from '@/lib/session';
import { showToast } from '@/lib/toasts';
import { shareLink } from '@/services/shareLink';
import { useGuard, useRefusal } from './useAccess';
import { useCemetery } from './useLedger';
import { useSave } from './useSave';

/** Each gives true once it is saved. Otherwise the user has backed out, or been told why not. */
export interface PlotActions {
  join(cellIds: readonly string[]): Promise<boolean>;
  unjoin(plot: Plot): Promise<boolean>;
  /** Asks what to mark the ground as. */
  mark(cellIds: readonly string[]): Promise<boolean>;
  reserve(cellIds: readonly string[], reserved: boolean): Promise<boolean>;
}

export function usePlotActions(): PlotActions {
  const { replica } = useCemetery();
  const save = useSave();
  const guard = useGuard();
  const locked = useRefusal('edit');

  return {
    async join(cellIds) {
      if (!guard(locked, joinRefusal(replica.ledger, cellIds))) return false;
      const message = joinWarning(replica.ledger, cellIds);
      if (message && !(await confirm({ title: 'Join these plots?', message, action: 'Join' })))
        return false;
      const done = `Joined ${countOf(cellIds.length, 'plot')}`;
      return (await save(joinPlots(replica.ledger, cellIds), { done })) !== null;
    },

    async unjoin(plot) {
      const { ledger } = replica;
      const cellIds = plot.cells.map(({ id }) => id);
      if (!guard(locked, unjoinRefusal(ledger, cellIds))) return false;
      return (await save(unjoinPlot(ledger, plot), { done: `Unjoined ${plot.label}` })) !== null;
    },

    async mark(cellIds) {
      if (!guard(locked, markRefusal(replica.ledger, cellIds))) return false;
      const [first = ''] = cellIds;
      const what =
        cellIds.length === 1 ? cellLabel(replica.ledger, first) : countOf(cellIds.length, 'square');
      const choices = CELL_KINDS.filter((kind) =>
        cellIds.some((id) => replica.ledger.cell(id).kind !== kind),
      ).map((value) => ({
        value,
        label: value === 'plot' ? 'Back to plot' : GROUND_WORDS[value],
        kind: 'secondary' as const,
      }));
      const kind = await ask({ title: `Mark ${what}`, choices });
      if (!kind) return false;
      const done = `Marked ${what} as ${kind}`;
      return (await save(markGround(replica.ledger, cellIds, kind), { done })) !== null;
    },

    async reserve(cellIds, reserved) {
      if (!guard(locked)) return false;
      const { ledger } = replica;
      const count = plotsAt(ledger, cellIds).length;
      const what = count === 1 ? plotLabel(ledger, cellIds[0] ?? '') : countOf(count, 'plot');
      const done = `${reserved ? 'Reserved' : 'Released'} ${what}`;
      return (await save(reservePlots(ledger, cellIds, reserved), { done })) !== null;
    },
  };
}

/** Shares or copies a plot's link. Null in the sample, which no other device can open. */
export function usePlotSharing(): ((plot: Plot) => Promise<void>) | null {
  const { replica } = useCemetery();
  const address = currentSession.get()?.serverAddress;
  if (replica.isSample || !address) return null;
  return async ({ id, label }) => {
    const url = `${address}/map?plot=${id}&cemetery=${replica.copy.cemeteryId}`;
    await shareLink(url, label).then(
      (outcome) => outcome === 'copied' && showToast({ message: 'Link copied' }),
      () => tell(`Link to ${label}`, url),
    );
  };
}
