import { positionOf } from '../ids';
import type { Ledger } from '../records/ledger';
import type { CellKind, Section } from '../records/types';
import { statusOf, type PlotStatus } from './plots';

export type Ground = PlotStatus | Exclude<CellKind, 'plot'>;

/** A whole section at a glance, for the map, plans and counts. Index it with `squareIndex`. */
export interface Survey {
  section: Section;
  ground: Ground[];
  /** For each square, the index of its plot's first square: its own, unless it is joined. */
  plotStart: Int32Array;
  /** A joined plot counts once. */
  counts: Record<PlotStatus, number>;
}

export function squareIndex(section: Pick<Section, 'cols'>, row: number, col: number): number {
  return (row - 1) * section.cols + col - 1;
}

const RESERVED = 1;
const USED = 2;
const SOLD = 4;
const STATUS_BY_FLAGS = Array.from({ length: 8 }, (_, flags) =>
  statusOf({
    reserved: (flags & RESERVED) > 0,
    used: (flags & USED) > 0,
    sold: (flags & SOLD) > 0,
  }),
);

export function surveySection(ledger: Ledger, section: Section): Survey {
  const size = section.rows * section.cols;
  const ground = new Array<Ground>(size).fill('available');
  const plotStart = new Int32Array(size);
  for (let index = 0; index < size; index += 1) plotStart[index] = index;
  const indexOf = (cellId: string): number => {
    const { row, col } = positionOf(cellId);
    return row <= section.rows && col <= section.cols ? squareIndex(section, row, col) : -1;
  };

  const flags = new Uint8Array(size);
  const groups = new Map<string, number[]>();
  for (const cell of ledger.cellsOfSection(section.id)) {
    const index = indexOf(cell.id);
    if (index < 0) continue;
    if (cell.kind !== 'plot') ground[index] = cell.kind;
    flags[index] = (cell.reserved ? RESERVED : 0) | (cell.ownerId ? SOLD : 0);
    if (!cell.groupId) continue;
    if (!groups.has(cell.groupId)) groups.set(cell.groupId, []);
    groups.get(cell.groupId)?.push(index);
  }
  for (const { cellId } of ledger.burialsInSection(section.id)) {
    const index = cellId ? indexOf(cellId) : -1;
    if (index >= 0) flags[index] = (flags[index] ?? 0) | USED;
  }
  for (const members of groups.values()) {
    const shared = members.reduce((all, index) => all | (flags[index] ?? 0), 0);
    const start = Math.min(...members);
    for (const index of members) {
      flags[index] = shared;
      plotStart[index] = start;
    }
  }

  const counts = { available: 0, owned: 0, occupied: 0, reserved: 0 };
  for (let index = 0; index < size; index += 1) {
    if (ground[index] !== 'available') continue;
    const status = STATUS_BY_FLAGS[flags[index] ?? 0] ?? 'available';
    ground[index] = status;
    if (plotStart[index] === index) counts[status] += 1;
  }
  return { section, ground, plotStart, counts };
}
