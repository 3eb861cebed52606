/**
 * A section's id ends in four zeros, and a cell's id is its section's with the row and column
 * written there in hex. Two phones that touch one cell therefore write one record, and a cell's id
 * says where the cell is even when nothing is stored for it.
 */

const SECTION_PREFIX_LENGTH = 32;

/** Rows and columns count from 1, starting at the section's numbering corner. */
export interface CellPosition {
  sectionId: string;
  row: number;
  col: number;
}

const HEX_BYTES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

export function newId(): string {
  return crypto.randomUUID();
}

export function sectionIdOf(id: string): string {
  return `${id.slice(0, SECTION_PREFIX_LENGTH)}0000`;
}

export function newSectionId(): string {
  return sectionIdOf(newId());
}

export function cellIdAt(sectionId: string, row: number, col: number): string {
  return `${sectionId.slice(0, SECTION_PREFIX_LENGTH)}${HEX_BYTES[row]}${HEX_BYTES[col]}`;
}

/** The row and column as one number below 2¹⁶, which rises row by row. */
export function squareOf(cellId: string): number {
  return parseInt(cellId.slice(SECTION_PREFIX_LENGTH), 16);
}

export function positionOf(cellId: string): CellPosition {
  const square = squareOf(cellId);
  return { sectionId: sectionIdOf(cellId), row: square >> 8, col: square & 0xff };
}
