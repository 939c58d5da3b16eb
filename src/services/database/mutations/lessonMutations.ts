import {
  type Lesson,
  type LessonDetails,
  lessonDetailsSchema,
  type SegmentContent,
} from '@/domain/lesson';
import { createId } from '../createId';
import type { Database } from '../Database';
import { getLessonDocument } from '../queries/getLessonDocument';
import {
  deleteLessonRow,
  type LessonChanges,
  saveLessons,
  updateLessonFields,
} from '../repositories/lessonRepository';
import type { SqlExecutor } from '../SqlConnection';
import { insertSegments } from './updatePlan';

async function insertLesson(
  sql: SqlExecutor,
  details: LessonDetails,
  segments: readonly SegmentContent[],
): Promise<string> {
  const nowMs = Date.now();
  const lesson: Lesson = {
    ...lessonDetailsSchema.parse(details),
    id: createId(),
    status: 'draft',
    strengthsSummary: '',
    actionStep: '',
    createdAt: nowMs,
    updatedAt: nowMs,
  };
  await saveLessons(sql, [lesson]);
  await insertSegments(sql, lesson.id, { segments, mode: 'append' });
  return lesson.id;
}

/** Returns the new lesson's id. */
export function createLesson(
  database: Database,
  { details, segments }: { details: LessonDetails; segments: readonly SegmentContent[] },
): Promise<string> {
  return database.runTransaction((sql) => insertLesson(sql, details, segments));
}

/** Copies the plan of `sourceLessonId`, without its run or reflection. Returns the copy's id. */
export function copyLesson(
  database: Database,
  { sourceLessonId, details }: { sourceLessonId: string; details: LessonDetails },
): Promise<string> {
  return database.runTransaction(async (sql) => {
    const { segments } = await getLessonDocument(sql, sourceLessonId);
    return insertLesson(sql, details, segments);
  });
}

export function updateLesson(
  database: Database,
  { lessonId, changes }: { lessonId: string; changes: LessonChanges },
): Promise<void> {
  return database.runTransaction((sql) => updateLessonFields(sql, lessonId, changes));
}

export function deleteLesson(
  database: Database,
  { lessonId }: { lessonId: string },
): Promise<void> {
  return database.runTransaction((sql) => deleteLessonRow(sql, lessonId));
}
