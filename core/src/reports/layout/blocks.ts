import { markup, type Content, type Markup } from '../../text/html';
import { oneLine } from '../../text/phrases';
import { heightOf, wrap } from './measure';
import { ROW_SPACING, SIGNATURE_HEIGHT, TYPES, type Frame, type TypeName } from './style';

/** A piece of a document that is never split between pages. */
export interface Block {
  height: number;
  content: Markup;
  /** Printed above the first block that has it, and again at the top of each page. */
  heading?: Block;
  /** A page's running head shows its first and last guide word, as a dictionary's does. */
  guide?: string;
}

export function space(height: number): Block {
  return { height, content: markup`<div style="height:${height}px"></div>` };
}

/** Text of any length, as a block for each line, so that it can run on to the next page. */
export function lines(text: string, type: TypeName, width: number, placing = ''): Block[] {
  const { lineHeight: height } = TYPES[type];
  return text
    .trim()
    .split(/\r\n|[\r\n]/)
    .flatMap((paragraph) => {
      const wrapped = wrap(oneLine(paragraph), TYPES[type], width);
      if (wrapped.length === 0) return text.trim() ? [space(height)] : [];
      return wrapped.map((line) => ({
        height,
        content: markup`<p class="${type} ${placing}">${line}</p>`,
      }));
    });
}

export function centredLines(text: string, type: TypeName, width: number): Block[] {
  return lines(text, type, width, 'centred');
}

/** One block, with the first one's heading and guide word. */
export function stacked(blocks: readonly Block[]): Block {
  return {
    ...blocks[0],
    height: blocks.reduce((sum, block) => sum + block.height, 0),
    content: markup`${blocks.map((block) => block.content)}`,
  };
}

export function fitsOnePage({ height, heading }: Block, frame: Frame): boolean {
  return height + (heading?.height ?? 0) <= frame.height;
}

/** Keeps the blocks on one page if any page can hold them. */
export function together(blocks: Block[], frame: Frame): Block[] {
  const whole = stacked(blocks);
  return fitsOnePage(whole, frame) ? [whole] : blocks;
}

export function under(heading: Block, blocks: readonly Block[]): Block[] {
  return blocks.map((block) => ({ ...block, heading }));
}

const ROW_AND_PLOT = /(–\w{1,6}–\d{1,6})/;

/** A browser breaks lines at dashes, and half of "North–4–10" could be misread. */
function withLabelsUnbroken(text: string): Content {
  return text
    .split(ROW_AND_PLOT)
    .map((piece, index) => (index % 2 ? markup`<span class="unbroken">${piece}</span>` : piece));
}

/** Text that the browser wraps. `shown` is the same text with emphasis. */
export function passage(text: string, type: TypeName, width: number, shown?: Content): Block {
  const height = heightOf(text, TYPES[type], width);
  const inner = shown ?? (height > TYPES[type].lineHeight ? withLabelsUnbroken(text) : text);
  return { height, content: markup`<p class="${type} w${width}">${inner}</p>` };
}

/** A passage that starts after a table's column of numbers. */
export function indentedPassage(text: string, type: TypeName, width: number): Block {
  return {
    height: heightOf(text, TYPES[type], width),
    content: markup`<p class="${type} indented">${text}</p>`,
  };
}

export function sideBySide(cells: readonly Block[]): Block {
  return {
    height: Math.max(...cells.map((cell) => cell.height)),
    content: markup`<div class="cells">${cells.map((cell) => cell.content)}</div>`,
  };
}

/** A table's row, with a rule under it. */
export function ruled({ height, content }: Block, type: 'entry' | 'label' = 'entry'): Block {
  return {
    height: height + ROW_SPACING,
    content: markup`<div class="row ${type}">${content}</div>`,
  };
}

export function textRow(
  texts: readonly string[],
  widths: readonly number[],
  type: 'entry' | 'label' = 'entry',
): Block {
  const cells = widths.map((width, index) => passage(oneLine(texts[index] ?? ''), type, width));
  return ruled(sideBySide(cells), type);
}

export function signatureLine(signer: string): Block {
  return {
    height: SIGNATURE_HEIGHT,
    content: markup`<div class="signatures label"><p>${signer}</p><p>Date</p></div>`,
  };
}
