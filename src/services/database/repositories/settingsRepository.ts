import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { SqlExecutor } from '../SqlConnection';
import { Table } from '../Table';

const SETTINGS_ROW_ID = 1;

const settingsTable = new Table<Settings & { id: number }>('settings', {
  id: 'plain',
  chimeOn: 'boolean',
  chimeVolume: 'plain',
  chimeSound: 'plain',
  warnChime: 'boolean',
  autoAdvance: 'boolean',
  notificationsOn: 'boolean',
  hasOfferedNotifications: 'boolean',
  colorScheme: 'plain',
  lastBackupAt: 'plain',
});

/** Returns the defaults until a setting has been changed. */
export async function getSettings(sql: SqlExecutor): Promise<Settings> {
  const [row] = await settingsTable.select(sql, '', []);
  if (!row) return DEFAULT_SETTINGS;
  const { id, ...settings } = row;
  return settings;
}

export function saveSettings(sql: SqlExecutor, settings: Settings): Promise<void> {
  return settingsTable.upsert(sql, [{ ...settings, id: SETTINGS_ROW_ID }]);
}
