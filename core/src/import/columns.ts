/** The first guess at what each column holds: by its heading, and failing that by its cells. */
import { parseDate } from '../dates/parseDate';
import { BURIAL_HEADINGS } from '../export/burialsCsv';
import { lettersOf } from '../grid/labels';
import { meaningOf, PLACE_LEVELS, type Meaning, type PlaceLevel } from './headings';
import { splitLocation } from './placeText';
import { isShared, NAME_ROLES, type ColumnRole } from './roles';
import type { Sheet } from './sheet';

const SAMPLE_SIZE = 200;

/** Columns of the app's own export that only repeat others, or mean nothing in another cemetery. */
const OWN_BOOKKEEPING: readonly string[] = [
  BURIAL_HEADINGS.plotLabel,
  BURIAL_HEADINGS.photoFile,
  BURIAL_HEADINGS.photoPublic,
  BURIAL_HEADINGS.id,
  BURIAL_HEADINGS.plotId,
];

export function isOwnExport({ headings }: Sheet): boolean {
  return OWN_BOOKKEEPING.every((heading) => headings.includes(heading));
}

/** A column's first cells that aren't blank. */
export function sampleOf({ rows }: Sheet, column: number, most = SAMPLE_SIZE): string[] {
  const sample: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[column];
    if (cell && sample.push(cell) === most) break;
  }
  return sample;
}

/** The heading, or "Column C" as the spreadsheet would call it. */
export function columnName({ headings }: Sheet, column: number): string {
  return headings[column] || `Column ${lettersOf(column + 1)}`;
}

function mostly(sheet: Sheet, column: number, test: (cell: string) => unknown): boolean {
  const sample = sampleOf(sheet, column);
  return sample.filter(test).length * 2 > sample.length;
}

function isLevel(meaning: Meaning | null): meaning is PlaceLevel {
  return PLACE_LEVELS.some((level) => level === meaning);
}

/** Fits the file's place columns, however many and whatever called, to section, row and plot. */
function placeRoles(sheet: Sheet, meanings: (Meaning | null)[]): Map<number, ColumnRole> {
  const rowColumn = meanings.indexOf('row');
  const hasGraves = meanings.includes('grave') || meanings.includes('space');
  const rank = (column: number): number => {
    const level = meanings[column] as PlaceLevel;
    // In "Lot, Row, Grave" the lot holds the rows.
    const holdsRows = level === 'lot' && hasGraves && column < rowColumn;
    return PLACE_LEVELS.indexOf(holdsRows ? 'block' : level);
  };
  const columns = meanings
    .flatMap((meaning, column) => (isLevel(meaning) ? [column] : []))
    .filter((column) => sampleOf(sheet, column, 1).length > 0 || meanings[column] !== 'block')
    .sort((a, b) => rank(a) - rank(b));
  const levels = columns.map((column) => meanings[column]);
  const sections = levels.filter((level) => level === 'section').length;
  const smaller = columns.length - sections;

  let rowAt = levels.indexOf('row');
  if (rowAt < 0) rowAt = sections === 0 && smaller > 2 ? 1 : sections;
  const isPlotAlone = smaller === 1 && rowColumn < 0 && !levels.includes('block');
  return new Map(
    columns.map((column, at): [number, ColumnRole] => {
      if (at < rowAt) return [column, 'section'];
      if (isPlotAlone) return [column, mostly(sheet, column, splitLocation) ? 'location' : 'plot'];
      return [column, at === rowAt ? 'row' : at === rowAt + 1 ? 'plot' : 'locationNote'];
    }),
  );
}

/** Beside a column of surnames, "Name" may be the first names; beside first names, the surname. */
function settleNames(sheet: Sheet, roles: ColumnRole[]): void {
  const whole = roles.indexOf('fullName');
  const [given, surname] = [roles.indexOf('givenNames'), roles.indexOf('surname')];
  if (whole < 0 || given < 0 === surname < 0) return;
  const part = Math.max(given, surname);
  const containing = sheet.rows.filter(({ cells }) =>
    cells[whole]?.toLowerCase().includes(cells[part]?.toLowerCase() ?? ''),
  );
  if (containing.length * 2 > sheet.rows.length) return;
  roles[whole] = given < 0 ? 'givenNames' : 'surname';
}

function guessFromCells(sheet: Sheet, roles: ColumnRole[]): void {
  const holding = (test: (cell: string) => unknown): number[] =>
    roles.flatMap((role, column) =>
      role === 'extra' && mostly(sheet, column, test) ? column : [],
    );
  if (!roles.some((role) => role !== 'extra' && role !== 'fullName')) {
    const dates = holding((cell) => parseDate(cell, 'month-first').date).slice(0, 3);
    const dateRoles: ColumnRole[] = dates.length > 1 ? ['birth', 'death', 'burialDate'] : ['death'];
    dates.forEach((column, index) => (roles[column] = dateRoles[index] ?? 'extra'));
  }
  if (roles.some((role) => NAME_ROLES.includes(role))) return;
  const [names] = holding((cell) => /^\p{L}[^\d ]* \D+$/u.test(cell));
  // A heading such as "Owner's name" shows that these are other people.
  if (names !== undefined && !/owner|holder|kin|purchas/i.test(sheet.headings[names] ?? '')) {
    roles[names] = 'fullName';
  }
}

export function guessColumns(sheet: Sheet): ColumnRole[] {
  const dropped = isOwnExport(sheet) ? OWN_BOOKKEEPING : [];
  const meanings = sheet.headings.map((heading) =>
    dropped.includes(heading) ? 'drop' : meaningOf(heading),
  );
  const places = placeRoles(sheet, meanings);
  const hasDeath = meanings.includes('death') || meanings.includes('deathYear');
  const roles: ColumnRole[] = [];
  meanings.forEach((meaning, column) => {
    const named = meaning === 'date' ? (hasDeath ? 'extra' : 'death') : meaning;
    const role = (isLevel(named) ? places.get(column) : named) ?? 'extra';
    roles.push(isShared(role) || !roles.includes(role) ? role : 'extra');
  });
  if (!isOwnExport(sheet)) settleNames(sheet, roles);
  guessFromCells(sheet, roles);
  return roles;
}
