/** Turns a sheet's rows into people and places, knowing nothing of the cemetery yet. */
import type { NumericOrder } from '../dates/parseDate';
import { BURIAL_HEADINGS } from '../export/burialsCsv';
import { LIMITS } from '../limits';
import type { Burial, FieldsOf } from '../records/types';
import { formatCount, oneLine } from '../text/phrases';
import { isOwnExport } from './columns';
import { readPlace, splitLocation, type Place, type PlaceText } from './placeText';
import { readDates } from './readDates';
import { readName } from './readName';
import type { ColumnRole } from './roles';
import { columnsByRole, RowReader } from './rowReader';
import type { Sheet, SheetRow } from './sheet';

export interface ImportSettings {
  roles: readonly ColumnRole[];
  order: NumericOrder;
  /** Where everyone goes when no column gives the section. */
  section: string;
}

export type Person = Omit<FieldsOf<'burial'>, 'cellId' | 'photoId' | 'photoPublic' | 'deletedAt'>;

export interface ImportRow {
  line: number;
  /** With a blank name when the row names nobody. */
  person: Person;
  /** What the row's status says of its plot. */
  use: 'burial' | 'reserved' | 'vacant';
  place: Place | null;
  /** The place as the file writes it. */
  placeWording: string;
  /** On a row of the app's own export: the burial's id, and its plot's label and id. */
  origin: { burialId: string; plotLabel: string; plotId: string } | null;
  flags: string[];
  /** Why the row can't be imported, or null. */
  error: string | null;
}

const YES = /^(?:y|yes|x|true|1|✓|✔)$/i;
const NO = /^(?:n|no|false|0|-|none|n\/a)$/i;
const RESERVED =
  /^(?!.*\b(?:not|un|was|formerly)[ -]?reserv).*(?:reserv|pre-?(?:need|purch)|^res\.?$)/i;
