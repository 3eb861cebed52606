import type { Block } from '@cemetery/core/grid/squares';
import { memo, useMemo, type ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { COLORS, FONTS, type ColorName } from '@/constants/theme';
import { boxOf } from '@/lib/map/camera';
import { drawBlock, drawMarks, type Drawing, type Paths, type Scene } from '@/lib/map/drawing';

function fills(paths: Paths): ReactElement[] {
  return Object.entries(paths).map(([color, path]) => (
    <Path key={color} d={path} fill={COLORS[color as ColorName]} />
  ));
}

interface PictureProps {
  frame: { left: number; top: number; width: number; height: number; zoom: number };
  drawing: Drawing;
  marks: Record<'under' | 'over', Paths>;
  /** Equal for pictures that look the same. */
  likeness: string;
}

/** Working a picture out is quick and rendering it is not, so a save redraws only the tiles that it changes. */
const Picture = memo(
  function Picture({ frame, drawing, marks }: PictureProps) {
    const { left, top, width, height, zoom } = frame;
    return (
      <Svg
        width={width}
        height={height}
        viewBox={[left, top, width, height].map((points) => points / zoom).join(' ')}
        style={{ position: 'absolute', left, top }}
      >
        {fills(drawing.ground)}
        {fills(marks.under)}
        {drawing.hatch !== '' && (
          <Path d={drawing.hatch} fill="none" stroke={COLORS.bar} strokeWidth={1.6} />
        )}
        {fills(drawing.symbols)}
        {drawing.names.map(({ x, y, text, size, ink }) => (
          <Text
            key={`${x} ${y}`}
            x={x}
            y={y}
            fill={COLORS[ink]}
            fontFamily={FONTS.serif}
            fontSize={size}
            textAnchor="middle"
          >
            {text}
          </Text>
        ))}
        {fills(marks.over)}
      </Svg>
    );
  },
  (before, after) => before.likeness === after.likeness,
);

interface Props {
  scene: Scene;
  block: Block;
  /** The survey's indexes of the squares to ring. */
  marked: ReadonlySet<number>;
  ticked: boolean;
}

export const MapTile = memo(function MapTile({ scene, block, marked, ticked }: Props) {
  const drawing = useMemo(() => drawBlock(scene, block), [scene, block]);
  // Whole points, or neighbouring tiles would be rounded apart.
  const { zoom } = scene;
  const box = boxOf(scene.pitch, block, zoom);
  const [left, top] = [Math.floor(box.x), Math.floor(box.y)];
  const width = Math.ceil(box.x + box.width) - left;
  const height = Math.ceil(box.y + box.height) - top;
  const picture = {
    frame: { left, top, width, height, zoom },
    drawing,
    marks: drawMarks(scene, block, marked, ticked),
  };
  return <Picture {...picture} likeness={JSON.stringify(picture)} />;
});
