import type { TeachRun } from '@/domain/run';
import type { SqlExecutor } from '../SqlConnection';
import { Table } from '../Table';

export const runTable = new Table<TeachRun>('teachRuns', {
  id: 'plain',
  lessonId: 'plain',
  state: 'plain',
  startedAt: 'plain',
  pausedAt: 'plain',
  endedAt: 'plain',
  totalPausedMs: 'plain',
  lastEventAtMs: 'plain',
  autoAdvance: 'boolean',
  currentSegmentId: 'plain',
  segmentEnteredAtMs: 'plain',
});

export async function findEndedRun(sql: SqlExecutor, lessonId: string): Promise<TeachRun | null> {
  const [run] = await runTable.select(sql, "WHERE lessonId = ? AND state = 'ended'", [lessonId]);
  return run ?? null;
}

/** At most one run of all lessons is unfinished. */
export async function findUnfinishedRun(sql: SqlExecutor): Promise<TeachRun | null> {
  const [run] = await runTable.select(sql, "WHERE state <> 'ended'", []);
  return run ?? null;
}

/** Cascades to the run's timings. */
export async function deleteEndedRun(sql: SqlExecutor, lessonId: string): Promise<void> {
  await sql.runAsync("DELETE FROM teachRuns WHERE lessonId = ? AND state = 'ended'", [lessonId]);
}
