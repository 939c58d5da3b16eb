import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LessonDocument } from '@/domain/lesson';
import { getLessonDocument } from '@/services/database/queries/getLessonDocument';
import { useServices } from '@/services/ServicesContext';
import { queryKeys } from './queryKeys';

/** The caller re-renders only when the result of `select` changes by value. */
export function useLessonDocumentQuery<Selection>(
  lessonId: string,
  select: (document: LessonDocument) => Selection,
): UseQueryResult<Selection> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...queryKeys.lesson(lessonId), 'document'],
    queryFn: () => database.runQuery((sql) => getLessonDocument(sql, lessonId)),
    select,
  });
}

/** Like `useLessonDocumentQuery`, for components inside a `LessonDocumentLoader`. */
export function useLessonDocument<Selection>(
  lessonId: string,
  select: (document: LessonDocument) => Selection,
): Selection {
  const { data } = useLessonDocumentQuery(lessonId, select);
  if (data === undefined) {
    throw new Error(`lessonId ${lessonId} is not loaded, or select returned undefined`);
  }
  return data;
}
