import { Mutex } from 'async-mutex';
import { applyMigrations } from './migrations/applyMigrations';
import type { SqlConnection, SqlExecutor } from './SqlConnection';

type SqlTask<Result> = (sql: SqlExecutor) => Promise<Result>;

/** A large restore inserts random ids into every index, which thrashes the default of 2 MB. */
const MAX_PAGE_CACHE_KIB = 32 * 1024;

/**
 * One SQLite connection behind one mutex, so that no statement joins another caller's transaction.
 * The mutex is not re-entrant: a task must use its `sql` argument and never call `Database` again.
 */
export class Database {
  private readonly mutex = new Mutex();
  private connection: SqlConnection | null = null;

  constructor(private readonly openConnection: () => Promise<SqlConnection>) {}

  /** Connects and migrates. After a failure it can be called again, and has changed no data. */
  async open(): Promise<void> {
    await this.mutex.runExclusive(async () => {
      this.connection ??= await this.openConnection();
      // SQLite ignores `foreign_keys` inside a transaction.
      await this.connection.execAsync(
        `PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -${MAX_PAGE_CACHE_KIB};`,
      );
    });
    await this.runTransaction(applyMigrations);
  }

  /** Runs `task` outside a transaction, with no write between its statements. */
  runQuery<Result>(task: SqlTask<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => task(this.getConnection()));
  }

  /** Runs `task` atomically: if it rejects, none of its statements takes effect. */
  runTransaction<Result>(task: SqlTask<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      const connection = this.getConnection();
      let result!: Result;
      await connection.withTransactionAsync(async () => {
        result = await task(connection);
      });
      return result;
    });
  }

  private getConnection(): SqlConnection {
    if (!this.connection) throw new Error('Database.open must resolve before the first statement');
    return this.connection;
  }
}
