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
