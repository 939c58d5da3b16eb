import type { BackupFileStore } from '@/services/files/BackupFileStore';

export class BrowserBackupFileStore implements BackupFileStore {
  clearCache(): Promise<void> {
    return Promise.resolve();
  }
}
