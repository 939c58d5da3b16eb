import { createBackup } from '@/services/backup/createBackup';
import type { Database } from '@/services/database/Database';
import { FakeBackupFileStore } from '../fakes/FakeBackupFileStore';

export async function createBackupText(database: Database) {
  const fileStore = new FakeBackupFileStore();
  await createBackup(database, fileStore);
  return fileStore.writtenText;
}
