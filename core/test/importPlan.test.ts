import { describe, expect, test } from 'vitest';
import { burialsCsv } from '../src/export/burialsCsv';
import { cellLabel } from '../src/grid/labels';
import { plotAt } from '../src/grid/plots';
import { newId } from '../src/ids';
import { combine } from '../src/import/combine';
import { planFault } from '../src/import/settings';
import { undoOf } from '../src/ops/undo';
import { generateCemetery, SAMPLE_SHAPE } from '../src/sample/generate';
import { apply, cemeteryWithSection, emptyCemetery } from './support/cemetery';
import { importFile } from './support/importing';

const placed = (...lines) => ['Name,Died,Section,Row,Plot', ...lines].join('\n');

describe('places', () => {
  test('enlarges a section and makes a new one, with letters if its rows have them', () => {
    const { ledger } = cemeteryWithSection();
    importFile(placed('A B,1912,north ,8,2', 'C D,1913,East,C,4', 'E F,1914,Section East,a,6'), {
      ledger,
    });
    expect(ledger.sections).toMatchObject([
      { name: 'North', rows: 8, cols: 10 },
      { name: 'East', rows: 3, cols: 6, rowStyle: 'letters' },
    ]);
  });

  test('honours a section’s numbering and its paths', () => {
    const { ledger, sectionId, at } = cemeteryWithSection();
    apply(ledger, [
      { entity: 'section', id: sectionId, set: { rowStyle: 'letters', firstPlot: 301 } },
      { entity: 'cell', id: at(1, 1), set: { kind: 'path' } },
    ]);
    const file = placed(
      'A B,,North,B,303',
      'C D,,North,2,303',
      'E F,,North,A,301',
      'G H,,North,B,3',
    );
    expect(importFile(file, { ledger }).burials.map(({ cellId }) => cellId)).toEqual([
      at(2, 3),
      null,
      null,
      null,
    ]);
  });

  test.each([
    ['A,2,4A', 'A–2–4', 'Section A, Row 2, Plot 4A'],
    ['A,2,3-4', 'A–2–3', 'Section A, Row 2, Plot 3-4'],
    ['A,Row 2,#004', 'A–2–4', ''],
    ['A,73SH,2', '', 'Section A, Row 73SH, Plot 2'],
    ['A,2,201', '', 'Section A, Row 2, Plot 201'],
    ['A,2,4-Mar', '', 'Section A, Row 2, Plot 4-Mar'],
    [',2,4', '', 'Row 2, Plot 4'],
    [',,', '', ''],
  ])('puts %s in %j', (cells, label, locationNote) => {
    const { labels, burials, ledger } = importFile(placed(`Ida Moss,1912,${cells}`));
    expect(labels).toEqual([label]);
    expect(burials[0].locationNote).toBe(locationNote);
    expect(ledger.sections).toHaveLength(label ? 1 : 0);
  });

  test.each([
    ['6-21-9', '6–21–9'],
    ['Plot 7A-3-5/6', '7A–3–5'],
    ['North-East-2-3', 'North-East–2–3'],
    ['Old Ground–B–2', 'Old Ground–B–2'],
    ['"Sec. A, Row 2, Grave 3"', 'A–2–3'],
    ['By the yew', ''],
  ])('reads the location %s', (location, label) => {
    expect(importFile(`Name,Location\nIda Moss,${location}`).labels).toEqual([label]);
  });

  test('uses the only section when no column names one', () => {
    const { ledger } = cemeteryWithSection();
    expect(importFile('Name,Row,Plot\nIda Moss,2,3', { ledger }).labels).toEqual(['North–2–3']);
  });

  test('raises capacity where graves are shared, counting who is there already', () => {
    const { ledger, at } = cemeteryWithSection();
    importFile(placed('A B,,North,1,1', 'C D,,North,1,1', 'E F,,North,1,2'), { ledger });
    expect([1, 2].map((col) => plotAt(ledger, at(1, col)).capacity)).toEqual(['double', 'single']);
    importFile(placed('G H,,North,1,1'), { ledger });
    expect(plotAt(ledger, at(1, 1)).capacity).toBe('family');
  });

  test('a reserved row reserves its plot once, and makes no burial', () => {
    const { ledger, at } = cemeteryWithSection();
    const file =
      'Name,Status,Born,Section,Row,Plot\nEli Voss,Reserved,1947,North,1,2\n' +
      'Ida Moss,Sold,,North,1,3\nUna Kerr,Reserved,,,,\nAmos Kerr,Not reserved,,North,1,4';
    expect(importFile(file, { ledger }).counts).toEqual({
      added: 1,
      skipped: 0,
      reserved: 2,
      error: 1,
    });
    expect(importFile(file, { ledger }).counts).toMatchObject({ reserved: 0, skipped: 3 });
    expect(plotAt(ledger, at(1, 2))).toMatchObject({
      status: 'reserved',
      notes: 'Reserved for Eli Voss, born 1947',
      burials: [],
    });
  });

  test('lists named plots that would stay green, and reserves them all', () => {
    const { ledger, at } = cemeteryWithSection();
    const { doubtful } = importFile(
      placed(
        'A B,1912,North,1,3-5',
        'A B,1912,North,2,1',
        ',1913,North,7,1',
        'C D,,North,1,5',
        'Vacant,,North,3,3',
      ),
      { ledger },
    );
    const { plots, draft } = doubtful();
    expect(plots.map(({ label }) => label)).toEqual(['North–1–4', 'North–2–1', 'North–7–1']);
    apply(ledger, draft);
    expect(plotAt(ledger, at(7, 1)).status).toBe('reserved');
    expect(doubtful().plots).toEqual([]);
  });

  test('names the limit on sections', () => {
    const { ledger } = cemeteryWithSection();
    const sections = Array.from({ length: 500 }, () => ({ from: null }));
    expect(planFault(ledger, { sections })).toMatch(/501 sections/);
  });
});

