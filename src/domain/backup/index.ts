export * from './BackupFileError';
export * from './BackupParser';
export * from './backupFile';
export * from './backupLesson';
export * from './lessonRecords';
