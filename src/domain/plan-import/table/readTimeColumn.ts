import { SECONDS_PER_MINUTE } from '../../time';
import { getWords } from '../text/characters';
import { MINUTES_BY_UNIT_WORD, MINUTES_PER_HOUR } from '../text/unitWords';
import { getClockMinutes, getDurationMinutes } from '../time/getMinutes';
import type { TimeMatch } from '../time/timeMatch';
import { getTimeHeaderKind } from './getTimeHeaderKind';
import type { CellTime } from './parseTimeCell';

type ColumnTimes = readonly (CellTime | null)[];
type ColumnMinutes = (number | null)[];

/** No segment is this long, so a value or a gap of this size is in minutes and seconds. */
const STOPWATCH_THRESHOLD_MINUTES = 3 * MINUTES_PER_HOUR;

/** Applies `getMinutes` to the times that are present, and returns a value for every row. */
function mapPresentTimes(
  times: readonly (TimeMatch | null)[],
  getMinutes: (presentTimes: TimeMatch[]) => ColumnMinutes,
): ColumnMinutes {
  const minutes = getMinutes(times.filter((time) => time !== null)).reverse();
  return times.map((time) => time && (minutes.pop() ?? null));
}

/** Distinguishes times of day from durations in a clock format, such as "0:05" or "5:00". */
function isTimeline(clockTimes: readonly TimeMatch[], header: string): boolean {
  const [first] = clockTimes;
  if (!first) return false;
  const headerKind = getTimeHeaderKind(header);
  if (headerKind === 'start' || clockTimes.some(({ endMinutes }) => endMinutes !== null))
    return true;
  if (headerKind === 'duration') return false;
  const hasShortGap = getClockMinutes(clockTimes).some(
    (minutes) => minutes !== null && minutes > 0 && minutes < STOPWATCH_THRESHOLD_MINUTES,
  );
  return first.minutes === 0 || (first.minutes >= MINUTES_PER_HOUR && hasShortGap);
}

function readTimeline(cellTimes: ColumnTimes): ColumnMinutes {
  const clockTimes = cellTimes.map((cellTime) => cellTime?.clockTime ?? null);
  return mapPresentTimes(clockTimes, getClockMinutes).map((minutes, index) => {
    const duration = cellTimes[index]?.duration;
    return minutes ?? (duration && duration.certainty !== 'unitless' ? duration.minutes : null);
  });
}

/** Reads a spreadsheet's duration format: "0:05" and "1:30" are h:mm, and "5:00" is m:ss. */
function convertToDuration(clockTime: TimeMatch): TimeMatch {
  const isStopwatch = clockTime.minutes >= STOPWATCH_THRESHOLD_MINUTES;
  return { ...clockTime, minutes: clockTime.minutes / (isStopwatch ? SECONDS_PER_MINUTE : 1) };
}

/** Returns the minutes that a bare number stands for under `header`, such as "Time (hours)". */
function getHeaderUnitMinutes(header: string): number {
  if (getTimeHeaderKind(header) !== 'duration') return 1;
  return (
    getWords(header)
      .map((word) => MINUTES_BY_UNIT_WORD.get(word))
      .find(Boolean) ?? 1
  );
}

function readDurations(cellTimes: ColumnTimes, header: string): ColumnMinutes {
  const unitMinutes = getHeaderUnitMinutes(header);
  const durations = cellTimes.map(
    (cellTime) =>
      cellTime &&
      (cellTime.duration ?? (cellTime.clockTime && convertToDuration(cellTime.clockTime))),
  );
  return mapPresentTimes(durations, getDurationMinutes).map((minutes, index) =>
    minutes !== null && durations[index]?.certainty === 'unitless'
      ? minutes * unitMinutes
      : minutes,
  );
}

/** Returns the minutes of each cell of a time column, or null for a cell that gives none. */
export function readTimeColumn(cellTimes: ColumnTimes, header: string): ColumnMinutes {
  const clockTimes = cellTimes.flatMap((cellTime) => cellTime?.clockTime ?? []);
  return isTimeline(clockTimes, header)
    ? readTimeline(cellTimes)
    : readDurations(cellTimes, header);
}
