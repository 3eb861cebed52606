/** Collisions between phones that are settled by keeping the save and telling the keeper. */
import { cellLabel, listCells } from '../grid/labels';
import { isPlotCell } from '../grid/plots';
import { LIMITS } from '../limits';
import { BLANK } from '../records/blank';
import type { Ledger } from '../records/ledger';
import { deedTitle } from '../records/names';
import type { FieldsOf } from '../records/types';
import { stepsOf, type Step } from './step';

export type NoticeFields = FieldsOf<'notice'>;

/** Rewrites the step of each burial whose grave has gone, so that the burial is kept unplaced. */
export function unplaceStrandedBurials(ledger: Ledger, steps: readonly Step[]): NoticeFields[] {
  return stepsOf(steps, 'burial').flatMap((step) => {
    const { id, cellId, deletedAt, fullName, locationNote } = step.after;
    if (!cellId || deletedAt || isPlotCell(ledger, cellId)) return [];
    const label = cellLabel(ledger, cellId);
    const note = locationNote ? `${locationNote} (${label})` : label;
    step.after = {
      ...step.after,
      cellId: null,
      locationNote:
        note.length <= LIMITS.shortText ? note : locationNote || label.slice(-LIMITS.shortText),
    };
    const message = `${fullName} was recorded in ${label}, which is no longer a plot. The burial is kept as unplaced.`;
    return { ...BLANK.notice, kind: 'unplaced', burialId: id, message };
  });
}

export function noticeDoubleSales(ledger: Ledger, steps: readonly Step[]): NoticeFields[] {
  const sales = new Map<string, { first: string; second: string; cellIds: string[] }>();
  for (const { change, before, after } of stepsOf(steps, 'cell')) {
    const first = before?.ownerId;
    const second = change.new.ownerId;
    if (!first || !second || first === second || first === change.old?.ownerId) continue;
    const sale = sales.get(first + second) ?? { first, second, cellIds: [] };
    sale.cellIds.push(after.id);
    sales.set(first + second, sale);
  }
  return [...sales.values()].map(({ first, second, cellIds }) => {
    const [earlier, later] = [first, second].map((id) => deedTitle(ledger.stored('owner', id)));
    const message = `Sold twice: ${listCells(ledger, cellIds)} went to ${earlier} and then to ${later}. The map shows ${later}.`;
    return { ...BLANK.notice, kind: 'sold-twice', cellId: cellIds[0] ?? null, message };
  });
}
