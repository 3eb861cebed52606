/** The sheets that go in the ZIP beside burials.csv. */
import { format } from 'date-fns/format';
import { cellLabel, colLabel, labelAt, rowLabel } from '../grid/labels';
import { plotAt, plotIdOf, plotsOfOwner } from '../grid/plots';
import { surveySection } from '../grid/survey';
import { cellIdAt } from '../ids';
import type { Ledger } from '../records/ledger';
import type { Owner, Section } from '../records/types';
import { compareText, fold } from '../text/fold';
import { plainPrice } from '../text/money';
import { choiceInWords } from '../text/phrases';
import { BURIAL_HEADINGS, burialParts } from './burialsCsv';
import { dateCell, type Row } from './csv';

export interface Table {
  file: string;
  headings: Row;
  /** Each gives some of the rows, so that a large table is never in memory whole. */
  parts(ledger: Ledger): (() => Row[])[];
}

function list(items: readonly (string | undefined)[]): string {
  return items.filter(Boolean).join('; ');
}

/** A line for each plot, and for each path, tree and unusable square; none for a join's later graves. */
function plotRow(ledger: Ledger, section: Section, row: number, col: number): Row | null {
  const id = cellIdAt(section.id, row, col);
  if (plotIdOf(ledger, id) !== id) return null;
  const plot = plotAt(ledger, id);
  const deeds = plot?.ownerIds.map((ownerId) => ledger.stored('owner', ownerId)) ?? [];
  return [
    labelAt(section, row, col),
    section.name,
    rowLabel(section, row),
    colLabel(section, col),
    choiceInWords(plot?.status ?? ledger.cell(id).kind),
    plot ? choiceInWords(plot.capacity) : null,
    plot && plot.cells.length > 1 ? list(plot.cells.map((c) => cellLabel(ledger, c.id))) : null,
    list(deeds.map((deed) => deed?.name)),
    list(deeds.map((deed) => deed?.deedNumber)),
    plot ? plot.burials.length : null,
    list(plot?.burials.map((burial) => burial.fullName).sort() ?? []),
    plot?.reference ?? null,
    plot?.notes ?? null,
    id,
    list(plot?.ownerIds ?? []),
  ];
}

function plotRows(ledger: Ledger, section: Section): Row[] {
  const rows: Row[] = [];
  for (let row = 1; row <= section.rows; row += 1) {
    for (let col = 1; col <= section.cols; col += 1) {
      const line = plotRow(ledger, section, row, col);
      if (line) rows.push(line);
    }
  }
  return rows;
}

function deedRow(ledger: Ledger, deed: Owner): Row {
  const plots = plotsOfOwner(ledger, deed.id);
  return [
    deed.name,
    deed.contact,
    deed.deedNumber,
    dateCell(deed.purchaseDate),
    deed.purchaseDate?.year ?? null,
    plainPrice(deed.priceCents),
    deed.priceCents === null ? null : ledger.cemetery.currency,
    list(plots.map((plot) => plot.label)),
    deed.id,
    list(plots.map((plot) => plot.id)),
  ];
}

function deedRows(ledger: Ledger): Row[] {
  return ledger
    .allLive('owner')
    .map((deed) => ({ deed, key: `${fold(deed.name)}\t${deed.id}` }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ deed }) => deedRow(ledger, deed));
}

function transferRows(ledger: Ledger): Row[] {
  const holder = (id: string | null): Row => {
    const deed = id ? ledger.stored('owner', id) : undefined;
    return [deed?.name ?? null, deed?.deedNumber ?? null];
  };
  return ledger
    .allLive('transfer')
    .sort((a, b) => compareText(a.recordedAt, b.recordedAt) || compareText(a.id, b.id))
    .map((transfer) => [
      dateCell(transfer.date),
      transfer.date?.year ?? null,
      choiceInWords(transfer.kind),
      list(transfer.cellIds.map((id) => cellLabel(ledger, id))),
      ...holder(transfer.fromOwnerId),
      ...holder(transfer.toOwnerId),
      transfer.note,
      format(new Date(transfer.recordedAt), 'yyyy-MM-dd'),
      transfer.id,
      transfer.fromOwnerId,
      transfer.toOwnerId,
      list(transfer.cellIds),
    ]);
}

function sectionRow(ledger: Ledger, section: Section): Row {
  const { available, owned, occupied, reserved } = surveySection(ledger, section).counts;
  return [
    section.name,
    section.rows,
    section.cols,
    rowLabel(section, 1),
    colLabel(section, 1),
    choiceInWords(section.corner),
    available,
    owned,
    occupied,
    reserved,
    ledger.burialsInSection(section.id).length,
    section.id,
  ];
}

function headings(line: string): Row {
  return line.split(', ');
}

export const TABLES: readonly Table[] = [
  {
    file: 'burials.csv',
    headings: Object.values(BURIAL_HEADINGS),
    parts: burialParts,
  },
  {
    file: 'plots.csv',
    headings: headings(
      'Plot label, Section, Row, Plot, Status, Capacity, Joined graves, Deed holder, Deed number, ' +
        'Burials, Names buried, Old reference, Notes, Plot ID, Deed ID',
    ),
    parts: (ledger) => ledger.sections.map((section) => () => plotRows(ledger, section)),
  },
  {
    file: 'deeds.csv',
    headings: headings(
      'Deed holder, Contact, Deed number, Purchased, Purchase year, Price paid, Currency, Plots, ' +
        'Deed ID, Plot IDs',
    ),
    parts: (ledger) => [() => deedRows(ledger)],
  },
  {
    file: 'transfers.csv',
    headings: headings(
      'Date, Year, Transfer or correction, Graves, From, From deed number, To, To deed number, ' +
        'Note, Recorded on, Transfer ID, From deed ID, To deed ID, Grave IDs',
    ),
    parts: (ledger) => [() => transferRows(ledger)],
  },
  {
    file: 'sections.csv',
    headings: headings(
      'Section, Rows, Plots per row, First row, First plot, Numbered from, Available, Owned, ' +
        'Occupied, Reserved, Burials, Section ID',
    ),
    parts: (ledger) => [() => ledger.sections.map((section) => sectionRow(ledger, section))],
  },
];
