import type { EngagementRating } from '@/domain/reflection';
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

export async function findRating(
  sql: SqlExecutor,
  segmentId: string,
): Promise<EngagementRating | null> {
  const [rating] = await ratingTable.select(sql, 'WHERE segmentId = ?', [segmentId]);
  return rating ?? null;
}

export async function clearSkippedFlags(sql: SqlExecutor, lessonId: string): Promise<void> {
  await sql.runAsync('UPDATE engagementRatings SET isSkipped = 0 WHERE lessonId = ?', [lessonId]);
}
