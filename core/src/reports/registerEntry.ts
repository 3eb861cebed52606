import { formatDate } from '../dates/partialDate';
import { cellLabel } from '../grid/labels';
import { cellsOfPlot, plotIdOf } from '../grid/plots';
import { graveWords, REMAINS_WORDS } from '../grid/plotWords';
import { sectionIdOf } from '../ids';
import type { Ledger } from '../records/ledger';
import type { Burial } from '../records/types';
import { markup, type Markup } from '../text/html';
import { dotted, oneLine } from '../text/phrases';
import {
  fitsOnePage,
  indentedPassage,
  lines,
  passage,
  ruled,
  sideBySide,
  space,
  stacked,
  textRow,
  together,
  under,
  type Block,
} from './layout/blocks';
import { COLUMN_GAP, DATE_WIDTH, NUMBER_WIDTH, TYPES, type Frame } from './layout/style';

const HEADINGS = ['No.', 'Name', 'Born', 'Died', 'Buried', 'Plot', 'Remains'];
const WIDTHS = { number: NUMBER_WIDTH, date: DATE_WIDTH, plot: 132, remains: 58 };
/** A longer inscription follows the last entry, so that its own entry stays in one piece. */
const INSCRIPTION_LINES = 12;
/** Right-to-left letters would turn a whole line round. */
const LATIN = /^[ -\u024f–’]*$/;

export interface RegisterTable {
  frame: Frame;
  nameWidth: number;
  /** From the name to the right margin. */
  detailWidth: number;
  heading: Block;
}

export function registerTable(frame: Frame): RegisterTable {
  const { number, date, plot, remains } = WIDTHS;
  const detailWidth = frame.width - number - COLUMN_GAP;
  const nameWidth = detailWidth - 3 * date - plot - remains - 5 * COLUMN_GAP;
  const widths = [number, nameWidth, date, date, date, plot, remains];
  return { frame, nameWidth, detailWidth, heading: textRow(HEADINGS, widths, 'label') };
}

/** The plot's label, and which grave of a joined plot. */
function placeInWords(ledger: Ledger, { cellId }: Burial): string {
  if (!cellId) return 'Unplaced';
  const plotId = plotIdOf(ledger, cellId);
  const label = oneLine(cellLabel(ledger, plotId));
  const section = plotId !== cellId && ledger.stored('section', sectionIdOf(cellId));
  if (!section) return label;
  return `${label}, grave ${graveWords({ section, cells: cellsOfPlot(ledger, cellId) }, cellId)}`;
}

/** The surname in bold, which is what a reader runs a finger down the page for. */
function withSurnameMarked(name: string, surname: string): Markup {
  const start = surname ? name.lastIndexOf(surname) : -1;
  if (start < 0) return markup`${name}`;
  return markup`${name.slice(0, start)}<b>${surname}</b>${name.slice(start + surname.length)}`;
}

function labelled(facts: readonly [label: string, text: string][]): string {
  return dotted(...facts.map(([label, text]) => text && `${label}: ${text}`));
}

function detailsOf(burial: Burial): string {
  const facts = labelled([
    ['Other names', burial.otherNames],
    ['Location', burial.locationNote],
    ['Funeral home', burial.funeralHome],
    ['Officiant', burial.officiant],
  ]);
  return oneLine(dotted(burial.veteran && 'Veteran', facts));
}

/** Printing takes time by the cell, so these four are one line with tabs where none of them wraps. */
function dateAndPlotCells(dates: readonly string[], place: string): Block[] {
  const cells = [
    ...dates.map((date) => passage(date, 'entry', WIDTHS.date)),
    passage(place, 'entry', WIDTHS.plot),
  ];
  const { lineHeight: height } = TYPES.entry;
  if (!LATIN.test(place) || cells.some((cell) => cell.height > height)) return cells;
  const width = dates.length * (WIDTHS.date + COLUMN_GAP) + WIDTHS.plot;
  return [
    {
      height,
      content: markup`<p class="entry tabbed w${width}">${[...dates, place].join('\t')}</p>`,
    },
  ];
}

/** Lines that may run on to another page, with the entry's number beside the first. */
function numbered(blocks: readonly Block[], number: string): Block[] {
  return blocks.map((block, index) =>
    sideBySide([passage(index === 0 ? number : '', 'entry', WIDTHS.number), block]),
  );
}

export interface Entry {
  blocks: Block[];
  /** An inscription too long to print in its entry. */
  overflow: Block[];
}

export function registerEntry(
  ledger: Ledger,
  burial: Burial,
  number: string,
  table: RegisterTable,
  withInscription: boolean,
): Entry {
  const { frame, nameWidth, detailWidth, heading } = table;
  const name = oneLine(burial.fullName);
  const dates = [burial.birth, burial.death, burial.burialDate].map((date) => formatDate(date));
  const place = placeInWords(ledger, burial);
  const remains = burial.remains ? REMAINS_WORDS[burial.remains] : '';
  const details = detailsOf(burial);

  const carved = withInscription ? burial.inscription.trim() : '';
  let inscription = carved && `Inscription: ${carved}`;
  let overflow: Block[] = [];
  if (carved && lines(inscription, 'small', detailWidth).length > INSCRIPTION_LINES) {
    overflow = [...numbered(lines(carved, 'small', detailWidth), number), space(10)];
    inscription = 'Inscription: printed after the last entry.';
  }

  const columns = sideBySide([
    passage(number, 'entry', WIDTHS.number),
    passage(name, 'name', nameWidth, withSurnameMarked(name, oneLine(burial.surname))),
    ...dateAndPlotCells(dates, place),
    passage(remains, 'entry', WIDTHS.remains),
  ]);
  const row = ruled(
    stacked([
      columns,
      ...(details ? [indentedPassage(details, 'small', detailWidth)] : []),
      ...(inscription ? lines(inscription, 'small', detailWidth, 'indented') : []),
    ]),
  );
  const entry = { ...row, heading };
  if (fitsOnePage(entry, frame)) return { blocks: [entry], overflow };

  // Too tall for a page in its columns, so it takes the page's whole width.
  const facts = labelled(
    [...dates, place, remains].map((text, i) => [HEADINGS[i + 2] ?? '', text]),
  );
  const wide = numbered(
    [
      ...lines(name, 'entry', detailWidth),
      ...lines(`${facts}\n${details}\n${inscription}`, 'small', detailWidth),
    ],
    number,
  );
  return { blocks: together(under(heading, [...wide, ruled(space(0))]), frame), overflow };
}

export function inscriptionsHeading({ detailWidth }: RegisterTable): Block {
  const row = textRow(['No.', 'Long inscriptions'], [WIDTHS.number, detailWidth], 'label');
  return stacked([space(16), row, space(4)]);
}
