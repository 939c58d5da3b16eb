import { MS_PER_MINUTE } from '../time';
import { getElapsedMs, type RunState } from './runState';

const MAX_DISCARDABLE_MS = 5 * MS_PER_MINUTE;

/** True in a run's first five minutes, when it may be a mistake and has few timings to lose. */
export function isRunDiscardable(state: RunState, nowMs: number): boolean {
  return getElapsedMs(state, nowMs) < MAX_DISCARDABLE_MS;
}
