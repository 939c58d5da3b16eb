import { create } from 'zustand';
import type { LessonRun } from '@/domain/run';

interface RunStore {
  /** The unfinished run. Chimes and notifications follow it, so setting null cancels them. */
  activeRun: LessonRun | null;
}

export const useRunStore = create<RunStore>(() => ({ activeRun: null }));

export function setActiveRun(activeRun: LessonRun | null): void {
  useRunStore.setState({ activeRun });
}

/** True while `lessonId` has an unfinished run, which locks its segments' order and minutes. */
export function useIsLessonRunning(lessonId: string): boolean {
  return useRunStore(({ activeRun }) => activeRun?.lessonId === lessonId);
}
