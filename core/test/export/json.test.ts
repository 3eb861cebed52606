import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { recordsFileSchema } from '../../src/export/jsonFormat';
import { checkFileSize, loadDraft, readRecordsFile } from '../../src/export/jsonLoad';
import { writeExport } from '../../src/export/writeExport';
import { plotAt } from '../../src/grid/plots';
import { cellIdAt, newId } from '../../src/ids';
import { propose } from '../../src/ops/draft';
import { opSchema } from '../../src/ops/op';
import { splitIntoOps } from '../../src/ops/split';
import { makeRecord } from '../../src/records/blank';
import type { Ledger } from '../../src/records/ledger';
import { generateCemetery } from '../../src/sample/generate';
import { apply, cemeteryWithSection, emptyCemetery } from '../support/cemetery';
import { exported, loaded, memoryOutput, NOON, VERSION_1 } from './support';

const DELETED = '2026-01-01T00:00:00.000Z';

/** Loads as the server does: part by part, each one sent, validated and judged alone. */
function loadedInParts(bytes: Uint8Array) {
  const ledger = emptyCemetery('solo');
  const ops = splitIntoOps(propose(ledger, loadDraft(ledger, readRecordsFile(bytes))));
  for (const op of ops) {
    expect(apply(ledger, opSchema.parse(JSON.parse(JSON.stringify(op)))).notices).toEqual([]);
  }
  return { ledger, parts: ops.length };
}

/** Adds what years of use leave behind: odd text, deletions, transfers, photos and notices. */
function weather(ledger: Ledger, texts: string[]) {
  const text = (index: number) => texts[index % texts.length].replaceAll('\0', '');
  const [first] = ledger.sections;
  const gone = { ...first, id: `${newId().slice(0, 32)}0000`, deletedAt: DELETED };
  const goneCell = cellIdAt(gone.id, 1, 1);
  const former = makeRecord('owner', newId(), { name: `x${text(0)}`, deletedAt: DELETED });
  ledger.putAll({
    section: [gone],
    owner: [former],
    cell: [makeRecord('cell', goneCell, { reserved: true, notes: text(1) })],
    notice: [makeRecord('notice', newId(), { message: text(2), cellId: goneCell })],
    transfer: ledger.allLive('owner').map(({ id }) =>
      makeRecord('transfer', newId(), {
        fromOwnerId: former.id,
        toOwnerId: id,
        cellIds: ledger.cellsOfOwner(id).map((cell) => cell.id),
        recordedAt: DELETED,
      }),
    ),
  });
  ledger.allLive('burial').forEach((burial, index) => {
    const storageKey = index % 2 ? 'a'.repeat(64) : null;
    const photo = makeRecord('photo', newId(), { width: 4, height: 3, storageKey });
    const change = [
      { inscription: text(index), otherNames: text(index + 1) },
      { cellId: null, locationNote: text(index) },
      { cellId: goneCell, deletedAt: DELETED },
      { photoId: photo.id },
      { photoId: photo.id, photoPublic: true },
    ][index % 5];
    ledger.putAll({ burial: [{ ...burial, ...change }], photo: [photo] });
  });
}

test('export, load and export again gives the same file and the same records', async () => {
  const upTo = (max: number, min = 1) => fc.integer({ min, max });
  const shapes = fc.record({
    sections: upTo(3),
    rows: upTo(12),
    cols: upTo(12),
    burials: upTo(60, 0),
    deeds: upTo(20, 0),
  });
  const texts = fc.array(fc.string({ unit: 'binary', maxLength: 40 }), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(fc.nat(), shapes, texts, async (seed, shape, odd) => {
      const original = generateCemetery(seed, shape);
      weather(original, odd);
      const { bytes } = await exported('records', original);
      for (const copy of [loaded(bytes), loadedInParts(bytes).ledger]) {
        expect((await exported('records', copy)).bytes.toString()).toBe(bytes.toString());
        for (const entity of ['section', 'cell', 'owner', 'transfer', 'burial', 'photo'] as const) {
          const records = original.allStored(entity);
          expect(records.map(({ id }) => copy.stored(entity, id))).toEqual(records);
        }
      }
    }),
    { seed: 5, numRuns: 40 },
  );
});

test('a cemetery too large for one op loads part by part, with progress on the way out', async () => {
  const original = generateCemetery(2, {
    sections: 4,
    rows: 25,
    cols: 40,
    burials: 2_500,
    deeds: 900,
  });
  weather(original, ['Ünï\u2028code']);
  const { bytes, shares } = await exported('records', original);
  const { ledger, parts } = loadedInParts(bytes);
  expect(parts).toBeGreaterThan(5);
  expect((await exported('records', ledger)).bytes.equals(bytes)).toBe(true);
  expect(shares.length).toBeGreaterThan(5);
  expect(shares.at(-1)).toBe(1);
});

