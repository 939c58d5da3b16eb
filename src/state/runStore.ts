import { create } from 'zustand';
import {
  applyDueTransitions,
  applyRunCommand,
  type LessonRun,
  type RunCommand,
  type RunState,
} from '@/domain/run';

export interface RunStore {
  /** The unfinished run. Chimes and notifications follow it, so setting null cancels them. */
  activeRun: LessonRun | null;
  /** The last reading of the clock. Only components that show time select it. */
  nowMs: number;
  /** The stored rows are older than `activeRun`, because the last write failed. */
  hasSaveFailed: boolean;
  /** A chime has just failed to play, so the current card flashes. */
  isFlashing: boolean;
}

function createRunStoreState(activeRun: LessonRun | null): RunStore {
  return { activeRun, nowMs: Date.now(), hasSaveFailed: false, isFlashing: false };
}

export const useRunStore = create<RunStore>(() => createRunStoreState(null));

export function setActiveRun(activeRun: LessonRun | null): void {
  useRunStore.setState(createRunStoreState(activeRun));
}

/** `activeRun` keeps its identity unless `getNextState` returns a different state. */
function updateActiveRun(getNextState: (state: RunState, nowMs: number) => RunState): void {
  const { activeRun } = useRunStore.getState();
  if (!activeRun) return;
  const nowMs = Date.now();
  const state = getNextState(activeRun.state, nowMs);
  useRunStore.setState({
    activeRun: state === activeRun.state ? activeRun : { ...activeRun, state },
    nowMs,
  });
}

/** Reads the clock, and applies the transitions that are due. */
export function advanceRunClock(): void {
  updateActiveRun(applyDueTransitions);
}

/** Applies `command` at once. Ending a run is not done here, because it waits for its write. */
export function dispatchRunCommand(command: RunCommand): void {
  updateActiveRun((state, nowMs) => applyRunCommand(state, command, nowMs));
}

/** True while `lessonId` has an unfinished run, which locks its segments' order and minutes. */
export function useIsLessonRunning(lessonId: string): boolean {
  return useRunStore(({ activeRun }) => activeRun?.lessonId === lessonId);
}
