import { forEachRecord } from '../records/recordSet';
import type { Entity, RecordKey, RecordSet } from '../records/types';
import type { SqlDriver, SqlValue } from './database';

const ROWS_PER_STATEMENT = 500;
const VALUES_PER_ROW = 3;

/** One string per kind of record crosses from SQLite far faster than a row per record. */
export async function readRecords(sql: Pick<SqlDriver, 'all'>, copyId: number): Promise<RecordSet> {
  const rows = await sql.all<{ entity: Entity; bodies: string }>(
    'SELECT entity, group_concat(body) AS bodies FROM records WHERE copy_id = ? GROUP BY entity',
    [copyId],
  );
  return Object.fromEntries(rows.map(({ entity, bodies }) => [entity, JSON.parse(`[${bodies}]`)]));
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
