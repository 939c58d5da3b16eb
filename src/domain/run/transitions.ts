import {
  getCurrentSegment,
  getElapsedMs,
  getSegmentDeadlineMs,
  isOnLastSegment,
  type RunState,
  updateCurrentSegment,
} from './runState';

/** Adds the current interval, up to the wall-clock time `eventAtMs`, to the current segment. */
export function closeInterval(state: RunState, eventAtMs: number): RunState {
  const elapsedMs = getElapsedMs(state, eventAtMs);
  const durationMs = getCurrentSegment(state).durationMs + elapsedMs - state.segmentEnteredAtMs;
  return {
    ...updateCurrentSegment(state, { durationMs, endedAtMs: elapsedMs }),
    segmentEnteredAtMs: elapsedMs,
    lastEventAtMs: eventAtMs,
  };
}

/** Moves to `segmentIndex` at `eventAtMs`. Returns `state` itself if the index is out of range. */
export function enterSegment(state: RunState, segmentIndex: number, eventAtMs: number): RunState {
  const segment = state.segments[segmentIndex];
  if (!segment) return state;
  const enteredState = { ...closeInterval(state, eventAtMs), segmentIndex };
  return updateCurrentSegment(enteredState, {
    startedAtMs: segment.startedAtMs ?? enteredState.segmentEnteredAtMs,
    endedAtMs: null,
  });
}

/**
 * Returns the wall-clock time at which the current segment's time runs out. Returns null if the run
 * is paused or ended, or if the segment was entered with no time left.
 */
export function getBoundaryAtMs(state: RunState): number | null {
  if (state.pausedAt !== null || state.endedAt !== null) return null;
  const deadlineMs = getSegmentDeadlineMs(state);
  if (deadlineMs <= state.segmentEnteredAtMs) return null;
  return state.startedAt + state.totalPausedMs + deadlineMs;
}

/** Returns the wall-clock time of the next automatic transition, or null if none will occur. */
export function getTransitionAtMs(state: RunState): number | null {
  return state.autoAdvance && !isOnLastSegment(state) ? getBoundaryAtMs(state) : null;
}

/** Applies each transition due by `nowMs` at its own instant. Returns `state` itself if none is. */
export function applyDueTransitions(state: RunState, nowMs: number): RunState {
  const transitionAtMs = getTransitionAtMs(state);
  if (transitionAtMs === null || transitionAtMs > nowMs) return state;
  return applyDueTransitions(enterSegment(state, state.segmentIndex + 1, transitionAtMs), nowMs);
}
