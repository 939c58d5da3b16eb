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
  /** The run's final write is pending, so its clock is stopped and it takes no command. */
  isClosing: boolean;
}

function createRunStoreState(activeRun: LessonRun | null): RunStore {
  return {
    activeRun,
    nowMs: Date.now(),
    hasSaveFailed: false,
    isFlashing: false,
    isClosing: false,
  };
}

export const useRunStore = create<RunStore>(() => createRunStoreState(null));

export function setActiveRun(activeRun: LessonRun | null): void {
  useRunStore.setState(createRunStoreState(activeRun));
}

/** Clears the active run once `write` has ended or deleted it. If that rejects, the run continues. */
export async function closeActiveRun(write: () => Promise<void>): Promise<void> {
  useRunStore.setState({ isClosing: true });
  try {
    await write();
    setActiveRun(null);
  } finally {
    useRunStore.setState({ isClosing: false });
  }
}

/** `activeRun` keeps its identity unless `getNextState` returns a different state. */
function updateActiveRun(getNextState: (state: RunState, nowMs: number) => RunState): void {
  const { activeRun, isClosing } = useRunStore.getState();
  if (!activeRun || isClosing) return;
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

/** Applies `command` at once. Ending a run waits for its write: see `closeActiveRun`. */
export function dispatchRunCommand(command: RunCommand): void {
  updateActiveRun((state, nowMs) => applyRunCommand(state, command, nowMs));
}

/** True while `lessonId` has an unfinished run, which locks its segments' order and minutes. */
export function useIsLessonRunning(lessonId: string): boolean {
  return useRunStore(({ activeRun }) => activeRun?.lessonId === lessonId);
}
