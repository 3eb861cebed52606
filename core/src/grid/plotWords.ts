import { positionOf } from '../ids';
import type { Ledger } from '../records/ledger';
import { deedTitle } from '../records/names';
import type { Capacity, Owner } from '../records/types';
import { BURIALS_ALLOWED, fitsCapacity } from '../rules/capacity';
import { countOf, dotted, listInWords } from '../text/phrases';
import { surnameOf } from '../text/surname';
import { cellLabel, colLabel, rowLabel } from './labels';
import { cellsOfPlot, plotAt, type Plot } from './plots';
import type { Ground } from './survey';

export const GROUND_WORDS: Record<Ground, string> = {
  available: 'Available',
  owned: 'Owned',
  occupied: 'Occupied',
  reserved: 'Reserved',
  path: 'Path',
  tree: 'Tree',
  unusable: 'Unusable ground',
};

export const CAPACITY_WORDS: Record<Capacity, string> = {
  single: 'Single',
  double: 'Double',
  cremation: 'Cremation',
  family: 'Family',
};

export const REMAINS_WORDS = { casket: 'Casket', cremains: 'Cremains' } as const;

/** One grave of a joined plot: "3", or "B–3" if the plot spans rows. */
export function graveWords(
  { section, cells }: Pick<Plot, 'section' | 'cells'>,
  cellId: string,
): string {
  const { row, col } = positionOf(cellId);
  const oneRow = [cells[0], cells.at(-1)].every((end) => !end || positionOf(end.id).row === row);
  return oneRow ? colLabel(section, col) : `${rowLabel(section, row)}–${colLabel(section, col)}`;
}

function roomLeft({ capacity, burials }: Plot): string {
  if (!fitsCapacity(capacity, burials)) return 'over capacity';
  const room = BURIALS_ALLOWED[capacity] - burials.length;
  if (room === Infinity) return 'no limit';
  if (room === 0) return 'full';
  return `room for ${capacity === 'cremation' ? countOf(room, 'urn') : room}`;
}

/** "Double plot, graves 2 and 3 · full". */
export function plotSummary(plot: Plot): string {
  const graves = plot.cells.map(({ id }) => graveWords(plot, id));
  const extent = graves.length > 1 ? `, graves ${listInWords(graves, 4)}` : '';
  return `${CAPACITY_WORDS[plot.capacity]} plot${extent} · ${roomLeft(plot)}`;
}

/** "1 casket + 1 urn"; empty if the ledger says of no burial which it is. */
export function remainsSummary({ burials }: Plot): string {
  const caskets = burials.filter(({ remains }) => remains === 'casket').length;
  const urns = burials.filter(({ remains }) => remains === 'cremains').length;
  const others = burials.length - caskets - urns;
  if (others === burials.length) return '';
  return [
    caskets > 0 && countOf(caskets, 'casket'),
    urns > 0 && countOf(urns, 'urn'),
    others > 0 && countOf(others, 'other'),
  ]
    .filter(Boolean)
    .join(' + ');
}

const holderSurnames = new WeakMap<Owner, string>();

/** The name that the map writes on a plot: of those buried there, or else of the deed holder. */
export function surnameOnPlot(ledger: Ledger, cellId: string): string {
  const cells = cellsOfPlot(ledger, cellId);
  const [burial] = cells.flatMap(({ id }) => ledger.burialsInCell(id));
  if (burial) return burial.surname || burial.fullName;
  const owner = ledger.stored('owner', cells.find(({ ownerId }) => ownerId)?.ownerId ?? '');
  if (!owner) return '';
  const surname = holderSurnames.get(owner) ?? surnameOf(owner.name);
  holderSurnames.set(owner, surname);
  return surname;
}

export function groundAt(ledger: Ledger, cellId: string): Ground {
  const { kind } = ledger.cell(cellId);
  return kind === 'plot' ? (plotAt(ledger, cellId)?.status ?? 'available') : kind;
}

/** A square's label, and in words what the map shows of it. */
export function describeSquare(ledger: Ledger, cellId: string): [label: string, detail: string] {
  const plot = plotAt(ledger, cellId);
  const status = GROUND_WORDS[groundAt(ledger, cellId)];
  if (!plot) return [cellLabel(ledger, cellId), status];
  const names =
    plot.burials.length > 0
      ? plot.burials.map(({ fullName }) => fullName)
      : plot.ownerIds.map((id) => deedTitle(ledger.stored('owner', id)));
  const joined = plot.cells.length > 1 && `${plot.cells.length} graves`;
  return [plot.label, dotted(status, joined, listInWords(names, 3))];
}
