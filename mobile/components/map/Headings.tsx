import { colLabel, rowLabel } from '@cemetery/core/grid/labels';
import { colAtX, rowAtY } from '@cemetery/core/grid/orientation';
import type { Section } from '@cemetery/core/records/types';
import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { COLORS, FONTS } from '@/constants/theme';
import type { MapCamera } from '@/hooks/useMapCamera';
import { GAP, type Point, type Size } from '@/lib/map/camera';
import type { Tiling } from '@/lib/map/tiles';
import { Layer } from './Layer';

const LINE = 20;
const LETTER = 9;
const STRIDES = [1, 2, 5, 10, 20, 50, 100];
const LABEL = {
  position: 'absolute',
  color: COLORS.umber,
  fontFamily: FONTS.serif,
  fontSize: 16,
  lineHeight: LINE,
  textAlign: 'center',
} as const;

function widthOf(label: string): number {
  return label.length * (/\d/.test(label) ? LETTER : LETTER + 3) + 8;
}

/** Where the squares begin, after the room that the headings take. */
export function headingsOrigin(section: Section): Point {
  return { x: Math.max(30, widthOf(rowLabel(section, section.rows))), y: 30 };
}

interface RunProps {
  section: Section;
  axis: 'x' | 'y';
  first: number;
  last: number;
  pitch: Size;
  zoom: number;
}

/** The headings of one tile's width or height. Where they would collide, only round ones show. */
export const HeadingRun = memo(function HeadingRun(props: RunProps) {
  const { section, axis, first, last, pitch, zoom } = props;
  const across = axis === 'x';
  const step = (across ? pitch.width : pitch.height) * zoom;
  const width = widthOf(across ? colLabel(section, section.cols) : rowLabel(section, section.rows));
  const stride = STRIDES.find((squares) => squares * step >= (across ? width - 5 : LINE - 4)) ?? 1;
  const labels: ReactElement[] = [];
  for (let at = first; at <= last; at += 1) {
    const count = across ? colAtX(section, at) : rowAtY(section, at);
    if ((count - 1 + (across ? section.firstPlot : section.firstRow)) % stride !== 0) continue;
    const middle = (at + 0.5) * step + (GAP / 2) * zoom;
    const place = {
      left: (across ? middle : 0) - width / 2,
      top: (across ? 0 : middle) - LINE / 2,
    };
    labels.push(
      <Text key={at} allowFontScaling={false} style={[LABEL, place, { width }]}>
        {across ? colLabel(section, count) : rowLabel(section, count)}
      </Text>,
    );
  }
  return <>{labels}</>;
});

interface Props {
  section: Section;
  camera: MapCamera;
  tiling: Tiling;
  pitch: Size;
  origin: Point;
}

/** Plot numbers along the top and rows down the left, staying in view as the map moves. */
export function Headings({ section, camera, tiling, pitch, origin }: Props): ReactElement {
  const { zoom, tiles } = tiling;
  const runs = (axis: 'x' | 'y'): ReactElement[] =>
    Array.from(
      new Map(
        tiles.map((tile) => (axis === 'x' ? [tile.left, tile.right] : [tile.top, tile.bottom])),
      ),
      ([first, last]) => (
        <HeadingRun key={first} {...{ section, axis, first, last, pitch, zoom }} />
      ),
    );
  return (
    <>
      <View
        testID="plot-headings"
        className="absolute right-0 top-0 overflow-hidden"
        style={{ left: origin.x, height: origin.y }}
      >
        <Layer camera={camera} drawnZoom={zoom} pinned={{ y: origin.y / 2 + 3 }}>
          {runs('x')}
        </Layer>
      </View>
      <View
        testID="row-headings"
        className="absolute bottom-0 left-0 overflow-hidden"
        style={{ top: origin.y, width: origin.x }}
      >
        <Layer camera={camera} drawnZoom={zoom} pinned={{ x: origin.x / 2 + 2 }}>
          {runs('y')}
        </Layer>
      </View>
    </>
  );
}
