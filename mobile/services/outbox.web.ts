import type { OutputFile } from '@cemetery/core/export/output';

/** Time for the browser to ask where to save, and to finish. */
const DOWNLOAD_MS = 10 * 60_000;

export class Outbox {
  private readonly files = new Map<string, Blob[]>();

  get names(): string[] {
    return [...this.files.keys()];
  }

  create(name: string): OutputFile {
    const pieces: Blob[] = [];
    this.files.set(name, pieces);
    // The browser can keep a Blob on disk, so a large export need not fit in memory.
    return {
      write: (bytes) => void pieces.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
      close: () => undefined,
    };
  }

  async deliver(): Promise<void> {
    for (const [download, pieces] of this.files) {
      const href = URL.createObjectURL(new Blob(pieces, { type: 'application/octet-stream' }));
      Object.assign(document.createElement('a'), { href, download }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
    }
  }
}
