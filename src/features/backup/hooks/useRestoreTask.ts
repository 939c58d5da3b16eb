import { useQueryClient } from '@tanstack/react-query';
import { restoreBackup, type RestoreCounts } from '@/services/backup/restoreBackup';
import type { TaskOptions } from '@/services/backup/TaskOptions';
import { useServices } from '@/services/ServicesContext';
import { type CancellableTask, useCancellableTask } from './useCancellableTask';

interface RestoreTask extends Omit<CancellableTask<RestoreCounts>, 'start'> {
  /** Opens the file picker, and restores the picked file. */
  start: () => void;
}

export function useRestoreTask(): RestoreTask {
  const { database, backupFileStore } = useServices();
  const queryClient = useQueryClient();
  const task = useCancellableTask<RestoreCounts>();

  async function restorePickedFile(options: TaskOptions): Promise<RestoreCounts | null> {
    const file = await backupFileStore.pickFile();
    if (!file) return null;
    try {
      const counts = await restoreBackup(database, file, options);
      // This includes the queries of single lessons, which may have cached a deleted one as missing.
      await queryClient.invalidateQueries();
      return counts;
    } finally {
      // A failure here must not replace the restore's outcome. The next backup clears the cache.
      await backupFileStore.clearCache().catch(() => undefined);
    }
  }

  return { ...task, start: () => void task.start(restorePickedFile) };
}
