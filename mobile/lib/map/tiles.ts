/**
 * The map is drawn as small tiles around what is in sight. One picture of a whole section would
 * crash Android, where an SVG is a bitmap, and redrawing a screenful at once would drop frames.
 */
import type { Block } from '@cemetery/core/grid/squares';
import { nearestSquare, squareUnder, type Camera, type Point, type Stage } from './camera';

const TILE_SIDE = 160;
/** How far beyond the window tiles are made ready. */
const MARGIN = 140;
/** How much further they are made ready on the side that the map is moving towards. */
const LEAD = 420;

export const AT_REST: Point = { x: 0, y: 0 };

export interface Tile extends Block {
  key: string;
}

export interface Tiling {
  /** The zoom that the tiles are drawn at. They are stretched while the camera's differs. */
  zoom: number;
  tiles: readonly Tile[];
  /** True if it adds tiles that are in sight, which can't wait. The margin then follows. */
  urgent: boolean;
}

function tilesAround(
  stage: Stage,
  camera: Camera,
  zoom: number,
  margin: number,
  heading = AT_REST,
): Tile[] {
  const across = Math.ceil(TILE_SIDE / (stage.pitch.width * zoom));
  const down = Math.ceil(TILE_SIDE / (stage.pitch.height * zoom));
  const squareAt = (x: number, y: number): { x: number; y: number } =>
    nearestSquare(stage, squareUnder(stage, camera, { x, y }));
  const reach = (ahead: boolean): number => (ahead ? margin + LEAD : margin);
  const first = squareAt(-reach(heading.x < 0), -reach(heading.y < 0));
  const last = squareAt(stage.width + reach(heading.x > 0), stage.height + reach(heading.y > 0));
  const tiles: Tile[] = [];
  for (let top = first.y - (first.y % down); top <= last.y; top += down) {
    for (let left = first.x - (first.x % across); left <= last.x; left += across) {
      const right = Math.min(left + across, stage.cols) - 1;
      const bottom = Math.min(top + down, stage.rows) - 1;
      tiles.push({ key: `${left} ${top}`, left, top, right, bottom });
    }
  }
  return tiles;
}

/**
 * Each change of tiles costs a frame, so a moving map gets a long stretch of them at once, and then
 * none until that runs short. Gives `before` if it will still do.
 */
export function nextTiling(
  stage: Stage,
  camera: Camera,
  zoom: number,
  heading: Point,
  before?: Tiling,
): Tiling {
  const drawn = new Map(before?.zoom === zoom ? before.tiles.map((tile) => [tile.key, tile]) : []);
  const isNew = ({ key }: Tile): boolean => !drawn.has(key);
  const near = tilesAround(stage, camera, zoom, MARGIN);
  const hasSpare = heading === AT_REST && drawn.size > near.length;
  if (before && !near.some(isNew) && !hasSpare) return before;

  const wanted = tilesAround(stage, camera, zoom, MARGIN, heading);
  const kept = wanted.flatMap(({ key }) => drawn.get(key) ?? []);
  const inSight = tilesAround(stage, camera, zoom, 0).filter(isNew);
  const urgent = inSight.length > 0;
  return { zoom, urgent, tiles: [...kept, ...(urgent ? inSight : wanted.filter(isNew))] };
}
