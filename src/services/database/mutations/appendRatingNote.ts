import { appendNote } from '@/domain/run';
import type { Database } from '../Database';
import { updateRating } from '../repositories/ratingRepository';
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
  return runLessonTransaction(database, lessonId, (sql) =>
    updateRating(sql, { lessonId, segmentId }, (content) => ({
      ...content,
      note: appendNote(content.note, text),
    })),
  );
}
