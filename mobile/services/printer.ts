import type { PrintedDocument } from '@cemetery/core/reports/layout/document';
import { PAPERS } from '@cemetery/core/reports/layout/style';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Outbox } from './outbox';

export async function fontInBase64(module: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri ?? uri).base64();
}

/** Makes the PDF and opens the share sheet, which also offers printing. */
export async function print(html: string, { fileName, paper }: PrintedDocument): Promise<void> {
  // Android would otherwise enlarge the text by the user's font size, and overfill each page.
  const { uri } = await printToFileAsync({ html, ...PAPERS[paper], textZoom: 100 });
  const outbox = new Outbox();
  new File(uri).move(new File(outbox.folder, fileName));
  outbox.names.push(fileName);
  await outbox.deliver();
}
