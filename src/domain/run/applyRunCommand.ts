import { MS_PER_MINUTE } from '../time';
import { getCurrentSegment, getRemainingMs, type RunState, updateCurrentSegment } from './runState';
import { applyDueTransitions, closeInterval, enterSegment } from './transitions';

export type RunCommand =
  { type: 'pause' | 'resume' | 'next' | 'previous' | 'end' } | { type: 'extend'; minutes: number };

function pauseRun(state: RunState, eventAtMs: number): RunState {
  if (state.pausedAt !== null) return state;
  return { ...state, pausedAt: eventAtMs, lastEventAtMs: eventAtMs };
}

function resumeRun(state: RunState, eventAtMs: number): RunState {
  if (state.pausedAt === null) return state;
  const totalPausedMs = state.totalPausedMs + eventAtMs - state.pausedAt;
  return { ...state, pausedAt: null, totalPausedMs, lastEventAtMs: eventAtMs };
}

function endRun(state: RunState, eventAtMs: number): RunState {
  return { ...closeInterval(resumeRun(state, eventAtMs), eventAtMs), endedAt: eventAtMs };
}

/** Adds `minutes` to the remaining time, from zero if the segment has overrun. */
function extendSegment(state: RunState, minutes: number, eventAtMs: number): RunState {
  if (!Number.isInteger(minutes) || minutes < 1) {
    throw new RangeError(`minutes must be a positive integer, received ${minutes}`);
  }
  const overrunMs = Math.max(0, -getRemainingMs(state, eventAtMs));
  const extensionMs = getCurrentSegment(state).extensionMs + overrunMs + minutes * MS_PER_MINUTE;
  return { ...updateCurrentSegment(state, { extensionMs }), lastEventAtMs: eventAtMs };
}

/** Applies the transitions due at `nowMs`, then `command`. An ended run is returned unchanged. */
export function applyRunCommand(state: RunState, command: RunCommand, nowMs: number): RunState {
  if (state.endedAt !== null) return state;
  const eventAtMs = Math.max(nowMs, state.lastEventAtMs);
  const currentState = applyDueTransitions(state, eventAtMs);

  switch (command.type) {
    case 'pause':
      return pauseRun(currentState, eventAtMs);
    case 'resume':
      return resumeRun(currentState, eventAtMs);
    case 'next':
      return enterSegment(currentState, currentState.segmentIndex + 1, eventAtMs);
    case 'previous':
      return enterSegment(currentState, currentState.segmentIndex - 1, eventAtMs);
    case 'extend':
      return extendSegment(currentState, command.minutes, eventAtMs);
    case 'end':
      return endRun(currentState, eventAtMs);
  }
}
