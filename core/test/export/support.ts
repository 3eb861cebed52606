import { readFileSync } from 'node:fs';
import { strFromU8 } from 'fflate';
import Papa from 'papaparse';
import { loadDraft, readRecordsFile } from '../../src/export/jsonLoad';
import type { PhotoReader } from '../../src/export/photosZip';
import { writeExport, type ExportKind } from '../../src/export/writeExport';
import type { Ledger } from '../../src/records/ledger';
import { apply, emptyCemetery } from '../support/cemetery';

export const NOON = new Date(2026, 4, 30, 12);

/** An `Output` that keeps its files in memory. */
export function memoryOutput(onProgress = () => {}) {
  const files = new Map<string, Buffer>();
  const shares: number[] = [];
  return {
    files,
    shares,
    create(name: string) {
      const pieces: Uint8Array[] = [];
      return {
        write: (bytes: Uint8Array) => void pieces.push(bytes),
        close: () => void files.set(name, Buffer.concat(pieces)),
      };
    },
    async progress(done: number, total: number) {
      shares.push(done / total);
      onProgress();
    },
  };
}

export async function exported(
  kind: ExportKind,
  ledger: Ledger,
  readPhoto: PhotoReader = async () => null,
) {
  const output = memoryOutput();
  const result = await writeExport(kind, ledger, output, readPhoto, NOON);
  const [[name, bytes]] = output.files;
  return { ...result, name, bytes, shares: output.shares };
}

export function rowsOf(csv: Uint8Array) {
  const options = { header: true, delimiter: ',', newline: '\r\n', skipEmptyLines: true } as const;
  return Papa.parse<Record<string, string>>(strFromU8(csv), options).data;
}

export const VERSION_1 = readFileSync(new URL('fixtures/version-1.json', import.meta.url));

export function loaded(bytes: Uint8Array = VERSION_1) {
  const ledger = emptyCemetery('solo');
  apply(ledger, loadDraft(ledger, readRecordsFile(bytes)));
  return ledger;
}
