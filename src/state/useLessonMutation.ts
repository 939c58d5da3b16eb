import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import type { Database } from '@/services/database/Database';
import { useServices } from '@/services/ServicesContext';
import { queryKeys } from './queryKeys';

/** Resolves when the mounted queries that a write to `lessonId` affects have been read again. */
async function invalidateLesson(queryClient: QueryClient, lessonId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: queryKeys.lesson(lessonId) }),
    queryClient.invalidateQueries({ queryKey: queryKeys.allLessons }),
  ]);
}

/** Binds a function of `services/database/mutations` that changes one stored lesson. */
export function useLessonMutation<Input extends { lessonId: string }, Result>(
  mutation: (database: Database, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => mutation(database, input),
    onSuccess: (_result, { lessonId }) => invalidateLesson(queryClient, lessonId),
  });
}

/** Binds a mutation that resolves with the id of the lesson that it created or changed. */
export function useLessonCreationMutation<Input>(
  mutation: (database: Database, input: Input) => Promise<string>,
): UseMutationResult<string, Error, Input> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => mutation(database, input),
    onSuccess: (lessonId) => invalidateLesson(queryClient, lessonId),
  });
}
