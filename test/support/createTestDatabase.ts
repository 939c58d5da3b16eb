import { Database } from '@/services/database/Database';
import { SqlJsConnection } from './SqlJsConnection';

/** Returns an open, migrated, empty database and its connection. */
export async function createTestDatabase() {
  const connection = new SqlJsConnection();
  const database = new Database(async () => connection);
  await database.open();
  return { database, connection };
}
