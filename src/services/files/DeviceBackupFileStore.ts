import type { BackupFileStore } from './BackupFileStore';

export class DeviceBackupFileStore implements BackupFileStore {
  clearCache(): Promise<never> {
    return Promise.reject(new Error('clearCache is not implemented'));
  }
}
