import fc from 'fast-check';
import { expect, test } from 'vitest';
import { joinPlots, markGround, reservePlots, unjoinPlot } from '../src/actions/plots';
import { editSection } from '../src/actions/sections';
import { cellsOfPlot, isPlotCell, plotAt, plotsAt } from '../src/grid/plots';
import { groundAt } from '../src/grid/plotWords';
import { squareIndex, surveySection } from '../src/grid/survey';
import { cellIdAt, newId } from '../src/ids';
import type { Draft, Edit } from '../src/ops/draft';
import { undoOf } from '../src/ops/undo';
import type { Ledger } from '../src/records/ledger';
import { CELL_KINDS, CORNERS } from '../src/records/schemas';
import { capacityFor, fitsCapacity } from '../src/rules/capacity';
import { RefusalError } from '../src/rules/refusal';
import { apply, cemeteryWithSection } from './support/cemetery';

const SIDE = 4;
const KINDS = ['join', 'unjoin', 'mark', 'resize', 'reserve', 'sell', 'bury'] as const;
const side = fc.integer({ min: 1, max: SIDE });
const anyStep = fc.record({
  kind: fc.constantFrom(...KINDS),
  row: side,
  col: side,
  shape: fc.subarray(
    [
      [0, 1],
      [1, 0],
      [1, 1],
      [0, 2],
    ],
    { minLength: 1 },
  ),
  ground: fc.constantFrom(...CELL_KINDS),
  corner: fc.constantFrom(...CORNERS),
  flag: fc.boolean(),
  undo: fc.boolean(),
});
type Step = typeof anyStep extends fc.Arbitrary<infer T> ? T : never;

function draftOf(
  ledger: Ledger,
  { kind, row, col, shape, ground, corner, flag }: Step,
): Draft | Edit[] {
  const section = ledger.sections[0]!;
  const cellId = cellIdAt(section.id, row, col);
  const block = [
    cellId,
    ...shape.map(([down, across]) => cellIdAt(section.id, row + down!, col + across!)),
  ];
  const plot = plotAt(ledger, cellId);
  const id = newId();
  if (kind === 'join') return joinPlots(ledger, block);
  if (kind === 'mark') return markGround(ledger, flag ? block : [cellId], ground);
  if (kind === 'resize')
    return editSection(ledger, section, { rows: row + 1, cols: col + 1, corner });
  if (kind === 'reserve') return reservePlots(ledger, block, flag);
  if (!plot) return [];
  if (kind === 'unjoin') return plot.cells.length > 1 ? unjoinPlot(ledger, plot) : [];
  if (kind === 'sell') {
    if (plot.ownerIds.length > 0) return [];
    const sales = plot.cells.map((cell): Edit => ({
      entity: 'cell',
      id: cell.id,
      set: { ownerId: id },
    }));
    return [{ entity: 'owner', id, set: { name: 'Edwin Dale' } }, ...sales];
  }
  const remains = flag ? 'casket' : 'cremains';
  const capacity = capacityFor([...plot.burials, { remains }], plot.capacity);
  return [
    { entity: 'burial', id, set: { fullName: 'Ida Dale', cellId, remains } },
    { entity: 'cell', id: plot.id, set: { capacity } },
  ];
}

function allCellIds(ledger: Ledger, rows = SIDE + 2, cols = SIDE + 2) {
  return Array.from({ length: rows * cols }, (_, index) =>
    cellIdAt(ledger.sections[0]!.id, Math.floor(index / cols) + 1, (index % cols) + 1),
  );
}

function stateOf(ledger: Ledger) {
  return {
    sections: ledger.sections,
    cells: allCellIds(ledger).map((id) => ledger.cell(id)),
    burials: ledger.allLive('burial'),
    owners: ledger.allLive('owner'),
  };
}

function expectNothingLost(ledger: Ledger, before: ReturnType<typeof stateOf>) {
  for (const burial of before.burials) expect(ledger.live('burial', burial.id)).toEqual(burial);
  for (const owner of before.owners) expect(ledger.live('owner', owner.id)).toEqual(owner);
  for (const { id, ownerId } of before.cells.filter((cell) => cell.ownerId)) {
    expect(plotAt(ledger, id)?.ownerIds).toEqual([ownerId]);
  }
}

function expectWholeMap(ledger: Ledger) {
  const section = ledger.sections[0]!;
  const cellIds = allCellIds(ledger, section.rows, section.cols);
  const plots = plotsAt(ledger, cellIds);
  expect(plots.flatMap(({ cells }) => cells.map(({ id }) => id)).sort()).toEqual(
    cellIds.filter((id) => isPlotCell(ledger, id)),
  );
  expect(plots.flatMap(({ burials }) => burials)).toHaveLength(ledger.allLive('burial').length);
  expect(plots.filter(({ capacity, burials }) => !fitsCapacity(capacity, burials))).toEqual([]);

  // The map's quick survey tells the same story as the plot sheet.
  const survey = surveySection(ledger, section);
  expect(survey.ground).toEqual(cellIds.map((id) => groundAt(ledger, id)));
  for (const { id, row, col } of plots) {
    const start = squareIndex(section, row, col);
    expect(survey.plotStart.filter((index) => index === start)).toHaveLength(
      cellsOfPlot(ledger, id).length,
    );
  }
}

test('no run of changes to the grid loses a record, and each can be undone', () => {
  const applied = new Set<string>();
  fc.assert(
    fc.property(fc.array(anyStep, { minLength: 20, maxLength: 50 }), (steps) => {
      const { ledger } = cemeteryWithSection({ rows: SIDE, cols: SIDE });
      for (const step of steps) {
        const before = stateOf(ledger);
        let saved;
        try {
          saved = apply(ledger, draftOf(ledger, step));
        } catch (error) {
          if (!(error instanceof RefusalError)) throw error;
          expect(stateOf(ledger)).toEqual(before);
          continue;
        }
        if (saved.changes.length === 0) continue;
        applied.add(step.kind);
        expectNothingLost(ledger, before);
        expectWholeMap(ledger);
        if (!step.undo) continue;
        apply(ledger, undoOf(saved));
        expect(stateOf(ledger)).toEqual(before);
      }
    }),
    { seed: 1912, numRuns: 80 },
  );
  expect([...applied].sort()).toEqual([...KINDS].sort());
}, 60_000);
