import { useShallow } from 'zustand/react/shallow';
import { useRunStore } from '@/state/runStore';

/** Calls `select` at each tick. The caller re-renders only when the result changes shallowly. */
export function useRunClock<Selection>(select: (nowMs: number) => Selection): Selection {
  return useRunStore(useShallow(({ nowMs }) => select(nowMs)));
}
