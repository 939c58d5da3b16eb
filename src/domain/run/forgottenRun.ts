import { MS_PER_MINUTE } from '../time';
import { applyRunCommand } from './applyRunCommand';
import { getRunProgress } from './getRunProgress';
import { getSegmentDeadlineMs, type RunState } from './runState';
import { applyDueTransitions } from './transitions';

const FORGOTTEN_OVERRUN_MS = 30 * MS_PER_MINUTE;

/** True if the current segment is more than 30 minutes over its time. */
export function isRunForgotten(state: RunState, nowMs: number): boolean {
  return -getRunProgress(state, nowMs).remainingMs > FORGOTTEN_OVERRUN_MS;
}

/** Ends an overrunning run at the instant when its current segment's time ran out. */
export function endRunAtPlannedEnd(state: RunState, nowMs: number): RunState {
  const currentState = applyDueTransitions(state, nowMs);
  const { startedAt, totalPausedMs, segmentEnteredAtMs } = currentState;
  const elapsedMs = Math.max(getSegmentDeadlineMs(currentState), segmentEnteredAtMs);
  const endedAt = startedAt + totalPausedMs + elapsedMs;
  const stateAtEnd = { ...currentState, pausedAt: null, lastEventAtMs: endedAt };
  return applyRunCommand(stateAtEnd, { type: 'end' }, endedAt);
}
