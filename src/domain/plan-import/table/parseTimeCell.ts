import { findClockTimes } from '../time/findClockTimes';
import { findDurations } from '../time/findDurations';
import type { TimeMatch } from '../time/timeMatch';

export interface CellTime {
  duration: TimeMatch | null;
  clockTime: TimeMatch | null;
}

const MAX_TIME_CELL_LENGTH = 48;
const PUNCTUATION_ONLY = /^[\s.()[\]（）]*$/;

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
