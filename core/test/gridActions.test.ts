import { describe, expect, test } from 'vitest';
import {
  editPlot,
  joinPlots,
  joinWarning,
  markGround,
  reservePlots,
  unjoinPlot,
} from '../src/actions/plots';
import {
  addSection,
  deletionWarning,
  editSection,
  renumberingWarning,
} from '../src/actions/sections';
import { plotAt } from '../src/grid/plots';
import { describeSquare, plotSummary, remainsSummary } from '../src/grid/plotWords';
import { roomiestBlock, toggleBlock } from '../src/grid/squares';
import { newId, newSectionId } from '../src/ids';
import { apply, cemeteryWithSection } from './support/cemetery';

function north() {
  const { ledger, at, sectionId } = cemeteryWithSection();
  return {
    ledger,
    at,
    section: () => ledger.live('section', sectionId)!,
    plot: (row: number, col: number) => plotAt(ledger, at(row, col))!,
    bury: (cellId: string, remains: 'casket' | 'cremains' | null = null) =>
      apply(ledger, [
        { entity: 'burial', id: newId(), set: { fullName: 'Ida Dale', cellId, remains } },
      ]),
    sell(cellId: string, name: string) {
      const ownerId = newId();
      apply(ledger, [
        { entity: 'owner', id: ownerId, set: { name, deedNumber: '41' } },
        { entity: 'cell', id: cellId, set: { ownerId } },
      ]);
    },
  };
}

describe('joining', () => {
  test('two make a double, more a family plot, and the burials present always fit', () => {
    const { ledger, at, plot, bury } = north();
    apply(ledger, joinPlots(ledger, [at(1, 3), at(1, 2)]));
    expect(plotSummary(plot(1, 3))).toBe('Double plot, graves 2 and 3 · room for 2');
    apply(ledger, joinPlots(ledger, [at(2, 1), at(3, 1), at(3, 2)]));
    expect(plotSummary(plot(3, 2))).toBe('Family plot, graves 2–1, 3–1 and 3–2 · no limit');

    bury(at(5, 1), 'casket');
    bury(at(5, 2), 'cremains');
    bury(at(5, 2));
    apply(ledger, joinPlots(ledger, [at(5, 1), at(5, 2)]));
    expect(plot(5, 1).capacity).toBe('family');
    expect(remainsSummary(plot(5, 1))).toBe('1 casket + 1 urn + 1 other');
    expect(() => apply(ledger, unjoinPlot(ledger, plot(5, 1)))).toThrow(/choose Move/);
    expect(() => apply(ledger, editPlot(plot(5, 1), { capacity: 'double' }))).toThrow(/don’t fit/);
  });

  test('a deed spreads over the join, with a warning, and stays after an unjoin', () => {
    const { ledger, at, plot, sell } = north();
    const pair = [at(1, 1), at(1, 2)];
    expect(joinWarning(ledger, pair)).toBeNull();
    sell(at(1, 2), 'Edwin Dale');
    expect(joinWarning(ledger, pair)).toBe(
      'The deed of Edwin Dale (deed 41) will also cover North–1–1.',
    );
    expect(() => apply(ledger, joinPlots(ledger, pair), 'volunteer')).toThrow(/Only the keeper/);
    apply(ledger, joinPlots(ledger, pair));
    apply(ledger, unjoinPlot(ledger, plot(1, 1)));
    expect([plot(1, 1), plot(1, 2)]).toMatchObject([
      { status: 'owned', capacity: 'single' },
      { status: 'owned', capacity: 'single' },
    ]);
  });

  test('urn graves are urn graves again after an unjoin', () => {
    const { ledger, at, plot } = north();
    for (const col of [1, 2]) apply(ledger, editPlot(plot(1, col), { capacity: 'cremation' }));
    apply(ledger, joinPlots(ledger, [at(1, 1), at(1, 2)]));
    apply(ledger, unjoinPlot(ledger, plot(1, 1)));
    expect([plot(1, 1).capacity, plot(1, 2).capacity]).toEqual(['cremation', 'cremation']);
  });

  test('plots under different deeds are refused, naming both', () => {
    const { ledger, at, sell } = north();
    sell(at(1, 1), 'Edwin Dale');
    sell(at(1, 2), 'Ruth Kerr');
    expect(() => apply(ledger, joinPlots(ledger, [at(1, 1), at(1, 2)]))).toThrow(
      /Edwin Dale.*Ruth Kerr/,
    );
  });

  test('notes are combined, and editing them leaves no stale copy', () => {
    const { ledger, at, plot } = north();
    apply(ledger, editPlot(plot(1, 1), { notes: 'Sunken', reference: '17' }));
    apply(ledger, editPlot(plot(1, 2), { notes: 'Iron fence', reference: '18' }));
    apply(ledger, joinPlots(ledger, [at(1, 1), at(1, 2)]));
    expect(plot(1, 1).notes).toBe('Sunken\nIron fence');
    apply(ledger, editPlot(plot(1, 1), { notes: 'Levelled' }));
    expect(plot(1, 1)).toMatchObject({ notes: 'Levelled', reference: '17, 18' });
  });
});

