import {
  capacityEdit,
  releaseEdits,
  shortfallOf,
  type Arrival,
  type Shortfall,
} from '@cemetery/core/actions/burialsRoom';
import type { Plot } from '@cemetery/core/grid/plots';
import type { Edit } from '@cemetery/core/ops/draft';
import type { Capacity } from '@cemetery/core/records/types';
import { listInWords } from '@cemetery/core/text/phrases';
import { ask } from './dialogs';

function askCapacity(
  { label, capacity }: Plot,
  { reason, capacities, present }: Shortfall,
): Promise<Capacity | null> {
  const names = listInWords(present.map(({ fullName }) => fullName));
  return ask({
    title: reason === 'casket' ? 'Change the capacity?' : 'Raise the capacity?',
    message:
      reason === 'casket'
        ? `${label} is a cremation plot, which takes urns and no casket.`
        : `${label} is a ${capacity} plot${names && ` that already holds ${names}`}. There is not enough room.`,
    choices: capacities.map((value, index) => ({
      label: `Make it a ${value} plot`,
      value,
      kind: index === 0 ? 'primary' : 'secondary',
    })),
  });
}

function askRelease({ label }: Plot): Promise<boolean | null> {
  return ask({
    title: `${label} is reserved`,
    message: 'Release the reservation, now that the plot is being used?',
    choices: [
      { label: 'Release it', value: true },
      { label: 'Keep it reserved', value: false, kind: 'secondary' },
    ],
  });
}

/** Asks about capacity and reservation. Gives the edits agreed to, or null if the user backs out. */
export async function makeRoom(plot: Plot, arrivals: readonly Arrival[]): Promise<Edit[] | null> {
  const edits: Edit[] = [];
  const lying = new Map(plot.burials.map(({ id, remains }) => [id, remains]));
  if (arrivals.every(({ id, remains }) => lying.get(id) === remains)) return edits;

  const shortfall = shortfallOf(plot, arrivals);
  if (shortfall) {
    const capacity = await askCapacity(plot, shortfall);
    if (!capacity) return null;
    edits.push(capacityEdit(plot, capacity));
  }
  if (plot.reserved && arrivals.some(({ id }) => !lying.has(id))) {
    const release = await askRelease(plot);
    if (release === null) return null;
    if (release) edits.push(...releaseEdits(plot));
  }
  return edits;
}
