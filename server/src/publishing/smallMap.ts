import type { SmallGrid } from '@cemetery/core/api/publishing';
import { markup, type Markup } from '@cemetery/core/text/html';
import { GROUND_LETTERS } from './snapshot';

/** A run of squares is one dashed line, which keeps the page small. The style sheet has the dashes. */
const PITCH = 28;
const SQUARE = 24;
const TOP = 22;
const DIGIT_WIDTH = 9;

function runs({ ground }: SmallGrid, letter: string, left: number): string {
  const pattern = new RegExp(`[${letter}]+`, 'g');
  return ground
    .flatMap((row, y) =>
      Array.from(row.matchAll(pattern), ({ index, 0: run }) => {
        const length = (run.length - 1) * PITCH + SQUARE;
        return `M${left + index * PITCH} ${TOP + y * PITCH + SQUARE / 2}h${length}`;
      }),
    )
    .join('');
}

/** The grave's label, and those at the ends unless they would crowd it. */
function labelled(labels: string[], marked: number, room: number): number[] {
  const ends = [0, labels.length - 1].filter((end) => Math.abs(end - marked) >= room);
  return [marked, ...new Set(ends)];
}

/** The ground around a grave, with the grave marked. Unusable ground is left blank. */
export function smallMap(grid: SmallGrid): Markup {
  const { rows, plots, x, y } = grid;
  const left = 10 + DIGIT_WIDTH * Math.max(...rows.map((label) => label.length));
  const [width, height] = [left + plots.length * PITCH + 8, TOP + rows.length * PITCH];
  const middleOf = (column: number): number => left + column * PITCH + SQUARE / 2;
  const lines = (['plot', 'path', 'tree'] as const).map((kind) => {
    const letter = GROUND_LETTERS[kind];
    const path = runs(grid, letter, left);
    return path && markup`<path${kind !== 'plot' && markup` class="${letter}"`} d="${path}"/>`;
  });
  const labels = [
    ...labelled(plots, x, 2).map((at) => [middleOf(at), TOP - 7, plots[at]]),
    ...labelled(rows, y, 1).map((at) => [left / 2 - 2, TOP + at * PITCH + 17, rows[at]]),
  ].map(([across, down, text]) => markup`<text x="${across}" y="${down}">${text}</text>`);
  const top = TOP + y * PITCH;
  const mark = markup`<rect x="${left + x * PITCH - 2}" y="${top - 2}" width="${PITCH}" height="${PITCH}" rx="6"/><circle cx="${middleOf(x)}" cy="${top + SQUARE / 2}" r="5"/>`;
  return markup`<svg role="img" aria-label="Map with row ${rows[y]}, plot ${plots[x]} marked" width="${width}" viewBox="0 0 ${width} ${height}">${lines}${mark}${labels}</svg>`;
}
