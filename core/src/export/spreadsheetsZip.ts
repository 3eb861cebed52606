import type { Ledger } from '../records/ledger';
import { csvFile, csvRows } from './csv';
import { Archive, batchesOf, type Output } from './output';
import { TABLES } from './tables';

export async function writeSpreadsheetsZip(
  ledger: Ledger,
  name: string,
  output: Output,
): Promise<void> {
  const tables = TABLES.map((table) => ({ ...table, parts: table.parts(ledger) }));
  const total = tables.reduce((sum, { parts }) => sum + parts.length, 0);
  const archive = new Archive(output.create(name));
  let done = 0;
  for (const { file, headings, parts } of tables) {
    const entry = archive.start(file);
    entry.write(csvFile(headings, []));
    for (const part of parts) {
      const batches = batchesOf(part());
      for (const [index, rows] of batches.entries()) {
        entry.write(csvRows(rows));
        await output.progress(done + (index + 1) / batches.length, total);
      }
      done += 1;
    }
    entry.close();
  }
  archive.close();
}
