import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { type CalendarDate, parseCalendarDate, roundToMinutes } from '@/domain/time';
import { i18n } from '.';

const DATE_PATTERNS = {
  /** 11 Jan */
  short: { currentYear: 'd MMM', otherYear: 'd MMM yyyy' },
  /** Mon 11 Jan */
  medium: { currentYear: 'EEE d MMM', otherYear: 'EEE d MMM yyyy' },
  /** Monday 11 January */
  long: { currentYear: 'EEEE d MMMM', otherYear: 'EEEE d MMMM yyyy' },
  /** Monday 11 January 2027 */
  full: { currentYear: 'EEEE d MMMM yyyy', otherYear: 'EEEE d MMMM yyyy' },
} as const;

export function formatCalendarDate(date: CalendarDate, style: keyof typeof DATE_PATTERNS): string {
  const localDate = parseCalendarDate(date);
  const { currentYear, otherYear } = DATE_PATTERNS[style];
  return format(localDate, isThisYear(localDate) ? currentYear : otherYear);
}

export function formatMinutes(minutes: number): string {
  return i18n.t('common.minutes', { count: minutes });
}

/** Formats a measured duration to the nearest minute, so that 20 seconds does not read "0 min". */
export function formatActualMinutes(seconds: number): string {
  const minutes = roundToMinutes(seconds);
  return minutes === 0 && seconds > 0 ? i18n.t('common.underOneMinute') : formatMinutes(minutes);
}

/** Joins the non-empty `parts` with a middle dot: "7B · Science · 11 Jan". */
export function joinDetails(parts: readonly string[]): string {
  return parts.filter(Boolean).join(' · ');
}
