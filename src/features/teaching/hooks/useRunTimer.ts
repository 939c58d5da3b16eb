import { useEffect, useEffectEvent, useRef } from 'react';
import {
  type CueType,
  findRecentBoundaryCue,
  getDueCueType,
  getNextTickAtMs,
  type RunSnapshot,
} from '@/domain/run';
import { advanceRunClock, type RunStore, useRunStore } from '@/state/runStore';
import { useIsInBackground } from './useIsInBackground';

export type CueHandler = (type: CueType, segmentIndex: number) => void;

function toSnapshot({ activeRun, nowMs }: RunStore): RunSnapshot | null {
  return activeRun && { state: activeRun.state, nowMs };
}

/** Signals a boundary that has just passed while the timer was stopped. */
function signalRecentBoundary(onCue: CueHandler): void {
  const snapshot = toSnapshot(useRunStore.getState());
  const cue = snapshot && findRecentBoundaryCue(snapshot, Date.now());
  if (cue) onCue(cue.type, cue.segmentIndex);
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

  // This precedes the subscription, so that it signals no cue from the background.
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
export function useRunTimer(onCue: CueHandler, hasNotifications: boolean): void {
  const isInBackground = useIsInBackground();
  const handleCue = useEffectEvent(onCue);
  const getHasNotifications = useEffectEvent(() => hasNotifications);
  // Read on entering the background: Android is in the background during the permission prompt.
  const hadNotificationsRef = useRef(true);

  useEffect(() => {
    if (isInBackground) {
      hadNotificationsRef.current = getHasNotifications();
      return;
    }
    const signalCue: CueHandler = (type, segmentIndex) => handleCue(type, segmentIndex);
    if (!hadNotificationsRef.current) signalRecentBoundary(signalCue);
    return startRunTimer(signalCue);
  }, [isInBackground]);
}
