import { SECONDS_PER_MINUTE } from '../../time';
import { getWords } from '../text/characters';
import { DURATION_WORDS, END_WORDS, START_WORDS, TIME_WORDS } from '../text/planWords';
import { MINUTES_BY_UNIT_WORD, MINUTES_PER_HOUR } from '../text/unitWords';
import { findClockTimes } from '../time/findClockTimes';
import { findDurations } from '../time/findDurations';
import { getClockMinutes, getDurationMinutes } from '../time/getMinutes';
import type { TimeMatch } from '../time/timeMatch';

export type TimeHeaderKind = 'duration' | 'start' | 'end' | 'time';

export interface CellTime {
  duration: TimeMatch | null;
  clockTime: TimeMatch | null;
}

const MAX_TIME_CELL_LENGTH = 48;
const MAX_HEADER_WORD_COUNT = 4;
const PUNCTUATION_ONLY = /^[\s.()[\]（）]*$/;

/** Returns the kind of time that a header cell names, or null if it names none. */
export function getTimeHeaderKind(cell: string): TimeHeaderKind | null {
  const words = getWords(cell);
  if (words.length > MAX_HEADER_WORD_COUNT || /\d/.test(cell)) return null;
  const otherWords = words.filter(
    (word) => !TIME_WORDS.has(word) && !MINUTES_BY_UNIT_WORD.has(word),
  );
  if (otherWords.length === 1 && otherWords.every((word) => START_WORDS.has(word))) return 'start';
  if (otherWords.length === 1 && otherWords.every((word) => END_WORDS.has(word))) return 'end';
  if (
    words.some(
      (word) =>
        DURATION_WORDS.has(word) || (MINUTES_BY_UNIT_WORD.has(word) && !TIME_WORDS.has(word)),
    )
  )
    return 'duration';
  return words.some((word) => TIME_WORDS.has(word)) ? 'time' : null;
}

function getTextOutside(cell: string, { startIndex, endIndex }: TimeMatch): string {
  return cell.slice(0, startIndex) + cell.slice(endIndex);
}

function parseDurationCell(cell: string): TimeMatch | null {
  const [duration] = findDurations(cell);
  return duration && PUNCTUATION_ONLY.test(getTextOutside(cell, duration)) ? duration : null;
}

/** Returns both readings of a cell that holds only a time, since "10.30" can be either. */
export function parseTimeCell(cell: string): CellTime | null {
  if (cell.length > MAX_TIME_CELL_LENGTH || cell === '') return null;
  const text = cell.replaceAll('\n', ' ');
  const [clockTime] = findClockTimes(text);
  const otherText = clockTime ? getTextOutside(text, clockTime) : text;
  const isClockOnly = clockTime !== undefined && PUNCTUATION_ONLY.test(otherText);
  const duration = parseDurationCell(isClockOnly ? text : otherText);
  if (isClockOnly) return { clockTime, duration: text.includes(':') ? null : duration };
  return duration && { clockTime: clockTime ?? null, duration };
}

/** Returns the duration of a cell that has a note too ("5 min at most"), or else the cell. */
export function removeTimeNote(cell: string): string {
  if (cell.length > MAX_TIME_CELL_LENGTH || parseTimeCell(cell)) return cell;
  const duration = findDurations(cell).find(({ certainty }) => certainty === 'certain');
  return duration ? cell.slice(duration.startIndex, duration.endIndex) : cell;
}

/** Reads a spreadsheet's duration format: "0:05" and "1:30" are h:mm, and "5:00" is m:ss. */
function convertToDuration(clockTime: TimeMatch): TimeMatch {
  const isStopwatch = clockTime.minutes >= 2 * MINUTES_PER_HOUR;
  return { ...clockTime, minutes: clockTime.minutes / (isStopwatch ? SECONDS_PER_MINUTE : 1) };
}

function isTimeline(clockTimes: readonly TimeMatch[], header: string): boolean {
  const headerKind = getTimeHeaderKind(header);
  if (headerKind === 'start' || clockTimes.some(({ endMinutes }) => endMinutes !== null))
    return true;
  const startMinutes = clockTimes[0]?.minutes ?? 0;
  const startsLikeDuration = startMinutes > 0 && startMinutes < MINUTES_PER_HOUR;
  const hasLongGap =
    startMinutes > 0 &&
    getClockMinutes(clockTimes).every(
      (minutes) => minutes === null || minutes >= 3 * MINUTES_PER_HOUR,
    );
  return headerKind !== 'duration' && !startsLikeDuration && !hasLongGap;
}

/** Returns the minutes of each cell of a time column, or null for a cell that gives none. */
export function readTimeColumn(cells: readonly string[], header: string): (number | null)[] {
  const cellTimes = cells.map(parseTimeCell);
  const clockTimes = cellTimes.flatMap((cellTime) => cellTime?.clockTime ?? []);
  const minutesByTime = new Map<TimeMatch | null | undefined, number | null | undefined>();

  if (clockTimes.length > 0 && isTimeline(clockTimes, header)) {
    getClockMinutes(clockTimes).forEach((minutes, index) =>
      minutesByTime.set(clockTimes[index], minutes),
    );
    return cellTimes.map((cellTime) => {
      const duration = cellTime?.duration?.certainty === 'unitless' ? null : cellTime?.duration;
      return minutesByTime.get(cellTime?.clockTime) ?? duration?.minutes ?? null;
    });
  }

  const headerUnitMinutes = getWords(header)
    .map((word) => MINUTES_BY_UNIT_WORD.get(word))
    .find(Boolean);
  const durations = cellTimes.map(
    (cellTime) =>
      cellTime?.duration ?? (cellTime?.clockTime && convertToDuration(cellTime.clockTime)),
  );
  const presentDurations = durations.flatMap((duration) => duration ?? []);
  getDurationMinutes(presentDurations).forEach((minutes, index) => {
    const duration = presentDurations[index];
    const usesHeaderUnit =
      duration?.certainty === 'unitless' && getTimeHeaderKind(header) === 'duration';
    minutesByTime.set(duration, minutes * (usesHeaderUnit ? (headerUnitMinutes ?? 1) : 1));
  });
  return durations.map((duration) => minutesByTime.get(duration) ?? null);
}