const SOLD = /^(?:sold|owned|owner|purchased|deeded|held|living|alive)$/i;
const VACANT = /^(?:vacant|empty|available|open|free|unused|unsold)$/i;
const OCCUPIED = /^(?:occupied|occupant|buried|burial|interred|used|deceased)$/i;
const DITTO = /^(?:["“”〃]|''|ditto)$/i;
const DITTO_ROLES: readonly ColumnRole[] = ['surname', 'section', 'row', 'plot', 'location'];
const SHORT_FIELDS = {
  fullName: 'name',
  surname: 'surname',
  otherNames: 'other names',
  locationNote: 'location note',
  funeralHome: 'funeral home',
  officiant: 'officiant',
} as const;

function readRemains(row: RowReader): Burial['remains'] {
  const [text, cremated] = [row.text('remains'), row.text('cremated')];
  if (!/^(?:casket|coffin|cremains|cremation|cremated|urn|ashes)$/i.test(text)) row.keep('remains');
  if (!YES.test(cremated) && !NO.test(cremated)) row.keep('cremated');
  if (YES.test(cremated) || /crem|\burn|\bash/i.test(text + cremated)) return 'cremains';
  return /casket|coffin|body|full|^burial$/i.test(text) ? 'casket' : null;
}

/** "WWII" or "Army" is a yes, and worth keeping. */
function readVeteran(row: RowReader): boolean {
  const text = row.text('veteran');
  if (!text || NO.test(text)) return false;
  if (!YES.test(text)) row.keep('veteran');
  return !/\?|^(?:unk|not?\b|non)/i.test(text);
}

function readUse(row: RowReader, name: string, hasDied: boolean): ImportRow['use'] {
  const { heading = '', text = '' } = row.entries('status')[0] ?? {};
  const status = YES.test(text) ? heading : oneLine(text).slice(0, LIMITS.shortText);
  const isReserved = RESERVED.test(status) || /^reserved\b|\(reserved\)/i.test(name);
  if (!OCCUPIED.test(status) && !NO.test(status) && !/^reserved$/i.test(status)) row.keep('status');
  if (isReserved && hasDied) row.flags.push('It says reserved, but gives a death or burial date.');
  if (isReserved || (SOLD.test(status) && !hasDied)) return 'reserved';
  return !name && !row.exported && VACANT.test(status || row.text('fullName'))
    ? 'vacant'
    : 'burial';
}

function readPlaceText(row: RowReader, onlySection: string): PlaceText {
  const own = { section: row.line('section'), row: row.line('row'), plot: row.line('plot') };
  const joined = own.plot && own.row ? null : splitLocation(row.line('location'));
  if (own.plot && own.row) row.keep('location');
  // Under a section and with no row column, "B12" is row B, plot 12.
  const [, letter, number] = /^([a-z])[ -]?(\d+)$/i.exec(own.plot) ?? [];
  if (letter && number && own.section && !row.has('row')) {
    return { section: own.section, row: letter, plot: number };
  }
  const text = joined ?? own;
  const section = text.section || own.section || (row.has('section') ? '' : onlySection);
  return { ...text, section };
}

function placeWordingOf(row: RowReader): string {
  const parts = row.entries('section', 'row', 'plot').map(({ heading, text }) => {
    const label = heading.replace(/[\s_]*(?:\b(?:no|number)\.?|#|[\s_]id)$/i, '');
    return text.toLowerCase().startsWith(label.toLowerCase()) ? text : `${label} ${text}`;
  });
  return oneLine([...parts, row.text('location')].filter(Boolean).join(', '));
}

function readLocationNote(row: RowReader): string {
  return row
    .entries('locationNote')
    .map(({ heading, text }) => (/note|location/i.test(heading) ? text : `${heading} ${text}`))
    .join(', ');
}

function shortenOverlong(person: Person, row: RowReader): void {
  for (const [field, words] of Object.entries(SHORT_FIELDS)) {
    const key = field as keyof typeof SHORT_FIELDS;
    if (person[key].length <= LIMITS.shortText) continue;
    row.kept.push(`Whole ${words}: ${person[key]}`);
    row.flags.push(`The ${words} is cut to ${LIMITS.shortText} characters.`);
    person[key] = shortened(person[key]);
  }
}

/** Fits a name-like field, without cutting a character in half. */
export function shortened(text: string): string {
  return text.slice(0, LIMITS.shortText).replace(/[\ud800-\udbff]$/, '');
}

function errorIn({ fullName, notes, inscription }: Person, use: ImportRow['use']): string | null {
  if (!fullName && use !== 'reserved') {
    const says = oneLine(notes.slice(0, LIMITS.shortText));
    return `This row has no name.${says && ` It says: ${says}`}`;
  }
  if (Math.max(notes.length, inscription.length) <= LIMITS.longText) return null;
  return `Its notes or inscription run past ${formatCount(LIMITS.longText)} characters. Shorten them.`;
}

function readRow(row: RowReader, settings: ImportSettings): Omit<ImportRow, 'line' | 'origin'> {
  const { fullName = '', surname = '' } = readName(row) ?? {};
  const { birth, death, burialDate } = readDates(row, settings.order);
  const hasDied = Boolean(death ?? burialDate);
  const use = readUse(row, row.exported ? '' : fullName, hasDied);
  const place = readPlace(readPlaceText(row, settings.section), row.exported);
  const person: Person = {
    fullName,
    surname,
    birth,
    death,
    burialDate,
    otherNames: row.line('otherNames', ', '),
    locationNote: readLocationNote(row),
    remains: readRemains(row),
    veteran: readVeteran(row),
    funeralHome: row.line('funeralHome'),
    officiant: row.line('officiant'),
    inscription: row.text('inscription', '\n'),
    notes: '',
  };
  shortenOverlong(person, row);
  row.keep('extra');
  person.notes = [row.text('notes', '\n'), ...row.kept].filter(Boolean).join('\n');
  const placeWording = placeWordingOf(row);
  return { person, use, place, placeWording, flags: row.flags, error: errorIn(person, use) };
}

function withoutDittoMarks(rows: SheetRow[], roles: readonly ColumnRole[]): SheetRow[] {
  const columns = roles.flatMap((role, column) => (DITTO_ROLES.includes(role) ? column : []));
  let above: string[] = [];
  return rows.map(({ line, cells }) => {
    above = cells.map((cell, column) =>
      columns.includes(column) && DITTO.test(cell) ? above[column] || cell : cell,
    );
    return { line, cells: above };
  });
}

export function readRows(sheet: Sheet, settings: ImportSettings): ImportRow[] {
  const columns = columnsByRole(sheet, settings.roles);
  const isOwn = isOwnExport(sheet);
  const originColumns = [BURIAL_HEADINGS.id, BURIAL_HEADINGS.plotLabel, BURIAL_HEADINGS.plotId].map(
    (heading) => sheet.headings.indexOf(heading),
  );
  const rows = isOwn ? sheet.rows : withoutDittoMarks(sheet.rows, settings.roles);
  return rows.map((row) => {
    const [burialId, plotLabel = '', plotId = ''] = originColumns.map((at) => row.cells[at]);
    const origin = isOwn && burialId ? { burialId, plotLabel, plotId } : null;
    const reader = new RowReader(row, columns, origin !== null);
    if (row.cells.slice(sheet.width).some(Boolean)) {
      reader.flags.push('It has more cells than there are headings, so some may be misplaced.');
    }
    return { line: row.line, origin, ...readRow(reader, settings) };
  });
}
