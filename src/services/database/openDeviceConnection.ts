import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from './SqlConnection';

const DATABASE_NAME = 'lesson-arc.db';

export function openDeviceConnection(): Promise<SqlConnection> {
  return openDatabaseAsync(DATABASE_NAME);
}
