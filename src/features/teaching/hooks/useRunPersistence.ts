import { useEffect } from 'react';
import { useServices } from '@/services/ServicesContext';
import { useRunStore } from '@/state/runStore';
import { saveActiveRun } from '../saveActiveRun';
import { useIsInBackground } from './useIsInBackground';

/** Writes the run after each command and transition. The clock never waits for a write. */
export function useRunPersistence(): void {
  const { database } = useServices();
  const isInBackground = useIsInBackground();

  useEffect(
    () =>
      useRunStore.subscribe(({ activeRun }, { activeRun: previousRun }) => {
        const isSameRun = activeRun?.runId === previousRun?.runId;
        if (isSameRun && activeRun !== previousRun) void saveActiveRun(database);
      }),
    [database],
  );

  // The system can end a background app at any time, so a failed write is retried first.
  useEffect(() => {
    if (isInBackground && useRunStore.getState().hasSaveFailed) void saveActiveRun(database);
  }, [database, isInBackground]);
}
