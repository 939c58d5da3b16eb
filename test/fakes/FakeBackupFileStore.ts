import type { BackupFileStore } from '@/services/files/BackupFileStore';

export class FakeBackupFileStore implements BackupFileStore {
  clearCache = jest.fn(async () => {});
}
