import type { Op } from '../ops/op';
import type { Ledger } from '../records/ledger';
import type { Refusal } from '../rules/refusal';
import type { Commit, QueueCounts, RejectedOp, ReplicaStore } from '../sync/store';
import type { Database, SqlDriver } from './database';
import { readRecords, removeRecords, writeRecords } from './recordRows';

/** How long acknowledged ops are kept, to be sent again if the server is restored from a backup. */
const KEEP_ACKNOWLEDGED_MS = 90 * 86_400_000;

export class SqlReplicaStore implements ReplicaStore {
  constructor(
    private readonly database: Database,
    private readonly copyId: number,
  ) {}

  readInto(ledger: Ledger): Promise<void> {
    return this.database.transaction((sql) => readRecords(sql, this.copyId, ledger));
  }

  async readCounts(sql: Pick<SqlDriver, 'all'> = this.database): Promise<QueueCounts> {
    const rows = await sql.all<{ state: keyof QueueCounts; saves: number }>(
      `SELECT state, count(DISTINCT save_id) AS saves FROM ops
       WHERE copy_id = ? AND state IN ('waiting', 'rejected') GROUP BY state`,
      [this.copyId],
    );
    return {
      waiting: 0,
      rejected: 0,
      ...Object.fromEntries(rows.map((row) => [row.state, row.saves])),
    };
  }

  async readWaiting(limit = { ops: -1, characters: Number.MAX_SAFE_INTEGER }): Promise<Op[]> {
    const rows = await this.database.all<{ body: string }>(
      `SELECT body FROM ops JOIN (
         SELECT position, size AS own, sum(size) OVER (ORDER BY position) AS total FROM ops
         WHERE copy_id = ? AND state = 'waiting' ORDER BY position LIMIT ?
       ) USING (position) WHERE total = own OR total <= ? ORDER BY position`,
      [this.copyId, limit.ops, limit.characters],
    );
    return rows.map(({ body }) => JSON.parse(body) as Op);
  }

  async readRejected(): Promise<RejectedOp[]> {
    const rows = await this.database.all<{ body: string; refusal: string }>(
      "SELECT body, refusal FROM ops WHERE copy_id = ? AND state = 'rejected' ORDER BY position",
      [this.copyId],
    );
    return rows.map((row) => ({
      op: JSON.parse(row.body) as Op,
      refusal: JSON.parse(row.refusal) as Refusal,
    }));
  }

  async commit(commit: Commit): Promise<QueueCounts> {
    const { copyId } = this;
    const counts = await this.database.transaction(async (sql) => {
      if (commit.afresh) await sql.run('DELETE FROM records WHERE copy_id = ?', [copyId]);
      await removeRecords(sql, copyId, commit.remove ?? []);
      await writeRecords(sql, copyId, commit.records ?? {}, commit.onProgress);
      await this.updateQueue(sql, commit);
      const columns = Object.entries(commit.copy ?? {});
      if (columns.length > 0) {
        await sql.run(
          `UPDATE copies SET ${columns.map(([name]) => `${name} = ?`).join()} WHERE id = ?`,
          [
            ...columns.map(([, value]) => (typeof value === 'boolean' ? Number(value) : value)),
            copyId,
          ],
        );
      }
      return this.readCounts(sql);
    });
    // A long log slows the next start. The records are safe in it whether or not this works.
    if (commit.afresh) await this.database.emptyLog().catch(() => undefined);
    return counts;
  }

  noteAttempt(opIds: string[]): Promise<void> {
    return this.database.run(
      'UPDATE ops SET attempts = attempts + 1 WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(opIds)],
    );
  }

  async noteFault(opId: string): Promise<number> {
    const [row] = await this.database.all<{ faults: number }>(
      'UPDATE ops SET faults = faults + 1 WHERE id = ? RETURNING faults',
      [opId],
    );
    return row?.faults ?? 0;
  }

  private async updateQueue(
    sql: SqlDriver,
    { enqueue = [], settle = [], dropSave, requeue }: Commit,
  ): Promise<void> {
    const { copyId } = this;
    for (const op of enqueue) {
      const body = JSON.stringify(op);
      await sql.run(
        "INSERT INTO ops (copy_id, id, save_id, state, created_at, size, body) VALUES (?, ?, ?, 'waiting', ?, ?, ?)",
        [copyId, op.id, op.saveId, op.at, body.length, body],
      );
    }
    for (const { opId, refusal } of settle) {
      await sql.run('UPDATE ops SET state = ?, refusal = ?, settled_at = ? WHERE id = ?', [
        refusal ? 'rejected' : 'acknowledged',
        refusal && JSON.stringify(refusal),
        new Date().toISOString(),
        opId,
      ]);
    }
    if (settle.length > 0) {
      await sql.run(
        "DELETE FROM ops WHERE copy_id = ? AND state = 'acknowledged' AND settled_at < ?",
        [copyId, new Date(Date.now() - KEEP_ACKNOWLEDGED_MS).toISOString()],
      );
    }
    if (dropSave)
      await sql.run("DELETE FROM ops WHERE copy_id = ? AND state = 'rejected' AND save_id = ?", [
        copyId,
        dropSave,
      ]);
    if (requeue)
      await sql.run(
        "UPDATE ops SET state = 'waiting' WHERE copy_id = ? AND state = 'acknowledged'",
        [copyId],
      );
  }
}
