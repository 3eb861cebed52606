import { positionOf, sectionIdOf } from '../ids';
import type { Ledger } from '../records/ledger';
import type { Section } from '../records/types';
import { listInWords } from '../text/phrases';

export type Numbering = Pick<Section, 'name' | 'rowStyle' | 'firstRow' | 'firstPlot'>;
type RowNumbering = Pick<Section, 'rowStyle' | 'firstRow'>;

/** 1 is A, 26 is Z, 27 is AA. */
export function lettersOf(number: number): string {
  let letters = '';
  for (let rest = number; rest > 0; rest = Math.floor((rest - 1) / 26)) {
    letters = String.fromCharCode(65 + ((rest - 1) % 26)) + letters;
  }
  return letters;
}

export function numberOfLetters(letters: string): number {
  return [...letters.toUpperCase()].reduce(
    (sum, letter) => sum * 26 + letter.charCodeAt(0) - 64,
    0,
  );
}

/** What is added to a row's position to give its number. No letter stands for 0. */
export function rowOffset({ rowStyle, firstRow }: RowNumbering): number {
  return (rowStyle === 'letters' ? Math.max(firstRow, 1) : firstRow) - 1;
}

export function rowLabel(numbering: RowNumbering, row: number): string {
  const number = row + rowOffset(numbering);
  return numbering.rowStyle === 'letters' ? lettersOf(number) : String(number);
}

export function colLabel({ firstPlot }: Numbering, col: number): string {
  return String(firstPlot + col - 1);
}

/** "North–B–2". */
export function labelAt(section: Numbering, row: number, col: number): string {
  return `${section.name}–${rowLabel(section, row)}–${colLabel(section, col)}`;
}

/** One grave's own label. It still reads after the section is deleted. */
export function cellLabel(ledger: Ledger, cellId: string): string {
  const section = ledger.stored('section', sectionIdOf(cellId));
  const { row, col } = positionOf(cellId);
  return section ? labelAt(section, row, col) : `row ${row}, plot ${col}`;
}

/** "North–1–2 and North–1–3", in walking order, for messages. */
export function listCells(ledger: Ledger, cellIds: Iterable<string>): string {
  return listInWords([...new Set(cellIds)].sort().map((id) => cellLabel(ledger, id)));
}
