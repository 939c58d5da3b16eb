import {
  BACKUP_FOOTER,
  getBackupFileName,
  serializeBackupHeader,
  serializeBackupLessons,
  toBackupLesson,
} from '@/domain/backup';
import { throwIfAborted } from '../abort';
import type { Database } from '../database/Database';
import { listLessonIds, listLessonRecords } from '../database/queries/listLessonRecords';
import type { BackupFileStore, OutputFile } from '../files/BackupFileStore';
import type { TaskOptions } from './TaskOptions';

const LESSONS_PER_BATCH = 25;

export interface Backup {
  file: OutputFile;
  lessonCount: number;
  createdAt: number;
}

/** Releases the database between batches, so that a live run's writes do not wait. */
async function appendLessons(
  database: Database,
  file: OutputFile,
  { signal, onProgress }: TaskOptions,
): Promise<number> {
  const lessonIds = await database.runQuery(listLessonIds);
  let lessonCount = 0;
  for (let startIndex = 0; startIndex < lessonIds.length; startIndex += LESSONS_PER_BATCH) {
    throwIfAborted(signal);
    const batchIds = lessonIds.slice(startIndex, startIndex + LESSONS_PER_BATCH);
    const records = await database.runQuery((sql) => listLessonRecords(sql, batchIds));
    await file.appendText(serializeBackupLessons(records.map(toBackupLesson), lessonCount));
    lessonCount += records.length;
    onProgress?.((startIndex + batchIds.length) / lessonIds.length);
  }
  return lessonCount;
}

/** Writes every lesson to a new file in the cache. If it rejects, it leaves no partial file. */
export async function createBackup(
  database: Database,
  fileStore: BackupFileStore,
  options: TaskOptions = {},
): Promise<Backup> {
  const createdAt = Date.now();
  const file = await fileStore.createFile(getBackupFileName(createdAt));
  try {
    await file.appendText(serializeBackupHeader(createdAt));
    const lessonCount = await appendLessons(database, file, options);
    await file.appendText(BACKUP_FOOTER);
    return { file, lessonCount, createdAt };
  } catch (error) {
    await fileStore.clearCache();
    throw error;
  }
}
