import { readFileSync } from 'node:fs';
import { TextDecoder as NodeTextDecoder } from 'node:util';
import initSqlJs, { type Database as SqlJsDatabase, type SqlJsStatic } from 'sql.js/dist/sql-wasm';
import type { SqlConnection, SqlValue } from '@/services/database/SqlConnection';

let sqlEngine: SqlJsStatic;

export async function loadSqlEngine() {
  // sql.js creates its decoder now. Expo's JavaScript polyfill would dominate every query's time.
  const expoTextDecoder = globalThis.TextDecoder;
  globalThis.TextDecoder = NodeTextDecoder;
  sqlEngine = await initSqlJs({
    wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')),
  });
  globalThis.TextDecoder = expoTextDecoder;
}

export function isWriteStatement(source: string) {
  return /^\s*(INSERT|UPDATE|DELETE|DROP)/i.test(source);
}

/** In-memory SQLite behind expo-sqlite's interface. It logs statements and can fail them. */
export class SqlJsConnection implements SqlConnection {
  readonly statements: string[] = [];
  /** A statement for which this returns true rejects without running. */
  shouldFail: (source: string) => boolean = () => false;
  private readonly database: SqlJsDatabase = new sqlEngine.Database();

  async execAsync(source: string) {
    this.logStatement(source);
    this.database.exec(source);
  }

  async runAsync(source: string, parameters: SqlValue[]) {
    this.logStatement(source);
    this.database.run(source, parameters);
  }

  async getAllAsync<Row>(source: string, parameters: SqlValue[] = []) {
    this.logStatement(source);
    const statement = this.database.prepare(source, parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    statement.free();
    return rows;
  }

  async withTransactionAsync(task: () => Promise<void>) {
    await this.execAsync('BEGIN');
    try {
      await task();
      await this.execAsync('COMMIT');
    } catch (error) {
      this.database.exec('ROLLBACK');
      throw error;
    }
  }

  failWrites() {
    this.shouldFail = isWriteStatement;
  }

  failReads() {
    this.shouldFail = (source) => /^\s*(SELECT|WITH)/i.test(source);
  }

  stopFailing() {
    this.shouldFail = () => false;
  }

  /** Returns every row of every table, by table name. */
  dumpTables() {
    const [tables] = this.database.exec("SELECT name FROM sqlite_schema WHERE type = 'table'");
    return Object.fromEntries(
      (tables?.values ?? []).map(([name]) => [
        name,
        this.database.exec(`SELECT * FROM ${name} ORDER BY id`)[0]?.values ?? [],
      ]),
    );
  }

  private logStatement(source: string) {
    this.statements.push(source);
    if (this.shouldFail(source)) throw new Error(`Injected failure of statement: ${source}`);
  }
}
