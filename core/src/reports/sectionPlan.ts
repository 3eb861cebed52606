/** A section drawn in black and white: each status has a shape, and none relies on a colour. */
import { colLabel, rowLabel } from '../grid/labels';
import { colAtX, rowAtY } from '../grid/orientation';
import { PLOT_STATUSES } from '../grid/plots';
import { squareIndex, surveySection, type Ground, type Survey } from '../grid/survey';
import type { Ledger } from '../records/ledger';
import type { Section } from '../records/types';
import { markup, type Markup } from '../text/html';
import { choiceInWords, countOf, formatCount } from '../text/phrases';
import { lines, space, together, type Block } from './layout/blocks';
import type { Frame } from './layout/style';
import { unplacedWarning } from './unplacedWarning';

/** Each symbol is a path from the top left of a square 10 units wide. */
const SYMBOLS: Record<Ground, { path: string; solid?: true }> = {
  available: { path: '' },
  owned: { path: 'm2.5 5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0' },
  occupied: { path: 'm3 7.8v-3.6a2 2 0 0 1 4 0v3.6z', solid: true },
  reserved: { path: 'm5 2.2l2.8 5.3h-5.6z' },
  path: { path: 'm0 5l5-5m-5 10l10-10m-5 10l5-5' },
  tree: { path: 'm5 9v-8m-2.5 3l2.5-3l2.5 3m-5.5 3l3-3.5l3 3.5' },
  unusable: { path: 'm2.5 2.5l5 5m0-5l-5 5' },
};
const GROUNDS = Object.keys(SYMBOLS) as Ground[];

const UNITS = 10;
const SQUARE_PIXELS = { least: 15, most: 30 };
const LABELS = { left: 36, top: 16, digitWidth: 6 };
const KEY_HEIGHT = 30;
/** What a page keeps for the plan's title, counts, key and warning. */
const CAPTION_ROOM = 166;

/** The squares from `x`, `y`, counted from the drawing's top left. */
interface Tile {
  x: number;
  y: number;
  across: number;
  down: number;
}

