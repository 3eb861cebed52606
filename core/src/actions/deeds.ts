import { allTransfers } from '../deeds/holders';
import { isPlotCell, plotsAt, type Plot } from '../grid/plots';
import { newId } from '../ids';
import type { Draft, Edit } from '../ops/draft';
import type { Ledger } from '../records/ledger';
import type { FieldsOf, Owner, Transfer } from '../records/types';
import { countOf } from '../text/phrases';
import { releaseEdits } from './burialsRoom';

export type DeedFields = Omit<FieldsOf<'owner'>, 'releasedCellIds' | 'deletedAt'>;

/** Why plots leave the deed that holds them. */
export type Handover = Pick<Transfer, 'kind' | 'date' | 'note'>;

export interface OwnerChange {
  plots: readonly Plot[];
  /** An existing deed's id, a new deed, or null for nobody. */
  to: string | DeedFields | null;
  /** Needed if another deed holds any of the plots. */
  handover: Handover | null;
  releaseReservations: boolean;
}

/** "North–1–2", or "12 plots". */
export function namePlots(plots: readonly Plot[]): string {
  const [only] = plots;
  return only && plots.length === 1 ? only.label : countOf(plots.length, 'plot');
}

/** The cells that would leave each deed, by the deed's id. */
export function cellsLeaving(plots: readonly Plot[], toId: string | null): Map<string, string[]> {
  const leaving = new Map<string, string[]>();
  for (const { id, ownerId } of plots.flatMap(({ cells }) => cells)) {
    if (!ownerId || ownerId === toId) continue;
    if (!leaving.has(ownerId)) leaving.set(ownerId, []);
    leaving.get(ownerId)?.push(id);
  }
  return leaving;
}

/** After every transfer known here, so that a slow clock can't turn a chain of holders around. */
function recordingTime(ledger: Ledger): string {
  const latest = allTransfers(ledger).at(-1)?.recordedAt;
  return new Date(Math.max(Date.now(), latest ? Date.parse(latest) + 1 : 0)).toISOString();
}

function titleOf(plots: string, holder: string | undefined, kind: Handover['kind'] | null): string {
  if (kind === 'correction') return `Correct the owner of ${plots} to ${holder ?? 'nobody'}`;
  return `${kind ? 'Transfer' : 'Sell'} ${plots} to ${holder ?? 'the cemetery'}`;
}

/** Sells, transfers or corrects. No holder is replaced without a record of why. */
export function setOwner(ledger: Ledger, change: OwnerChange): Draft {
  const { plots, to, handover } = change;
  const edits: Edit[] = [];
  let ownerId: string | null;
  let holder: string | undefined;
  if (to !== null && typeof to === 'object') {
    [ownerId, holder] = [newId(), to.name];
    edits.push({ entity: 'owner', id: ownerId, set: to });
  } else [ownerId, holder] = [to, to ? ledger.stored('owner', to)?.name : undefined];

  const leaving = cellsLeaving(plots, ownerId);
  const recordedAt = recordingTime(ledger);
  for (const [fromOwnerId, cellIds] of leaving) {
    if (!handover) throw new Error('Replacing an owner needs a transfer or a correction.');
    const set = { ...handover, cellIds, fromOwnerId, toOwnerId: ownerId, recordedAt };
    edits.push({ entity: 'transfer', id: newId(), set });
  }
  for (const plot of plots) {
    for (const { id } of plot.cells) edits.push({ entity: 'cell', id, set: { ownerId } });
    if (plot.reserved && change.releaseReservations) edits.push(...releaseEdits(plot));
  }
  const kind = handover && leaving.size > 0 ? handover.kind : null;
  return { title: titleOf(namePlots(plots), holder, kind), edits };
}

export function addDeed(id: string, set: DeedFields): Draft {
  return { title: `Add a deed for ${set.name}`, edits: [{ entity: 'owner', id, set }] };
}

export function editDeed({ id, name }: Owner, set: Partial<DeedFields>): Draft {
  return { title: `Edit the deed of ${set.name ?? name}`, edits: [{ entity: 'owner', id, set }] };
}

export function deleteDeed(ledger: Ledger, { id, name }: Owner): Draft {
  const releasedCellIds = ledger.cellsOfOwner(id).map((cell) => cell.id);
  return {
    title: `Delete the deed of ${name}`,
    edits: [
      ...releasedCellIds.map((cellId): Edit => ({
        entity: 'cell',
        id: cellId,
        set: { ownerId: null },
      })),
      { entity: 'owner', id, set: { releasedCellIds, deletedAt: new Date().toISOString() } },
    ],
  };
}

/** What has become of the cells that a deleted deed held. */
export function fateOfReleased(
  ledger: Ledger,
  { releasedCellIds }: Owner,
): Record<'free' | 'sold' | 'gone', string[]> {
  const sold = new Set(
    plotsAt(ledger, releasedCellIds)
      .filter(({ ownerIds }) => ownerIds.length > 0)
      .flatMap(({ cells }) => cells.map(({ id }) => id)),
  );
  const fates: Record<'free' | 'sold' | 'gone', string[]> = { free: [], sold: [], gone: [] };
  for (const id of releasedCellIds) {
    fates[sold.has(id) ? 'sold' : isPlotCell(ledger, id) ? 'free' : 'gone'].push(id);
  }
  return fates;
}

/** It is an undo, so the server turns it down rather than overwrite another phone's sale. */
export function restoreDeed(ledger: Ledger, owner: Owner): Draft {
  const ownerId = owner.id;
  const { free } = fateOfReleased(ledger, owner);
  return {
    title: `Restore the deed of ${owner.name}`,
    kind: 'undo',
    edits: [
      { entity: 'owner', id: ownerId, set: { deletedAt: null, releasedCellIds: [] } },
      ...free.map((id): Edit => ({ entity: 'cell', id, set: { ownerId } })),
    ],
  };
}
