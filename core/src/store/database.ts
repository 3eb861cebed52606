import { createSerial } from '../serial';

export type SqlValue = string | number | null;

/** The little that the phone's store needs of SQLite: expo-sqlite in the app, another in tests. */
export interface SqlDriver {
  run(sql: string, params?: SqlValue[]): Promise<unknown>;
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

/** All work passes through one queue, because overlapping transactions both fail on the web. */
export class Database {
  private readonly serial = createSerial();

  constructor(private readonly driver: SqlDriver) {}

  /** Call it before anything else. */
  async configure(): Promise<void> {
    // Nothing else opens the file. The web can keep a write-ahead log only under this lock.
    await this.all('PRAGMA locking_mode = EXCLUSIVE');
    // For a new file. The web pays for each read, however short.
    await this.run('PRAGMA page_size = 16384');
    // A save then waits for the disk once, not three times, and still outlasts a power cut.
    // A full disk may put the change off, and must not keep the records from opening.
    await this.all('PRAGMA journal_mode = WAL').catch(() => undefined);
    await this.run('PRAGMA synchronous = FULL');
    // Otherwise what an edit or a wipe has removed would stay readable in the file.
    await this.all('PRAGMA secure_delete = ON');
    // Up to 32 MB. Ids are random, so with less a large cemetery's pages are read again and again.
    await this.run('PRAGMA cache_size = -32000');
  }

  /** Moves the log into the database, and gives its room back. */
  async emptyLog(): Promise<void> {
    await this.all('PRAGMA wal_checkpoint(TRUNCATE)');
  }

  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]> {
    return this.serial(() => this.driver.all<Row>(sql, params));
  }

  async run(sql: string, params?: SqlValue[]): Promise<void> {
    await this.serial(() => this.driver.run(sql, params));
  }

  transaction<T>(work: (sql: SqlDriver) => Promise<T>): Promise<T> {
    return this.serial(async () => {
      await this.driver.run('BEGIN');
      try {
        const result = await work(this.driver);
        await this.driver.run('COMMIT');
        return result;
      } catch (error) {
        // After some failures, a full disk among them, SQLite has rolled back already.
        await this.driver.run('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }
}