test('a reservation covers the whole plot and keeps it from being marked', () => {
  const { ledger, at } = north();
  apply(ledger, reservePlots(ledger, [at(1, 1)], true));
  expect(() => apply(ledger, markGround(ledger, [at(1, 1)], 'tree'))).toThrow(
    /records in North–1–1/,
  );
  apply(ledger, joinPlots(ledger, [at(1, 1), at(1, 2)]));
  expect(describeSquare(ledger, at(1, 2))).toEqual(['North–1–1', 'Reserved · 2 graves']);
  apply(ledger, reservePlots(ledger, [at(1, 2)], false));
  expect(describeSquare(ledger, at(1, 1))[1]).toBe('Available · 2 graves');
});

describe('sections', () => {
  test('are added last and can be moved', () => {
    const { ledger, section } = north();
    const { id, sortOrder, deletedAt, ...fields } = section();
    for (const name of ['East', 'West'])
      apply(ledger, addSection(ledger, newSectionId(), { ...fields, name }));
    apply(ledger, editSection(ledger, ledger.sections[2]!, {}, 0));
    apply(ledger, editSection(ledger, section(), { name: 'Old' }, 2));
    expect(ledger.sections.map(({ name }) => name)).toEqual(['West', 'East', 'Old']);
  });

  test('warn of new numbering only once they hold records', () => {
    const { ledger, at, section, sell } = north();
    const lettered = { ...section(), rowStyle: 'letters' as const, firstPlot: 101 };
    expect(renumberingWarning(ledger, section(), lettered)).toBeNull();
    sell(at(2, 3), 'Edwin Dale');
    expect(renumberingWarning(ledger, section(), lettered)).toMatch(
      /^North–2–3 will become North–B–103/,
    );
    expect(renumberingWarning(ledger, section(), { ...section(), corner: 'top-right' })).toMatch(
      /mirrored/,
    );
    expect(renumberingWarning(ledger, section(), { ...section(), name: 'Old' })).toBeNull();
    expect(deletionWarning(ledger, section())).toContain('Edwin Dale (deed 41)');
  });
});

test('a block takes whole plots, in a mirrored section too, and gives them back', () => {
  const { ledger, at, section } = north();
  apply(ledger, joinPlots(ledger, [at(1, 2), at(1, 3)]));
  const mirrored = { ...section(), corner: 'bottom-right' as const };
  const block = { left: 8, right: 9, top: 4, bottom: 4 };
  const selection = toggleBlock(ledger, mirrored, new Set(), block);
  expect([...selection].sort()).toEqual([at(1, 1), at(1, 2), at(1, 3)]);
  expect(toggleBlock(ledger, mirrored, selection, block).size).toBe(0);
});

test('an L-shaped plot is named along its longest row', () => {
  const squares = [
    { x: 2, y: 0 },
    { x: 2, y: 1 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
  ];
  expect(roomiestBlock(squares)).toEqual({ left: 0, right: 2, top: 1, bottom: 1 });
});
