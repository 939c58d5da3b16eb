import { SEGMENT_MINUTES_RANGE } from '../../limits';
import { SECONDS_PER_MINUTE } from '../../time';
import { MINUTES_PER_HOUR } from '../text/unitWords';
import type { TimeMatch } from './timeMatch';

export type TimeValue = Pick<TimeMatch, 'minutes' | 'endMinutes'>;

const MINUTES_PER_DIAL = 12 * MINUTES_PER_HOUR;

/** Returns the length of each range that chains from zero (0-5, 5-20 or 6-20), or else null. */
export function getOffsetMinutes(durations: readonly TimeValue[]): (number | null)[] {
  let offset = 0;
  let linkCount = 0;
  return durations.map(({ minutes, endMinutes }) => {
    if (endMinutes === null) {
      if (linkCount > 0) offset += minutes;
      return null;
    }
    const isAdjacent = minutes === offset || (linkCount > 0 && minutes === offset + 1);
    // Two links establish the notation, so a later range may leave a gap.
    if (!isAdjacent && (linkCount < 2 || minutes < offset)) return null;
    const lengthMinutes = endMinutes - (isAdjacent ? offset : minutes);
    offset = endMinutes;
    linkCount += 1;
    return lengthMinutes;
  });
}

/** Returns the minutes of each duration. A range that is not an offset gives its first number. */
export function getDurationMinutes(durations: readonly TimeValue[]): number[] {
  const offsetMinutes = getOffsetMinutes(durations);
  return durations.map(({ minutes }, index) => offsetMinutes[index] ?? minutes);
}

/** Returns the minutes from each time to its end or the next start, or null if it has neither. */
export function getClockMinutes(times: readonly TimeValue[]): (number | null)[] {
  const [first, second] = times;
  // From 00:00, a next time of 05:00 is a stopwatch reading in minutes and seconds.
  const isStopwatch =
    first?.minutes === 0 && (first.endMinutes ?? second?.minutes ?? 0) >= SEGMENT_MINUTES_RANGE.max;
  return times.map(({ minutes, endMinutes }, index) => {
    const end = endMinutes ?? times[index + 1]?.minutes;
    if (end === undefined) return null;
    if (isStopwatch) return (end - minutes) / SECONDS_PER_MINUTE;
    return (((end - minutes) % MINUTES_PER_DIAL) + MINUTES_PER_DIAL) % MINUTES_PER_DIAL;
  });
}
