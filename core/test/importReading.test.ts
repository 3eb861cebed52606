import { describe, expect, test } from 'vitest';
import { findNumericOrder } from '../src/import/readDates';
import { withRole } from '../src/import/roles';
import { columnsFault } from '../src/import/settings';
import { readSheet } from '../src/import/sheet';
import { bytesOf, importFile } from './support/importing';

describe('files', () => {
  const clean = 'Name,Died\nZoë O’Hara,1912\n"Moss, Ida",1915\n';
  test.each([
    ['a byte order mark', `\uFEFF${clean}`],
    [
      'UTF-16 with tabs',
      Buffer.from('\uFEFFName\tDied\r\nZoë O’Hara\t1912\r\nMoss, Ida\t1915', 'utf16le'),
    ],
    ['Windows-1252', Buffer.from(clean.replace('’', '\x92'), 'latin1')],
    ['semicolons', 'Name (last, first);Died\nO’Hara, Zoë;1912\nMoss, Ida;1915'],
    ['a separator line', 'sep=|\nName|Died\nZoë O’Hara|1912\nMoss, Ida|1915'],
    ['mixed line ends', 'Name,Died\r\nZoë O’Hara,1912\r"Moss, Ida",1915\n\x1a'],
    ['spaces before quotes', 'Died, Name\n1912, Zoë O’Hara\n1915, "Moss, Ida"'],
    ['years as quantities', 'Name,Died\nZoë O’Hara,"1,912"\nIda Moss,1915.00'],
    ['no headings', 'Zoë O’Hara,1912\nIda Moss,1915'],
    ['headings in French', 'Nom,Décès\nZoë O’Hara,1912\nIda Moss,1915'],
    [
      'titles, gaps, repeats and a total',
      'Burials,\nList of 1998,\n,\nName,Died\n---,---\nZoë O’Hara,1912\n\nBurials,\nNAME,DIED\nIda Moss,1915\nTotal,2',
    ],
  ])('reads a file with %s as it does a clean one', (_, file) => {
    const { names, dates, counts } = importFile(file);
    expect(names).toEqual(['Zoë O’Hara', 'Ida Moss']);
    expect(dates).toEqual(['|1912|', '|1915|']);
    expect(counts.error).toBe(0);
  });

  test('does not take the first person for the headings, or split a lone column', () => {
    expect(importFile('Ida Moss,unknown\nAmos Kerr,1912').names).toEqual(['Ida Moss', 'Amos Kerr']);
    expect(importFile('Name\nMoss, Ida\nKerr, Amos').names).toEqual(['Ida Moss', 'Amos Kerr']);
  });

  test('numbers lines as the spreadsheet does, and lists what it leaves out', () => {
    const { rows, sheet } = importFile('St Anne\n\nName,Notes\nIda Moss,"one\ntwo"\n,lost\nPage 2');
    expect(rows.map(({ row, outcome }) => [row.line, outcome])).toEqual([
      [4, 'added'],
      [5, 'error'],
    ]);
    expect(sheet.leftOut.map(({ line }) => line)).toEqual([1, 6]);
  });

  test('flags a row that has slipped sideways, and keeps its last cell', () => {
    const { rows, burials } = importFile('Name,Section\nIda Moss,A\nKerr, Amos,B');
    expect(rows[1].flags[0]).toMatch(/more cells/);
    expect(burials[1].notes).toBe('Column C: B');
  });

  test.each([
    [new Uint8Array([80, 75, 3, 4, 20, 0]), /\.xlsx.*Save As/],
    ['%PDF-1.7\n', /not a CSV/],
    ['', /no rows/],
    ['Name,Died\n', /no rows/],
    ['Name,Died\nIda Moss,1912\n"Amos Kerr,1915\nEli Voss,1916', /Line 3.*quotation/],
    [
      'Name,Born,Died\nIda Moss,1850,1912\nName,Died,Born\nEli Voss,1916,1840',
      /Line 3.*other headings/,
    ],
    [`Name\n${'Ida Moss\n'.repeat(10_001)}`, /over 10,000 rows/],
    [new Uint8Array(20 * 2 ** 20 + 1), /over 20 MB/],
  ])('refuses bad file %# with the cause', (file, cause) => {
    expect(() => readSheet(bytesOf(file))).toThrow(cause);
  });

  test('takes exactly 10,000 rows', () => {
    expect(readSheet(bytesOf(`Name\n${'Ida Moss\n'.repeat(10_000)}`)).rows).toHaveLength(10_000);
  });
});

