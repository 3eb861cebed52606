import { expect, test } from 'vitest';
import { withUnsaved, wordChange } from '../src/history/changeWords';
import { savesOf } from '../src/history/saves';
import { cellIdAt, newId, newSectionId } from '../src/ids';
import { editsOf, propose } from '../src/ops/draft';
import { Ledger } from '../src/records/ledger';
import { generateCemetery, SAMPLE_SHAPE } from '../src/sample/generate';
import { cemeteryWithSection } from './support/cemetery';

test('a rejected save reads whole, though its section and deed were never saved', () => {
  const { ledger } = cemeteryWithSection();
  const [sectionId, ownerId] = [newSectionId(), newId()];
  const cellId = cellIdAt(sectionId, 2, 3);
  const { changes } = propose(ledger, {
    title: 'Test',
    edits: [
      { entity: 'section', id: sectionId, set: { name: 'East', rows: 4, cols: 4 } },
      { entity: 'owner', id: ownerId, set: { name: 'Ann Lee', priceCents: 120050 } },
      { entity: 'cell', id: cellId, set: { ownerId } },
      { entity: 'burial', id: newId(), set: { fullName: 'Ida', cellId, death: { year: 1912 } } },
    ],
  });
  const names = withUnsaved(ledger, changes);
  const [, deed, plot, burial] = changes.map((change) => wordChange(names, change));
  expect(deed.lines).toContainEqual({ label: 'Price paid', before: null, after: '$1,200.50' });
  expect(plot).toEqual({
    record: 'Plot East–2–3',
    lines: [{ label: 'Owner', before: '(blank)', after: 'Ann Lee' }],
  });
  expect(burial.record).toBe('New burial: Ida');
  expect(burial.lines.map(({ after }) => after)).toEqual(['Ida', 'East–2–3', '1912']);
  expect(ledger.stored('section', sectionId)).toBeUndefined();
});

test('no record of a whole cemetery shows an id or a programmer’s value', () => {
  const ledger = generateCemetery(7, SAMPLE_SHAPE);
  const edits = editsOf(ledger.toRecordSet());
  const { changes } = propose(new Ledger(ledger.cemeteryId), { title: 'Test', edits });
  const words = changes
    .map((change) => wordChange(ledger, change))
    .flatMap(({ record, lines }) => [record, ...lines.map(({ after }) => after)]);
  expect(words.length).toBeGreaterThan(changes.length);
  expect(words.join('\n')).not.toMatch(/\b(null|undefined|true|false|object)\b|[0-9a-f]{8}-/);
});

test('entries are gathered by save and by record, in their order', () => {
  const entry = (saveId, recordId, field, old, value) =>
    ({ saveId, entity: 'burial', recordId, field, old, new: value }) as never;
  const saves = savesOf([
    entry('second', 'a', 'notes', 'x', 'y'),
    entry('second', 'a', 'officiant', '', 'Rev. Oake'),
    entry('second', 'b', 'notes', '', 'z'),
    entry('first', 'a', null, null, { fullName: 'Ida' }),
  ]);
  expect(saves.map(({ changes }) => changes)).toMatchObject([
    [
      { id: 'a', old: { notes: 'x', officiant: '' }, new: { notes: 'y', officiant: 'Rev. Oake' } },
      { id: 'b' },
    ],
    [{ id: 'a', old: null, new: { fullName: 'Ida' } }],
  ]);
});
