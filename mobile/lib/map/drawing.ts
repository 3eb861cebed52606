/** Turns a block of squares into a few paths, one for each colour, and the names to write on it. */
import { colAtX, rowAtY } from '@cemetery/core/grid/orientation';
import { surnameOnPlot } from '@cemetery/core/grid/plotWords';
import {
  cellIdOfSquare,
  roomiestBlock,
  squaresOfPlot,
  type Block,
} from '@cemetery/core/grid/squares';
import { squareIndex, type Survey } from '@cemetery/core/grid/survey';
import type { Ledger } from '@cemetery/core/records/ledger';
import type { ColorName } from '@/constants/theme';
import { between, boxOf, GAP, type Point, type Size } from './camera';
import { hatching, LOOKS, rectangle, rounded, TICK } from './shapes';

/** The width of a square, in points on the screen, from which each detail is drawn. */
const SHOWN_FROM = { gaps: 7, symbols: 16, names: 36 };
const RADIUS = 6;
const HATCH_SPACING = 9;
/** In points on the screen, so that the ring stands out at any zoom. */
const RING = { band: 3, lining: 1.5 };
const NAME_SIZE = { least: 10.5, usual: 13, most: 19 };

export interface Scene {
  ledger: Ledger;
  survey: Survey;
  pitch: Size;
  zoom: number;
}

export type Paths = Partial<Record<ColorName, string>>;

export interface Name extends Point {
  text: string;
  size: number;
  ink: ColorName;
}

export interface Drawing {
  ground: Paths;
  hatch: string;
  symbols: Paths;
  names: Name[];
}

function shows({ pitch, zoom }: Scene, detail: keyof typeof SHOWN_FROM): boolean {
  return pitch.width * zoom >= SHOWN_FROM[detail];
}

function add(paths: Paths, color: ColorName, path: string): void {
  paths[color] = (paths[color] ?? '') + path;
}

function indexAt({ survey: { section } }: Scene, x: number, y: number): number {
  const inside = x >= 0 && y >= 0 && x < section.cols && y < section.rows;
  return inside ? squareIndex(section, rowAtY(section, y), colAtX(section, x)) : -1;
}

/** One square, grown by `spread`, with bridges over the gaps to the rest of its plot. */
function squareShape(scene: Scene, x: number, y: number, spread = 0): string {
  const { pitch, survey } = scene;
  const plot = survey.plotStart[indexAt(scene, x, y)];
  const joins = (across: number, down: number): boolean =>
    survey.plotStart[indexAt(scene, x + across, y + down)] === plot;
  const gap = GAP - 2 * spread;
  const [left, top] = [x * pitch.width + GAP - spread, y * pitch.height + GAP - spread];
  const [width, height] = [pitch.width - gap, pitch.height - gap];

  let path = shows(scene, 'symbols')
    ? rounded(left, top, width, height, Math.max(RADIUS + spread, 1))
    : rectangle(left, top, width, height);
  for (const step of [-1, 1]) {
    const bridgeX = left + width / 2 + Math.min(step, 0) * pitch.width;
    const bridgeY = top + height / 2 + Math.min(step, 0) * pitch.height;
    if (joins(0, step)) path += rectangle(left, bridgeY, width, pitch.height);
    if (!joins(step, 0)) continue;
    path += rectangle(bridgeX, top, pitch.width, height);
    for (const down of [-1, 1]) {
      const cornerY = top + height / 2 + Math.min(down, 0) * pitch.height;
      if (joins(0, down) && joins(step, down))
        path += rectangle(bridgeX, cornerY, pitch.width, pitch.height);
    }
  }
  return path;
}

/** From afar, neighbours of one colour are a single stripe. */
function stripes(scene: Scene, block: Block, colorAt: (index: number) => ColorName | null): Paths {
  const { width, height } = scene.pitch;
  const paths: Paths = {};
  for (let y = block.top; y <= block.bottom; y += 1) {
    let start = block.left;
    let color: ColorName | null = null;
    for (let x = block.left; x <= block.right + 1; x += 1) {
      const next = x > block.right ? null : colorAt(indexAt(scene, x, y));
      if (next === color) continue;
      if (color)
        add(paths, color, rectangle(start * width, y * height, (x - start) * width, height));
      [start, color] = [x, next];
    }
  }
  return paths;
}

/** Close to its width in Crimson Text, as a share of the type size. SVG can't measure for us. */
function widthOf(text: string): number {
  let width = 0;
  for (const letter of text) {
    if (letter > '\u2E7F' || 'MW…'.includes(letter)) width += 0.95;
    else if ('mw'.includes(letter)) width += 0.75;
    else if ("fijlrstIJ '’-.".includes(letter)) width += 0.32;
    else width += letter === letter.toLowerCase() ? 0.49 : 0.66;
  }
  return width;
}

