import { formatCount } from '../text/phrases';

/**
 * About 450 pages, which fill a binder. A browser needs some 50 kB for each entry that it prints,
 * and its time grows faster than the document does.
 */
const MOST_ENTRIES = 12_000;

/** Entries are counted from 1 through all the volumes. */
export interface Volume {
  number: number;
  first: number;
  last: number;
}

/** As few volumes as hold the entries, of about equal size. There is always one. */
export function volumesOf(entries: number): [Volume, ...Volume[]] {
  const count = Math.max(1, Math.ceil(entries / MOST_ENTRIES));
  const volume = (number: number): Volume => ({
    number,
    first: Math.floor((entries * (number - 1)) / count) + 1,
    last: Math.floor((entries * number) / count),
  });
  return [volume(1), ...Array.from({ length: count - 1 }, (_, index) => volume(index + 2))];
}

/** "Volume 2 of 3: entries 10,001 to 20,000". */
export function describeVolume({ number, first, last }: Volume, count: number): string {
  return `Volume ${number} of ${count}: entries ${formatCount(first)} to ${formatCount(last)}`;
}
