import type { Ledger } from '../records/ledger';
import { forEachRecord } from '../records/recordSet';
import { ENTITIES } from '../records/schemas';
import type { Entity, RecordKey, RecordOf, RecordSet } from '../records/types';
import type { SqlDriver, SqlValue } from './database';

const ROWS_PER_STATEMENT = 500;
const VALUES_PER_ROW = 3;

/** Ids are hexadecimal, so these cut any cemetery into slices of about one size. */
const ID_CUTS = ['', '2', '4', '6', '8', 'a', 'c', 'e', '~'];

/** One string crosses from SQLite far faster than a row per record. */
const READ_SLICE = `SELECT group_concat(entity) AS entities, group_concat(body) AS bodies FROM records
  WHERE copy_id = ? AND entity IN ('${ENTITIES.join("', '")}') AND id >= ? AND id < ?`;

type Slice = Record<'entities' | 'bodies', string | null>;

/** Puts each slice in the ledger while SQLite, on its own thread, reads the next. */
export async function readRecords(sql: SqlDriver, copyId: number, ledger: Ledger): Promise<void> {
  const putAway = async ({ entities, bodies }: Slice): Promise<void> => {
    const kinds = (entities?.split(',') ?? []) as Entity[];
    const records = JSON.parse(`[${bodies ?? ''}]`) as RecordOf<Entity>[];
    records.forEach((record, index) => ledger.put(kinds[index] as Entity, record.id, record));
  };
  let slices: Slice[] = [];
  for (let cut = 1; cut < ID_CUTS.length; cut += 1) {
    const next = sql.all<Slice>(READ_SLICE, [copyId, ...ID_CUTS.slice(cut - 1, cut + 1)]);
    [slices] = await Promise.all([next, ...slices.map(putAway)]);
  }
  await Promise.all(slices.map(putAway));
}

export async function writeRecords(
  sql: SqlDriver,
  copyId: number,
  records: RecordSet,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const values: SqlValue[] = [];
  forEachRecord(records, (entity, record) =>
    values.push(entity, record.id, JSON.stringify(record)),
  );
  const stride = ROWS_PER_STATEMENT * VALUES_PER_ROW;
  for (let start = 0; start < values.length; start += stride) {
    const batch = values.slice(start, start + stride);
    const rows = new Array<string>(batch.length / VALUES_PER_ROW).fill(`(${copyId}, ?, ?, ?)`);
    await sql.run(`INSERT OR REPLACE INTO records VALUES ${rows.join()}`, batch);
    onProgress?.((start + batch.length) / values.length);
  }
  const cemetery = records.cemetery?.at(-1);
  if (cemetery)
    await sql.run('UPDATE copies SET name = ?, town = ? WHERE id = ?', [
      cemetery.name,
      cemetery.town,
      copyId,
    ]);
}

export async function removeRecords(
  sql: SqlDriver,
  copyId: number,
  keys: readonly RecordKey[],
): Promise<void> {
  if (keys.length === 0) return;
  await sql.run(
    `DELETE FROM records WHERE copy_id = ? AND (entity, id) IN
       (SELECT json_extract(value, '$.entity'), json_extract(value, '$.id') FROM json_each(?))`,
    [copyId, JSON.stringify(keys)],
  );
}
