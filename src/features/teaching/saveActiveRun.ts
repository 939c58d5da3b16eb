import type { Database } from '@/services/database/Database';
import { saveRun } from '@/services/database/mutations/runMutations';
import { useRunStore } from '@/state/runStore';

/**
 * Writes the active run, and reports the outcome in `hasSaveFailed`. Each write holds the whole
 * state, so a later one makes up for any that failed.
 */
export async function saveActiveRun(database: Database): Promise<void> {
  const { activeRun } = useRunStore.getState();
  if (!activeRun) return;
  const hasSaveFailed = await saveRun(database, activeRun).then(
    () => false,
    () => true,
  );
  if (useRunStore.getState().activeRun?.runId === activeRun.runId) {
    useRunStore.setState({ hasSaveFailed });
  }
}
