import type { SectionFields } from '@cemetery/core/actions/sections';
import { numberOfLetters, rowLabel } from '@cemetery/core/grid/labels';
import type { Ledger } from '@cemetery/core/records/ledger';
import { FIELD_SCHEMAS } from '@cemetery/core/records/schemas';
import { sectionNameRefusal } from '@cemetery/core/rules/ground';
import { z } from 'zod';

/** A section as it is typed. */
export type SectionValues = Pick<SectionFields, 'rowStyle' | 'corner'> &
  Record<'name' | 'rows' | 'cols' | 'firstRow' | 'firstPlot', string> & {
    /** Its place among the sections, from 0. */
    place: number;
  };

export const NEW_SECTION: SectionValues = {
  name: '',
  rows: '',
  cols: '',
  rowStyle: 'numbers',
  firstRow: '1',
  firstPlot: '1',
  corner: 'top-left',
  place: 0,
};

export function valuesOf(section: SectionFields, place: number): SectionValues {
  const { name, rows, cols, rowStyle, firstPlot, corner } = section;
  return {
    name,
    rows: String(rows),
    cols: String(cols),
    rowStyle,
    firstRow: rowLabel(section, 1),
    firstPlot: String(firstPlot),
    corner,
    place,
  };
}

function numberIn(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

/** NaN if it can't be read. */
export function firstRowOf({ rowStyle, firstRow }: SectionValues): number {
  if (rowStyle === 'numbers') return numberIn(firstRow);
  return /^[a-z]{1,3}$/i.test(firstRow.trim()) ? numberOfLetters(firstRow.trim()) : NaN;
}

const stored = FIELD_SCHEMAS.section.omit({ sortOrder: true, deletedAt: true });

export function readSection(values: SectionValues): z.ZodSafeParseResult<SectionFields> {
  return stored.safeParse({
    name: values.name.trim(),
    rows: numberIn(values.rows),
    cols: numberIn(values.cols),
    rowStyle: values.rowStyle,
    firstRow: firstRowOf(values),
    firstPlot: numberIn(values.firstPlot),
    corner: values.corner,
  });
}

export function sectionSchema(ledger: Ledger, id: string): z.ZodType<SectionFields> {
  return z.custom<SectionValues>().transform((values, context) => {
    const fault = (path: PropertyKey[], message: string): void =>
      context.addIssue({ code: 'custom', path, message });
    const taken = sectionNameRefusal(ledger, { id, name: values.name });
    if (taken) fault(['name'], taken.message);
    const read = readSection(values);
    for (const { path, message } of read.error?.issues ?? []) {
      const lettered = path[0] === 'firstRow' && values.rowStyle === 'letters';
      fault(path, lettered ? 'Enter a letter, such as A.' : message);
    }
    return read.data ?? z.NEVER;
  });
}
