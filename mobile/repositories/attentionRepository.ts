/** The server's list of rejected saves, which lets the keeper see those made on other phones. */
import { call } from '@cemetery/core/api/endpoint';
import {
  dismissRejection,
  listRejections,
  type MemberRejection,
} from '@cemetery/core/api/rejections';
import { createSerial, type Serial } from '@cemetery/core/serial';
import { ApiProblem } from '@cemetery/core/sync/apiProblem';
import { apiFor } from '@/lib/api';
import { Signal } from '@/lib/signal';
import type { OpenCemetery } from './cemeteryRepository';

/** Saves discarded here that the server has yet to hear of. */
const DISMISSALS_MEMO = 'dismissals';

export interface ServerList {
  saves: MemberRejection[];
  more: boolean;
}

const EMPTY: ServerList = { saves: [], more: false };

interface Watch {
  list: Signal<ServerList>;
  /** Every push moves the cursor, a rejected one too, so the list is fetched only when it has moved. */
  fetchedAt: string | null;
  /** Keeps a reply that was already on its way from bringing these back. */
  seenTo: Set<string>;
  memoTurn: Serial;
}

const watches = new WeakMap<OpenCemetery, Watch>();

function watchOf(cemetery: OpenCemetery): Watch {
  const watch = watches.get(cemetery) ?? {
    list: new Signal(EMPTY),
    fetchedAt: null,
    seenTo: new Set(),
    memoTurn: createSerial(),
  };
  watches.set(cemetery, watch);
  return watch;
}

function showList({ list, seenTo }: Watch, { saves, more }: ServerList): void {
  const open = saves.filter(({ saveId }) => !seenTo.has(saveId));
  list.set(open.length > 0 || more ? { saves: open, more } : EMPTY);
}

function hide(cemetery: OpenCemetery, saveId: string): void {
  const watch = watchOf(cemetery);
  watch.seenTo.add(saveId);
  showList(watch, watch.list.get());
}

async function readDismissals({ memos }: OpenCemetery): Promise<string[]> {
  return (await memos.read<string[]>(DISMISSALS_MEMO)) ?? [];
}

function editDismissals(cemetery: OpenCemetery, edit: (ids: string[]) => string[]): Promise<void> {
  return watchOf(cemetery).memoTurn(async () =>
    cemetery.memos.write(DISMISSALS_MEMO, edit(await readDismissals(cemetery))),
  );
}

async function exchange(cemetery: OpenCemetery): Promise<void> {
  const { account, cemeteryId, cursor, role } = cemetery.replica.copy;
  const watch = watchOf(cemetery);
  for (const saveId of await readDismissals(cemetery)) {
    await call(apiFor(account), dismissRejection, { cemeteryId, saveId });
    await editDismissals(cemetery, (ids) => ids.filter((id) => id !== saveId));
    watch.fetchedAt = null;
  }
  if (role !== 'keeper') return showList(watch, EMPTY);
  if (watch.fetchedAt === cursor) return;
  showList(watch, await call(apiFor(account), listRejections, { cemeteryId }));
  watch.fetchedAt = cursor;
}

export const AttentionRepository = {
  serverList: (cemetery: OpenCemetery): Signal<ServerList> => watchOf(cemetery).list,

  /** For a save that was tried again. The new save tells the server. */
  hide,

  async discard(cemetery: OpenCemetery, saveId: string): Promise<void> {
    await editDismissals(cemetery, (ids) => [...ids, saveId]);
    hide(cemetery, saveId);
    await cemetery.replica.discard(saveId);
  },

  /** Call when the records have synced. What doesn't get through waits for the next round. */
  refresh: (cemetery: OpenCemetery): Promise<void> =>
    exchange(cemetery).catch((error: unknown) => {
      if (!(error instanceof ApiProblem)) throw error;
    }),
};
