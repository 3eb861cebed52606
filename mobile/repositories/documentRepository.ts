import { writeExport, type ExportKind } from '@cemetery/core/export/writeExport';
import { checkFileSize, readRecordsFile } from '@cemetery/core/export/jsonLoad';
import type { RecordsFile } from '@cemetery/core/export/jsonFormat';
import type { Output } from '@cemetery/core/export/output';
import { documentHtml, type PrintedDocument } from '@cemetery/core/reports/layout/document';
import { FONT_FILES } from '@/constants/fonts';
import { FONTS } from '@/constants/theme';
import { pickFile } from '@/services/filePicker';
import { Outbox } from '@/services/outbox';
import { fontInBase64, print } from '@/services/printer';
import type { OpenCemetery } from './cemeteryRepository';
import { PhotoRepository } from './photoRepository';

export const DocumentRepository = {
  async print(printed: PrintedDocument): Promise<void> {
    const fonts = {
      regular: await fontInBase64(FONT_FILES[FONTS.serif]),
      bold: await fontInBase64(FONT_FILES[FONTS.strong]),
      smallCaps: await fontInBase64(FONT_FILES[FONTS.caps]),
    };
    await print(documentHtml(printed, fonts), printed);
  },

  async export(
    cemetery: OpenCemetery,
    kind: ExportKind,
    progress: Output['progress'],
  ): Promise<{ names: string[]; missingPhotos: number }> {
    const outbox = new Outbox();
    const output = { create: (name: string) => outbox.create(name), progress };
    const { missingPhotos } = await writeExport(kind, cemetery.replica.ledger, output, (photo) =>
      PhotoRepository.read(cemetery, photo),
    );
    await outbox.deliver();
    return { names: outbox.names, missingPhotos };
  },

  /** Gives the file's reader, which throws the cause if it can't be loaded. Null if the user backs out. */
  async pickRecordsFile(): Promise<(() => Promise<RecordsFile>) | null> {
    const file = await pickFile();
    if (!file) return null;
    checkFileSize(file.size ?? 0);
    return async () => readRecordsFile(await file.read());
  },
};
