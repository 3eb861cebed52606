import { Ledger } from '../records/ledger';
import { burialsCsv } from './burialsCsv';
import { fileName } from './fileNames';
import { writeRecordsJson } from './jsonExport';
import type { Output } from './output';
import { writePhotoZips, type PhotoReader } from './photosZip';
import { writeSpreadsheetsZip } from './spreadsheetsZip';

export type ExportKind = 'burials' | 'spreadsheets' | 'records' | 'photos';

/** Writes one export, named for the cemetery and the date, as the records stood when it began. */
export async function writeExport(
  kind: ExportKind,
  live: Ledger,
  output: Output,
  readPhoto: PhotoReader,
  now = new Date(),
): Promise<{ missingPhotos: number }> {
  const name = (extension: string, part = 1): string =>
    fileName(live.cemetery.name, part > 1 ? `${kind} part ${part}` : kind, extension, now);
  if (kind === 'burials') {
    const file = output.create(name('csv'));
    for (const piece of burialsCsv(live)) file.write(piece);
    file.close();
    return { missingPhotos: 0 };
  }
  // Other phones' changes may arrive while the export waits for the screen or a photo.
  const ledger = Ledger.from(live.cemeteryId, live.toRecordSet());
  if (kind === 'photos') {
    const nameOfPart = (part: number): string => name('zip', part);
    return { missingPhotos: await writePhotoZips(ledger, nameOfPart, output, readPhoto) };
  }
  if (kind === 'records') await writeRecordsJson(ledger, name('json'), output, now);
  else await writeSpreadsheetsZip(ledger, name('zip'), output);
  return { missingPhotos: 0 };
}