function range(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Equal pieces, each small enough to read on one page. */
function tilesOf({ rows, cols }: Section, frame: Frame): Tile[] {
  const cut = (squares: number, pixels: number): [start: number, length: number][] => {
    const pieces = Math.ceil(squares / Math.floor(pixels / SQUARE_PIXELS.least));
    const length = Math.ceil(squares / pieces);
    return range(pieces).map((n) => [n * length, Math.min(length, squares - n * length)]);
  };
  return cut(rows, frame.height - CAPTION_ROOM).flatMap(([y, down]) =>
    cut(cols, frame.width - LABELS.left - 2).map(([x, across]) => ({ x, y, across, down })),
  );
}

function drawing(outline: string, symbols: Partial<Record<Ground, string>>, scale: number): Markup {
  const paths = GROUNDS.map(
    (ground) =>
      symbols[ground] &&
      markup`<path d="${symbols[ground]}" fill="${SYMBOLS[ground].solid ? '#000' : 'none'}"/>`,
  );
  return markup`<g transform="scale(${scale})" stroke="#000" stroke-width="${0.8 / scale}"><path d="${outline}"/>${paths}</g>`;
}

function drawTile({ section, ground, plotStart }: Survey, tile: Tile, scale: number): Markup {
  const indexAt = (x: number, y: number): number =>
    squareIndex(section, rowAtY(section, tile.y + y), colAtX(section, tile.x + x));
  /** Which plot a square belongs to; -1 for other ground, and off the section. */
  const plotOf = (x: number, y: number): number => {
    const [left, top] = [tile.x + x, tile.y + y];
    if (left < 0 || top < 0 || left >= section.cols || top >= section.rows) return -1;
    const index = indexAt(x, y);
    return PLOT_STATUSES.some((status) => status === ground[index]) ? (plotStart[index] ?? -1) : -1;
  };
  let outline = '';
  const symbols: Partial<Record<Ground, string>> = {};
  for (let y = 0; y <= tile.down; y += 1) {
    for (let x = 0; x <= tile.across; x += 1) {
      const corner = `M${x * UNITS} ${y * UNITS}`;
      const plot = plotOf(x, y);
      if (x < tile.across && plot !== plotOf(x, y - 1)) outline += `${corner}h${UNITS}`;
      if (y < tile.down && plot !== plotOf(x - 1, y)) outline += `${corner}v${UNITS}`;
      const kind = x < tile.across && y < tile.down ? ground[indexAt(x, y)] : undefined;
      if (kind && SYMBOLS[kind].path)
        symbols[kind] = (symbols[kind] ?? '') + corner + SYMBOLS[kind].path;
    }
  }
  return drawing(outline, symbols, scale);
}

function tileBlock(survey: Survey, tile: Tile, frame: Frame): Block {
  const { section } = survey;
  const square = Math.floor(
    Math.min(
      SQUARE_PIXELS.most,
      (frame.width - LABELS.left - 2) / tile.across,
      (frame.height - CAPTION_ROOM) / tile.down,
    ),
  );
  const longestLabel = colLabel(section, section.cols).length * LABELS.digitWidth;
  const every = Math.ceil((longestLabel + 2) / square);
  const colLabels = range(tile.across)
    .filter((x) => x % every === 0)
    .map(
      (x) =>
        markup`<text x="${(x + 0.5) * square}" y="-4" text-anchor="middle">${colLabel(section, colAtX(section, tile.x + x))}</text>`,
    );
  const rowLabels = range(tile.down).map(
    (y) =>
      markup`<text x="-4" y="${(y + 0.5) * square + 4}" text-anchor="end">${rowLabel(section, rowAtY(section, tile.y + y))}</text>`,
  );
  const height = LABELS.top + tile.down * square + 2;
  return {
    height,
    content: markup`<svg class="small" style="font-size:11px" width="${frame.width}" height="${height}"><g transform="translate(${LABELS.left} ${LABELS.top})">${colLabels}${rowLabels}${drawTile(survey, tile, square / UNITS)}</g></svg>`,
  };
}

function keyBlock({ width }: Frame): Block {
  const step = Math.floor((width - LABELS.left) / GROUNDS.length);
  const items = GROUNDS.map((ground, index) => {
    const outline = index < PLOT_STATUSES.length ? 'M0 0h10M0 10h10M0 0v10M10 0v10' : '';
    const { path } = SYMBOLS[ground];
    return markup`<g transform="translate(${LABELS.left + index * step} 10)">${drawing(outline, { [ground]: `M0 0${path}` }, 1.5)}<text x="20" y="12">${choiceInWords(ground)}</text></g>`;
  });
  return {
    height: KEY_HEIGHT,
    content: markup`<svg class="small" width="${width}" height="${KEY_HEIGHT}">${items}</svg>`,
  };
}

export function sectionPlan(ledger: Ledger, section: Section, frame: Frame): Block[] {
  const survey = surveySection(ledger, section);
  const plots = PLOT_STATUSES.reduce((sum, status) => sum + survey.counts[status], 0);
  const counts = PLOT_STATUSES.map((status) => `${formatCount(survey.counts[status])} ${status}`);
  const tiles = tilesOf(section, frame);
  const warning = lines(unplacedWarning(ledger) ?? '', 'small', frame.width);
  return tiles.flatMap((tile, index) => {
    const part = tiles.length > 1 ? `, part ${index + 1} of ${tiles.length}` : '';
    return together(
      [
        ...lines(`Plan of ${section.name}${part}`, 'heading', frame.width),
        ...lines(`${countOf(plots, 'plot')}: ${counts.join(', ')}`, 'body', frame.width),
        ...warning,
        space(4),
        tileBlock(survey, tile, frame),
        keyBlock(frame),
        space(20),
      ],
      frame,
    );
  });
}
