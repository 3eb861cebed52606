import { readFileSync } from 'node:fs';
import type { Download, Page } from '@playwright/test';
import { extractText } from 'unpdf';
import { button } from './app';

/** Prints a document as the browser's dialog would, in a page of its own that can fetch nothing. */
export async function pdfOf(near: Page, html: string): Promise<Buffer> {
  const page = await near.context().newPage();
  await page.setContent(html);
  await page.evaluate(() => Promise.all(Array.from(document.fonts, (font) => font.load())));
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  return pdf;
}

export async function pagesOf(pdf: Buffer): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

/** Presses the print button, and gives the document that the app hands to the browser. */
export async function printedHtml(page: Page): Promise<string> {
  const frame = page.locator('iframe#printed-document');
  await frame.evaluateAll((frames) => frames.forEach((old) => old.remove()));
  await button(page, 'Print or share PDF').click();
  return (await frame.getAttribute('srcdoc')) ?? '';
}

export async function printedPages(page: Page): Promise<string[]> {
  return pagesOf(await pdfOf(page, await printedHtml(page)));
}

export async function download(page: Page, card: RegExp): Promise<{ name: string; bytes: Buffer }> {
  const started: Promise<Download> = page.waitForEvent('download');
  await button(page, card).click();
  const file = await started;
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}
