import type { Database } from '../Database';
import { createId } from '../createId';
import { findRating, ratingTable } from '../repositories/ratingRepository';
import { runLessonTransaction } from './runLessonTransaction';
import {
  applyRatingChanges,
  EMPTY_RATING_CONTENT,
  type RatingContent,
  ratingContentSchema,
} from '@/domain/reflection';

export interface SaveRatingInput {
  lessonId: string;
  segmentId: string;
  /** Fields left out keep their stored values, so overlapping writes of other fields all apply. */
  changes: Partial<RatingContent>;
}

export function saveRating(
  database: Database,
  { lessonId, segmentId, changes }: SaveRatingInput,
): Promise<void> {
  return runLessonTransaction(database, lessonId, async (sql) => {
    const storedRating = await findRating(sql, segmentId);
    const content = applyRatingChanges(storedRating ?? EMPTY_RATING_CONTENT, changes);
    const id = storedRating?.id ?? createId();
    await ratingTable.upsert(sql, [
      { ...ratingContentSchema.parse(content), id, lessonId, segmentId },
    ]);
  });
}