describe('columns', () => {
  test.each([
    [
      'Last Name,First,M.I.,DOB,D.O.D.,Date of Interment',
      'surname givenNames middleNames birth death burialDate',
    ],
    ['Name of Deceased,Place of death,Age at death,Father’s name', 'fullName extra extra extra'],
    ['Name,Died (dd/mm/yyyy),Year of birth,Maiden name', 'fullName death birthYear otherNames'],
    ['Name,Section,Block,Lot', 'fullName section row plot'],
    ['Name,Block,Lot,Space', 'fullName section row plot'],
    ['Name,Grave No.,Lot #,Sec', 'fullName plot row section'],
    ['Name,Section,Row,Plot,Grave', 'fullName section row plot locationNote'],
    ['Name,Section,Block,Row,Grave', 'fullName section section row plot'],
    ['FullName,DateOfBirth,dateofdeath,RowNumber,PLOTNO', 'fullName birth death row plot'],
    ['Name,Died,Died', 'fullName death extra'],
  ])('guesses %s', (headings, roles) => {
    const row = headings.split(',').map((_, column) => (column ? '1' : 'Ida Moss'));
    expect(importFile(`${headings}\n${row}`).settings.roles.join(' ')).toBe(roles);
  });

  test('reads every field of a burial, and puts the rest in the notes unless it is dropped', () => {
    const file =
      'Name,Nickname,Type,Veteran,Undertaker,Minister,Epitaph,Remarks,Age\n' +
      'Amos Kerr,Red,Urn,WWI,Voss & Sons,Rev. Lind,At rest,Smith,71';
    const { burials, settings } = importFile(file);
    expect(burials[0]).toMatchObject({
      otherNames: 'Red',
      remains: 'cremains',
      veteran: true,
      funeralHome: 'Voss & Sons',
      officiant: 'Rev. Lind',
      inscription: 'At rest',
      notes: 'Smith\nVeteran: WWI\nAge: 71',
    });
    const roles = withRole(settings.roles, 8, 'drop');
    expect(importFile(file, { roles }).burials[0].notes).not.toContain('71');
  });

  test('a column that loses its role goes to the notes, and one must give the name', () => {
    expect(withRole(['fullName', 'death'], 1, 'fullName')).toEqual(['extra', 'fullName']);
    expect(columnsFault(['extra', 'death'])).toMatch(/No column gives the name/);
  });
});

describe('names', () => {
  test.each([
    ['Name\n"Hill Jr., Ernest"', 'Ernest Hill Jr.', 'Hill'],
    ['Name\n"Hill, Ernest, Jr."', 'Ernest Hill Jr.', 'Hill'],
    ['Name\n"Ernest Hill, Jr."', 'Ernest Hill, Jr.', 'Hill'],
    ['Name\n"Mary Hill, wife of John"', 'Mary Hill, wife of John', 'Hill'],
    ['Name\nHILL Ernest', 'Ernest HILL', 'HILL'],
    ['Name,Surname\nErnest,Lloyd Hill', 'Ernest Lloyd Hill', 'Lloyd Hill'],
    ['Name,First name\nHill,Ernest', 'Ernest Hill', 'Hill'],
    ['Title,First,Middle,Last,Suffix\nDr,Eli,J,Voss,III', 'Dr Eli J Voss III', 'Voss'],
  ])('reads %j', (file, fullName, surname) => {
    expect(importFile(file).burials).toMatchObject([{ fullName, surname }]);
  });

  test('follows ditto marks', () => {
    expect(importFile('Surname,First\nMoss,Ida\n"""",Eli').names).toEqual(['Ida Moss', 'Eli Moss']);
  });

  test('cuts an overlong name and keeps the whole in the notes', () => {
    const name = 'Ida '.repeat(60).trim();
    const [burial] = importFile(`Name\n${name}`).burials;
    expect(burial.fullName).toHaveLength(200);
    expect(burial.notes).toContain(name);
  });
});

describe('dates', () => {
  const evidence = (...dates) => {
    const sheet = readSheet(
      bytesOf(`Name,Died\n${dates.map((date) => `Ida Moss,${date}\n`).join('')}`),
    );
    return findNumericOrder(sheet, ['fullName', 'death']);
  };

  test('decides the order from the file, and asks only where it matters and can’t tell', () => {
    expect(evidence('3/4/1912', '27/4/1915').order).toBe('day-first');
    expect(evidence('3/4/1912', '4/27/1915').order).toBe('month-first');
    expect(evidence('3/4/1912')).toEqual({ order: null, example: '3/4/1912' });
    expect(evidence('3/4/1912', '4/27/1915', '27/4/1915').order).toBeNull();
    expect(evidence('4 Mar 1912', '1912').example).toBeNull();
  });

  test.each([
    ['3/14/55,6/1/1998,', '1955-03-14|1998-06-01|', false],
    ['3/14/1855,6/1/02,', '1855-03-14|1902-06-01|', false],
    [',12/30/99,1/2/1900', '|1899-12-30|1900-01-02', false],
    ['3/14/97,6/1/1998,', '|1998-06-01|', true],
    [',6/14/12,', '||', true],
    [',19925,', '||', true],
    [',31 Apr 1908,', '|1908|', true],
    ['1905,1890,', '|1890|', true],
    [',1912,1910', '|1912|', true],
    ['4/27/1850,28/4/1912,', '1850-04-27|1912-04-28|', true],
  ])('reads %s', (cells, expected, flagged) => {
    const { dates, rows, burials } = importFile(`Name,Born,Died,Buried\nIda Moss,${cells}`);
    expect(dates).toEqual([expected]);
    expect(rows[0].flags.length > 0).toBe(flagged);
    expect(cells.split(',').some((cell) => cell && burials[0].notes.includes(cell))).toBe(flagged);
  });

  test('takes the order from a heading that gives it', () => {
    expect(importFile('Name,Died (DD/MM/YYYY)\nIda Moss,3/4/1912').dates).toEqual(['|1912-04-03|']);
  });

  test('reads dates in parts, and birth and death in one column', () => {
    const parts =
      'Name,Death year,Death month,Death day\nA B,1912,March,4\nC D,1913,3.0,\nE F,1914,,9';
    expect(importFile(parts).dates).toEqual(['|1912-03-04|', '|1913-03|', '|1914|']);
    const spans = 'Name,Dates\nA B,1841-1912\nC D,4 Mar 1850 – 1 May 1920\nE F,1930';
    expect(importFile(spans).dates).toEqual(['1841|1912|', '1850-03-04|1920-05-01|', '|1930|']);
  });
});
