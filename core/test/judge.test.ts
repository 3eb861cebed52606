import { describe, expect, it } from 'vitest';
import { plotAt } from '../src/grid/plots';
import { surveySection } from '../src/grid/survey';
import { cellIdAt, newId, newSectionId } from '../src/ids';
import { editsOf, propose, type Edit } from '../src/ops/draft';
import { splitIntoOps } from '../src/ops/split';
import { undoOf } from '../src/ops/undo';
import { generateCemetery } from '../src/sample/generate';
import { apply, cemeteryWithSection, emptyCemetery } from './support/cemetery';

const NOW = '2026-01-01T00:00:00.000Z';
const cell = (id, set): Edit => ({ entity: 'cell', id, set });
const section = (id, set): Edit => ({ entity: 'section', id, set });
const bury = (cellId, id = newId()): Edit => ({
  entity: 'burial',
  id,
  set: { fullName: 'Ann Dale', cellId },
});
const sell = (cellId, name, id = newId()): Edit[] => [
  { entity: 'owner', id, set: { name } },
  cell(cellId, { ownerId: id }),
];
const join = (...ids): Edit[] => {
  const groupId = newId();
  return ids.map((id) => cell(id, { groupId }));
};

/** Both phones save from the same state; `first` reaches the server first. */
function race(ledger, first: Edit[], second: Edit[]) {
  const late = propose(ledger, { title: 'Second', edits: second });
  apply(ledger, first);
  return apply(ledger, late);
}

describe('races between phones', () => {
  it('keeps one phone’s sale when another first touches the same cell', () => {
    const { ledger, at } = cemeteryWithSection();
    race(ledger, sell(at(1, 1), 'Abbot'), [cell(at(1, 1), { notes: 'Wet ground' })]);
    expect(plotAt(ledger, at(1, 1))).toMatchObject({ status: 'owned', notes: 'Wet ground' });
  });

  it('names both deeds when a plot is sold twice', () => {
    const { ledger, at } = cemeteryWithSection();
    const second = newId();
    const { notices } = race(ledger, sell(at(1, 1), 'Abbot'), sell(at(1, 1), 'Brandt', second));
    expect(ledger.cell(at(1, 1)).ownerId).toBe(second);
    expect(notices[0].message).toMatch(/North–1–1 went to Abbot and then to Brandt/);
  });

  it('keeps two burials in a single plot', () => {
    const { ledger, at } = cemeteryWithSection();
    race(ledger, [bury(at(1, 1))], [bury(at(1, 1))]);
    expect(plotAt(ledger, at(1, 1)).burials).toHaveLength(2);
  });

  it.each([
    ['mark', ({ at }) => cell(at(5, 1), { kind: 'tree' })],
    ['shrink', ({ sectionId }) => section(sectionId, { rows: 4 })],
    ['deletion', ({ sectionId }) => section(sectionId, { deletedAt: NOW })],
  ])('settles a %s against new records', (_, remove) => {
    for (const add of [(id) => [bury(id)], (id) => sell(id, 'Abbot')]) {
      const late = cemeteryWithSection();
      expect(() => race(late.ledger, add(late.at(5, 1)), [remove(late)])).toThrow(/North/);
      expect(plotAt(late.ledger, late.at(5, 1)).status).not.toBe('available');
    }
    const buried = cemeteryWithSection();
    const { notices } = race(buried.ledger, [remove(buried)], [bury(buried.at(5, 1))]);
    expect(buried.ledger.unplacedBurials()).toMatchObject([{ locationNote: 'North–5–1' }]);
    expect(notices).toMatchObject([{ kind: 'unplaced' }]);

    const sold = cemeteryWithSection();
    expect(() => race(sold.ledger, [remove(sold)], sell(sold.at(5, 1), 'Abbot'))).toThrow(
      /no longer a plot/,
    );
    expect(sold.ledger.allStored('owner')).toEqual([]);
  });

  it('rejects whichever of a sale and its deed’s deletion comes second', () => {
    for (const saleFirst of [true, false]) {
      const { ledger, at } = cemeteryWithSection();
      const id = newId();
      apply(ledger, sell(at(1, 1), 'Abbot', id));
      const sale = [cell(at(1, 2), { ownerId: id })];
      const deletion: Edit[] = [
        cell(at(1, 1), { ownerId: null }),
        { entity: 'owner', id, set: { deletedAt: NOW } },
      ];
      expect(() =>
        saleFirst ? race(ledger, sale, deletion) : race(ledger, deletion, sale),
      ).toThrow(saleFirst ? /now holds North–1–2/ : /has been deleted/);
    }
  });

  it('never frees a plot that has meanwhile passed to another deed', () => {
    const { ledger, at } = cemeteryWithSection();
    apply(ledger, sell(at(1, 1), 'Abbot'));
    expect(() =>
      race(ledger, sell(at(1, 1), 'Brandt'), [cell(at(1, 1), { ownerId: null })]),
    ).toThrow(/sold to Brandt/);
  });

  it('rejects the second of two overlapping joins', () => {
    const { ledger, at } = cemeteryWithSection();
    expect(() => race(ledger, join(at(1, 1), at(1, 2)), join(at(1, 2), at(1, 3)))).toThrow(
      /Already part/,
    );
    expect(plotAt(ledger, at(1, 2)).cells).toHaveLength(2);
  });

  it('shows a joined plot as sold when only its second cell was', () => {
    const { ledger, at, sectionId } = cemeteryWithSection();
    race(ledger, sell(at(1, 2), 'Abbot'), join(at(1, 1), at(1, 2)));
    expect(plotAt(ledger, at(1, 1)).status).toBe('owned');
    const { ground, counts } = surveySection(ledger, ledger.live('section', sectionId));
    expect(ground.slice(0, 3)).toEqual(['owned', 'owned', 'available']);
    expect(counts).toMatchObject({ owned: 1, available: 48 });
  });

  it('applies an edit to a deleted record', () => {
    const { ledger, at } = cemeteryWithSection();
    const id = newId();
    apply(ledger, [bury(at(1, 1), id)]);
    race(
      ledger,
      [{ entity: 'burial', id, set: { deletedAt: NOW } }],
      [{ entity: 'burial', id, set: { notes: 'Kept' } }],
    );
    expect(ledger.stored('burial', id)).toMatchObject({ deletedAt: NOW, notes: 'Kept' });
  });
});

