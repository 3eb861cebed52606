import { nameBurials, placeBurials } from '@cemetery/core/actions/burials';
import { cellLabel } from '@cemetery/core/grid/labels';
import { plotAt } from '@cemetery/core/grid/plots';
import { useCallback, useRef } from 'react';
import { tell } from '@/lib/dialogs';
import { makeRoom } from '@/lib/makeRoom';
import { placing } from '@/lib/placing';
import { useCemetery } from './useLedger';
import { useSave } from './useSave';

/** Puts the burials that are waiting in `placing` in a grave. False if they are not there after all. */
export function usePlaceBurials(): (cellId: string) => Promise<boolean> {
  const { replica } = useCemetery();
  const save = useSave();
  const busy = useRef(false);

  return useCallback(
    async (cellId) => {
      async function place(): Promise<boolean> {
        const { ledger } = replica;
        const label = cellLabel(ledger, cellId);
        const plot = plotAt(ledger, cellId);
        const burials = placing.get()?.burialIds.flatMap((id) => ledger.live('burial', id) ?? []);
        if (!burials?.length) {
          placing.set(null);
          await tell('Nothing to place', 'That burial has been deleted meanwhile.');
          return false;
        }
        if (!plot) {
          await tell(`${label} is not a plot`, 'Tap a plot, not a path, tree or unusable ground.');
          return false;
        }
        const room = await makeRoom(plot, burials);
        const done = `${nameBurials(burials)} now in ${label}`;
        if (!room || !(await save(placeBurials(ledger, burials, cellId, room), { done })))
          return false;
        placing.set(null);
        return true;
      }

      if (busy.current) return false;
      busy.current = true;
      return place().finally(() => {
        busy.current = false;
      });
    },
    [replica, save],
  );
}
