/**
 * Pages are made up here and not by the browser. WebKit doesn't repeat a table's headings or print
 * `@page` margin boxes, and expo-print runs no script on Android, so nothing can be measured there.
 */
import { formatDate } from '../../dates/partialDate';
import { fileName } from '../../export/fileNames';
import type { Cemetery } from '../../records/types';
import { markup, trusted, type Markup } from '../../text/html';
import { formatCount } from '../../text/phrases';
import { centredLines, space, type Block } from './blocks';
import { shortened } from './measure';
import { frameOf, styleSheet, TYPES, type DocumentFonts, type Frame, type Paper } from './style';

export interface Printing {
  paper: Paper;
  now: Date;
}

export interface PrintedDocument {
  fileName: string;
  paper: Paper;
  sheets: Markup[];
}

function paginate(blocks: readonly Block[], frame: Frame): Block[][] {
  let page: Block[] = [];
  const pages = [page];
  let room = frame.height;
  for (const block of blocks) {
    let heading = block.heading === page.at(-1)?.heading ? undefined : block.heading;
    if (page.length > 0 && block.height + (heading?.height ?? 0) > room) {
      pages.push((page = []));
      room = frame.height;
      heading = block.heading;
    }
    if (heading) page.push(heading);
    page.push(block);
    room -= block.height + (heading?.height ?? 0);
  }
  return pages;
}

function guideWords(page: readonly Block[], width: number): string {
  const guides = page.flatMap((block) => block.guide || []);
  const ends = new Set([...guides.slice(0, 1), ...guides.slice(-1)]);
  return Array.from(ends, (word) => shortened(word, TYPES.label, width)).join(' – ');
}

/** The cemetery's name and town over the document's title. */
export function titleBlocks({ name, town }: Cemetery, title: string, { width }: Frame): Block[] {
  return [
    ...centredLines(name, 'title', width),
    ...centredLines(town, 'body', width),
    space(14),
    ...centredLines(title, 'heading', width),
  ];
}

export function makeDocument(
  { cemetery, title, subject = title }: { cemetery: Cemetery; title: string; subject?: string },
  blocks: readonly Block[],
  { paper, now }: Printing,
): PrintedDocument {
  const frame = frameOf(paper);
  const pages = paginate(blocks, frame);
  const head = shortened(cemetery.name, TYPES.label, frame.width * 0.5);
  const today = { year: now.getFullYear(), month: now.getMonth() + 1, day: now.getDate() };
  const foot = `${title}, printed ${formatDate(today, 'long')}`;
  const sheets = pages.map((page, index) => {
    const guide = guideWords(page, frame.width * 0.22);
    return markup`<section class="sheet">
<header class="label">${index > 0 && markup`<p>${head}</p><p>${guide}</p>`}</header>
<main>${page.map((block) => block.content)}</main>
<footer class="small"><p>${foot}</p><p>Page ${formatCount(index + 1)} of ${formatCount(pages.length)}</p></footer>
</section>`;
  });
  return { fileName: fileName(cemetery.name, subject.toLowerCase(), 'pdf', now), paper, sheets };
}

/** A page that needs nothing else: no script, and no file to fetch. */
export function documentHtml(printed: PrintedDocument, fonts: DocumentFonts): string {
  // A browser offers the title as the name of the PDF.
  const title = printed.fileName.replace(/\.pdf$/, '');
  return markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><title>${title}</title>
<style>${trusted(styleSheet(printed.paper, fonts))}</style></head>
<body>${printed.sheets}</body></html>`.html;
}
