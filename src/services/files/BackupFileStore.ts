export interface BackupFileStore {
  /** Deletes every backup file from the app's cache. */
  clearCache(): Promise<void>;
}
