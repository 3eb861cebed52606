import { plotsAt, type Plot } from '../grid/plots';
import type { Draft } from '../ops/draft';
import type { Ledger } from '../records/ledger';
import { deedTitle } from '../records/names';
import { countOf, listInWords } from '../text/phrases';
import { BURIALS_ALLOWED, fitsCapacity } from './capacity';

/** Something that two phones' saves left behind, which a person has to settle. */
export interface Concern {
  key: string;
  message: string;
  cellId: string | null;
  burialId: string | null;
  /** Set when it can be ticked off. The others go when their cause does. */
  noticeId: string | null;
}

function plotConcerns(ledger: Ledger, { id, label, capacity, burials, ownerIds }: Plot): Concern[] {
  const concern = (kind: string, message: string): Concern => ({
    key: kind + id,
    message,
    cellId: id,
    burialId: null,
    noticeId: null,
  });
  const concerns: Concern[] = [];
  if (!fitsCapacity(capacity, burials)) {
    const names = listInWords(burials.map((burial) => burial.fullName));
    const fault =
      burials.length > BURIALS_ALLOWED[capacity]
        ? `is over capacity: a ${capacity} plot with ${countOf(burials.length, 'burial')}`
        : 'is a cremation plot but holds a casket';
    concerns.push(
      concern(
        'capacity',
        `${label} ${fault} (${names}). Change its capacity, or move or delete a burial.`,
      ),
    );
  }
  if (ownerIds.length > 1) {
    const deeds = listInWords(
      ownerIds.map((ownerId) => deedTitle(ledger.stored('owner', ownerId))),
    );
    concerns.push(
      concern(
        'deeds',
        `${label} is one joined plot under different deeds: ${deeds}. Unjoin it, or set one owner.`,
      ),
    );
  }
  return concerns;
}

function findConcerns(ledger: Ledger): Concern[] {
  const suspects = new Set<string>();
  for (const cell of ledger.allStored('cell')) {
    if (cell.groupId || cell.capacity === 'cremation') suspects.add(cell.id);
  }
  for (const cellId of ledger.sharedGraves()) suspects.add(cellId);
  const notices = ledger
    .allLive('notice')
    .filter(({ burialId }) => !burialId || ledger.live('burial', burialId)?.cellId === null)
    .map(({ id, message, cellId, burialId }) => ({
      key: id,
      message,
      cellId,
      burialId,
      noticeId: id,
    }));
  return [...notices, ...plotsAt(ledger, suspects).flatMap((plot) => plotConcerns(ledger, plot))];
}

export function concernsOf(ledger: Ledger): Concern[] {
  return ledger.derive(findConcerns, ['section', 'cell', 'burial', 'owner', 'notice']);
}

/** The save that takes a notice off everyone's list. */
export function tickOff(noticeId: string): Draft {
  const set = { deletedAt: new Date().toISOString() };
  return { title: 'Tick off a notice', edits: [{ entity: 'notice', id: noticeId, set }] };
}
