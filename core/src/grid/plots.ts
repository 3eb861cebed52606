import { positionOf } from '../ids';
import type { Ledger } from '../records/ledger';
import type { Burial, Capacity, Cell, Section } from '../records/types';
import { compareText } from '../text/fold';
import { cellLabel, labelAt } from './labels';

export const PLOT_STATUSES = ['available', 'owned', 'occupied', 'reserved'] as const;
export type PlotStatus = (typeof PLOT_STATUSES)[number];

/** One cell or a join of several. Worked out from all its cells, so no race can hide a sale. */
export interface Plot {
  /** The first cell's id: lowest row, then lowest plot number. */
  id: string;
  section: Section;
  row: number;
  col: number;
  label: string;
  cells: Cell[];
  status: PlotStatus;
  capacity: Capacity;
  reserved: boolean;
  /** More than one only after two phones sold and joined at once. */
  ownerIds: string[];
  burials: Burial[];
  reference: string;
  notes: string;
}

export function statusOf(facts: { reserved: boolean; used: boolean; sold: boolean }): PlotStatus {
  if (facts.reserved) return 'reserved';
  if (facts.used) return 'occupied';
  return facts.sold ? 'owned' : 'available';
}

export function isWithin(size: Pick<Section, 'rows' | 'cols'>, cellId: string): boolean {
  const { row, col } = positionOf(cellId);
  return row <= size.rows && col <= size.cols;
}

/** The cell's section, provided the cell is still on the map. */
export function sectionHolding(ledger: Ledger, cellId: string): Section | undefined {
  const section = ledger.live('section', positionOf(cellId).sectionId);
  return section && isWithin(section, cellId) ? section : undefined;
}

export function isPlotCell(ledger: Ledger, cellId: string): boolean {
  return sectionHolding(ledger, cellId) !== undefined && ledger.cell(cellId).kind === 'plot';
}

function sortGroups(ledger: Ledger): (groupId: string) => Cell[] {
  const sorted = new Map<string, Cell[]>();
  return (groupId) => {
    let cells = sorted.get(groupId);
    if (!cells) {
      cells = ledger.cellsOfGroup(groupId).sort((a, b) => compareText(a.id, b.id));
      sorted.set(groupId, cells);
    }
    return cells;
  };
}

/** The cells of the plot that this cell is part of, first cell first. Don't change the array. */
export function cellsOfPlot(ledger: Ledger, cellId: string): Cell[] {
  const cell = ledger.cell(cellId);
  return cell.groupId ? ledger.derive(sortGroups, ['cell'])(cell.groupId) : [cell];
}

export function plotIdOf(ledger: Ledger, cellId: string): string {
  return ledger.stored('cell', cellId)?.groupId
    ? (cellsOfPlot(ledger, cellId)[0]?.id ?? cellId)
    : cellId;
}

export function plotLabel(ledger: Ledger, cellId: string): string {
  return cellLabel(ledger, plotIdOf(ledger, cellId));
}

function distinct(values: (string | null)[]): string[] {
  return [...new Set(values)].filter((value): value is string => Boolean(value));
}

/** The plot at a cell; undefined for a path, a tree, unusable ground or a cell off the map. */
export function plotAt(ledger: Ledger, cellId: string): Plot | undefined {
  const section = sectionHolding(ledger, cellId);
  const cells = cellsOfPlot(ledger, cellId);
  const [first] = cells;
  if (!section || first?.kind !== 'plot') return undefined;
  const { row, col } = positionOf(first.id);
  const burials = cells.flatMap((cell) => ledger.burialsInCell(cell.id));
  const ownerIds = distinct(cells.map((cell) => cell.ownerId));
  const reserved = cells.some((cell) => cell.reserved);
  return {
    id: first.id,
    section,
    row,
    col,
    label: labelAt(section, row, col),
    cells,
    status: statusOf({ reserved, used: burials.length > 0, sold: ownerIds.length > 0 }),
    capacity: first.capacity,
    reserved,
    ownerIds,
    burials,
    reference: distinct(cells.map((cell) => cell.reference)).join(', '),
    notes: distinct(cells.map((cell) => cell.notes)).join('\n'),
  };
}

/** Each plot that the cells belong to, once, in the order given. */
export function plotsAt(ledger: Ledger, cellIds: Iterable<string>): Plot[] {
  const plotIds = new Set(Array.from(cellIds, (id) => plotIdOf(ledger, id)));
  return [...plotIds].flatMap((id) => plotAt(ledger, id) ?? []);
}

export function plotsOfOwner(ledger: Ledger, ownerId: string): Plot[] {
  return plotsAt(
    ledger,
    ledger
      .cellsOfOwner(ownerId)
      .map((cell) => cell.id)
      .sort(),
  );
}

/** Whether anything would be lost if this cell stopped being a plot. */
export function holdsRecords(ledger: Ledger, cellId: string): boolean {
  const cell = ledger.cell(cellId);
  return (
    Boolean(cell.ownerId || cell.reserved || cell.notes || cell.reference) ||
    ledger.burialsInCell(cellId).length > 0
  );
}
