import type { PrintedDocument } from '@cemetery/core/reports/layout/document';
import { toBase64 } from '@exodus/bytes/base64.js';
import { Asset } from 'expo-asset';

const FRAME_ID = 'printed-document';
/** Some browsers go on reading the frame after `print` has returned. */
const KEEP_MS = 5 * 60_000;
/** Nobody sees the frame, and laying it out for the screen takes as long as printing it. */
const PRINT_ONLY = '<style>@media screen{body{display:none}}</style></head>';

export async function fontInBase64(module: number): Promise<string> {
  const response = await fetch(Asset.fromModule(module).uri);
  return toBase64(new Uint8Array(await response.arrayBuffer()));
}

/** Opens the browser's print dialog, which also saves PDFs. expo-print would print the app itself. */
export async function print(html: string, _printed: PrintedDocument): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const srcdoc = html.replace('</head>', PRINT_ONLY);
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const page = frame.contentWindow;
  if (!page) throw new Error('The browser would not open the document.');
  const loading: Promise<FontFace>[] = [];
  page.document.fonts.forEach((font) => loading.push(font.load()));
  await Promise.all(loading);

  // Chrome names the PDF for the outer page.
  const { title } = document;
  document.title = page.document.title;
  page.print();
  document.title = title;
  setTimeout(() => frame.remove(), KEEP_MS);
}
