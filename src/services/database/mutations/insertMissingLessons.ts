import type { LessonRecords } from '@/domain/backup';
import { analysisTable } from '../repositories/analysisRepository';
import { barrierTable } from '../repositories/barrierRepository';
import { saveLessons } from '../repositories/lessonRepository';
import { ratingTable } from '../repositories/ratingRepository';
import { runTable } from '../repositories/runRepository';
import { segmentTable } from '../repositories/segmentRepository';
import { timingTable } from '../repositories/timingRepository';
import type { SqlExecutor } from '../SqlConnection';

/** Inserts each lesson whose id is not stored, and returns their count. Needs a transaction. */
export async function insertMissingLessons(
  sql: SqlExecutor,
  lessonRecords: readonly LessonRecords[],
): Promise<number> {
  const storedRows = await sql.getAllAsync<{ id: string }>(
    'SELECT id FROM lessons WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(lessonRecords.map(({ lesson }) => lesson.id))],
  );
  const storedIds = new Set(storedRows.map(({ id }) => id));
  const missingRecords = lessonRecords.filter(({ lesson }) => !storedIds.has(lesson.id));

  const lessons = missingRecords.map(({ lesson }) => lesson);
  const segments = missingRecords.flatMap((records) => records.segments);
  const runs = missingRecords.flatMap(({ run }) => run ?? []);
  const timings = missingRecords.flatMap((records) => records.timings);
  const ratings = missingRecords.flatMap((records) => records.ratings);
  const barriers = missingRecords.flatMap((records) => records.barriers);
  const analyses = missingRecords.flatMap((records) => records.analyses);

  await saveLessons(sql, lessons);
  await segmentTable.insert(sql, segments);
  await runTable.insert(sql, runs);
  await timingTable.insert(sql, timings);
  await ratingTable.insert(sql, ratings);
  await barrierTable.insert(sql, barriers);
  await analysisTable.insert(sql, analyses);
  return lessons.length;
}
