/** A square is a cell as it is drawn: `x` from the left and `y` from the top, counting from 0. */
import { cellIdAt, positionOf } from '../ids';
import type { Ledger } from '../records/ledger';
import type { Section } from '../records/types';
import { colAtX, rowAtY, xOfCol, yOfRow } from './orientation';
import { cellsOfPlot, isWithin, plotIdOf } from './plots';

export interface Square {
  x: number;
  y: number;
}

/** A rectangle of squares, its edges included. */
export interface Block {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function cellIdOfSquare(section: Section, { x, y }: Square): string {
  return cellIdAt(section.id, rowAtY(section, y), colAtX(section, x));
}

export function squareOfCell(section: Section, cellId: string): Square {
  const { row, col } = positionOf(cellId);
  return { x: xOfCol(section, col), y: yOfRow(section, row) };
}

export function blockAround(squares: readonly Square[]): Block {
  const block = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of squares) {
    block.left = Math.min(block.left, x);
    block.top = Math.min(block.top, y);
    block.right = Math.max(block.right, x);
    block.bottom = Math.max(block.bottom, y);
  }
  return block;
}

export function squaresOfPlot(ledger: Ledger, section: Section, cellId: string): Square[] {
  return cellsOfPlot(ledger, cellId).map(({ id }) => squareOfCell(section, id));
}

/** Where a plot's name fits best: all of it if it is a rectangle, or else its longest row. */
export function roomiestBlock(squares: readonly Square[]): Block {
  const whole = blockAround(squares);
  if ((whole.right - whole.left + 1) * (whole.bottom - whole.top + 1) === squares.length)
    return whole;
  let best = blockAround(squares.slice(0, 1));
  let run = best;
  for (const { x, y } of [...squares].sort((a, b) => a.y - b.y || a.x - b.x)) {
    const continues = y === run.top && x === run.right + 1;
    run = continues ? { ...run, right: x } : { left: x, top: y, right: x, bottom: y };
    if (run.right - run.left > best.right - best.left) best = run;
  }
  return best;
}

/** The cells that are still on the map, with the rest of each joined plot among them. */
export function wholePlots(ledger: Ledger, section: Section, cellIds: Iterable<string>): string[] {
  const plotIds = new Set<string>();
  for (const id of cellIds) if (isWithin(section, id)) plotIds.add(plotIdOf(ledger, id));
  return [...plotIds].flatMap((id) =>
    ledger.stored('cell', id)?.groupId ? cellsOfPlot(ledger, id).map((cell) => cell.id) : id,
  );
}

/** Adds a block to a selection, or takes it out if all of it was selected already. */
export function toggleBlock(
  ledger: Ledger,
  section: Section,
  selection: ReadonlySet<string>,
  block: Block,
): Set<string> {
  const inBlock: string[] = [];
  for (let y = block.top; y <= block.bottom; y += 1)
    for (let x = block.left; x <= block.right; x += 1)
      inBlock.push(cellIdOfSquare(section, { x, y }));
  const cellIds = wholePlots(ledger, section, inBlock);
  const next = new Set(selection);
  if (cellIds.every((id) => selection.has(id))) for (const id of cellIds) next.delete(id);
  else for (const id of cellIds) next.add(id);
  return next;
}
