import { checkFileSize, readSheet, type Sheet } from '@cemetery/core/import/sheet';
import { pickFile } from '@/services/filePicker';

export interface PickedSheet {
  name: string;
  sheet: Sheet;
}

export const ImportRepository = {
  /** Null if the user backs out. */
  async pickSheet(): Promise<PickedSheet | null> {
    const file = await pickFile();
    if (!file) return null;
    checkFileSize(file.size ?? 0);
    return { name: file.name, sheet: readSheet(await file.read()) };
  },
};
