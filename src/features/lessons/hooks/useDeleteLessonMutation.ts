import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { deleteLesson } from '@/services/database/mutations/lessonMutations';
import { useServices } from '@/services/ServicesContext';
import { queryKeys } from '@/state/queryKeys';
import { setActiveRun, useRunStore } from '@/state/runStore';

export function useDeleteLessonMutation(lessonId: string): UseMutationResult<void, Error, void> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteLesson(database, { lessonId }),
    onSuccess: async () => {
      if (useRunStore.getState().activeRun?.lessonId === lessonId) setActiveRun(null);
      // The lesson's screen is still mounted while it closes, and a refetch would fail.
      await queryClient.invalidateQueries({
        queryKey: queryKeys.lesson(lessonId),
        refetchType: 'none',
      });
      await queryClient.invalidateQueries({ queryKey: queryKeys.allLessons });
    },
  });
}
