import { EMPTY_RATING_CONTENT, engagementRatingSchema } from '@/domain/reflection';
import { appendNote } from '@/domain/run';
import { createId } from '../createId';
import type { Database } from '../Database';
import { findRating, ratingTable } from '../repositories/ratingRepository';
import { runLessonTransaction } from './runLessonTransaction';

interface AppendRatingNoteInput {
  lessonId: string;
  segmentId: string;
  text: string;
}

/** Adds `text` as a new line of the segment's note. Rejects if the note would exceed its limit. */
export function appendRatingNote(
  database: Database,
  { lessonId, segmentId, text }: AppendRatingNoteInput,
): Promise<void> {
  return runLessonTransaction(database, lessonId, async (sql) => {
    const rating = (await findRating(sql, segmentId)) ?? {
      ...EMPTY_RATING_CONTENT,
      id: createId(),
      lessonId,
      segmentId,
    };
    const note = appendNote(rating.note, text);
    await ratingTable.upsert(sql, [engagementRatingSchema.parse({ ...rating, note })]);
  });
}
