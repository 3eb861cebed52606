import { cellLabel, colLabel, labelAt, rowLabel } from '../grid/labels';
import { plotIdOf } from '../grid/plots';
import { positionOf } from '../ids';
import type { Ledger } from '../records/ledger';
import type { Burial } from '../records/types';
import { inWalkingOrder } from '../reports/burialOrder';
import { csvFile, dateCell, yesOrNo, type Row } from './csv';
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

export const REMAINS_WORDS = { casket: 'Casket', cremains: 'Cremains' } as const;

type Place = Record<'section' | 'row' | 'plot' | 'label' | 'plotId', string>;

function placeOf(ledger: Ledger, cellId: string): Place | null {
  const { sectionId, row, col } = positionOf(cellId);
  const section = ledger.stored('section', sectionId);
  if (!section) return null;
  const plotId = plotIdOf(ledger, cellId);
  return {
    section: section.name,
    row: rowLabel(section, row),
    plot: colLabel(section, col),
    label: plotId === cellId ? labelAt(section, row, col) : cellLabel(ledger, plotId),
    plotId,
  };
}

function burialRow(ledger: Ledger, burial: Burial): Row {
  const { cellId, birth, death, burialDate, remains, photoId } = burial;
  const place = cellId ? placeOf(ledger, cellId) : null;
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

export function burialRows(ledger: Ledger): Row[] {
  return inWalkingOrder(ledger, ledger.allLive('burial')).map((burial) =>
    burialRow(ledger, burial),
  );
}

export function burialsCsv(ledger: Ledger): Uint8Array {
  return csvFile(Object.values(BURIAL_HEADINGS), burialRows(ledger));
}
