import { colLabel, rowLabel } from '@cemetery/core/grid/labels';
import { colAtX, rowAtY } from '@cemetery/core/grid/orientation';
import type { Block } from '@cemetery/core/grid/squares';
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

interface StripProps extends Omit<RunProps, 'first' | 'last'> {
  camera: MapCamera;
  origin: Point;
  /** The first and last square of each run, as text so that equal lists don't render again. */
  runs: string;
}

const Strip = memo(function Strip({ camera, origin, runs, ...run }: StripProps) {
  const across = run.axis === 'x';
  return (
    <View
      testID={across ? 'plot-headings' : 'row-headings'}
      style={[
        { position: 'absolute', overflow: 'hidden' },
        across
          ? { left: origin.x, right: 0, top: 0, height: origin.y }
          : { top: origin.y, bottom: 0, left: 0, width: origin.x },
      ]}
    >
      <Layer
        camera={camera}
        drawnZoom={run.zoom}
        pinned={across ? { y: origin.y / 2 + 3 } : { x: origin.x / 2 + 2 }}
      >
        {runs.split(' ').map((span) => {
          const [first = 0, last = 0] = span.split('-').map(Number);
          return <HeadingRun key={span} first={first} last={last} {...run} />;
        })}
      </Layer>
    </View>
  );
});

/** Plot numbers along the top and rows down the left, staying in view as the map moves. */
export function Headings({
  tiling: { zoom, tiles },
  ...strip
}: Pick<StripProps, 'section' | 'camera' | 'pitch' | 'origin'> & { tiling: Tiling }): ReactElement {
  const runsOf = (from: keyof Block, to: keyof Block): string =>
    [...new Set(tiles.map((tile) => `${tile[from]}-${tile[to]}`))].sort().join(' ');
  return (
    <>
      <Strip axis="x" zoom={zoom} runs={runsOf('left', 'right')} {...strip} />
      <Strip axis="y" zoom={zoom} runs={runsOf('top', 'bottom')} {...strip} />
    </>
  );
}
