import type { Database } from '../Database';
import { applyMigrations } from '../migrations/applyMigrations';

/** Drops every table and creates the empty schema again, in one transaction. */
export function deleteAllData(database: Database): Promise<void> {
  return database.runTransaction(async (sql) => {
    // Newest first drops children before their parents, so no row-by-row cascade runs.
    const tables = await sql.getAllAsync<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY rowid DESC",
      [],
    );
    for (const { name } of tables) await sql.execAsync(`DROP TABLE "${name}"`);
    await sql.execAsync('PRAGMA user_version = 0');
    await applyMigrations(sql);
  });
}

/** Removes deleted rows from the file's free pages and the WAL. It cannot run in a transaction. */
export function purgeDeletedRows(database: Database): Promise<void> {
  return database.runQuery((sql) => sql.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);'));
}
