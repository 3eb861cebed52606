import type { Database } from './database';

const DEVICE = 0;

/** Small values that never leave the phone, such as a half-filled form. */
export class Memos {
  /** A cemetery's memos are wiped with its copy. */
  constructor(
    private readonly database: Database,
    private readonly copyId: number = DEVICE,
  ) {}

  async read<T>(key: string): Promise<T | null> {
    const [row] = await this.database.all<{ value: string }>(
      'SELECT value FROM memos WHERE copy_id = ? AND key = ?',
      [this.copyId, key],
    );
    return row ? (JSON.parse(row.value) as T) : null;
  }

  /** Null removes the memo. */
  write(key: string, value: unknown): Promise<void> {
    return value === null
      ? this.database.run('DELETE FROM memos WHERE copy_id = ? AND key = ?', [this.copyId, key])
      : this.database.run('INSERT OR REPLACE INTO memos VALUES (?, ?, ?)', [
          this.copyId,
          key,
          JSON.stringify(value),
        ]);
  }
}
