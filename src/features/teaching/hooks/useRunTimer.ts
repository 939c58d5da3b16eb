import { useEffect, useEffectEvent } from 'react';
import { type CueType, getDueCueType, getNextTickAtMs, type RunSnapshot } from '@/domain/run';
import { advanceRunClock, type RunStore, useRunStore } from '@/state/runStore';
import { useIsInBackground } from './useIsInBackground';

export type CueHandler = (type: CueType, segmentIndex: number) => void;

function toSnapshot({ activeRun, nowMs }: RunStore): RunSnapshot | null {
  return activeRun && { state: activeRun.state, nowMs };
}

/** Starts the run's only timer, and returns a function that stops it. */
function startRunTimer(onCue: CueHandler): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    clearTimeout(timeoutId);
    const snapshot = toSnapshot(useRunStore.getState());
    const tickAtMs = snapshot && getNextTickAtMs(snapshot);
    if (tickAtMs !== null) timeoutId = setTimeout(advanceRunClock, tickAtMs - Date.now());
  }

  // Cues that became due while the timer was stopped have had their notifications.
  advanceRunClock();
  scheduleTick();

  const unsubscribe = useRunStore.subscribe((store, previousStore) => {
    scheduleTick();
    const current = toSnapshot(store);
    const previous = toSnapshot(previousStore);
    if (!current || !previous) return;
    const cueType = getDueCueType(previous, current);
    if (cueType) onCue(cueType, current.state.segmentIndex);
  });

  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
  };
}

/** Advances the run store at each second and each cue while the app is in the foreground. */
export function useRunTimer(onCue: CueHandler): void {
  const isInBackground = useIsInBackground();
  const handleCue = useEffectEvent(onCue);

  useEffect(() => {
    if (isInBackground) return;
    return startRunTimer((type, segmentIndex) => handleCue(type, segmentIndex));
  }, [isInBackground]);
}