describe('undo', () => {
  it('applies only while the values still stand', () => {
    const { ledger, at } = cemeteryWithSection();
    const sale = apply(ledger, sell(at(1, 1), 'Abbot'));
    const resale = apply(ledger, sell(at(1, 1), 'Brandt'));
    expect(() => apply(ledger, undoOf(sale))).toThrow(/changed since/);
    apply(ledger, undoOf(resale));
    apply(ledger, undoOf(sale));
    expect(plotAt(ledger, at(1, 1)).status).toBe('available');
    expect(ledger.allLive('owner')).toEqual([]);
  });
});

describe('tiers and roles', () => {
  it('holds Standard to one section of 200 cells that are plots', () => {
    const { ledger, at, sectionId } = cemeteryWithSection({ tier: 'standard', rows: 10, cols: 20 });
    expect(() =>
      apply(ledger, [section(newSectionId(), { name: 'East', rows: 1, cols: 1 })]),
    ).toThrow(/Standard/);
    expect(() => apply(ledger, [section(sectionId, { rows: 11 })])).toThrow(/Standard/);
    apply(
      ledger,
      Array.from({ length: 20 }, (_, index) => cell(at(3, index + 1), { kind: 'path' })),
    );
    apply(ledger, [section(sectionId, { rows: 11 })]);
    expect(() => apply(ledger, [cell(at(3, 1), { kind: 'plot' })])).toThrow(/Standard/);
  });

  it('allows edits and restores but no additions after a downgrade', () => {
    const { ledger, at } = cemeteryWithSection({ rows: 20, cols: 20 });
    const id = newId();
    apply(ledger, [bury(at(1, 1), id)]);
    apply(ledger, [{ entity: 'cemetery', id: ledger.cemeteryId, set: { tier: 'standard' } }]);
    expect(() => apply(ledger, [bury(at(1, 2))])).toThrow(/Standard/);
    expect(() => apply(ledger, sell(at(1, 2), 'Abbot'))).toThrow(/Standard/);
    apply(ledger, [{ entity: 'burial', id, set: { notes: 'Edited', deletedAt: NOW } }]);
    apply(ledger, [{ entity: 'burial', id, set: { deletedAt: null } }]);
    expect(ledger.live('burial', id).notes).toBe('Edited');
  });

  it('lets volunteers bury on Pro only, and never sell', () => {
    const { ledger, at, sectionId } = cemeteryWithSection();
    apply(ledger, [bury(at(1, 1))], 'volunteer');
    expect(() => apply(ledger, sell(at(1, 2), 'Abbot'), 'volunteer')).toThrow(/Only the keeper/);
    expect(() => apply(ledger, [section(sectionId, { rows: 6 })], 'volunteer')).toThrow(
      /Only the keeper/,
    );
    apply(ledger, [{ entity: 'cemetery', id: ledger.cemeteryId, set: { tier: 'solo' } }]);
    expect(() => apply(ledger, [bury(at(1, 2))], 'volunteer')).toThrow(/Volunteers can read/);
  });

  it('refuses ids that belong to another cemetery', () => {
    const ledger = emptyCemetery();
    expect(() => apply(ledger, [bury(cellIdAt(newSectionId(), 1, 1))])).toThrow(/never saved/);
    expect(() =>
      apply(ledger, [{ entity: 'cemetery', id: newId(), set: { name: 'Other' } }]),
    ).toThrow(/another cemetery/);
  });
});

describe('a large save', () => {
  it('applies and undoes part by part, as it does whole', () => {
    const source = generateCemetery(3, {
      sections: 3,
      rows: 30,
      cols: 40,
      burials: 2500,
      deeds: 1200,
    });
    const ledger = emptyCemetery();
    const save = propose(ledger, {
      title: 'Import',
      kind: 'import',
      edits: editsOf({ ...source.toRecordSet(), cemetery: [] }).reverse(),
    });
    const ops = splitIntoOps(save);
    expect(ops.length).toBeGreaterThan(4);
    for (const op of ops) expect(apply(ledger, op).notices).toEqual([]);
    for (const drawn of source.sections) {
      expect(surveySection(ledger, drawn).ground).toEqual(surveySection(source, drawn).ground);
    }
    for (const op of splitIntoOps(undoOf(save))) apply(ledger, op);
    expect([ledger.sections, ledger.allLive('burial'), ledger.allLive('owner')]).toEqual([
      [],
      [],
      [],
    ]);
  });
});
