import { endOfQuarter } from 'date-fns/endOfQuarter';
import { format } from 'date-fns/format';
import type { Sample, TrendPeriod } from '@/domain/insights';
import { type CalendarDate, parseCalendarDate } from '@/domain/time';
import { i18n } from '@/services/i18n';
import { formatCalendarDate } from '@/services/i18n/formatters';

/** Formats a difference from the plan to a tenth of a minute: "+2.5 min", "−1 min" or "On time". */
export function formatOverrun(overrunMinutes: number): string {
  const minutes = Number(Math.abs(overrunMinutes).toFixed(1));
  if (minutes === 0) return i18n.t('insights.onTime');
  return i18n.t(overrunMinutes > 0 ? 'insights.minutesOver' : 'insights.minutesUnder', { minutes });
}

export function formatSegmentCount(count: number): string {
  return i18n.t('insights.segmentCount', { count });
}

export function formatSampleSize({ lessonCount, segmentCount }: Sample): string {
  return i18n.t('insights.sampleSize', {
    segments: formatSegmentCount(segmentCount),
    lessons: i18n.t('insights.lessonCount', { count: lessonCount }),
  });
}

/** Names the period that starts on `startDate`. */
export function formatPeriod(startDate: CalendarDate, period: TrendPeriod): string {
  const start = parseCalendarDate(startDate);
  switch (period) {
    case 'day':
      return formatCalendarDate(startDate, 'short');
    case 'week':
      return i18n.t('insights.trend.weekOf', { date: formatCalendarDate(startDate, 'short') });
    case 'month':
      return format(start, 'MMM yyyy');
    case 'quarter':
      return i18n.t('insights.trend.monthRange', {
        firstMonth: format(start, 'MMM'),
        lastMonth: format(endOfQuarter(start), 'MMM yyyy'),
      });
    case 'year':
      return format(start, 'yyyy');
  }
}
