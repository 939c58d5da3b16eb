import { lightFormat } from 'date-fns/lightFormat';
import { BYTES_PER_KILOBYTE, BYTES_PER_MEGABYTE } from '@/domain/backup';
import { type CalendarDate, toCalendarDate } from '@/domain/time';
import { i18n } from '@/services/i18n';
import { formatCalendarDate } from '@/services/i18n/formatters';

/** Rounds up, so that a file just over the size limit does not read as equal to it. */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? i18n.t('backup.kilobytes', { size: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE) })
    : i18n.t('backup.megabytes', { size: Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10 });
}

export function formatLastBackup(lastBackupAt: number | null, today: CalendarDate): string {
  if (lastBackupAt === null) return i18n.t('backup.create.never');
  const date = toCalendarDate(lastBackupAt);
  const time = lightFormat(lastBackupAt, 'HH:mm');
  return date === today
    ? i18n.t('backup.create.lastToday', { time })
    : i18n.t('backup.create.last', { date: formatCalendarDate(date, 'short'), time });
}
