import type { LessonDocument } from '@/domain/lesson';
import { listBarriers } from '../repositories/barrierRepository';
import { getLesson } from '../repositories/lessonRepository';
import { listRatings } from '../repositories/ratingRepository';
import { findEndedRun } from '../repositories/runRepository';
import { listSegments } from '../repositories/segmentRepository';
import { listTimings } from '../repositories/timingRepository';
import type { SqlExecutor } from '../SqlConnection';

/** Rejects if the lesson does not exist. */
export async function getLessonDocument(
  sql: SqlExecutor,
  lessonId: string,
): Promise<LessonDocument> {
  const lesson = await getLesson(sql, lessonId);
  const run = await findEndedRun(sql, lessonId);
  return {
    lesson,
    run,
    segments: await listSegments(sql, lessonId),
    timings: run ? await listTimings(sql, run.id) : [],
    ratings: await listRatings(sql, lessonId),
    barriers: await listBarriers(sql, lessonId),
  };
}
