import { fromRunRecords, type LessonRun } from '@/domain/run';
import { findUnfinishedRun } from '../repositories/runRepository';
import { listSegments } from '../repositories/segmentRepository';
import { listTimings } from '../repositories/timingRepository';
import type { SqlExecutor } from '../SqlConnection';

/** Rebuilds the unfinished run from its stored rows. */
export async function findActiveRun(sql: SqlExecutor): Promise<LessonRun | null> {
  const run = await findUnfinishedRun(sql);
  if (!run) return null;
  const timings = await listTimings(sql, run.id);
  return fromRunRecords({ run, timings }, await listSegments(sql, run.lessonId));
}
