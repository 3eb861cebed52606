import { CompiledQuery } from 'kysely';
import { isPostgres } from './connect';
import type { Db } from './tables';

export type SqlValue = string | number | null;

/** Well under either engine's limit on the parameters of one statement. */
const VALUES_PER_STATEMENT = 10_000;

function snakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

export function quoted(name: string): string {
  return `"${snakeCase(name)}"`;
}

/** Inserts many rows of one shape. With `key`, each replaces the row that has the same key. */
export async function insertRows(
  db: Db,
  table: string,
  rows: readonly Record<string, SqlValue>[],
  key?: readonly string[],
): Promise<void> {
  const names = Object.keys(rows[0] ?? {});
  const updates = names
    .filter((name) => !key?.includes(name))
    .map((name) => `${quoted(name)} = excluded.${quoted(name)}`);
  const head = `insert into ${quoted(table)} (${names.map(quoted).join()}) values `;
  const tail = key
    ? ` on conflict (${key.map(quoted).join()}) do update set ${updates.join()}`
    : '';
  const numbered = isPostgres(db);
  const stride = Math.floor(VALUES_PER_STATEMENT / names.length);

  for (let start = 0; start < rows.length; start += stride) {
    const values: (SqlValue | undefined)[] = [];
    const tuples = rows.slice(start, start + stride).map((row) => {
      const marks = names.map((name) => {
        values.push(row[name]);
        return numbered ? `$${values.length}` : '?';
      });
      return `(${marks.join()})`;
    });
    await db.executeQuery(CompiledQuery.raw(head + tuples.join() + tail, values));
  }
}