/** Smaller type first, and then fewer letters. */
function fitted(surname: string, room: number, zoom: number): Pick<Name, 'text' | 'size'> {
  const usual = between(NAME_SIZE.usual * zoom, NAME_SIZE.least, NAME_SIZE.most);
  const size = between(room / widthOf(surname), NAME_SIZE.least, usual);
  const letters = [...surname];
  let text = surname;
  while (widthOf(text) * NAME_SIZE.least > room && letters.pop()) text = `${letters.join('')}…`;
  return { text, size: size / zoom };
}

function inscribe(scene: Scene, x: number, y: number, drawing: Drawing): void {
  const { ledger, survey, pitch, zoom } = scene;
  const { symbol, ink, hatched } = LOOKS[survey.ground[indexAt(scene, x, y)] ?? 'available'];
  if (!symbol) return;
  const cellId = cellIdOfSquare(survey.section, { x, y });
  const box = boxOf(pitch, roomiestBlock(squaresOfPlot(ledger, survey.section, cellId)), 1);
  const middle = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const surname = shows(scene, 'names') && !hatched ? surnameOnPlot(ledger, cellId) : '';
  add(drawing.symbols, ink, `M${middle.x} ${middle.y - (surname ? 9 : 0)}${symbol}`);
  if (!surname) return;
  const room = (box.width - 2 * GAP) * zoom - 2;
  drawing.names.push({ x: middle.x, y: middle.y + 17, ink, ...fitted(surname, room, zoom) });
}

export function drawBlock(scene: Scene, block: Block): Drawing {
  const { pitch, survey } = scene;
  const detailed = shows(scene, 'symbols');
  // Ground too small to hatch takes the hatching's colour.
  const fillAt = (index: number): ColorName => {
    const { fill, hatched } = LOOKS[survey.ground[index] ?? 'available'];
    return hatched && !detailed ? 'linen' : fill;
  };
  const drawing: Drawing = { ground: {}, hatch: '', symbols: {}, names: [] };
  if (!shows(scene, 'gaps')) return { ...drawing, ground: stripes(scene, block, fillAt) };

  const inset = GAP + 1;
  const strokes = hatching(
    { width: pitch.width - inset - 1, height: pitch.height - inset - 1 },
    HATCH_SPACING,
  );
  const inscribed = new Set<number | undefined>();
  for (let y = block.top; y <= block.bottom; y += 1) {
    for (let x = block.left; x <= block.right; x += 1) {
      const index = indexAt(scene, x, y);
      add(drawing.ground, fillAt(index), squareShape(scene, x, y));
      if (!detailed || inscribed.has(survey.plotStart[index])) continue;
      inscribed.add(survey.plotStart[index]);
      inscribe(scene, x, y, drawing);
      if (LOOKS[survey.ground[index] ?? 'available'].hatched)
        drawing.hatch += `M${x * pitch.width + inset} ${y * pitch.height + inset}${strokes}`;
    }
  }
  return drawing;
}

/** The ring around marked squares, to lie under their symbols, and the ticks to lie over them. */
export function drawMarks(
  scene: Scene,
  block: Block,
  marked: ReadonlySet<number>,
  ticked: boolean,
): { under: Paths; over: Paths } {
  const under: Paths = {};
  const over: Paths = {};
  if (marked.size === 0) return { under, over };
  if (!shows(scene, 'symbols'))
    return { under, over: stripes(scene, block, (index) => (marked.has(index) ? 'moss' : null)) };
  const inside = GAP - RING.band / scene.zoom;
  for (let y = block.top; y <= block.bottom; y += 1) {
    for (let x = block.left; x <= block.right; x += 1) {
      const index = indexAt(scene, x, y);
      if (!marked.has(index)) continue;
      add(under, 'moss', squareShape(scene, x, y, GAP));
      add(under, 'card', squareShape(scene, x, y, inside));
      const { fill } = LOOKS[scene.survey.ground[index] ?? 'available'];
      add(under, fill, squareShape(scene, x, y, inside - RING.lining / scene.zoom));
      if (!ticked) continue;
      const corner = `M${(x + 1) * scene.pitch.width - 7} ${y * scene.pitch.height + GAP + 7}`;
      add(over, 'moss', corner + TICK.disc);
      add(over, 'card', corner + TICK.mark);
    }
  }
  return { under, over };
}