test('a file of version 1 opens whole', async () => {
  const ledger = loaded();
  expect(ledger.cemetery).toMatchObject({
    name: 'St. Brigid’s (made up)',
    currency: 'EUR',
    tier: 'solo',
  });
  expect(plotAt(ledger, cellIdAt(ledger.sections[0].id, 1, 2))).toMatchObject({
    label: 'North–A–1',
    status: 'occupied',
    burials: [{ fullName: 'Amos Whitlock' }, { birth: { year: 1846, about: true } }],
  });
  const { exportedAt, version, ...stored } = JSON.parse(VERSION_1.toString());
  expect(JSON.parse((await exported('records', ledger)).bytes.toString())).toMatchObject(stored);
});

test('the published schema is the one that files are checked against', async () => {
  const schema = `${JSON.stringify(z.toJSONSchema(recordsFileSchema), null, 2)}\n`;
  await expect(schema).toMatchFileSnapshot('../../../docs/export.schema.json');
});

function edited(change: (file: ReturnType<typeof JSON.parse>) => unknown) {
  const file = JSON.parse(VERSION_1.toString());
  change(file);
  return Buffer.from(JSON.stringify(file));
}

test.each([
  ['empty', Buffer.from(''), /not a JSON export/],
  ['a spreadsheet', Buffer.from('Name,Died\nAmos,1912'), /not a JSON export/],
  ['other JSON', Buffer.from('null'), /not a JSON export/],
  ['cut short', VERSION_1.subarray(0, 2_000), /damaged: it was cut short/],
  ['saved as Latin-1', Buffer.from(VERSION_1.toString(), 'latin1'), /changed by another program/],
  ['newer', edited((file) => Object.assign(file, { version: 2, trees: [] })), /newer version/],
  ['without a list', edited((file) => delete file.burials), /damaged: burials can’t be read/],
  [
    'with a false date',
    edited((file) => (file.burials[1].death.day = 31)),
    /burial 2, death .*November 1920 has no day 31/,
  ],
  ['with an unknown field', edited((file) => (file.deeds[0].age = 3)), /deed 1 .*age/],
  [
    'with a repeat',
    edited((file) => file.burials.push(file.burials[0])),
    /burial 5 is there twice/,
  ],
  ['without a deed', edited((file) => file.deeds.pop()), /cell 1 names a deed that is not/],
  ['without a section', edited((file) => file.sections.shift()), /names a section that is not/],
])('a file that is %s is refused with the cause', (_, bytes, cause) => {
  expect(() => readRecordsFile(bytes)).toThrow(cause);
});

test('a file past the size limit is refused before it is read', () => {
  expect(() => checkFileSize(201 * 1024 * 1024)).toThrow(/200 MB/);
});

test('a byte order mark and Windows line ends change nothing', () => {
  const resaved = Buffer.from(`\uFEFF${VERSION_1.toString().replaceAll('\n', '\r\n')}`);
  expect(readRecordsFile(resaved)).toEqual(readRecordsFile(VERSION_1));
});

test('only an empty cemetery on Solo or above takes a file', () => {
  const file = readRecordsFile(VERSION_1);
  expect(() => loadDraft(cemeteryWithSection().ledger, file)).toThrow(/only into an empty/);
  const standard = emptyCemetery('standard');
  expect(() => apply(standard, loadDraft(standard, file))).toThrow(/Solo plan/);
});

test('a cemetery emptied by deleting takes its own export back as it was', async () => {
  const { ledger, sectionId, at } = cemeteryWithSection();
  const { bytes } = await exported('records', ledger);
  apply(ledger, [{ entity: 'cell', id: at(1, 1), set: { kind: 'tree' } }]);
  apply(ledger, [{ entity: 'section', id: sectionId, set: { deletedAt: DELETED } }]);
  apply(ledger, loadDraft(ledger, readRecordsFile(bytes)));
  expect((await exported('records', ledger)).bytes.toString()).toBe(bytes.toString());
});

test('changes that arrive during an export are not half in it', async () => {
  const ledger = loaded();
  const before = await exported('spreadsheets', ledger);
  const output = memoryOutput(() => {
    for (const { id } of ledger.allStored('owner')) ledger.put('owner', id, undefined);
  });
  await writeExport('spreadsheets', ledger, output, async () => null, NOON);
  expect(output.files.get(before.name)?.length).toBe(before.bytes.length);
});
