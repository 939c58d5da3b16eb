import {
  EMPTY_RATING_CONTENT,
  type EngagementRating,
  type RatingContent,
  ratingContentSchema,
} from '@/domain/reflection';
import { createId } from '../createId';
import type { SqlExecutor } from '../SqlConnection';
import { Table } from '../Table';

export const ratingTable = new Table<EngagementRating>('engagementRatings', {
  id: 'plain',
  lessonId: 'plain',
  segmentId: 'plain',
  rating: 'plain',
  note: 'plain',
  learningEvidence: 'plain',
  isSkipped: 'boolean',
});

export function listRatings(sql: SqlExecutor, lessonId: string): Promise<EngagementRating[]> {
  return ratingTable.select(sql, 'WHERE lessonId = ?', [lessonId]);
}

/** Stores the result of `getContent`, which receives empty content if the segment has no rating. */
export async function updateRating(
  sql: SqlExecutor,
  { lessonId, segmentId }: Pick<EngagementRating, 'lessonId' | 'segmentId'>,
  getContent: (storedContent: RatingContent) => RatingContent,
): Promise<void> {
  const [storedRating] = await ratingTable.select(sql, 'WHERE segmentId = ?', [segmentId]);
  const content = ratingContentSchema.parse(getContent(storedRating ?? EMPTY_RATING_CONTENT));
  const id = storedRating?.id ?? createId();
  await ratingTable.upsert(sql, [{ ...content, id, lessonId, segmentId }]);
}

export async function clearSkippedFlags(sql: SqlExecutor, lessonId: string): Promise<void> {
  await sql.runAsync('UPDATE engagementRatings SET isSkipped = 0 WHERE lessonId = ?', [lessonId]);
}
