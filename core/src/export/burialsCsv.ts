import { cellLabel, colLabel, labelAt, rowLabel } from '../grid/labels';
import { REMAINS_WORDS } from '../grid/plotWords';
import { positionOf } from '../ids';
import type { Ledger } from '../records/ledger';
import type { Section } from '../records/types';
import { walksOf, type Stop } from '../reports/burialOrder';
import { yesOrNo } from '../text/phrases';
import { csvFile, csvRows, dateCell, type Row } from './csv';
import { photoFileName } from './fileNames';

/** The columns of burials.csv, in order. */
export const BURIAL_HEADINGS = {
  fullName: 'Name',
  surname: 'Surname',
  otherNames: 'Other names',
  birth: 'Born',
  birthYear: 'Birth year',
  death: 'Died',
  deathYear: 'Death year',
  burialDate: 'Buried',
  burialYear: 'Burial year',
  section: 'Section',
  row: 'Row',
  plot: 'Plot',
  /** In a joined plot, Row and Plot give the grave and this gives the whole plot. */
  plotLabel: 'Plot label',
  locationNote: 'Location note',
  remains: 'Casket or cremains',
  veteran: 'Veteran',
  funeralHome: 'Funeral home',
  officiant: 'Officiant',
  inscription: 'Inscription',
  notes: 'Notes',
  photoFile: 'Photo file',
  photoPublic: 'Photo shown publicly',
  id: 'Burial ID',
  plotId: 'Plot ID',
} as const;

type Place = Record<'section' | 'row' | 'plot' | 'label' | 'plotId', string>;

function placeOf(ledger: Ledger, section: Section, cellId: string, plotId: string): Place {
  const { row, col } = positionOf(cellId);
  return {
    section: section.name,
    row: rowLabel(section, row),
    plot: colLabel(section, col),
    label: plotId === cellId ? labelAt(section, row, col) : cellLabel(ledger, plotId),
    plotId,
  };
}

function burialRow(ledger: Ledger, section: Section | undefined, { burial, plotId }: Stop): Row {
  const { cellId, birth, death, burialDate, remains, photoId } = burial;
  const place = section && cellId && plotId ? placeOf(ledger, section, cellId, plotId) : null;
  return [
    burial.fullName,
    burial.surname || null,
    burial.otherNames || null,
    dateCell(birth),
    birth && birth.year,
    dateCell(death),
    death && death.year,
    dateCell(burialDate),
    burialDate && burialDate.year,
    place && place.section,
    place && place.row,
    place && place.plot,
    place && place.label,
    burial.locationNote || null,
    remains && REMAINS_WORDS[remains],
    yesOrNo(burial.veteran),
    burial.funeralHome || null,
    burial.officiant || null,
    burial.inscription || null,
    burial.notes || null,
    photoId && photoFileName(burial),
    photoId && yesOrNo(burial.photoPublic),
    burial.id,
    place && place.plotId,
  ];
}

/** Each gives one section's rows. */
export function burialParts(ledger: Ledger): (() => Row[])[] {
  return walksOf(ledger).map(
    ({ section, stops }) =>
      () =>
        stops().map((stop) => burialRow(ledger, section, stop)),
  );
}

/** The file's bytes, in pieces. */
export function burialsCsv(ledger: Ledger): Uint8Array[] {
  const headings = csvFile(Object.values(BURIAL_HEADINGS), []);
  return [headings, ...burialParts(ledger).map((part) => csvRows(part()))];
}
