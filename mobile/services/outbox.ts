import type { OutputFile } from '@cemetery/core/export/output';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Files on their way to the share sheet. The app that takes one may read it later, so it stays until the next outbox. */
export class Outbox {
  readonly folder = new Directory(Paths.cache, 'outbox');
  readonly names: string[] = [];

  constructor() {
    if (this.folder.exists) this.folder.delete();
    this.folder.create();
  }

  create(name: string): OutputFile {
    const file = new File(this.folder, name);
    file.create();
    const handle = file.open();
    this.names.push(name);
    return {
      write: (bytes) => void (bytes.length > 0 && handle.writeBytes(bytes)),
      close: () => handle.close(),
    };
  }

  /** Both systems take a file's type from the end of its name. */
  async deliver(): Promise<void> {
    for (const name of this.names)
      await shareAsync(new File(this.folder, name).uri, { dialogTitle: name });
  }
}
