import type { Burial, Capacity } from '../records/types';

export const BURIALS_ALLOWED: Record<Capacity, number> = {
  single: 1,
  double: 2,
  cremation: 2,
  family: Infinity,
};

type Remains = Pick<Burial, 'remains'>;

export function fitsCapacity(capacity: Capacity, burials: readonly Remains[]): boolean {
  if (capacity === 'cremation' && burials.some(({ remains }) => remains === 'casket')) return false;
  return burials.length <= BURIALS_ALLOWED[capacity];
}

/** `preferred` if the burials fit it, else the smallest capacity that they do fit. */
export function capacityFor(burials: readonly Remains[], preferred: Capacity): Capacity {
  if (fitsCapacity(preferred, burials)) return preferred;
  return (['single', 'double'] as const).find((size) => fitsCapacity(size, burials)) ?? 'family';
}
