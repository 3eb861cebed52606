/**
 * The map is laid out in world units, which are screen points at zoom 1. The camera puts a world
 * point on the screen at `point * zoom + offset`. Worklets here also run on the UI thread.
 */
import type { Block, Square } from '@cemetery/core/grid/squares';
import type { Section } from '@cemetery/core/records/types';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Camera extends Point {
  zoom: number;
}

/** From one square to the next. Each square leaves a `GAP` on its left and above it. */
export const PITCH = { narrow: { width: 45, height: 61 }, wide: { width: 65, height: 56 } };
export const GAP = 4;

export const CLOSEST = 3;
const CLOSEST_FIT = 1.4;
/** A section that would be smaller than this when fitted opens at zoom 1 instead. */
const SMALLEST_OPENING = 0.6;

/** What the camera looks at, and through how large a window. */
export interface Stage extends Size {
  pitch: Size;
  rows: number;
  cols: number;
  /** The height that the sheet leaves in sight. */
  clearHeight: number;
}

export function between(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

export function fitZoom({ width, height, pitch, rows, cols }: Stage): number {
  'worklet';
  return Math.min(
    width / (cols * pitch.width + GAP),
    height / (rows * pitch.height + GAP),
    CLOSEST_FIT,
  );
}

/** The camera's offsets run from these up to 0, so a small section stays beside its headings. */
export function farthestOffset(stage: Stage, zoom: number): Point {
  'worklet';
  const { width, clearHeight, pitch, rows, cols } = stage;
  return {
    x: Math.min(0, width - (cols * pitch.width + GAP) * zoom),
    y: Math.min(0, clearHeight - (rows * pitch.height + GAP) * zoom),
  };
}

export function confined(stage: Stage, { x, y, zoom }: Camera): Camera {
  'worklet';
  const farthest = farthestOffset(stage, zoom);
  return { x: between(x, farthest.x, 0), y: between(y, farthest.y, 0), zoom };
}

/** Zooms while the ground under `focus` stays put. */
export function zoomed(stage: Stage, camera: Camera, factor: number, focus: Point): Camera {
  'worklet';
  const zoom = between(camera.zoom * factor, Math.min(fitZoom(stage), 1), CLOSEST);
  const growth = zoom / camera.zoom;
  return confined(stage, {
    x: focus.x - (focus.x - camera.x) * growth,
    y: focus.y - (focus.y - camera.y) * growth,
    zoom,
  });
}

/** It may lie beyond the section's edge. */
export function squareUnder({ pitch }: Stage, { x, y, zoom }: Camera, point: Point): Square {
  'worklet';
  return {
    x: Math.floor(((point.x - x) / zoom - GAP / 2) / pitch.width),
    y: Math.floor(((point.y - y) / zoom - GAP / 2) / pitch.height),
  };
}

export function nearestSquare(
  { rows, cols }: Pick<Stage, 'rows' | 'cols'>,
  square: Square,
): Square {
  'worklet';
  return { x: between(square.x, 0, cols - 1), y: between(square.y, 0, rows - 1) };
}

/** A block with the gaps on all its sides, in points from the section's top left. */
export function boxOf(pitch: Size, block: Block, zoom: number): Point & Size {
  return {
    x: block.left * pitch.width * zoom,
    y: block.top * pitch.height * zoom,
    width: ((block.right - block.left + 1) * pitch.width + GAP) * zoom,
    height: ((block.bottom - block.top + 1) * pitch.height + GAP) * zoom,
  };
}

export function centredOn(stage: Stage, block: Block, zoom: number): Camera {
  const box = boxOf(stage.pitch, block, zoom);
  return confined(stage, {
    x: Math.max(0, stage.width - box.width) / 2 - box.x,
    y: Math.max(0, stage.clearHeight - box.height) / 2 - box.y,
    zoom,
  });
}

/** The least move that brings the block into sight, or fills the window with it. */
export function revealing(stage: Stage, camera: Camera, block: Block): Camera {
  const box = boxOf(stage.pitch, block, camera.zoom);
  const slide = (offset: number, start: number, slack: number): number =>
    between(offset, Math.min(0, slack) - start, Math.max(0, slack) - start);
  return confined(stage, {
    x: slide(camera.x, box.x, stage.width - box.width),
    y: slide(camera.y, box.y, stage.clearHeight - box.height),
    zoom: camera.zoom,
  });
}

/** The whole section if its plots stay large enough, or else the corner where numbering starts. */
export function openingCamera(stage: Stage, corner: Section['corner']): Camera {
  const fit = fitZoom(stage);
  return confined(stage, {
    x: corner.endsWith('right') ? -Infinity : 0,
    y: corner.startsWith('bottom') ? -Infinity : 0,
    zoom: fit >= SMALLEST_OPENING ? fit : 1,
  });
}
