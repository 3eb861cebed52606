import type { Block } from '@cemetery/core/grid/squares';
import { memo, useMemo, type ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { COLORS, FONTS, type ColorName } from '@/constants/theme';
import { boxOf } from '@/lib/map/camera';
import { drawBlock, drawMarks, type Name, type Paths, type Scene } from '@/lib/map/drawing';

function fills(paths: Paths): ReactElement[] {
  return Object.entries(paths).map(([color, path]) => (
    <Path key={color} d={path} fill={COLORS[color as ColorName]} />
  ));
}

const Surname = memo(function Surname({ x, y, text, size, ink }: Name): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      fill={COLORS[ink]}
      fontFamily={FONTS.serif}
      fontSize={size}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
});

function layersOf(scene: Scene, block: Block): Record<'ground' | 'writing', ReactElement> {
  const { ground, hatch, symbols, names } = drawBlock(scene, block);
  return {
    ground: <>{fills(ground)}</>,
    writing: (
      <>
        {hatch !== '' && <Path d={hatch} fill="none" stroke={COLORS.bar} strokeWidth={1.6} />}
        {fills(symbols)}
        {names.map((name) => (
          <Surname key={`${name.x} ${name.y}`} {...name} />
        ))}
      </>
    ),
  };
}

interface Props {
  scene: Scene;
  block: Block;
  /** The survey's indexes of the squares to ring. */
  marked: ReadonlySet<number>;
  ticked: boolean;
}

export const MapTile = memo(function MapTile({ scene, block, marked, ticked }: Props) {
  const { ground, writing } = useMemo(() => layersOf(scene, block), [scene, block]);
  const { under, over } = drawMarks(scene, block, marked, ticked);
  // Whole points, or neighbouring tiles would be rounded apart.
  const box = boxOf(scene.pitch, block, scene.zoom);
  const [left, top] = [Math.floor(box.x), Math.floor(box.y)];
  const width = Math.ceil(box.x + box.width) - left;
  const height = Math.ceil(box.y + box.height) - top;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={[left, top, width, height].map((points) => points / scene.zoom).join(' ')}
      style={{ position: 'absolute', left, top }}
    >
      {ground}
      {fills(under)}
      {writing}
      {fills(over)}
    </Svg>
  );
});
