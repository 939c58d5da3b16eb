import { moveItem } from '@/domain/collections';
import type { SegmentContent } from '@/domain/lesson';
import { createId } from '../createId';
import type { Database } from '../Database';
import { runLessonTransaction } from './runLessonTransaction';
import { insertSegments, type PlanAddition, type PlanEntry, updatePlan } from './updatePlan';

interface SegmentReference {
  lessonId: string;
  segmentId: string;
}

function runPlanTransaction(
  database: Database,
  lessonId: string,
  getEntries: (storedEntries: PlanEntry[]) => PlanEntry[],
): Promise<void> {
  return runLessonTransaction(database, lessonId, (sql) => updatePlan(sql, lessonId, getEntries));
}

export function addSegments(
  database: Database,
  { lessonId, ...addition }: PlanAddition & { lessonId: string },
): Promise<void> {
  return runLessonTransaction(database, lessonId, (sql) => insertSegments(sql, lessonId, addition));
}

export function updateSegment(
  database: Database,
  { lessonId, segmentId, content }: SegmentReference & { content: SegmentContent },
): Promise<void> {
  return runPlanTransaction(database, lessonId, (entries) =>
    entries.map((entry) => (entry.id === segmentId ? { ...content, id: segmentId } : entry)),
  );
}

/** Saves `content` to the segment and inserts a copy of it directly after. */
export function duplicateSegment(
  database: Database,
  { lessonId, segmentId, content }: SegmentReference & { content: SegmentContent },
): Promise<void> {
  const duplicatedEntries = [segmentId, createId()].map((id) => ({ ...content, id }));
  return runPlanTransaction(database, lessonId, (entries) =>
    entries.flatMap((entry) => (entry.id === segmentId ? duplicatedEntries : entry)),
  );
}

export function moveSegment(
  database: Database,
  { lessonId, segmentId, toIndex }: SegmentReference & { toIndex: number },
): Promise<void> {
  return runPlanTransaction(database, lessonId, (entries) => {
    const fromIndex = entries.findIndex(({ id }) => id === segmentId);
    return fromIndex === -1 ? entries : moveItem(entries, fromIndex, toIndex);
  });
}

export function deleteSegment(
  database: Database,
  { lessonId, segmentId }: SegmentReference,
): Promise<void> {
  return runPlanTransaction(database, lessonId, (entries) =>
    entries.filter(({ id }) => id !== segmentId),
  );
}
