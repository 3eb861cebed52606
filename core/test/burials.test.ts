import { describe, expect, test } from 'vitest';
import { addBurial, deleteBurial, placeBurials, restoreBurial } from '../src/actions/burials';
import {
  burialEntryOf,
  burialEntrySchema,
  burialFieldsOf,
  type BurialEntry,
} from '../src/actions/burialsForm';
import { graveToOffer, nextGrave } from '../src/actions/burialsGraves';
import { shortfallOf } from '../src/actions/burialsRoom';
import { likelyTwin } from '../src/actions/burialsTwins';
import { deletedItems, restoreSection } from '../src/actions/deleted';
import { photoEdits } from '../src/actions/photos';
import { dateEntryOf, withText } from '../src/dates/dateEntry';
import { plotAt } from '../src/grid/plots';
import { newId, newSectionId } from '../src/ids';
import { undoOf } from '../src/ops/undo';
import { BLANK, makeRecord } from '../src/records/blank';
import { generateCemetery, SAMPLE_SHAPE } from '../src/sample/generate';
import { unplacedGroups } from '../src/search/unplaced';
import { apply, cemeteryWithSection, emptyCemetery } from './support/cemetery';
import { bury, setCells } from './support/records';

const ORDER = 'day-first';
const typed = (text: string) => withText(dateEntryOf(null), text, ORDER);
const entry = (values: Partial<BurialEntry>) => ({
  ...burialEntryOf(emptyCemetery(), makeRecord('burial', newId())),
  ...values,
});

describe('the form', () => {
  const faults = (values: Partial<BurialEntry>) =>
    burialEntrySchema(ORDER)
      .safeParse(entry(values))
      .error?.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);

  test('needs only a name, and gives every fault at once', () => {
    expect(faults({ fullName: 'Unknown' })).toBeUndefined();
    expect(
      faults({
        fullName: ' ',
        birth: typed('1900'),
        death: typed('1899'),
        burialDate: typed('30 Feb 1901'),
      }),
    ).toEqual([
      'fullName: Enter a name.',
      'death: The death can’t come before the birth.',
      'burialDate: February 1901 has no day 30.',
    ]);
  });

  test('works out the surname unless it was corrected', () => {
    const surname = (values: Partial<BurialEntry>) => burialFieldsOf(entry(values), ORDER).surname;
    expect(surname({ fullName: 'Roy Dodson Jr' })).toBe('Dodson');
    expect(surname({ fullName: 'Wong Mei', surname: 'Wong' })).toBe('Wong');
  });

  test('opens any stored burial unchanged', () => {
    const ledger = generateCemetery(4, SAMPLE_SHAPE);
    for (const burial of ledger.allLive('burial'))
      expect(burial).toMatchObject(burialFieldsOf(burialEntryOf(ledger, burial), ORDER));
  });
});

test('capacities offered are those that the burials fit', () => {
  const { ledger, at } = cemeteryWithSection();
  const offer = (cellId: string, remains: 'casket' | 'cremains', id = newId()) =>
    shortfallOf(plotAt(ledger, cellId)!, [{ id, remains }]);
  const urn = bury(ledger, 'Amos Lind', { cellId: at(1, 1), remains: 'cremains' });
  setCells(ledger, [at(1, 2)], { capacity: 'cremation' });
  expect(offer(at(1, 1), 'casket', urn.id)).toBeNull();
  expect(offer(at(1, 1), 'casket')).toMatchObject({
    reason: 'full',
    capacities: ['double', 'family'],
  });
  expect(offer(at(1, 1), 'cremains')?.capacities).toContain('cremation');
  expect(offer(at(1, 2), 'casket')).toMatchObject({
    reason: 'casket',
    capacities: ['single', 'double', 'family'],
  });
});

