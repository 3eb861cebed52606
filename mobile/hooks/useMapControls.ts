import { blockAround, type Block, type Square } from '@cemetery/core/grid/squares';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import type { ComposedGesture } from 'react-native-gesture-handler';
import {
  between,
  centredOn,
  CLOSEST,
  confined,
  fitZoom,
  nearestSquare,
  revealing,
  squareUnder,
  zoomed,
  type Point,
  type Stage,
} from '@/lib/map/camera';
import { listenToDesktop, type DesktopInput } from '@/services/desktopInput';
import { tick } from '@/services/haptics';
import { useLatest } from './useLatest';
import type { MapCamera } from './useMapCamera';
import { useMapGestures } from './useMapGestures';

export const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_REACH = 16;
/** A tap on a square narrower than this is a guess, so it zooms in instead. */
const NARROWEST_TARGET = 14;
const ZOOM_STEP = 1.6;
const ARROWS: Record<string, Square> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

export interface MapEvents {
  onPress(square: Square): void;
  /** The first of the two taps has already been reported. */
  onDoubleTap(): void;
  onHold(): void;
  onBlock(block: Block): void;
  /** Escape, or a tap beside the section. */
  onDismiss(): void;
}

interface Options extends MapEvents {
  view: RefObject<View | null>;
  camera: MapCamera;
  stage: Stage;
  origin: Point;
  selecting: boolean;
  /** The first arrow key starts from here. */
  chosen: Block | null;
}

export interface MapControls {
  gesture: ComposedGesture;
  /** The block that a finger is sweeping. */
  sweep: Block | null;
  /** The square that the arrow keys have reached. */
  cursor: Square | null;
  zoomIn(): void;
  zoomOut(): void;
  fit(): void;
}

/** What each tap, drag, key and turn of the wheel does to the map. */
export function useMapControls(options: Options): MapControls {
  const { view, camera, stage, origin, selecting, chosen } = options;
  const [sweep, setSweep] = useState<Block | null>(null);
  const [cursor, setCursor] = useState<Square | null>(null);
  const swept = useRef<Block | null>(null);
  const lastTap = useRef<{ at: number; point: Point; square: Square } | null>(null);

  function zoomBy(factor: number): void {
    const middle = { x: stage.width / 2, y: stage.clearHeight / 2 };
    camera.steer((from) => {
      const next = zoomed(stage, from, factor, middle);
      return chosen ? revealing(stage, next, chosen) : next;
    });
  }

  function zoomOn(square: Square): void {
    const zoom = between(camera.now().zoom * 2, 1, CLOSEST);
    // A double tap closes the sheet that its first tap opened.
    const uncovered = { ...stage, clearHeight: stage.height };
    camera.steer(() => centredOn(uncovered, blockAround([square]), zoom));
  }

  function pressHeading(point: Point, { x, y }: Square): void {
    const whole = { left: 0, top: 0, right: stage.cols - 1, bottom: stage.rows - 1 };
    if (point.x >= 0 && x > whole.right) return;
    if (point.y >= 0 && y > whole.bottom) return;
    options.onBlock({
      ...whole,
      ...(point.x >= 0 && { left: Math.max(x, 0), right: Math.max(x, 0) }),
      ...(point.y >= 0 && { top: Math.max(y, 0), bottom: Math.max(y, 0) }),
    });
  }

  function onTap(point: Point): void {
    const now = camera.now();
    const under = squareUnder(stage, now, point);
    const square = nearestSquare(stage, under);
    const first = lastTap.current;
    lastTap.current = selecting ? null : { at: Date.now(), point, square };
    setCursor(null);
    if (point.x < 0 || point.y < 0) {
      if (selecting) pressHeading(point, under);
    } else if (
      first &&
      Date.now() - first.at < DOUBLE_TAP_MS &&
      Math.hypot(point.x - first.point.x, point.y - first.point.y) < DOUBLE_TAP_REACH
    ) {
      lastTap.current = null;
      options.onDoubleTap();
      zoomOn(first.square);
    } else if (under.x > square.x || under.y > square.y) {
      if (!selecting) options.onDismiss();
    } else if (stage.pitch.width * now.zoom < NARROWEST_TARGET) zoomOn(square);
    else options.onPress(square);
  }

  function moveCursor(step: Square): void {
    const now = camera.now();
    const { width, height } = stage.pitch;
    const corner = squareUnder(stage, now, {
      x: (width / 2) * now.zoom,
      y: (height / 2) * now.zoom,
    });
    const from = cursor ?? (chosen && { x: chosen.left, y: chosen.top });
    const next = nearestSquare(stage, from ? { x: from.x + step.x, y: from.y + step.y } : corner);
    setCursor(next);
    camera.jumpTo(revealing(stage, now, blockAround([next])));
  }

  const onKey = useLatest<[string], boolean>((key) => {
    const step = ARROWS[key];
    if (step) moveCursor(step);
    else if ((key === 'Enter' || key === ' ') && cursor) options.onPress(cursor);
    else if (key === 'Escape') options.onDismiss();
    else if (key === '+' || key === '=') zoomBy(ZOOM_STEP);
    else if (key === '-') zoomBy(1 / ZOOM_STEP);
    else return false;
    return true;
  });
  const onWheel = useLatest<Parameters<DesktopInput['onWheel']>, void>(({ x, y, across, zoom }) => {
    const next = zoomed(stage, camera.now(), zoom, { x: x - origin.x, y: y - origin.y });
    camera.jumpTo(confined(stage, { ...next, x: next.x - across }));
  });
  useEffect(
    () => (view.current ? listenToDesktop(view.current, { onKey, onWheel }) : undefined),
    [view, onKey, onWheel],
  );

  const gesture = useMapGestures({
    camera,
    stage,
    origin,
    selecting,
    onTap,
    onHold: () => {
      tick();
      options.onHold();
    },
    onSweep: (from, to) => {
      swept.current = blockAround([from, to]);
      setSweep(swept.current);
      // Sweeping past the edge of the window draws the map along.
      if (from.x !== to.x || from.y !== to.y)
        camera.jumpTo(revealing(stage, camera.now(), blockAround([to])));
    },
    onSweepEnd: (kept) => {
      setSweep(null);
      if (kept && swept.current) options.onBlock(swept.current);
    },
  });

  return {
    gesture,
    sweep,
    cursor,
    zoomIn: () => zoomBy(ZOOM_STEP),
    zoomOut: () => zoomBy(1 / ZOOM_STEP),
    fit: () => camera.steer(() => ({ x: 0, y: 0, zoom: fitZoom(stage) })),
  };
}
