/**
 * The map is drawn as small tiles around what is in sight. One picture of a whole section would
 * crash Android, where an SVG is a bitmap, and redrawing a screenful at once would drop frames.
 */
import type { Block } from '@cemetery/core/grid/squares';
import { nearestSquare, squareUnder, type Camera, type Stage } from './camera';

const TILE_SIDE = 160;
/** How far beyond the window tiles are made ready. */
const MARGIN = 120;

export interface Tile extends Block {
  key: string;
}

export interface Tiling {
  /** The zoom that the tiles are drawn at. They are stretched while the camera's differs. */
  zoom: number;
  tiles: readonly Tile[];
  /** False while tiles in the margin are still to be added. */
  complete: boolean;
}

function tilesAround(stage: Stage, camera: Camera, zoom: number, margin: number): Tile[] {
  const across = Math.ceil(TILE_SIDE / (stage.pitch.width * zoom));
  const down = Math.ceil(TILE_SIDE / (stage.pitch.height * zoom));
  const squareAt = (x: number, y: number): { x: number; y: number } =>
    nearestSquare(stage, squareUnder(stage, camera, { x, y }));
  const first = squareAt(-margin, -margin);
  const last = squareAt(stage.width + margin, stage.height + margin);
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

/** Adds every tile in sight and one more from the margin. Gives `before` if nothing has changed. */
export function nextTiling(stage: Stage, camera: Camera, zoom: number, before?: Tiling): Tiling {
  const drawn = before?.zoom === zoom ? before.tiles : [];
  const near = tilesAround(stage, camera, zoom, MARGIN);
  const nearKeys = new Set(near.map(({ key }) => key));
  const drawnKeys = new Set(drawn.map(({ key }) => key));
  const isNew = ({ key }: Tile): boolean => !drawnKeys.has(key);

  const inSight = tilesAround(stage, camera, zoom, 0).filter(isNew);
  const added = inSight.length > 0 ? inSight : near.filter(isNew).slice(0, 1);
  if (before?.complete && added.length === 0) return before;
  const tiles = [...drawn.filter(({ key }) => nearKeys.has(key)), ...added];
  return { zoom, tiles, complete: tiles.length === near.length };
}
