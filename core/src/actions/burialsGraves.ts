/** Which grave a burial form starts on, and which it goes on to. */
import { cellsOfPlot, isPlotCell, plotIdOf, sectionHolding } from '../grid/plots';
import { cellIdAt, positionOf } from '../ids';
import type { Ledger } from '../records/ledger';

function isEmpty(ledger: Ledger, cellId: string): boolean {
  return ledger.burialsInCell(cellId).length === 0;
}

/** The cell itself, unless it is used and another grave of its joined plot is not. */
export function graveToOffer(ledger: Ledger, cellId: string): string {
  if (isEmpty(ledger, cellId)) return cellId;
  return cellsOfPlot(ledger, cellId).find(({ id }) => isEmpty(ledger, id))?.id ?? cellId;
}

/**
 * The next plot along the row, and after the row's last the first of the next row; null at the end
 * of the section. A joined plot's empty graves are each given their turn.
 */
export function nextGrave(ledger: Ledger, cellId: string): string | null {
  const section = sectionHolding(ledger, cellId);
  if (!section) return null;
  const start = positionOf(cellId);
  const plotId = plotIdOf(ledger, cellId);
  for (let row = start.row; row <= section.rows; row += 1) {
    for (let col = row === start.row ? start.col + 1 : 1; col <= section.cols; col += 1) {
      const id = cellIdAt(section.id, row, col);
      if (!isPlotCell(ledger, id)) continue;
      if (plotIdOf(ledger, id) !== plotId || isEmpty(ledger, id)) return id;
    }
  }
  return null;
}
