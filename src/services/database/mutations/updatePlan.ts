import { type SegmentContent, segmentContentSchema } from '@/domain/lesson';
import { MAX_SEGMENT_COUNT } from '@/domain/limits';
import { createId } from '../createId';
import { findUnfinishedRun } from '../repositories/runRepository';
import {
  deleteSegmentsExcept,
  listSegments,
  segmentTable,
} from '../repositories/segmentRepository';
import type { SqlExecutor } from '../SqlConnection';

export type PlanEntry = SegmentContent & { id: string };

export interface PlanAddition {
  segments: readonly SegmentContent[];
  /** `replace` first deletes the stored segments, with their timings and ratings. */
  mode: 'append' | 'replace';
}

function getScheduleKey(entries: readonly PlanEntry[]): string {
  return entries.map(({ id, plannedMinutes }) => `${id}:${plannedMinutes}`).join();
}

/**
 * Replaces the lesson's plan with the result of `getEntries`, in that order. Every change to
 * segments goes through here, so that the plan's limits and the lock during a run always hold.
 */
export async function updatePlan(
  sql: SqlExecutor,
  lessonId: string,
  getEntries: (storedEntries: PlanEntry[]) => PlanEntry[],
): Promise<void> {
  const storedEntries = await listSegments(sql, lessonId);
  const entries = getEntries(storedEntries);
  if (entries.length > MAX_SEGMENT_COUNT) {
    throw new RangeError(
      `A plan must have at most ${MAX_SEGMENT_COUNT} segments, received ${entries.length}`,
    );
  }
  const isLocked = (await findUnfinishedRun(sql))?.lessonId === lessonId;
  if (isLocked && getScheduleKey(entries) !== getScheduleKey(storedEntries)) {
    throw new Error(`Segment order and minutes are locked: lessonId ${lessonId} has a live run`);
  }

  const segments = entries.map((entry, position) => ({
    ...segmentContentSchema.parse(entry),
    id: entry.id,
    lessonId,
    position,
  }));
  const segmentIds = segments.map(({ id }) => id);
  await deleteSegmentsExcept(sql, lessonId, segmentIds);
  await segmentTable.upsert(sql, segments);
}

/** Stores `segments` under new ids, after or in place of the lesson's stored segments. */
export function insertSegments(
  sql: SqlExecutor,
  lessonId: string,
  { segments, mode }: PlanAddition,
): Promise<void> {
  const newEntries = segments.map((segment) => ({ ...segment, id: createId() }));
  return updatePlan(sql, lessonId, (storedEntries) =>
    mode === 'append' ? [...storedEntries, ...newEntries] : newEntries,
  );
}
