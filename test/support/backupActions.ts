import { FakeBackupFileStore } from '../fakes/FakeBackupFileStore';
import { createBackup } from '@/services/backup/createBackup';
import type { Database } from '@/services/database/Database';

export async function createBackupText(database: Database) {
  const fileStore = new FakeBackupFileStore();
  await createBackup(database, fileStore);
  return fileStore.writtenText;
}
