import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

/** A file being written, wherever the device keeps it. */
export interface OutputFile {
  write(bytes: Uint8Array): void;
  close(): void;
}

/** Where an export goes, and whom it keeps informed. */
export interface Output {
  create(name: string): OutputFile;
  /** Awaited between steps, so that the screen can repaint. Throwing from it stops the export. */
  progress(done: number, total: number): Promise<void>;
}

/** Passes each piece on to the file as it comes, so memory doesn't grow with the archive. */
export class Archive {
  private readonly zip: Zip;

  constructor(private readonly file: OutputFile) {
    this.zip = new Zip((error, bytes) => {
      if (error) throw error;
      file.write(bytes);
    });
  }

  /** Close each entry before starting the next. */
  start(name: string, { compress = true } = {}): OutputFile {
    const entry = compress ? new ZipDeflate(name, { level: 4 }) : new ZipPassThrough(name);
    this.zip.add(entry);
    return {
      write: (bytes) => entry.push(bytes),
      close: () => entry.push(new Uint8Array(0), true),
    };
  }

  close(): void {
    this.zip.end();
    this.file.close();
  }
}

export function writeWhole(file: OutputFile, bytes: Uint8Array): void {
  file.write(bytes);
  file.close();
}

const BATCH_SIZE = 2_000;

/** Pieces small enough to write between two repaints. */
export function batchesOf<T>(items: readonly T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
