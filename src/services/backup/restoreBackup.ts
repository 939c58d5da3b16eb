import {
  BackupFileError,
  type BackupLesson,
  BackupParser,
  fromBackupLesson,
  MAX_BACKUP_BYTES,
} from '@/domain/backup';
import { throwIfAborted } from '../abort';
import type { Database } from '../database/Database';
import { insertMissingLessons } from '../database/mutations/insertMissingLessons';
import type { InputFile } from '../files/BackupFileStore';
import type { TaskOptions } from './TaskOptions';

const BYTES_PER_CHUNK = 128 * 1024;

/** The part of a restore's progress that validation covers. */
export const VALIDATION_FRACTION = 0.3;

export interface RestoreCounts {
  addedCount: number;
  /** The file's lessons that were already stored, and are unchanged. */
  existingCount: number;
}

/** Parses all of `file`, and awaits `onLessons` for the lessons that end in each chunk. */
async function parseFile(
  file: InputFile,
  { signal, onProgress }: TaskOptions,
  onLessons?: (lessons: BackupLesson[]) => Promise<void>,
): Promise<void> {
  const parser = new BackupParser();
  for (let offset = 0; offset < file.sizeBytes; offset += BYTES_PER_CHUNK) {
    const lessons = parser.push(await file.readBytes(offset, BYTES_PER_CHUNK));
    await onLessons?.(lessons);
    onProgress?.(Math.min((offset + BYTES_PER_CHUNK) / file.sizeBytes, 1));
    throwIfAborted(signal);
  }
  parser.finish();
}

/**
 * Validates all of `file`, then adds its missing lessons in one transaction. It reads the file
 * twice so that memory holds one chunk of lessons. An invalid file rejects with `BackupFileError`.
 */
export async function restoreBackup(
  database: Database,
  file: InputFile,
  { signal, onProgress }: TaskOptions = {},
): Promise<RestoreCounts> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupFileError({ kind: 'tooLarge', sizeBytes: file.sizeBytes });
  }
  await parseFile(file, {
    signal,
    onProgress: (fraction) => onProgress?.(fraction * VALIDATION_FRACTION),
  });

  const insertionOptions: TaskOptions = {
    signal,
    onProgress: (fraction) =>
      onProgress?.(VALIDATION_FRACTION + fraction * (1 - VALIDATION_FRACTION)),
  };
  return database.runTransaction(async (sql) => {
    const counts: RestoreCounts = { addedCount: 0, existingCount: 0 };
    await parseFile(file, insertionOptions, async (lessons) => {
      const addedCount = await insertMissingLessons(sql, lessons.map(fromBackupLesson));
      counts.addedCount += addedCount;
      counts.existingCount += lessons.length - addedCount;
    });
    return counts;
  });
}
