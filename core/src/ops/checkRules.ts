/** Each check reads the ledger with the steps already applied, and gives the first reason against. */
import { cellLabel, listCells } from '../grid/labels';
import { isPlotCell, plotsAt } from '../grid/plots';
import { sectionIdOf } from '../ids';
import { LIMITS } from '../limits';
import type { Ledger } from '../records/ledger';
import { deedTitle } from '../records/names';
import { fitsCapacity } from '../rules/capacity';
import {
  holdingsChecksum,
  markRefusal,
  sectionDeletionRefusal,
  sectionNameRefusal,
  shrinkRefusal,
} from '../rules/ground';
import { alreadyJoined, joinRefusal, unjoinRefusal } from '../rules/joins';
import { refuse, type Refusal } from '../rules/refusal';
import type { OpKind } from './op';
import { stepsOf, type Step, type StepOf } from './step';

function firstRefusal<T>(items: Iterable<T>, check: (item: T) => Refusal | null): Refusal | null {
  for (const item of items) {
    const refusal = check(item);
    if (refusal) return refusal;
  }
  return null;
}

function checkSection(
  ledger: Ledger,
  { change, before, after }: StepOf<'section'>,
): Refusal | null {
  const shrink =
    before && (after.rows < before.rows || after.cols < before.cols)
      ? shrinkRefusal(ledger, after)
      : null;
  if (!after.deletedAt) {
    if (ledger.sections.length > LIMITS.sections)
      return refuse(`A cemetery can have at most ${LIMITS.sections} sections.`);
    return sectionNameRefusal(ledger, after) ?? shrink;
  }
  if (!before || before.deletedAt) return shrink;
  const unseenSales = holdingsChecksum(ledger, after.id) !== (change.holdings ?? 0);
  return (
    sectionDeletionRefusal(ledger, after.id) ??
    (unseenSales
      ? refuse(
          `Plots in ${after.name} have been sold or reserved meanwhile. Look at them before deleting it.`,
        )
      : shrink)
  );
}

function checkOwner(ledger: Ledger, { after }: StepOf<'owner'>): Refusal | null {
  const held = after.deletedAt ? ledger.cellsOfOwner(after.id).map((cell) => cell.id) : [];
  return held.length > 0
    ? refuse(`${deedTitle(after)} now holds ${listCells(ledger, held)}, so the deed was kept.`)
    : null;
}

function checkCellContents(
  ledger: Ledger,
  { change, before, after }: StepOf<'cell'>,
): Refusal | null {
  const { ownerId, reserved, notes, reference } = change.new;
  const label = (): string => cellLabel(ledger, after.id);
  if ((ownerId || reserved || notes || reference) && !isPlotCell(ledger, after.id)) {
    return refuse(`${label()} is no longer a plot.`);
  }
  if (ownerId && !ledger.live('owner', ownerId)) {
    return refuse(`The deed for ${label()} has been deleted or was never saved.`);
  }
  // Last write wins, except where it would show a plot that someone else just sold as free.
  if (ownerId === null && before?.ownerId && before.ownerId !== change.old?.ownerId) {
    return refuse(
      `${label()} has meanwhile been sold to ${deedTitle(ledger.stored('owner', before.ownerId))}.`,
    );
  }
  return null;
}

function checkJoins(ledger: Ledger, cells: StepOf<'cell'>[], kind: OpKind): Refusal | null {
  const formed = new Set<string>();
  const left = new Map<string, string[]>();
  for (const { change, before, after } of cells) {
    const previous = before?.groupId ?? null;
    if (previous === after.groupId) continue;
    if (after.groupId) formed.add(after.groupId);
    if (!previous) continue;
    if (after.groupId || previous !== change.old?.groupId) return alreadyJoined(ledger, [after.id]);
    if (!left.has(previous)) left.set(previous, []);
    left.get(previous)?.push(after.id);
  }
  return (
    firstRefusal(formed, (groupId) =>
      joinRefusal(
        ledger,
        ledger.cellsOfGroup(groupId).map((cell) => cell.id),
        groupId,
      ),
    ) ??
    firstRefusal(left, ([groupId, cellIds]) => {
      if (ledger.cellsOfGroup(groupId).length > 0)
        return refuse('A joined plot can only be unjoined whole.');
      // Undoing a join puts each burial back under the grave that it had before.
      return kind === 'undo' ? null : unjoinRefusal(ledger, cellIds);
    })
  );
}

/** Only a save that just lowers a capacity is refused: one that brings a burial never is. */
function checkCapacities(ledger: Ledger, steps: readonly Step[], kind: OpKind): Refusal | null {
  if (kind !== 'edit' || stepsOf(steps, 'burial').length > 0) return null;
  const resized = stepsOf(steps, 'cell')
    .filter(({ change }) => change.new.capacity && !('groupId' in change.new))
    .map(({ after }) => after.id);
  return firstRefusal(plotsAt(ledger, resized), ({ capacity, burials, label }) =>
    fitsCapacity(capacity, burials)
      ? null
      : refuse(`The burials in ${label} don’t fit a ${capacity} plot. Move some first.`),
  );
}

function checkReferences(ledger: Ledger, step: Step): Refusal | null {
  const cellId =
    step.entity === 'cell' ? step.after.id : step.entity === 'burial' ? step.after.cellId : null;
  if (cellId && !ledger.stored('section', sectionIdOf(cellId)))
    return refuse('Its section was never saved.');
  if (step.entity !== 'transfer') return null;
  const unknown = [step.after.fromOwnerId, step.after.toOwnerId].some(
    (id) => id && !ledger.stored('owner', id),
  );
  return unknown ? refuse('One of its deeds was never saved.') : null;
}

export function checkRules(ledger: Ledger, steps: readonly Step[], kind: OpKind): Refusal | null {
  const structure =
    firstRefusal(steps, (step) => checkReferences(ledger, step)) ??
    firstRefusal(stepsOf(steps, 'section'), (step) => checkSection(ledger, step));
  if (structure || kind === 'load') return structure;

  const cells = stepsOf(steps, 'cell');
  const marked = cells.filter(({ change }) => change.new.kind && change.new.kind !== 'plot');
  return (
    markRefusal(
      ledger,
      marked.map(({ after }) => after.id),
    ) ??
    firstRefusal(cells, (step) => checkCellContents(ledger, step)) ??
    firstRefusal(stepsOf(steps, 'owner'), (step) => checkOwner(ledger, step)) ??
    checkJoins(ledger, cells, kind) ??
    checkCapacities(ledger, steps, kind)
  );
}
