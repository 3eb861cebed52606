import { listCells } from '../grid/labels';
import { plotsAt, type Plot } from '../grid/plots';
import { newId } from '../ids';
import type { Draft, Edit } from '../ops/draft';
import type { Ledger } from '../records/ledger';
import { deedTitle } from '../records/names';
import type { CellKind, FieldsOf } from '../records/types';
import { capacityFor } from '../rules/capacity';

export type PlotFields = Pick<Plot, 'capacity' | 'reference' | 'notes'>;

function editCell(id: string, set: Partial<FieldsOf<'cell'>>): Edit {
  return { entity: 'cell', id, set };
}

/** A joined plot shows the notes of all its cells, so the edited text replaces them all. */
export function editPlot(plot: Plot, changed: Partial<PlotFields>): Draft {
  const cleared = {
    ...('notes' in changed && { notes: '' }),
    ...('reference' in changed && { reference: '' }),
  };
  return {
    title: `Edit plot ${plot.label}`,
    edits: plot.cells.map(({ id }) => editCell(id, id === plot.id ? changed : cleared)),
  };
}

export function reservePlots(ledger: Ledger, cellIds: readonly string[], reserved: boolean): Draft {
  const plots = plotsAt(ledger, cellIds);
  const labels = listCells(
    ledger,
    plots.map(({ id }) => id),
  );
  return {
    title: `${reserved ? 'Reserve' : 'Release'} ${labels}`,
    edits: plots.flatMap(({ cells }) => cells.map(({ id }) => editCell(id, { reserved }))),
  };
}

export function markGround(ledger: Ledger, cellIds: readonly string[], kind: CellKind): Draft {
  return {
    title: `Mark ${listCells(ledger, cellIds)} as ${kind}`,
    edits: cellIds.map((id) => editCell(id, { kind })),
  };
}

/** Burials and notes stay in their own graves; a deed or a reservation spreads over them all. */
export function joinPlots(ledger: Ledger, cellIds: readonly string[]): Draft {
  const cells = [...cellIds].sort().map((id) => ledger.cell(id));
  const groupId = newId();
  const deed = cells.find((cell) => cell.ownerId)?.ownerId;
  const reserved = cells.some((cell) => cell.reserved);
  const capacity = capacityFor(
    cells.flatMap(({ id }) => ledger.burialsInCell(id)),
    cells.length === 2 ? 'double' : 'family',
  );
  return {
    title: `Join ${listCells(ledger, cellIds)}`,
    edits: cells.map(({ id, ownerId }, index) =>
      editCell(id, {
        groupId,
        reserved,
        ownerId: ownerId ?? deed ?? null,
        ...(index === 0 && { capacity }),
      }),
    ),
  };
}

/** What to tell the keeper before a join brings unsold ground under a deed, or null. */
export function joinWarning(ledger: Ledger, cellIds: readonly string[]): string | null {
  const unsold = cellIds.filter((id) => !ledger.cell(id).ownerId);
  const [deed] = cellIds.flatMap((id) => ledger.cell(id).ownerId ?? []);
  if (!deed || unsold.length === 0) return null;
  return `The deed of ${deedTitle(ledger.stored('owner', deed))} will also cover ${listCells(ledger, unsold)}.`;
}

/** Each grave keeps the deed and the reservation, and gets room for the burials that lie in it. */
export function unjoinPlot(ledger: Ledger, plot: Plot): Draft {
  // Joining overwrote the first grave's own capacity. Urn graves are joined to their like.
  const forUrns =
    plot.capacity === 'cremation' ||
    plot.cells.slice(1).every(({ capacity }) => capacity === 'cremation');
  const first = forUrns ? 'cremation' : 'single';
  return {
    title: `Unjoin ${plot.label}`,
    edits: plot.cells.map(({ id, ownerId, capacity }) =>
      editCell(id, {
        groupId: null,
        reserved: plot.reserved,
        ownerId: ownerId ?? plot.ownerIds[0] ?? null,
        capacity: capacityFor(ledger.burialsInCell(id), id === plot.id ? first : capacity),
      }),
    ),
  };
}
