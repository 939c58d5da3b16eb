import type { SqlExecutor } from '../SqlConnection';
import { INITIAL_SCHEMA } from './001-initialSchema';

/** `user_version` is the number of entries applied. Never edit a released entry: append one. */
const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

/** Applies the pending migrations. The caller provides the transaction. */
export async function applyMigrations(sql: SqlExecutor): Promise<void> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) {
    throw new RangeError(
      `user_version must be at most ${MIGRATIONS.length}, received ${schemaVersion}`,
    );
  }
  if (schemaVersion === MIGRATIONS.length) return;

  for (const migration of MIGRATIONS.slice(schemaVersion)) {
    await sql.execAsync(migration);
  }
  await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
