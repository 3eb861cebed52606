import type { PublicBurial, PublicResults, SmallGrid } from '@cemetery/core/api/publishing';
import { colLabel, rowLabel } from '@cemetery/core/grid/labels';
import { colAtX, rowAtY, xOfCol, yOfRow } from '@cemetery/core/grid/orientation';
import { squareIndex } from '@cemetery/core/grid/survey';
import { compareText, fold } from '@cemetery/core/text/fold';
import type { PublishedBurial, PublishedSection, Snapshot } from './snapshot';

const PAGE_SIZE = 10;
const WINDOW = { down: 7, across: 11 };

/** Up to `most` of `all` positions in a line, with `centre` as near the middle as the edges allow. */
function windowOf(centre: number, all: number, most: number): number[] {
  const start = Math.max(0, Math.min(centre - Math.floor(most / 2), all - most));
  return Array.from({ length: Math.min(all, most) }, (_, step) => start + step);
}

function smallGrid(section: PublishedSection, row: number, col: number): SmallGrid {
  const rows = windowOf(yOfRow(section, row), section.rows, WINDOW.down).map((y) =>
    rowAtY(section, y),
  );
  const cols = windowOf(xOfCol(section, col), section.cols, WINDOW.across).map((x) =>
    colAtX(section, x),
  );
  return {
    rows: rows.map((r) => rowLabel(section, r)),
    plots: cols.map((c) => colLabel(section, c)),
    ground: rows.map((r) => cols.map((c) => section.ground[squareIndex(section, r, c)]).join('')),
    x: cols.indexOf(col),
    y: rows.indexOf(row),
  };
}

/** "van der Berg" is found by "vanderberg", "derberg" and "berg". */
function keysOf(surname: string): string[] {
  const words = fold(surname).split(' ');
  return words.map((_, from) => words.slice(from).join(''));
}

/** One published snapshot, indexed for searching. */
export class Edition {
  private readonly entries: { key: string; order: string; burial: PublishedBurial }[];
  private readonly photoKeys: Set<string | null>;

  constructor(
    /** The page's path on the server. */
    readonly path: string,
    readonly snapshot: Snapshot,
  ) {
    this.photoKeys = new Set(snapshot.burials.map(({ photoKey }) => photoKey));
    this.entries = snapshot.burials
      .flatMap((burial) => {
        const order = `${fold(burial.name)}\t${burial.death?.year ?? ''}`;
        return keysOf(burial.surname).map((key) => ({ key, order, burial }));
      })
      .sort((a, b) => compareText(a.key, b.key) || compareText(a.order, b.order));
  }

  showsPhoto(storageKey: string): boolean {
    return this.photoKeys.has(storageKey);
  }

  /** Whole surnames come before longer ones that start the same way. */
  search(surname: string, page: number): PublicResults {
    const start = fold(surname).replaceAll(' ', '');
    const range = start
      ? this.entries.slice(this.indexOf(start), this.indexOf(`${start}\uffff`))
      : [];
    const found = [...new Set(range.map(({ burial }) => burial))];
    return {
      cemetery: this.snapshot.name,
      total: found.length,
      page,
      pages: Math.ceil(found.length / PAGE_SIZE),
      results: found
        .slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
        .map((burial) => this.describe(burial)),
    };
  }

  /** Of the first entry whose key is not before this one. */
  private indexOf(key: string): number {
    let [low, high] = [0, this.entries.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.entries[middle]?.key ?? key) < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private describe({
    name,
    birth,
    death,
    burialDate,
    place,
    photoKey,
  }: PublishedBurial): PublicBurial {
    const section = place && this.snapshot.sections[place.section];
    const where =
      place && section
        ? {
            section: section.name,
            row: rowLabel(section, place.row),
            plot: colLabel(section, place.col),
            grid: smallGrid(section, place.row, place.col),
          }
        : { section: null, row: null, plot: null, grid: null };
    const photo = photoKey && `${this.path}/photos/${photoKey}`;
    return { name, birth, death, burialDate, ...where, photo };
  }
}
