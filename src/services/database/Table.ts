import type { SqlExecutor, SqlValue } from './SqlConnection';

/** How a field is stored: as it is, as 0 or 1, or as JSON text. */
type ColumnEncoding = 'plain' | 'boolean' | 'json';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 100;

function encodeValue(value: unknown, encoding: ColumnEncoding): SqlValue {
  if (encoding === 'json') return JSON.stringify(value);
  if (encoding === 'boolean') return value ? 1 : 0;
  return value as SqlValue;
}

/** Converts between a table's rows and records. A column has the name of its field. */
export class Table<Entity extends object> {
  private readonly columns: (keyof Entity & string)[];

  constructor(
    private readonly name: string,
    private readonly encodings: Record<keyof Entity & string, ColumnEncoding>,
  ) {
    this.columns = Object.keys(encodings) as (keyof Entity & string)[];
  }

  /** `clauses` is SQL that follows `FROM`. It must take every value through `parameters`. */
  async select(sql: SqlExecutor, clauses: string, parameters: SqlValue[]): Promise<Entity[]> {
    const rows = await sql.getAllAsync<Record<string, unknown>>(
      `SELECT ${this.columns.join(', ')} FROM ${this.name} ${clauses}`,
      parameters,
    );
    for (const column of this.columns) {
      const encoding = this.encodings[column];
      if (encoding === 'plain') continue;
      for (const row of rows) {
        row[column] = encoding === 'json' ? JSON.parse(row[column] as string) : row[column] === 1;
      }
    }
    return rows as Entity[];
  }

  /** Inserts `records`. Rejects if an id is already stored. */
  insert(sql: SqlExecutor, records: readonly Entity[]): Promise<void> {
    return this.writeRows(sql, records, '');
  }

  /** Inserts `records`, and updates those whose id is already stored. */
  upsert(sql: SqlExecutor, records: readonly Entity[]): Promise<void> {
    const assignments = this.columns
      .filter((column) => column !== 'id')
      .map((column) => `${column} = excluded.${column}`);
    return this.writeRows(sql, records, `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`);
  }

  private async writeRows(
    sql: SqlExecutor,
    records: readonly Entity[],
    conflictClause: string,
  ): Promise<void> {
    const placeholders = `(${this.columns.map(() => '?').join(', ')})`;
    for (let startIndex = 0; startIndex < records.length; startIndex += ROWS_PER_STATEMENT) {
      const batch = records.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
      await sql.runAsync(
        `INSERT INTO ${this.name} (${this.columns.join(', ')})
         VALUES ${batch.map(() => placeholders).join(', ')} ${conflictClause}`,
        batch.flatMap((record) =>
          this.columns.map((column) => encodeValue(record[column], this.encodings[column])),
        ),
      );
    }
  }
}
