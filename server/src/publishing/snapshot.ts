/**
 * All that the public can see. Each field is copied by name, so a field added to the records stays
 * private. Joins are left out with the sales, as they would show which plots a family holds.
 */
import type { Publication } from '@cemetery/core/api/publishing';
import type { LifeDates } from '@cemetery/core/dates/partialDate';
import type { Numbering } from '@cemetery/core/grid/labels';
import type { Layout } from '@cemetery/core/grid/orientation';
import { isPlotCell, isWithin } from '@cemetery/core/grid/plots';
import { squareIndex } from '@cemetery/core/grid/survey';
import { positionOf } from '@cemetery/core/ids';
import type { Ledger } from '@cemetery/core/records/ledger';
import type { Burial, CellKind, Section } from '@cemetery/core/records/types';
import { surnameOf } from '@cemetery/core/text/surname';

const LONGEST_LIFE = 110;

export const GROUND_LETTERS = {
  plot: '.',
  path: 'p',
  tree: 't',
  unusable: 'u',
} as const satisfies Record<CellKind, string>;

export interface PublishedSection extends Numbering, Layout {
  /** A letter for each square, in `squareIndex` order. */
  ground: string;
}

export interface PublishedBurial extends LifeDates {
  name: string;
  surname: string;
  /** `section` is an index into the snapshot's sections. */
  place: { section: number; row: number; col: number } | null;
  photoKey: string | null;
}

export interface Snapshot {
  name: string;
  publishedAt: string;
  sections: PublishedSection[];
  burials: PublishedBurial[];
}

function mayBeLiving({ birth, death, burialDate }: Burial, year: number): boolean {
  return !death && !burialDate && birth !== null && year - birth.year <= LONGEST_LIFE;
}

function publishedSection(ledger: Ledger, section: Section): PublishedSection {
  const { name, rows, cols, rowStyle, firstRow, firstPlot, corner } = section;
  const squares = new Array<string>(rows * cols).fill(GROUND_LETTERS.plot);
  for (const { id, kind } of ledger.cellsOfSection(section.id)) {
    const { row, col } = positionOf(id);
    if (isWithin(section, id)) squares[squareIndex(section, row, col)] = GROUND_LETTERS[kind];
  }
  return { name, rows, cols, rowStyle, firstRow, firstPlot, corner, ground: squares.join('') };
}

/** `heldKeys` are the pictures that this cemetery may read: a record can name any key. */
export function takeSnapshot(
  ledger: Ledger,
  heldKeys: ReadonlySet<string>,
): { snapshot: Snapshot; publication: Publication } {
  const now = new Date();
  const everyone = ledger.allLive('burial');
  const shown = everyone.filter((burial) => !mayBeLiving(burial, now.getUTCFullYear()));
  const sectionIndex = new Map(ledger.sections.map(({ id }, index) => [id, index]));
  const placeOf = (cellId: string | null): PublishedBurial['place'] => {
    if (!cellId || !isPlotCell(ledger, cellId)) return null;
    const { sectionId, row, col } = positionOf(cellId);
    return { section: sectionIndex.get(sectionId) ?? -1, row, col };
  };

  let flagged = 0;
  const burials = shown.map((burial): PublishedBurial => {
    const { fullName, surname, birth, death, burialDate, photoId } = burial;
    const photo = burial.photoPublic && photoId ? ledger.live('photo', photoId) : undefined;
    if (photo) flagged += 1;
    return {
      name: fullName,
      surname: surname || surnameOf(fullName),
      birth,
      death,
      burialDate,
      place: placeOf(burial.cellId),
      photoKey: photo?.storageKey && heldKeys.has(photo.storageKey) ? photo.storageKey : null,
    };
  });

  const publishedAt = now.toISOString();
  const sections = ledger.sections.map((section) => publishedSection(ledger, section));
  const photos = burials.filter(({ photoKey }) => photoKey).length;
  return {
    snapshot: { name: ledger.cemetery.name, publishedAt, sections, burials },
    publication: {
      publishedAt,
      burials: burials.length,
      photos,
      mayBeLiving: everyone.length - shown.length,
      photosWaiting: flagged - photos,
    },
  };
}
