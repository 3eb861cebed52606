import { Signal } from './signal';

interface Placing {
  burialIds: string[];
  /** Who is waiting for a plot: "Ida Fenwick", or "12 burials". */
  description: string;
}

/** While it is set, a tap on the map puts these burials in that plot. */
export const placing = new Signal<Placing | null>(null);
