import { describeSquare } from '@cemetery/core/grid/plotWords';
import {
  blockAround,
  cellIdOfSquare,
  squaresOfPlot,
  wholePlots,
} from '@cemetery/core/grid/squares';
import type { Survey } from '@cemetery/core/grid/survey';
import type { Ledger } from '@cemetery/core/records/ledger';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, Text, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '@/components/ui/IconButton';
import { useIsWide } from '@/hooks/useIsWide';
import { useLatest } from '@/hooks/useLatest';
import { useMapCamera } from '@/hooks/useMapCamera';
import { useMapControls, type MapEvents } from '@/hooks/useMapControls';
import type { Choice } from '@/hooks/useMapState';
import { centredOn, confined, openingCamera, PITCH, revealing, type Size } from '@/lib/map/camera';
import { headingsOrigin } from './Headings';
import { MapPicture } from './MapPicture';
import { MapToolbar, TOOLBAR_HEIGHT } from './MapToolbar';

const RIGHT_MARGIN = 6;

interface Props extends MapEvents {
  ledger: Ledger;
  survey: Survey;
  /** The size of the card that it fills. */
  card: Size;
  /** How much of the card's foot the sheet hides. */
  covered: number;
  choice: Choice | null;
  selection: ReadonlySet<string> | null;
  /** At the left of the zoom buttons. */
  tools: ReactNode;
}

/** One section, drawn. Give it a new key when the section or its layout changes. */
export function MapCanvas(props: Props): ReactElement {
  const { ledger, survey, card, covered, choice, selection, tools, ...events } = props;
  const { section } = survey;
  const pitch = PITCH[useIsWide() ? 'wide' : 'narrow'];
  const origin = useMemo(() => headingsOrigin(section), [section]);
  const stage = useMemo(() => {
    const heightAbove = (foot: number): number => Math.max(1, card.height - origin.y - foot);
    return {
      width: card.width - origin.x - RIGHT_MARGIN,
      height: heightAbove(TOOLBAR_HEIGHT),
      clearHeight: heightAbove(Math.max(TOOLBAR_HEIGHT, covered)),
      pitch,
      rows: section.rows,
      cols: section.cols,
    };
  }, [card, origin, covered, pitch, section.rows, section.cols]);

  const chosen = choice && blockAround(squaresOfPlot(ledger, section, choice.cellId));
  const camera = useMapCamera(() => {
    const opening = openingCamera(stage, section.corner);
    return chosen ? centredOn(stage, chosen, Math.max(opening.zoom, 1)) : opening;
  });
  const view = useRef<View>(null);
  const selecting = selection !== null;
  const controls = useMapControls({ ...events, view, camera, stage, origin, selecting, chosen });

  const keepInSight = useLatest(() =>
    camera.steer((from) => {
      if (!chosen) return confined(stage, from);
      return choice?.centred
        ? centredOn(stage, chosen, Math.max(from.zoom, 1))
        : revealing(stage, from, chosen);
    }),
  );
  useEffect(keepInSight, [keepInSight, choice, stage]);

  const ringed = useMemo(
    () => selection ?? wholePlots(ledger, section, choice ? [choice.cellId] : []),
    [ledger, section, choice, selection],
  );
  const { cursor, sweep } = controls;
  return (
    <>
      <GestureDetector gesture={controls.gesture}>
        <View
          ref={view}
          testID="map"
          accessible
          collapsable={false}
          role={Platform.OS === 'web' ? 'application' : 'img'}
          aria-label={`Map of ${section.name}. “Show as a list” has the same plots in words.`}
          tabIndex={0}
          className="flex-1 rounded-2xl web:cursor-pointer web:-outline-offset-2"
          style={{ marginRight: RIGHT_MARGIN }}
        >
          <View aria-hidden className="flex-1" style={{ pointerEvents: 'none' }}>
            <MapPicture
              {...{ ledger, survey, camera, stage, origin, ringed, selecting, sweep }}
              cursor={cursor && blockAround([cursor])}
            />
          </View>
        </View>
      </GestureDetector>
      <Text aria-live="polite" className="absolute h-px w-px overflow-hidden opacity-0">
        {cursor && describeSquare(ledger, cellIdOfSquare(section, cursor)).join(', ')}
      </Text>
      <MapToolbar hidden={covered > 0} tools={tools}>
        <IconButton icon="remove" label="Zoom out" onPress={controls.zoomOut} />
        <IconButton icon="add" label="Zoom in" onPress={controls.zoomIn} />
        <IconButton
          icon="scan-outline"
          label="Fit the section"
          className="tiny:hidden"
          onPress={controls.fit}
        />
      </MapToolbar>
    </>
  );
}
