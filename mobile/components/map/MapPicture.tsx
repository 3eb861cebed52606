import { blockAround, squareOfCell, type Block } from '@cemetery/core/grid/squares';
import { squareIndex, type Survey } from '@cemetery/core/grid/survey';
import { positionOf } from '@cemetery/core/ids';
import type { Ledger } from '@cemetery/core/records/ledger';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTiling, type MapCamera } from '@/hooks/useMapCamera';
import { useSettled } from '@/hooks/useSettled';
import { boxOf, type Point, type Stage } from '@/lib/map/camera';
import { Headings } from './Headings';
import { Layer } from './Layer';
import { MapTile } from './MapTile';

const FOLLOW_MS = 50;
const UNMARKED: ReadonlySet<number> = new Set();

function overlap(a: Block, b: Block): boolean {
  return a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;
}

interface Props {
  ledger: Ledger;
  survey: Survey;
  camera: MapCamera;
  stage: Stage;
  origin: Point;
  /** The cells of the chosen plot, or those that are selected. */
  ringed: Iterable<string>;
  selecting: boolean;
  sweep: Block | null;
  cursor: Block | null;
}

/** The headings and the tiles. Nothing else renders while the map moves. */
export const MapPicture = memo(function MapPicture(props: Props) {
  const { ledger, survey, camera, stage, origin, ringed, selecting, sweep, cursor } = props;
  const { section } = survey;
  const { pitch } = stage;
  const tiling = useTiling(stage, camera);
  const { zoom } = tiling;
  const scene = useMemo(() => ({ ledger, survey, pitch, zoom }), [ledger, survey, pitch, zoom]);
  // A save is nearly always to the chosen plot, so tiles away from it can follow a moment later.
  const settled = useSettled(scene, FOLLOW_MS);
  const canWait = settled.zoom === zoom && settled.survey.section === section;
  const marks = useMemo(() => {
    const positions = Array.from(ringed, positionOf);
    return {
      indexes: new Set(positions.map(({ row, col }) => squareIndex(section, row, col))),
      extent: blockAround(Array.from(ringed, (id) => squareOfCell(section, id))),
    };
  }, [section, ringed]);

  const outline = (block: Block, look: string): ReactElement => {
    const { x, y, width, height } = boxOf(pitch, block, zoom);
    return (
      <View className={`absolute rounded-lg ${look}`} style={{ left: x, top: y, width, height }} />
    );
  };
  return (
    <>
      <Headings {...{ section, camera, tiling, pitch, origin }} />
      <View
        testID="ground"
        style={[StyleSheet.absoluteFill, { left: origin.x, top: origin.y, overflow: 'hidden' }]}
      >
        <Layer camera={camera} drawnZoom={zoom}>
          {tiling.tiles.map((tile) => {
            const marked = overlap(tile, marks.extent);
            const waits = canWait && !marked && marks.indexes.size > 0;
            return (
              <MapTile
                key={tile.key}
                scene={waits ? settled : scene}
                block={tile}
                marked={marked ? marks.indexes : UNMARKED}
                ticked={selecting}
              />
            );
          })}
          {sweep && outline(sweep, 'border-2 border-moss bg-moss/30')}
          {cursor && outline(cursor, 'border-4 border-dashed border-ink')}
        </Layer>
      </View>
    </>
  );
});
