import { sumBy } from '../collections';
import { getTotalPlannedMinutes } from '../lesson/planMinutes';
import { MS_PER_MINUTE } from '../time';
import {
  getAllottedMs,
  getElapsedMs,
  getLaterSegments,
  getRemainingMs,
  type RunState,
} from './runState';

export interface RunPace {
  /** Whole minutes by which the lesson will exceed its plan. Negative if it will finish early. */
  delayMinutes: number;
  /** The start of the minute in which the lesson will finish, or null if no time is left. */
  finishAtMs: number | null;
}

/** Assumes that the current and the later segments each use the time that they have left. */
export function getRunPace(state: RunState, nowMs: number): RunPace {
  const laterSegmentsMs = sumBy(getLaterSegments(state), (segment) =>
    Math.max(0, getAllottedMs(segment) - segment.durationMs),
  );
  const lessonRemainingMs = Math.max(0, getRemainingMs(state, nowMs)) + laterSegmentsMs;
  const plannedMs = getTotalPlannedMinutes(state.segments) * MS_PER_MINUTE;
  const delayMs = getElapsedMs(state, nowMs) + lessonRemainingMs - plannedMs;
  const finishAtMs = nowMs + lessonRemainingMs;
  return {
    delayMinutes: (delayMs - (delayMs % MS_PER_MINUTE)) / MS_PER_MINUTE,
    finishAtMs: lessonRemainingMs === 0 ? null : finishAtMs - (finishAtMs % MS_PER_MINUTE),
  };
}
