/** Each kind of record has a typed table, so that the database makes sense without the app. */
import { decodeDate, encodeDate, type PartialDate } from '@cemetery/core/dates/partialDate';
import { positionOf } from '@cemetery/core/ids';
import { BLANK } from '@cemetery/core/records/blank';
import { ENTITIES } from '@cemetery/core/records/schemas';
import type { Entity, RecordSet } from '@cemetery/core/records/types';
import { sql } from 'kysely';
import { insertRows, quoted, type SqlValue } from '../database/bulk';
import type { Db } from '../database/tables';

type Row = Record<string, SqlValue>;
type Values = Record<string, unknown>;

/** How a field that is neither text nor a number is stored. Null stays null. */
interface Codec {
  encode(value: unknown): SqlValue;
  decode(stored: string | number): unknown;
}

const FLAG: Codec = { encode: Number, decode: Boolean };
const LIST: Codec = { encode: JSON.stringify, decode: (text) => JSON.parse(text as string) };
const DATE: Codec = {
  encode: (date) => encodeDate(date as PartialDate),
  decode: (text) => decodeDate(text as string),
};

const TABLES: Record<Entity, { name: string; codecs?: Record<string, Codec>; cellField?: string }> =
  {
    cemetery: { name: 'cemetery_details', codecs: { lifetimeSolo: FLAG } },
    section: { name: 'sections' },
    cell: { name: 'cells', codecs: { reserved: FLAG }, cellField: 'id' },
    owner: { name: 'owners', codecs: { purchaseDate: DATE, releasedCellIds: LIST } },
    burial: {
      name: 'burials',
      codecs: { birth: DATE, death: DATE, burialDate: DATE, veteran: FLAG, photoPublic: FLAG },
      cellField: 'cellId',
    },
    transfer: { name: 'transfers', codecs: { cellIds: LIST, date: DATE } },
    photo: { name: 'photos' },
    notice: { name: 'notices' },
  };

function fieldsOf(entity: Entity): string[] {
  return ['id', ...Object.keys(BLANK[entity])];
}

/** Stores records whole. Where one is given twice, the later stands. */
export async function writeRecords(
  db: Db,
  cemeteryId: string,
  revision: number,
  records: RecordSet,
): Promise<void> {
  for (const entity of ENTITIES) {
    const { name, codecs, cellField } = TABLES[entity];
    const fields = fieldsOf(entity);
    const rows = new Map<unknown, Row>();
    for (const record of (records[entity] ?? []) as Values[]) {
      const row: Row = { cemeteryId, revision };
      for (const field of fields) {
        const value = record[field];
        const codec = codecs?.[field];
        row[field] = codec && value !== null ? codec.encode(value) : (value as SqlValue);
      }
      if (cellField) {
        const place = record[cellField] ? positionOf(record[cellField] as string) : null;
        row.sectionId = place?.sectionId ?? null;
        row.gridRow = place?.row ?? null;
        row.gridColumn = place?.col ?? null;
      }
      rows.set(record.id, row);
    }
    await insertRows(db, name, [...rows.values()], ['cemeteryId', 'id']);
  }
}

/** The records last written after one revision, and up to another. */
export async function readRecords(
  db: Db,
  cemeteryId: string,
  after: number,
  upTo: number,
): Promise<RecordSet> {
  const records: Record<string, Values[]> = {};
  for (const entity of after < upTo ? ENTITIES : []) {
    const { name, codecs = {} } = TABLES[entity];
    // Naming the columns in SQL is far quicker than renaming each row's keys afterwards.
    const columns = fieldsOf(entity).map((field) => `${quoted(field)} as "${field}"`);
    const { rows } = await sql<Values>`
      select ${sql.raw(columns.join())} from ${sql.table(name)}
      where cemetery_id = ${cemeteryId} and revision > ${after} and revision <= ${upTo}
    `.execute(db.withoutPlugins());
    for (const [field, { decode }] of Object.entries(codecs)) {
      for (const row of rows) if (row[field] !== null) row[field] = decode(row[field] as string);
    }
    if (rows.length > 0) records[entity] = rows;
  }
  return records;
}
