import type { LessonDocument } from '@/domain/lesson';
import { useLessonDocumentQuery } from '@/state/useLessonDocument';
import type { RunTitles } from '../runText';

const NO_TITLES: RunTitles = { lessonTitle: '', segmentTitles: [] };

function selectTitles({ lesson, segments }: LessonDocument): RunTitles {
  return { lessonTitle: lesson.title, segmentTitles: segments.map(({ title }) => title) };
}

/** Never waits for the read, so that chimes and dialogs do not depend on the database. */
export function useRunTitles(lessonId: string): RunTitles {
  return useLessonDocumentQuery(lessonId, selectTitles).data ?? NO_TITLES;
}
