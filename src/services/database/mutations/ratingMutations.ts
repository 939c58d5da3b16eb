import {
  applyRatingChanges,
  canSkipSegment,
  getSegmentCoverage,
  type RatingContent,
} from '@/domain/reflection';
import type { Database } from '../Database';
import { getLessonDocument } from '../queries/getLessonDocument';
import { updateRating } from '../repositories/ratingRepository';
import { runLessonTransaction } from './runLessonTransaction';

export interface SaveRatingInput {
  lessonId: string;
  segmentId: string;
  /** Fields left out keep their stored values, so overlapping writes of other fields all apply. */
  changes: Partial<RatingContent>;
}

/** Rejects `isSkipped` for a lesson that has not been taught, or a segment that its run reached. */
export function saveRating(
  database: Database,
  { lessonId, segmentId, changes }: SaveRatingInput,
): Promise<void> {
  return runLessonTransaction(database, lessonId, async (sql) => {
    if (changes.isSkipped) {
      const coverage = getSegmentCoverage(await getLessonDocument(sql, lessonId), segmentId);
      if (!canSkipSegment(coverage)) {
        throw new Error(`isSkipped cannot be set: segmentId ${segmentId} has coverage ${coverage}`);
      }
    }
    await updateRating(sql, { lessonId, segmentId }, (content) =>
      applyRatingChanges(content, changes),
    );
  });
}
