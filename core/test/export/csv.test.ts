import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { burialsCsv } from '../../src/export/burialsCsv';
import { csvFile, unguardFormula } from '../../src/export/csv';
import { fileName } from '../../src/export/fileNames';
import { writePhotoZips } from '../../src/export/photosZip';
import { newId } from '../../src/ids';
import { generateCemetery } from '../../src/sample/generate';
import { apply } from '../support/cemetery';
import { exported, loaded, memoryOutput, NOON, rowsOf } from './support';

test('burials.csv has each live burial, in walking order, with a year beside each date', async () => {
  const { name, bytes } = await exported('burials', loaded());
  expect(name).toBe('St-Brigids-made-up-burials-2026-05-30.csv');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(rowsOf(bytes)).toMatchObject([
    {
      Name: 'Amos Whitlock',
      Died: '1912-03-04',
      'Death year': '1912',
      Inscription: 'At rest\n"Well done"',
    },
    {
      Born: 'about 1846',
      'Birth year': '1846',
      Died: '1920-11',
      Row: 'A',
      Plot: '2',
      'Plot label': 'North–A–1',
    },
    { Name: 'Unknown', Section: '', 'Location note': 'By the yew' },
  ]);
});

test('any text comes back from its cell, and none starts a formula', () => {
  const unit = fc.constantFrom(...`=+-@＝'",; \t\r\nAé1`);
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const [{ b }] = rowsOf(csvFile(['a', 'b'], [[1, text]]));
      expect(b).not.toMatch(/^\s*[=+\-@＝]/);
      expect(unguardFormula(b)).toBe(text);
    }),
    { seed: 5, numRuns: 2_000 },
  );
});

test('the ZIP has every plot, deed, transfer and section', async () => {
  const files = unzipSync((await exported('spreadsheets', loaded())).bytes);
  expect(rowsOf(files['burials.csv'])).toHaveLength(3);
  const plots = rowsOf(files['plots.csv']);
  expect(plots.map((plot) => `${plot['Plot label']} ${plot.Status}`)).toEqual([
    'North–A–1 Occupied',
    'North–A–3 Tree',
    'North–B–1 Reserved',
    'North–B–2 Available',
    'North–B–3 Available',
    'Old Ground–0–101 Available',
    'Old Ground–0–102 Available',
  ]);
  expect(plots[0]).toMatchObject({
    'Joined graves': 'North–A–1; North–A–2',
    'Deed holder': 'Edwin Whitlock',
    'Names buried': 'Amos Whitlock; Zoë Whitlock',
    'Old reference': 'Lot 7',
  });
  expect(rowsOf(files['deeds.csv'])).toMatchObject([
    {
      'Purchase year': '1912',
      'Price paid': '1200.50',
      Plots: 'North–A–1',
      'Plot IDs': plots[0]['Plot ID'],
    },
  ]);
  expect(rowsOf(files['transfers.csv'])).toMatchObject([
    { From: 'Amos Whitlock', 'To deed number': '41', 'To deed ID': plots[0]['Deed ID'] },
  ]);
  expect(rowsOf(files['sections.csv'])).toMatchObject([
    { Section: 'North', Available: '2', Occupied: '1', Reserved: '1', Burials: '2' },
    { 'First plot': '101', 'Numbered from': 'Bottom right' },
  ]);
});

test('a large ZIP is written in steps and loses no row between them', async () => {
  const ledger = generateCemetery(1, { sections: 1, rows: 70, cols: 70, burials: 4_100, deeds: 0 });
  const { bytes, shares } = await exported('spreadsheets', ledger);
  expect(
    Buffer.from(unzipSync(bytes)['burials.csv']).equals(Buffer.concat(burialsCsv(ledger))),
  ).toBe(true);
  expect(shares).toEqual([...shares].sort());
  expect(shares.at(-1)).toBe(1);
});

test('photos are named as in their rows, and missing ones are listed', async () => {
  const ledger = loaded();
  const picture = new Uint8Array([1, 2, 3]);
  const result = await exported('photos', ledger, async (photo) =>
    photo.storageKey ? picture : null,
  );
  const [amos, zoe] = rowsOf(Buffer.concat(burialsCsv(ledger))).map((row) => row['Photo file']);
  const files = unzipSync(result.bytes);
  expect(Object.keys(files)).toEqual([amos, 'missing-photos.csv']);
  expect(files[amos]).toEqual(picture);
  expect(rowsOf(files['missing-photos.csv'])).toMatchObject([{ 'Photo file': zoe }]);
  expect(result.missingPhotos).toBe(1);
});

test('photos too many for one ZIP go into several', async () => {
  const output = memoryOutput();
  await writePhotoZips(loaded(), String, output, async () => new Uint8Array(6), {
    photos: 9,
    bytes: 10,
  });
  expect([...output.files.values()].map((zip) => Object.keys(unzipSync(zip)).length)).toEqual([
    1, 1,
  ]);
});

test.each([
  ['../St. Mary’s: "East"/West', 'St-Marys-East-West-records-2026-05-30.json'],
  ['???', 'Cemetery-records-2026-05-30.json'],
  ['𠮷'.repeat(40), `${'𠮷'.repeat(25)}-records-2026-05-30.json`],
])('a file for %s has a name that any disk takes', (cemetery, name) => {
  expect(fileName(cemetery, 'records', 'json', NOON)).toBe(name);
});

const hasLibreOffice = spawnSync('soffice', ['--version']).status === 0;

test.runIf(hasLibreOffice)('LibreOffice keeps the accents and runs no cell', () => {
  const folder = mkdtempSync(join(tmpdir(), 'export-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const ledger = loaded();
  for (const fullName of ['=1+1', ' =2+2', 'a;=3+3', 'a\t=4+4', '+5+5', '王秀英']) {
    apply(ledger, [{ entity: 'burial', id: newId(), set: { fullName } }]);
  }
  writeFileSync(join(folder, 'burials.csv'), Buffer.concat(burialsCsv(ledger)));
  writeFileSync(join(folder, 'unguarded.csv'), 'Name\r\n=1+1\r\n');
  // Splits on commas, semicolons and tabs, as its import window offers to.
  const options = ['--headless', '--infilter=CSV:44/59/9,34', '--convert-to', 'fods'];
  const profile = `-env:UserInstallation=${pathToFileURL(folder)}`;
  execFileSync('soffice', [profile, ...options, 'burials.csv', 'unguarded.csv'], { cwd: folder });

  const sheet = readFileSync(join(folder, 'burials.fods'), 'utf8');
  expect(readFileSync(join(folder, 'unguarded.fods'), 'utf8')).toContain('table:formula');
  expect(sheet).not.toContain('table:formula');
  for (const text of [
    'Name',
    'Zoë Whitlock',
    'née Müller',
    '王秀英',
    'North–A–1',
    'a;=3+3',
    '1920-11',
  ]) {
    expect(sheet).toContain(`<text:p>${text}</text:p>`);
  }
  expect(sheet).toContain('office:value-type="float" office:value="1846"');
});
