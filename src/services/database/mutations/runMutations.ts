import { getSegmentOutcomes } from '@/domain/lesson';
import {
  correctTiming,
  createRunState,
  createUntimedRun,
  type LessonRun,
  toRunRecords,
} from '@/domain/run';
import { createId } from '../createId';
import type { Database } from '../Database';
import { getLessonDocument } from '../queries/getLessonDocument';
import { clearSkippedFlags } from '../repositories/ratingRepository';
import { deleteEndedRun, findUnfinishedRun, runTable } from '../repositories/runRepository';
import { listSegments } from '../repositories/segmentRepository';
import { getSettings } from '../repositories/settingsRepository';
import { timingTable } from '../repositories/timingRepository';
import type { SqlExecutor } from '../SqlConnection';
import { runLessonTransaction } from './runLessonTransaction';

async function writeRunRecords(sql: SqlExecutor, lessonRun: LessonRun): Promise<void> {
  const { run, timings } = toRunRecords(lessonRun);
  await runTable.upsert(sql, [run]);
  await timingTable.upsert(sql, timings);
}

/** Rejects if the lesson has no segments, or if any run is unfinished. */
export function startRun(
  database: Database,
  { lessonId, nowMs }: { lessonId: string; nowMs: number },
): Promise<LessonRun> {
  return runLessonTransaction(database, lessonId, async (sql) => {
    const segments = await listSegments(sql, lessonId);
    const { autoAdvance } = await getSettings(sql);
    const state = createRunState({ segments, autoAdvance, nowMs });
    const lessonRun = { runId: createId(), lessonId, state };
    await writeRunRecords(sql, lessonRun);
    return lessonRun;
  });
}

/**
 * Stores a new state of the unfinished run. A run that ends replaces the lesson's previous one.
 * Rejects if `lessonRun` is not the unfinished run.
 */
export function saveRun(database: Database, lessonRun: LessonRun): Promise<void> {
  const { runId, lessonId, state } = lessonRun;
  return runLessonTransaction(database, lessonId, async (sql) => {
    if ((await findUnfinishedRun(sql))?.id !== runId) {
      throw new Error(`runId ${runId} is not the unfinished run`);
    }
    if (state.endedAt !== null) {
      await deleteEndedRun(sql, lessonId);
      await clearSkippedFlags(sql, lessonId);
    }
    await writeRunRecords(sql, lessonRun);
  });
}

/** Deletes the lesson's unfinished run and its timings. A previous, ended run is kept. */
export function deleteUnfinishedRun(
  database: Database,
  { lessonId }: { lessonId: string },
): Promise<void> {
  return runLessonTransaction(database, lessonId, async (sql) => {
    await sql.runAsync("DELETE FROM teachRuns WHERE lessonId = ? AND state <> 'ended'", [lessonId]);
  });
}

/** Stores an ended run with no timings. Rejects if the lesson has an ended or an unfinished run. */
export function markAsTaught(
  database: Database,
  { lessonId, nowMs }: { lessonId: string; nowMs: number },
): Promise<void> {
  return runLessonTransaction(database, lessonId, async (sql) => {
    if ((await findUnfinishedRun(sql))?.lessonId === lessonId) {
      throw new Error(`lessonId ${lessonId} has an unfinished run`);
    }
    await runTable.insert(sql, [createUntimedRun({ runId: createId(), lessonId, nowMs })]);
  });
}

interface CorrectActualMinutesInput {
  lessonId: string;
  segmentId: string;
  actualMinutes: number;
}

/** Sets a segment's reported duration in the lesson's ended run. */
export function correctActualMinutes(
  database: Database,
  { lessonId, segmentId, actualMinutes }: CorrectActualMinutesInput,
): Promise<void> {
  return runLessonTransaction(database, lessonId, async (sql) => {
    const document = await getLessonDocument(sql, lessonId);
    const outcome = getSegmentOutcomes(document).find(({ segment }) => segment.id === segmentId);
    if (!document.run || !outcome) {
      throw new Error(`lessonId ${lessonId} has no ended run or no segmentId ${segmentId}`);
    }
    if (outcome.rating?.isSkipped) {
      throw new Error(`segmentId ${segmentId} has isSkipped set, so it cannot have actualMinutes`);
    }
    await timingTable.upsert(sql, [correctTiming(document.run, outcome, actualMinutes)]);
  });
}
