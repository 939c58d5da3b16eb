import { toCalendarDate } from '../time';
import type { BackupLesson } from './backupLesson';

export const BACKUP_FORMAT = 'lesson-arc-backup';

/** Increment it when a release writes a field that earlier releases would reject or lose. */
export const BACKUP_FORMAT_VERSION = 1;

export const BYTES_PER_KILOBYTE = 1000;
export const BYTES_PER_MEGABYTE = 1000 * BYTES_PER_KILOBYTE;
export const MAX_BACKUP_BYTES = 500 * BYTES_PER_MEGABYTE;

export const BACKUP_FOOTER = '\n]}\n';

export function getBackupFileName(createdAt: number): string {
  return `Lesson Arc backup ${toCalendarDate(createdAt)}.json`;
}

/** Returns the text before the first lesson. `BACKUP_FOOTER` closes it. */
export function serializeBackupHeader(createdAt: number): string {
  return `{"format":"${BACKUP_FORMAT}","formatVersion":${BACKUP_FORMAT_VERSION},"createdAt":${createdAt},"lessons":[`;
}

/** Returns one line for each of `lessons`, to follow `precedingLessonCount` written lessons. */
export function serializeBackupLessons(
  lessons: readonly BackupLesson[],
  precedingLessonCount: number,
): string {
  return lessons
    .map((lesson, index) => {
      const separator = precedingLessonCount + index === 0 ? '\n' : ',\n';
      return separator + JSON.stringify(lesson);
    })
    .join('');
}
