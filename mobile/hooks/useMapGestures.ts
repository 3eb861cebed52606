import type { Square } from '@cemetery/core/grid/squares';
import { useLayoutEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  confined,
  farthestOffset,
  nearestSquare,
  squareUnder,
  zoomed,
  type Point,
  type Stage,
} from '@/lib/map/camera';
import { useLatest } from './useLatest';
import type { MapCamera } from './useMapCamera';

const HOLD_MS = 500;
const SLOP = 12;
/** A finger that rests this long before lifting means to stop; the web still reports its old speed. */
const RESTED_MS = 120;
/** On the web a pinch's focus is measured from the page's corner, not the view's. */
const FOCUS_IS_ABSOLUTE = Platform.OS === 'web';

interface Options {
  camera: MapCamera;
  stage: Stage;
  /** Where the stage begins in the view: the headings lie before it, at negative points. */
  origin: Point;
  /** One finger then sweeps a block, and two move the map. */
  selecting: boolean;
  onTap(point: Point): void;
  onHold(): void;
  onSweep(from: Square, to: Square): void;
  onSweepEnd(kept: boolean): void;
}

export function useMapGestures(options: Options): ComposedGesture {
  const { camera, origin, stage: currentStage, selecting: currentlySelecting } = options;
  const onTap = useLatest(options.onTap);
  const onHold = useLatest(options.onHold);
  const onSweep = useLatest(options.onSweep);
  const onSweepEnd = useLatest(options.onSweepEnd);
  const stage = useSharedValue(currentStage);
  const selecting = useSharedValue(currentlySelecting);
  const touch = useSharedValue({ x: 0, y: 0, viewX: 0, viewY: 0 });
  const movedAt = useSharedValue(0);
  const sweep = useSharedValue<{ from: Square; to: Square } | null>(null);
  useLayoutEffect(() => {
    stage.set(currentStage);
    selecting.set(currentlySelecting);
  }, [stage, currentStage, selecting, currentlySelecting]);

  return useMemo(() => {
    const { x, y, zoom, now, jumpTo } = camera;
    const onStage = (point: Point): Point => {
      'worklet';
      return { x: point.x - origin.x, y: point.y - origin.y };
    };
    const sweepTo = (point: Point): void => {
      'worklet';
      const to = nearestSquare(stage.get(), squareUnder(stage.get(), now(), onStage(point)));
      const before = sweep.get();
      if (before && before.to.x === to.x && before.to.y === to.y) return;
      const from = before ? before.from : to;
      sweep.set({ from, to });
      scheduleOnRN(onSweep, from, to);
    };
    const endSweep = (kept: boolean): void => {
      'worklet';
      if (!sweep.get()) return;
      sweep.set(null);
      scheduleOnRN(onSweepEnd, kept);
    };

    const pan = Gesture.Pan()
      .averageTouches(true)
      .minDistance(SLOP)
      .onBegin((event) => {
        touch.set({
          x: event.x,
          y: event.y,
          viewX: event.absoluteX - event.x,
          viewY: event.absoluteY - event.y,
        });
        jumpTo(now());
      })
      .onStart(({ numberOfPointers }) => {
        if (selecting.get() && numberOfPointers === 1 && !sweep.get()) sweepTo(touch.get());
      })
      .onChange((event) => {
        if (event.numberOfPointers > 1) endSweep(false);
        if (sweep.get()) return sweepTo(event);
        const moved = { x: x.get() + event.changeX, y: y.get() + event.changeY, zoom: zoom.get() };
        jumpTo(confined(stage.get(), moved));
        movedAt.set(Date.now());
      })
      .onEnd(({ velocityX, velocityY }, finished) => {
        if (sweep.get()) return endSweep(finished);
        if (Date.now() - movedAt.get() > RESTED_MS) return;
        const farthest = farthestOffset(stage.get(), zoom.get());
        if (farthest.x < 0) x.set(withDecay({ velocity: velocityX, clamp: [farthest.x, 0] }));
        if (farthest.y < 0) y.set(withDecay({ velocity: velocityY, clamp: [farthest.y, 0] }));
      })
      // A finger that held and never moved.
      .onFinalize(() => endSweep(true));

    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      const { viewX, viewY } = FOCUS_IS_ABSOLUTE ? touch.get() : { viewX: 0, viewY: 0 };
      const focus = onStage({ x: focalX - viewX, y: focalY - viewY });
      jumpTo(zoomed(stage.get(), now(), scaleChange, focus));
    });

    const hold = Gesture.LongPress()
      .minDuration(HOLD_MS)
      .maxDistance(SLOP)
      .onStart((event) => {
        if (event.numberOfPointers > 1) return;
        scheduleOnRN(onHold);
        sweepTo(event);
      });

    const tap = Gesture.Tap()
      .maxDuration(HOLD_MS)
      .maxDistance(SLOP)
      .onEnd((event, finished) => {
        if (finished) scheduleOnRN(onTap, onStage(event));
      });

    return Gesture.Race(tap, Gesture.Simultaneous(pan, pinch, hold));
  }, [camera, origin, stage, selecting, touch, movedAt, sweep, onTap, onHold, onSweep, onSweepEnd]);
}
