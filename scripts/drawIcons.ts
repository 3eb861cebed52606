// Draws the app's icon, splash picture and favicon: a headstone on a grid of plots.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { COLORS } from '../mobile/constants/theme';
import { ROOT } from './lib/run.js';

const FOLDER = join(ROOT, 'mobile/assets/images');

const plot = (x: number, y: number, fill: string): string =>
  `<rect x="${x}" y="${y}" width="44" height="44" rx="9" fill="${fill}"/>`;

const MARK = [
  plot(3, 3, COLORS.available),
  plot(53, 3, COLORS.bar),
  plot(3, 53, COLORS.bar),
  plot(53, 53, COLORS.available),
  `<path d="M31 76V41a19 19 0 0 1 38 0v35h6v9H25v-9z" fill="${COLORS.card}" stroke="${COLORS.olive}" stroke-width="5" stroke-linejoin="round" paint-order="stroke"/>`,
  `<path d="M42 46h16M40 55h20M44 64h12" stroke="${COLORS.olive}" stroke-width="3.5" stroke-linecap="round"/>`,
].join('');

function draw(
  name: string,
  size: number,
  markShare: number,
  ground: { radius: number } | null,
): Promise<unknown> {
  const margin = 50 * (1 - markShare);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    ${ground ? `<rect width="100" height="100" rx="${ground.radius}" fill="${COLORS.olive}"/>` : ''}
    <g transform="translate(${margin} ${margin}) scale(${markShare})">${MARK}</g></svg>`;
  return sharp(Buffer.from(svg)).png({ palette: true }).toFile(join(FOLDER, name));
}

mkdirSync(FOLDER, { recursive: true });
await Promise.all([
  draw('icon.png', 1024, 0.72, { radius: 0 }),
  // Android masks this one to a circle two thirds as wide.
  draw('adaptive-icon.png', 1024, 0.46, null),
  draw('splash.png', 512, 0.6, { radius: 50 }),
  draw('favicon.png', 64, 0.84, { radius: 18 }),
]);
