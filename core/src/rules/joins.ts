import { listCells } from '../grid/labels';
import { isPlotCell } from '../grid/plots';
import { cellIdAt, positionOf } from '../ids';
import { LIMITS } from '../limits';
import type { Ledger } from '../records/ledger';
import { deedTitle } from '../records/names';
import { formatCount, listInWords } from '../text/phrases';
import { refuse, type Refusal } from './refusal';

const EDGE_STEPS = [
  [-1, 0],
  [1, 0],
  [0, -1],
  [0, 1],
] as const;

function touchByEdges(cellIds: readonly string[]): boolean {
  const unvisited = new Set(cellIds.slice(1));
  const reached = cellIds.slice(0, 1);
  for (let cellId = reached.pop(); cellId; cellId = reached.pop()) {
    const { sectionId, row, col } = positionOf(cellId);
    for (const [down, across] of EDGE_STEPS) {
      const neighbour = cellIdAt(sectionId, row + down, col + across);
      if (unvisited.delete(neighbour)) reached.push(neighbour);
    }
  }
  return unvisited.size === 0;
}

/** Why these cells can't be joined, or null. `groupId` is the join that they are already given. */
export function joinRefusal(
  ledger: Ledger,
  cellIds: readonly string[],
  groupId: string | null = null,
): Refusal | null {
  if (cellIds.length < 2) return refuse('Select two or more plots to join.');
  if (cellIds.length > LIMITS.joinedCells) {
    return refuse(`At most ${formatCount(LIMITS.joinedCells)} plots can be joined into one.`);
  }
  const notPlots = cellIds.filter((id) => !isPlotCell(ledger, id));
  if (notPlots.length > 0)
    return refuse(`Only plots can be joined. Leave out ${listCells(ledger, notPlots)}.`);
  const joined = cellIds.filter((id) => ledger.cell(id).groupId !== groupId);
  if (joined.length > 0) return alreadyJoined(ledger, joined);
  if (!touchByEdges(cellIds)) return refuse('Plots must touch along their sides to be joined.');
  const ownerIds = new Set(cellIds.flatMap((id) => ledger.cell(id).ownerId ?? []));
  if (ownerIds.size < 2) return null;
  const deeds = listInWords([...ownerIds].map((id) => deedTitle(ledger.stored('owner', id))));
  return refuse(
    `These plots are under different deeds: ${deeds}. Transfer them to one deed first.`,
  );
}

export function alreadyJoined(ledger: Ledger, cellIds: readonly string[]): Refusal {
  return refuse(`Already part of a joined plot: ${listCells(ledger, cellIds)}. Unjoin it first.`);
}

export function unjoinRefusal(ledger: Ledger, cellIds: readonly string[]): Refusal | null {
  const used = cellIds.filter((id) => ledger.burialsInCell(id).length > 0);
  if (used.length < 2) return null;
  return refuse(
    `Burials lie in ${listCells(ledger, used)}. To unjoin, open each burial and choose Move, until only one of these graves is used.`,
  );
}
