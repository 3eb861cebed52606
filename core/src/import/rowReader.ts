import { oneLine } from '../text/phrases';
import { columnName } from './columns';
import type { ColumnRole } from './roles';
import type { Sheet, SheetRow } from './sheet';

export interface Entry {
  heading: string;
  text: string;
}

export type ColumnsByRole = Map<ColumnRole, { column: number; heading: string }[]>;

export function columnsByRole(sheet: Sheet, roles: readonly ColumnRole[]): ColumnsByRole {
  const columns: ColumnsByRole = new Map();
  roles.forEach((role, column) => {
    const heading = columnName(sheet, column).replace(/\s*:$/, '');
    columns.set(role, [...(columns.get(role) ?? []), { column, heading }]);
  });
  return columns;
}

/** One row's cells by role. It gathers whatever wasn't read in full, so that no wording is lost. */
export class RowReader {
  /** Lines for the notes. */
  readonly kept: string[] = [];
  /** What the keeper should look at. */
  readonly flags: string[] = [];

  constructor(
    private readonly row: SheetRow,
    private readonly columns: ColumnsByRole,
    /** The app itself wrote this row, so its names need no tidying. */
    readonly exported: boolean,
  ) {}

  has(role: ColumnRole): boolean {
    return this.columns.has(role);
  }

  /** The cells of these roles that aren't blank. */
  entries(...roles: ColumnRole[]): Entry[] {
    const entries: Entry[] = [];
    for (const role of roles) {
      for (const { column, heading } of this.columns.get(role) ?? []) {
        const text = this.row.cells[column];
        if (text) entries.push({ heading, text });
      }
    }
    return entries;
  }

  text(role: ColumnRole, joiner = ' '): string {
    return this.entries(role)
      .map(({ text }) => text)
      .join(joiner);
  }

  /** The same without line breaks, which a spreadsheet's wrapped cells are full of. */
  line(role: ColumnRole, joiner = ' '): string {
    const text = this.text(role, joiner);
    return this.exported ? text : oneLine(text);
  }

  /** Puts these cells in the notes as they are written. */
  keep(...roles: ColumnRole[]): void {
    for (const { heading, text } of this.entries(...roles)) this.kept.push(`${heading}: ${text}`);
  }
}
