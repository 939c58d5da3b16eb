import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { deleteAllData, purgeDeletedRows } from '@/services/database/mutations/deleteAllData';
import { useServices } from '@/services/ServicesContext';
import { setActiveRun } from '@/state/runStore';

interface DeleteAllDataSteps {
  /** Empties the database and the app's state. If it rejects, nothing has changed. */
  deleteData: () => Promise<void>;
  /** Removes the remaining copies from storage. It follows `deleteData`, and is safe to repeat. */
  purge: UseMutationResult<unknown, Error, void>;
}

export function useDeleteAllData(): DeleteAllDataSteps {
  const { database, reportExporter, backupFileStore } = useServices();
  const queryClient = useQueryClient();

  async function deleteData(): Promise<void> {
    await deleteAllData(database);
    setActiveRun(null);
    // Resetting the startup query would remount the app.
    await queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'startup' });
  }

  const purge = useMutation({
    mutationFn: () =>
      Promise.all([
        purgeDeletedRows(database),
        reportExporter.clearCache(),
        backupFileStore.clearCache(),
      ]),
  });

  return { deleteData, purge };
}
