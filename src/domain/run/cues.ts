import { MS_PER_MINUTE, MS_PER_SECOND } from '../time';
import type { RunState } from './runState';
import { applyDueTransitions, getBoundaryAtMs, getTransitionAtMs } from './transitions';

/** A segment begins, the current one starts to overrun, or it has one minute left. */
export type CueType = 'transition' | 'overrun' | 'warning';

export interface Cue {
  type: CueType;
  atMs: number;
  /** The current segment after the cue. */
  segmentIndex: number;
}

/** A run's state at one reading of the clock. */
export interface RunSnapshot {
  state: RunState;
  nowMs: number;
}

/** A later signal would be taken for a new boundary. */
const MAX_CUE_DELAY_MS = 15 * MS_PER_SECOND;

function getBoundaryCue(state: RunState): Cue | null {
  const atMs = getBoundaryAtMs(state);
  if (atMs === null) return null;
  return getTransitionAtMs(state) === null
    ? { type: 'overrun', atMs, segmentIndex: state.segmentIndex }
    : { type: 'transition', atMs, segmentIndex: state.segmentIndex + 1 };
}

/** Returns the current segment's cues in time order. A one-minute segment has no warning. */
function getSegmentCues(state: RunState): Cue[] {
  const boundaryCue = getBoundaryCue(state);
  if (!boundaryCue) return [];
  const atMs = boundaryCue.atMs - MS_PER_MINUTE;
  const warningCue: Cue = { type: 'warning', atMs, segmentIndex: state.segmentIndex };
  return [warningCue, boundaryCue].filter((cue) => cue.atMs > state.lastEventAtMs);
}

/** Returns the transitions and the final overrun that will occur if the run gets no command. */
export function getBoundaryCues(state: RunState): Cue[] {
  const cue = getBoundaryCue(state);
  if (!cue) return [];
  if (cue.type === 'overrun') return [cue];
  return [cue, ...getBoundaryCues(applyDueTransitions(state, cue.atMs))];
}

/** Returns the one cue to signal between two snapshots, however many have become due. */
export function getDueCueType(previous: RunSnapshot, current: RunSnapshot): CueType | null {
  if (current.state.segmentIndex !== previous.state.segmentIndex) return 'transition';
  const dueCues = getSegmentCues(previous.state).filter(
    ({ atMs }) => previous.nowMs < atMs && atMs <= current.nowMs,
  );
  return dueCues.at(-1)?.type ?? null;
}

/** Returns the last boundary since `previous`, if at `nowMs` it is recent enough to signal. */
export function findRecentBoundaryCue(previous: RunSnapshot, nowMs: number): Cue | undefined {
  const earliestMs = Math.max(previous.nowMs, nowMs - MAX_CUE_DELAY_MS);
  return getBoundaryCues(previous.state)
    .filter(({ atMs }) => earliestMs < atMs && atMs <= nowMs)
    .at(-1);
}

/** Returns the time of the next whole elapsed second or cue, or null while the run is paused. */
export function getNextTickAtMs({ state, nowMs }: RunSnapshot): number | null {
  if (state.pausedAt !== null) return null;
  const originMs = state.startedAt + state.totalPausedMs;
  const nextSecond = Math.floor((nowMs - originMs) / MS_PER_SECOND) + 1;
  const nextCue = getSegmentCues(state).find(({ atMs }) => atMs > nowMs);
  return Math.min(originMs + nextSecond * MS_PER_SECOND, nextCue?.atMs ?? Infinity);
}