test('the next grave skips paths, visits a joined plot’s empty graves and turns at the row’s end', () => {
  const { ledger, at } = cemeteryWithSection({ rows: 2, cols: 5 });
  setCells(ledger, [at(1, 2)], { kind: 'path' });
  setCells(ledger, [at(1, 3), at(1, 4)], { groupId: newId() });
  expect([at(1, 1), at(1, 3), at(1, 5), at(2, 5)].map((id) => nextGrave(ledger, id))).toEqual([
    at(1, 3),
    at(1, 4),
    at(2, 1),
    null,
  ]);
  bury(ledger, 'Clara Lind', { cellId: at(1, 4) });
  expect(nextGrave(ledger, at(1, 3))).toBe(at(1, 5));
  expect(graveToOffer(ledger, at(1, 4))).toBe(at(1, 3));
});

test.each([
  ['ida may fenwick', null, true],
  ['Fenwick, Ida', 1931, true],
  ['Ida M. Fenwick', 1931, true],
  ['Ida Fenwick', null, false],
  ['Ida May Fenwick', 1890, false],
  ['Tom Fenwick', 1931, false],
  ['Fenwick', 1931, false],
  ['Unknown', 1931, false],
])('%s, died %s, is a likely double entry: %s', (fullName, year, expected) => {
  const { ledger, at } = cemeteryWithSection();
  bury(ledger, 'Ida May Fenwick', { cellId: at(1, 1), death: { year: 1931, month: 3 } });
  bury(ledger, 'Unknown', { death: { year: 1931 } });
  const entered = { ...BLANK.burial, fullName, death: year ? { year } : null };
  expect(likelyTwin(ledger, entered) !== undefined).toBe(expected);
});

test('unplaced burials are grouped by note and placed together', () => {
  const { ledger, at } = cemeteryWithSection();
  for (const [name, locationNote] of [
    ['A Moss', ''],
    ['B Moss', 'Lot 10'],
    ['C Kerr', 'lot 9'],
    ['D Kerr', 'Lot 9.'],
  ])
    bury(ledger, name!, { locationNote });
  const groups = unplacedGroups(ledger, '');
  expect(
    groups.map(({ note, burials }) => [note.toLowerCase().slice(0, 5), burials.length]),
  ).toEqual([
    ['lot 9', 2],
    ['lot 1', 1],
    ['', 1],
  ]);
  apply(ledger, placeBurials(ledger, groups[0]!.burials, at(2, 2)));
  expect(ledger.burialsInCell(at(2, 2))).toHaveLength(2);
  expect(unplacedGroups(ledger, 'kerr')).toEqual([]);
});

describe('restoring', () => {
  test('an undone burial brings its photo back', () => {
    const { ledger } = cemeteryWithSection();
    const [id, photo] = [newId(), { id: newId(), width: 4, height: 3 }];
    const fields = burialFieldsOf(entry({ fullName: 'Ida Fenwick', photo }), ORDER);
    apply(ledger, undoOf(apply(ledger, addBurial(ledger, id, fields, photoEdits(ledger, photo)))));
    apply(ledger, restoreBurial(ledger, ledger.stored('burial', id)!));
    expect(ledger.live('photo', photo.id)).toBeDefined();
    expect(deletedItems(ledger)).toEqual([]);
  });

  test('a burial whose grave has become a tree leaves it unplaced', () => {
    const { ledger, at } = cemeteryWithSection();
    const burial = bury(ledger, 'Ida Fenwick', { cellId: at(1, 1) });
    apply(ledger, deleteBurial(burial));
    setCells(ledger, [at(1, 1)], { kind: 'tree' });
    apply(ledger, restoreBurial(ledger, burial));
    expect(ledger.unplacedBurials()).toMatchObject([{ locationNote: 'North–1–1' }]);
  });

  test('a section works on Standard, even when its name was taken', () => {
    const { ledger, sectionId } = cemeteryWithSection({ tier: 'standard' });
    apply(ledger, [
      { entity: 'section', id: sectionId, set: { deletedAt: new Date().toISOString() } },
    ]);
    apply(ledger, [
      {
        entity: 'section',
        id: newSectionId(),
        set: { name: 'north', rows: 1, cols: 1, sortOrder: 1 },
      },
    ]);
    apply(ledger, restoreSection(ledger, ledger.stored('section', sectionId)!));
    expect(ledger.sections.map(({ name }) => name)).toEqual(['North (2)', 'north']);
  });
});