describe('duplicates', () => {
  const file = [
    'Name,Born,Died,Section,Row,Plot',
    'Eli Voss,1804,1846,A,1,1',
    'ELI VOSS ,,May 1846,A,1,2',
    'Eli Voss,1844,1846,A,1,1',
    'Baby Voss,,1918,A,2,1',
    'Baby Voss,,1918,A,2,2',
    'Baby Voss,,1918,A,2,2',
    'Una Voss,,,A,3,1',
    'Una Voss,,,A,3,1',
    'Una Voss,,,A,far,1',
  ].join('\n');
  const skippedLines = ({ rows }) =>
    rows.filter(({ outcome }) => outcome === 'skipped').map(({ row }) => row.line);

  test('skips repeats within the file, but not namesakes', () => {
    expect(skippedLines(importFile(file))).toEqual([3, 7]);
    expect(skippedLines(importFile(file, { anyway: [3] }))).toEqual([7]);
  });

  test('a second import adds nothing, and an undated burial matches one row only', () => {
    const { ledger } = importFile(file);
    expect(importFile(file, { ledger }).saved.changes).toEqual([]);
    expect(importFile(`${file}\nUna Voss,,,A,3,1`, { ledger }).counts.added).toBe(1);
  });

  test('matches a recorded burial by name and death year, in either name order', () => {
    const ledger = emptyCemetery();
    const set = { fullName: 'O’Hara, Ida', death: { year: 1912, month: 3 } };
    apply(ledger, [{ entity: 'burial', id: newId(), set }]);
    expect(
      skippedLines(importFile("Name,Died\nida o'hara,1912\nIda O’Hara,1913", { ledger })),
    ).toEqual([2]);
  });
});

test('an import is undone whole, with what was added from its summary', () => {
  const { ledger, at } = cemeteryWithSection();
  const file = placed(
    'A B,,North,8,1',
    'C D,,North,1,1',
    'E F,,North,1,1',
    'Reserved,,East,1,1',
    ',,East,4,4',
    ',,North,9,1',
  );
  const { saved, doubtful } = importFile(file, { ledger });
  const later = [
    apply(ledger, doubtful().draft),
    importFile(placed('G H,,North,1,1'), { ledger }).saved,
  ];
  apply(ledger, undoOf(combine([saved, ...later])));
  expect(ledger.allLive('burial')).toEqual([]);
  expect(ledger.sections).toMatchObject([{ name: 'North', rows: 5 }]);
  expect(plotAt(ledger, at(1, 1))).toMatchObject({ status: 'available', capacity: 'single' });
});

test('Standard can’t import', () => {
  expect(() => importFile('Name\nIda Moss', { ledger: emptyCemetery('standard') })).toThrow(/Solo/);
});

test('the app’s own burials.csv comes back unchanged', () => {
  const source = generateCemetery(7, SAMPLE_SHAPE);
  const cellId = source.allLive('burial')[0].cellId;
  const twin = { fullName: 'Moss, Ida', surname: '', death: { year: 1912, about: true }, cellId };
  apply(source, [
    { entity: 'section', id: source.sections[0].id, set: { firstRow: 3, firstPlot: 1001 } },
    { entity: 'section', id: source.sections[1].id, set: { name: 'Unknown?', firstRow: 0 } },
    ...[
      twin,
      twin,
      { fullName: '=SUM(A1)', notes: '\'+1\n“two”, "three"; four', locationNote: '-by the yew' },
      { fullName: 'Reserved Smith', otherNames: '@home', veteran: true, remains: 'cremains' },
      {
        fullName: 'Vacant',
        inscription: 'ditto',
        officiant: '="x"',
        birth: { year: 1850, month: 3 },
      },
    ].map((set) => ({ entity: 'burial', id: newId(), set })),
  ]);
  const contents = (ledger) =>
    ledger
      .allLive('burial')
      .map(({ id: _, cellId, ...rest }) =>
        JSON.stringify([cellId && cellLabel(ledger, cellId), rest]),
      )
      .sort();

  const { ledger, rows } = importFile(Buffer.concat(burialsCsv(source)));
  expect(contents(ledger)).toEqual(contents(source));
  expect(rows.flatMap(({ flags }) => flags)).toEqual([]);
  expect(importFile(Buffer.concat(burialsCsv(source)), { ledger: source }).saved.changes).toEqual(
    [],
  );
});
