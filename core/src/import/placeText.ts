/** Reads the words and figures of a place. `Grounds` then finds it on the map. */
import { numberOfLetters } from '../grid/labels';
import { LIMITS } from '../limits';
import type { Section } from '../records/types';

export interface PlaceText {
  section: string;
  row: string;
  plot: string;
}

export interface Place {
  section: string;
  rowStyle: Section['rowStyle'];
  /** As the section numbers them, with A as 1. */
  row: number;
  /** The burial goes in the first; "3-4" names both. */
  plots: [number, ...number[]];
  /** False when the text says more than the grid can, as "4A" does. */
  exact: boolean;
}

const NOTHING = /^(?:[?\s-]*|unk(?:nown)?|none|n\/a)$/i;
const ROW_LABEL = /^(?:row|block|blk|lot|no\.?|#)\s*(?=\d)|^(?:row|block)\s+/i;
const PLOT_LABEL = /^(?:(?:plot|grave|space|lot)s?\s*)?(?:no\.?|#)?\s*/i;
const WHOLE_NUMBER = /^(\d{1,5}|\d{1,2},\d{3})(?:[.,]0+)?$/;
/** What a spreadsheet makes of "3-4" when it takes it for a date. */
const MANGLED =
  /jan|feb|mar\b|apr|may|jun|jul|aug|sep|oct|nov|dec|\d[/.-]\d+[/.-]\d{4}|^\d{4}-\d\d-/i;
const FURTHER_PLOT = /^[a-z]?\s*(-|–|to|thru|through|\/|&|\+|,|and|or)\s*(\d+)/i;
const LABELLED =
  /^(?:sec(?:tion|t)?\b\.?)?\s*(.*?)[\s,;/-]*\b(?:row|block|lot)\s*(\w+)[\s,;/-]*(?:plot|grave|space|lot)s?\s*(.+)$/i;
/** The app's own labels use a long dash, so a section's name may have hyphens in it. */
const JOINED = ['–', '-', '/', '.', ',', ':', ' '].map(
  (mark) => new RegExp(`^(.+?) ?[${mark}] ?(\\d+[a-z]*|[a-z]{1,2}) ?[${mark}] ?(\\d.*)$`, 'i'),
);

/** "6-21-9", "Plot North–B–2" or "Section A, Row 2, Grave 3". */
export function splitLocation(text: string): PlaceText | null {
  if (text.length > LIMITS.shortText) return null;
  const bare = text.replace(/^(?:plot|grave)\s+/i, '');
  for (const pattern of [LABELLED, ...JOINED]) {
    const [, section = '', row, plot] = pattern.exec(bare) ?? [];
    if (row && plot) return { section, row, plot };
  }
  return null;
}

function wholeNumber(text: string): number | null {
  const digits = WHOLE_NUMBER.exec(text)?.[1];
  return digits ? Number(digits.replace(',', '')) : null;
}

function plotsNamed(text: string): Place['plots'] | null {
  const first = /^\d+/.exec(text)?.[0];
  if (!first || MANGLED.test(text)) return null;
  let last = Number(first);
  const plots: Place['plots'] = [last];
  let rest = text.slice(first.length);
  for (let more = FURTHER_PLOT.exec(rest); more; more = FURTHER_PLOT.exec(rest)) {
    const [matched, link = '', digits] = more;
    const next = Number(digits);
    const isRun = /^[-–t]/i.test(link) && next - last < LIMITS.sectionSide;
    for (let plot = last + 1; isRun && plot < next; plot += 1) plots.push(plot);
    if (!plots.includes(next)) plots.push(next);
    last = next;
    rest = rest.slice(matched.length);
  }
  return plots;
}

/** Null unless the text gives a section, one row and a plot number. */
export function readPlace(text: PlaceText, sectionAsWritten = false): Place | null {
  if (Object.values(text).some((part) => part.length > LIMITS.shortText)) return null;
  const section = sectionAsWritten
    ? text.section
    : text.section.replace(/ ?\?$/, '').replace(NOTHING, '');
  if (!section) return null;
  const rowText = text.row.replace(ROW_LABEL, '');
  const isLetters = /^[a-z]{1,3}$/i.test(rowText);
  const row = isLetters ? numberOfLetters(rowText) : wholeNumber(rowText);
  const plotText = text.plot.replace(PLOT_LABEL, '');
  const plot = wholeNumber(plotText);
  const plots: Place['plots'] | null = plot === null ? plotsNamed(plotText) : [plot];
  if (row === null || !plots) return null;
  const exact = plot !== null && section === text.section;
  return { section, rowStyle: isLetters ? 'letters' : 'numbers', row, plots, exact };
}
