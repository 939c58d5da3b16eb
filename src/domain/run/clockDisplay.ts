import { getTotalPlannedMinutes } from '../lesson/planMinutes';
import { MS_PER_MINUTE, MS_PER_SECOND, SECONDS_PER_MINUTE } from '../time';
import {
  getAllottedMs,
  getCurrentSegment,
  getElapsedMs,
  getRemainingMs,
  type RunState,
} from './runState';

/** Formats whole seconds as mm:ss. The minutes continue past 59. */
function formatClock(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  return `${String(minutes).padStart(2, '0')}:${String(seconds).padStart(2, '0')}`;
}

export function getElapsedSeconds(state: RunState, nowMs: number): number {
  return Math.floor(getElapsedMs(state, nowMs) / MS_PER_SECOND);
}

export function formatElapsedTime(state: RunState, nowMs: number): string {
  return formatClock(getElapsedSeconds(state, nowMs));
}

/** The current segment's time left, ready to draw. */
export interface Countdown {
  isOverrun: boolean;
  /** "12:24", or "+01:20" during an overrun. */
  clockText: string;
  /** The time left in its largest unit, rounded up. It is 0 seconds during an overrun. */
  roundedCount: number;
  roundedUnit: 'minutes' | 'seconds';
  /** The part of the segment's allotted time that is left, from 0 to 1. */
  remainingFraction: number;
}

export function getCountdown(state: RunState, nowMs: number): Countdown {
  const remainingMs = getRemainingMs(state, nowMs);
  const isOverrun = remainingMs <= 0;
  const remainingSeconds = Math.max(0, Math.ceil(remainingMs / MS_PER_SECOND));
  const overrunSeconds = Math.floor(Math.abs(remainingMs) / MS_PER_SECOND);
  const isUnderOneMinute = remainingSeconds < SECONDS_PER_MINUTE;
  return {
    isOverrun,
    clockText: isOverrun ? `+${formatClock(overrunSeconds)}` : formatClock(remainingSeconds),
    roundedCount: isUnderOneMinute ? remainingSeconds : Math.ceil(remainingMs / MS_PER_MINUTE),
    roundedUnit: isUnderOneMinute ? 'seconds' : 'minutes',
    remainingFraction: Math.max(0, remainingMs) / getAllottedMs(getCurrentSegment(state)),
  };
}

/** Returns the elapsed time as a part of the planned total, from 0 to 1. */
export function getPlayheadFraction(state: RunState, nowMs: number): number {
  const plannedMs = getTotalPlannedMinutes(state.segments) * MS_PER_MINUTE;
  return Math.min(1, getElapsedMs(state, nowMs) / plannedMs);
}
