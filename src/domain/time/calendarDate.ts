import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A date with no time or time zone, as `yyyy-MM-dd`. It is never converted through UTC. */
export type CalendarDate = string;

/** Returns the local calendar date of `instant`. */
export function toCalendarDate(instant: Date | number): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the local time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}
