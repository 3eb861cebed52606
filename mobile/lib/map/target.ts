import { Signal } from '../signal';

/** A plot or a section that another screen has asked the map to show. The map clears it. */
export const mapTarget = new Signal<{ cellId: string } | { sectionId: string } | null>(null);
