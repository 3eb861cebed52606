// Rewrites the table that printed pages are laid out by. Run it after changing a document font.
import { readFileSync, writeFileSync } from 'node:fs';
import opentype from 'opentype.js';
import { FONT_FILES } from './lib/documentFonts.js';

/**
 * The font's letters, grouped by their width in hundredths of an em, rounded up.
 * @param {URL} file
 */
function lettersByWidth(file) {
  const font = opentype.parse(new Uint8Array(readFileSync(file)).buffer);
  /** @type {Record<number, string>} */
  const groups = {};
  for (let code = 0x20; code < 0x2200; code += 1) {
    const letter = String.fromCharCode(code);
    if (/[\p{C}\p{M}]|[^\S ]/u.test(letter) || font.charToGlyphIndex(letter) <= 0) continue;
    const width = Math.ceil(((font.charToGlyph(letter).advanceWidth ?? 0) * 100) / font.unitsPerEm);
    groups[width] = (groups[width] ?? '') + letter;
  }
  return groups;
}

const table = Object.entries(FONT_FILES).map(([face, file]) => [face, lettersByWidth(file)]);
writeFileSync(
  new URL('../core/src/reports/layout/letterWidths.ts', import.meta.url),
  `// Written by \`npm run letter-widths\`: each face's letters by width, in hundredths of an em.\nexport const LETTER_WIDTHS = ${JSON.stringify(Object.fromEntries(table), null, 2)};\n`,
);
