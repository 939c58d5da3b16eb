import type { Settings } from '@/domain/settings';
import type { Database } from '../Database';
import { getSettings, saveSettings } from '../repositories/settingsRepository';

export function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.runTransaction(async (sql) => {
    await saveSettings(sql, { ...(await getSettings(sql)), ...changes });
  });
}
