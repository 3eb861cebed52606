/** What has to change in a plot before burials can lie in it. */
import type { Plot } from '../grid/plots';
import type { Edit } from '../ops/draft';
import { CAPACITIES } from '../records/schemas';
import type { Burial, Capacity } from '../records/types';
import { fitsCapacity } from '../rules/capacity';

export type Arrival = Pick<Burial, 'id' | 'remains'>;

export interface Shortfall {
  reason: 'full' | 'casket';
  /** Smallest first. */
  capacities: Capacity[];
  /** Those who lie there already. */
  present: Burial[];
}

/** Null when the arrivals fit. An arrival may be in the plot already, with other remains. */
export function shortfallOf(plot: Plot, arrivals: readonly Arrival[]): Shortfall | null {
  const arriving = new Set(arrivals.map(({ id }) => id));
  const present = plot.burials.filter(({ id }) => !arriving.has(id));
  const all = [...present, ...arrivals];
  if (fitsCapacity(plot.capacity, all)) return null;
  const urnsOnly = all.every(({ remains }) => remains === 'cremains');
  const casket = arrivals.some(({ remains }) => remains === 'casket');
  return {
    reason: plot.capacity === 'cremation' && casket ? 'casket' : 'full',
    capacities: CAPACITIES.filter(
      (capacity) => fitsCapacity(capacity, all) && (capacity !== 'cremation' || urnsOnly),
    ),
    present,
  };
}

export function capacityEdit(plot: Plot, capacity: Capacity): Edit {
  return { entity: 'cell', id: plot.id, set: { capacity } };
}

export function releaseEdits(plot: Plot): Edit[] {
  return plot.cells.map(({ id }) => ({ entity: 'cell', id, set: { reserved: false } }));
}
