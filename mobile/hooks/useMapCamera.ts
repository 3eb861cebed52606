import { startTransition, useEffect, useMemo, useRef, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Camera, Stage } from '@/lib/map/camera';
import { AT_REST, nextTiling, type Tiling } from '@/lib/map/tiles';

const GLIDE = { duration: 200 };
/** Tiles are redrawn once the zoom has rested this long, or has stretched them this far. */
const REST_MS = 70;
const MOST_STRETCH = 1.6;
/** Tiles made ready for a pan are let go once the map has stood still this long. */
const STILL_MS = 1_000;

type Timer = ReturnType<typeof setTimeout>;

export interface MapCamera {
  start: Camera;
  x: SharedValue<number>;
  y: SharedValue<number>;
  zoom: SharedValue<number>;
  /** A worklet. */
  now(): Camera;
  /** A worklet. It stops any glide. */
  jumpTo(camera: Camera): void;
  /** Glides to wherever `adjust` puts the camera's destination, so a glide under way carries on. */
  steer(adjust: (destination: Camera) => Camera): void;
}

export function useMapCamera(opening: () => Camera): MapCamera {
  const [start] = useState(opening);
  const x = useSharedValue(start.x);
  const y = useSharedValue(start.y);
  const zoom = useSharedValue(start.zoom);
  const glide = useRef({ to: start, until: 0 });
  return useMemo(() => {
    const now = (): Camera => {
      'worklet';
      return { x: x.get(), y: y.get(), zoom: zoom.get() };
    };
    const jumpTo = (camera: Camera): void => {
      'worklet';
      x.set(camera.x);
      y.set(camera.y);
      zoom.set(camera.zoom);
    };
    const steer: MapCamera['steer'] = (adjust) => {
      const from = Date.now() < glide.current.until ? glide.current.to : now();
      const to = adjust(from);
      if (to.x === from.x && to.y === from.y && to.zoom === from.zoom) return;
      glide.current = { to, until: Date.now() + GLIDE.duration };
      x.set(withTiming(to.x, GLIDE));
      y.set(withTiming(to.y, GLIDE));
      zoom.set(withTiming(to.zoom, GLIDE));
    };
    return { start, x, y, zoom, now, jumpTo, steer };
  }, [start, x, y, zoom]);
}

/** The tiles to draw, following the camera. */
export function useTiling(stage: Stage, { x, y, zoom, start }: MapCamera): Tiling {
  const [tiling, setTiling] = useState(() => nextTiling(stage, start, start.zoom, AT_REST));
  const latest = useRef({ stage, camera: start, heading: AT_REST, tiling });
  const pending = useRef<{ frame?: number; rest?: Timer; still?: Timer }>({});

  const follow = useMemo(() => {
    function update(rested: boolean): void {
      const { stage, camera, heading, tiling: before } = latest.current;
      const stretch = Math.max(camera.zoom / before.zoom, before.zoom / camera.zoom);
      const drawnZoom = rested || stretch > MOST_STRETCH ? camera.zoom : before.zoom;
      const next = nextTiling(stage, camera, drawnZoom, heading, before);
      latest.current.tiling = next;
      if (next === before) return;
      // A transition is drawn in slices, between frames.
      if (!next.urgent) return startTransition(() => setTiling(next));
      setTiling(next);
      updateNextFrame();
    }
    function updateNextFrame(): void {
      pending.current.frame ??= requestAnimationFrame(() => {
        pending.current.frame = undefined;
        update(false);
      });
    }
    return (camera: Camera): void => {
      const last = latest.current.camera;
      if (camera.zoom !== last.zoom) {
        latest.current.heading = AT_REST;
        clearTimeout(pending.current.rest);
        pending.current.rest = setTimeout(() => update(true), REST_MS);
      } else if (camera.x !== last.x || camera.y !== last.y) {
        latest.current.heading = { x: last.x - camera.x, y: last.y - camera.y };
        clearTimeout(pending.current.still);
        pending.current.still = setTimeout(() => {
          latest.current.heading = AT_REST;
          update(true);
        }, STILL_MS);
      }
      latest.current.camera = camera;
      updateNextFrame();
    };
  }, []);

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), zoom: zoom.get() }),
    (camera) => scheduleOnRN(follow, camera),
    [x, y, zoom, follow],
  );
  useEffect(() => {
    latest.current.stage = stage;
    follow(latest.current.camera);
  }, [stage, follow]);
  useEffect(
    () => () => {
      clearTimeout(pending.current.rest);
      clearTimeout(pending.current.still);
      if (pending.current.frame !== undefined) cancelAnimationFrame(pending.current.frame);
      pending.current = {};
    },
    [],
  );
  return tiling;
}
