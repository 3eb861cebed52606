/** Finds plots by their label or their number in the old ledger. */
import { colLabel, numberOfLetters, rowLabel, rowOffset } from '../grid/labels';
import { isPlotCell, plotIdOf } from '../grid/plots';
import { cellIdAt } from '../ids';
import type { Ledger } from '../records/ledger';
import type { Section } from '../records/types';
import { fold } from '../text/fold';

const FILLER = /\b(?:section|row|plot|grave)\b/g;

/** Letters and figures apart, so that "B2", "b-2" and "B 02" are one and the same. */
function placeKey(text: string): string {
  const pieces = fold(text).match(/\d+|[^\d ]+/g) ?? [];
  return pieces.map((piece) => piece.replace(/^0+(?=\d)/, '')).join(' ');
}

function keySections(ledger: Ledger): { section: Section; key: string }[] {
  return ledger.sections.map((section) => ({ section, key: placeKey(section.name) }));
}

function keyReferences(ledger: Ledger): { id: string; key: string }[] {
  return ledger
    .allStored('cell')
    .filter(({ reference }) => reference)
    .map(({ id, reference }) => ({ id, key: ` ${placeKey(reference)} ` }));
}

/** Row and column from 1, if the labels are the section's own. With no plot number, the whole row. */
function cellsAt(section: Section, [rowText = '', colText, ...rest]: string[]): string[] {
  const number = section.rowStyle === 'letters' ? numberOfLetters(rowText) : Number(rowText);
  const row = number - rowOffset(section);
  const isRow = row >= 1 && row <= section.rows && rowLabel(section, row).toLowerCase() === rowText;
  if (!isRow || rest.length > 0) return [];
  return Array.from({ length: section.cols }, (_, index) => index + 1)
    .filter((col) => colText === undefined || colLabel(section, col) === colText)
    .map((col) => cellIdAt(section.id, row, col));
}

function cellsLabelled(ledger: Ledger, key: string): string[] {
  const piecesOf = (text: string): string[] => text.replace(FILLER, '').split(' ').filter(Boolean);
  const sections = ledger.derive(keySections, ['section']);
  const named = sections.flatMap(({ section, key: name }) => {
    const [typed = ''] = [key, key.replace(/^section /, '')].filter((text) =>
      text.startsWith(`${name} `),
    );
    return typed ? cellsAt(section, piecesOf(typed.slice(name.length))) : [];
  });
  const bare = piecesOf(key);
  if (named.length > 0 || bare.length !== 2) return named;
  return sections.flatMap(({ section }) => cellsAt(section, bare));
}

/** The ids of the plots that "North–B–2", "north b", "B2" or "Lot 114" could mean. */
export function findPlots(ledger: Ledger, typed: string): string[] {
  const key = placeKey(typed);
  if (!key) return [];
  const referenced = ledger
    .derive(keyReferences, ['cell'])
    .filter((reference) => reference.key.includes(` ${key} `))
    .map(({ id }) => id)
    .sort();
  const cellIds = [...cellsLabelled(ledger, key), ...referenced];
  return [
    ...new Set(cellIds.filter((id) => isPlotCell(ledger, id)).map((id) => plotIdOf(ledger, id))),
  ];
}
