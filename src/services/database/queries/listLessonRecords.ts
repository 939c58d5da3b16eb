import type { LessonRecords } from '@/domain/backup';
import { analysisTable } from '../repositories/analysisRepository';
import { barrierTable } from '../repositories/barrierRepository';
import { lessonTable } from '../repositories/lessonRepository';
import { ratingTable } from '../repositories/ratingRepository';
import { runTable } from '../repositories/runRepository';
import { segmentTable } from '../repositories/segmentRepository';
import { timingTable } from '../repositories/timingRepository';
import type { SqlExecutor } from '../SqlConnection';

const IN_IDS = 'IN (SELECT value FROM json_each(?))';
const LESSON_ORDER = 'ORDER BY date, createdAt, id';

/** Returns the id of every lesson, oldest first. */
export async function listLessonIds(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>(`SELECT id FROM lessons ${LESSON_ORDER}`, []);
  return rows.map(({ id }) => id);
}

/** Reads the lessons of `lessonIds` with one statement a table. Unknown ids are left out. */
export async function listLessonRecords(
  sql: SqlExecutor,
  lessonIds: readonly string[],
): Promise<LessonRecords[]> {
  const parameters = [JSON.stringify(lessonIds)];
  const ofLessons = `WHERE lessonId ${IN_IDS}`;
  const lessons = await lessonTable.select(sql, `WHERE id ${IN_IDS} ${LESSON_ORDER}`, parameters);
  const segments = await segmentTable.select(sql, `${ofLessons} ORDER BY position`, parameters);
  const runs = await runTable.select(sql, `${ofLessons} AND state = 'ended'`, parameters);
  const runIds = runs.map(({ id }) => id);
  const timings = await timingTable.select(sql, `WHERE runId ${IN_IDS}`, [JSON.stringify(runIds)]);
  const ratings = await ratingTable.select(sql, ofLessons, parameters);
  // Insertion order breaks ties in `createdAt`, so a restore must repeat it.
  const barriers = await barrierTable.select(sql, `${ofLessons} ORDER BY rowid`, parameters);
  const analyses = await analysisTable.select(sql, `${ofLessons} ORDER BY rowid`, parameters);

  return lessons.map((lesson) => {
    const isOfLesson = ({ lessonId }: { lessonId: string }): boolean => lessonId === lesson.id;
    const run = runs.find(isOfLesson) ?? null;
    return {
      lesson,
      run,
      segments: segments.filter(isOfLesson),
      timings: timings.filter(({ runId }) => runId === run?.id),
      ratings: ratings.filter(isOfLesson),
      barriers: barriers.filter(isOfLesson),
      analyses: analyses.filter(isOfLesson),
    };
  });
}
