import type { Face, Type } from './measure';

/** In points, as printers and expo-print measure paper. */
export const PAPERS = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
} as const;

export type Paper = keyof typeof PAPERS;

/** Each is also a class of that name. Android's WebView enlarges anything under 8 pixels. */
export const TYPES = {
  title: { face: 'smallCaps', size: 34, lineHeight: 44 },
  heading: { face: 'smallCaps', size: 21, lineHeight: 30 },
  label: { face: 'smallCaps', size: 13, lineHeight: 18 },
  body: { face: 'regular', size: 16, lineHeight: 22 },
  /** Measured as bold, though only its surname is. */
  name: { face: 'bold', size: 14, lineHeight: 17 },
  entry: { face: 'regular', size: 14, lineHeight: 17 },
  small: { face: 'regular', size: 13, lineHeight: 16 },
} as const satisfies Record<string, Type>;

export type TypeName = keyof typeof TYPES;

/** The left margin is wider, for a binder's holes. */
const MARGINS = { top: 40, right: 44, bottom: 48, left: 64 };
const RUNNING_LINE_HEIGHT = 30;
/** A row's padding and the rule under it. */
export const ROW_SPACING = 7;
export const SIGNATURE_HEIGHT = 84;
export const COLUMN_GAP = 8;
export const NUMBER_WIDTH = 42;
export const DATE_WIDTH = 78;

/** The room between the margins, the running head and the foot, in pixels. */
export interface Frame {
  width: number;
  height: number;
}

function pixels(points: number): number {
  return Math.floor((points * 4) / 3);
}

export function frameOf(paper: Paper): Frame {
  return {
    width: pixels(PAPERS[paper].width) - MARGINS.left - MARGINS.right,
    height: pixels(PAPERS[paper].height) - MARGINS.top - MARGINS.bottom - 2 * RUNNING_LINE_HEIGHT,
  };
}

/** Each face's TrueType file, in base64. */
export type DocumentFonts = Record<Face, string>;

const FAMILIES: Record<Face, { family: string; weight: number }> = {
  regular: { family: 'Crimson Text', weight: 400 },
  bold: { family: 'Crimson Text', weight: 600 },
  smallCaps: { family: 'Mate SC', weight: 400 },
};

function fontFaces(fonts: DocumentFonts): string[] {
  return Object.entries(FAMILIES).map(
    ([face, { family, weight }]) =>
      `@font-face{font-family:"${family}";font-weight:${weight};font-display:swap;src:url(data:font/ttf;base64,${fonts[face as Face]})}`,
  );
}

function typeClasses(): string[] {
  return Object.entries(TYPES).map(([name, { face, size, lineHeight }]) => {
    const { family, weight } = FAMILIES[face];
    return `.${name}{font:${weight} ${size}px/${lineHeight}px "${family}",serif}`;
  });
}

/** A class costs the browser far less than a `style` attribute on each of 70,000 cells. */
function widthClasses({ width }: Frame): string {
  return Array.from({ length: width }, (_, index) => `.w${index + 1}{width:${index + 1}px}`).join(
    '',
  );
}

/**
 * A sheet is exactly as wide as the paper, which makes WebKit print it at the same scale as
 * Chromium, and stops short of the paper's foot, so that rounding adds no blank page. Nothing is
 * clipped and nothing is a background, which printers may leave out. Containment tells Chromium
 * not to look for page breaks inside a sheet, a search that grows faster than the document.
 */
export function styleSheet(paper: Paper, fonts: DocumentFonts): string {
  const { width, height } = PAPERS[paper];
  const frame = frameOf(paper);
  return `${[...fontFaces(fonts), ...typeClasses(), widthClasses(frame)].join('\n')}
@page{size:${width}pt ${height}pt;margin:0}
html{-webkit-text-size-adjust:100%;color:#000}
body,p{margin:0}
body{width:${pixels(width)}px;overflow-wrap:break-word;text-rendering:geometricPrecision}
p{unicode-bidi:plaintext;text-align:left}
.title,.heading,.label,.body,.name,.entry,.small{font-kerning:none;font-variant-ligatures:no-common-ligatures}
.name{font-weight:400}
b{font-weight:600;line-height:0}
svg{display:block}
.sheet{contain:size layout;width:${frame.width}px;height:${frame.height + 2 * RUNNING_LINE_HEIGHT}px;padding:${MARGINS.top}px ${MARGINS.right}px 0 ${MARGINS.left}px}
.sheet+.sheet{page-break-before:always}
main{min-height:${frame.height}px}
header,footer{display:flex;justify-content:space-between;height:${RUNNING_LINE_HEIGHT}px}
footer{align-items:flex-end}
.centred{text-align:center}
.unbroken{white-space:nowrap}
.tabbed{white-space:pre;tab-size:${DATE_WIDTH + COLUMN_GAP}px}
.indented{margin-left:${NUMBER_WIDTH + COLUMN_GAP}px}
.row{padding:3px 0;border-bottom:1px solid #bbb}
.row.label{border-color:#000}
.cells{display:flex}
.cells>*{flex:none}
.cells>*+*{margin-left:${COLUMN_GAP}px}
.signatures{display:flex;align-items:flex-end;height:${SIGNATURE_HEIGHT}px}
.signatures p{flex:2;border-top:1px solid #000}
.signatures p+p{flex:1;margin-left:32px}`;
}
