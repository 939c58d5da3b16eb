import type { Segment } from '@/domain/lesson';
import type { SqlExecutor } from '../SqlConnection';
import { Table } from '../Table';

export const segmentTable = new Table<Segment>('segments', {
  id: 'plain',
  lessonId: 'plain',
  position: 'plain',
  title: 'plain',
  plannedMinutes: 'plain',
  intent: 'plain',
  activity: 'plain',
  materials: 'json',
  checkpointIds: 'json',
  teacherNotes: 'plain',
});

export function listSegments(sql: SqlExecutor, lessonId: string): Promise<Segment[]> {
  return segmentTable.select(sql, 'WHERE lessonId = ? ORDER BY position', [lessonId]);
}

/** Deletes the lesson's other segments, with their timings and ratings, and unlinks barriers. */
export async function deleteSegmentsExcept(
  sql: SqlExecutor,
  lessonId: string,
  retainedSegmentIds: readonly string[],
): Promise<void> {
  await sql.runAsync(
    'DELETE FROM segments WHERE lessonId = ? AND id NOT IN (SELECT value FROM json_each(?))',
    [lessonId, JSON.stringify(retainedSegmentIds)],
  );
}
