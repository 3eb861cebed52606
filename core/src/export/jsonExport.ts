import { strToU8 } from 'fflate';
import { changedFields, pickFields } from '../ops/draft';
import { BLANK } from '../records/blank';
import type { Ledger } from '../records/ledger';
import type { Entity, RecordOf } from '../records/types';
import { compareText } from '../text/fold';
import {
  cemeteryDetailsSchema,
  FORMAT_NAME,
  FORMAT_VERSION,
  LIST_NAMES,
  LISTS,
} from './jsonFormat';
import { batchesOf, type Output } from './output';

function isUntouchedCell({ id, ...fields }: RecordOf<Entity>): boolean {
  return Object.keys(changedFields(BLANK.cell, fields)).length === 0;
}

/** By id, and without cells that say nothing, so that the same records always give the same file. */
function recordsToExport(ledger: Ledger, entity: Entity): RecordOf<Entity>[] {
  return ledger
    .allStored(entity)
    .filter((record) => entity !== 'cell' || !isUntouchedCell(record))
    .sort((a, b) => compareText(a.id, b.id));
}

/** Writes every record, deleted ones included, one to a line. */
export async function writeRecordsJson(
  ledger: Ledger,
  name: string,
  output: Output,
  now: Date,
): Promise<void> {
  const lists = LIST_NAMES.map((list) => ({ list, records: recordsToExport(ledger, LISTS[list]) }));
  const total = lists.reduce((sum, { records }) => sum + records.length, 0);
  const file = output.create(name);
  const write = (text: string): void => file.write(strToU8(text));
  const opening = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    cemetery: pickFields(ledger.cemetery, cemeteryDetailsSchema.shape),
  };
  write(JSON.stringify(opening, null, 2).replace(/\n}$/, ''));

  let done = 0;
  for (const { list, records } of lists) {
    write(`,\n  "${list}": [`);
    for (const [index, batch] of batchesOf(records).entries()) {
      const lines = batch.map((record) => `\n    ${JSON.stringify(record)}`);
      write((index > 0 ? ',' : '') + lines.join(','));
      done += batch.length;
      await output.progress(done, total);
    }
    write('\n  ]');
  }
  write('\n}\n');
  file.close();
}
