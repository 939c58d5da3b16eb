import {
  type Lesson,
  type LessonDetails,
  lessonSchema,
  type ReflectionSummary,
} from '@/domain/lesson';
import { getNameKey, normalizeSearchText } from '@/domain/text';
import type { SqlExecutor } from '../SqlConnection';
import { Table } from '../Table';

/** Derived columns for search and grouping, because SQLite folds case only for ASCII. */
interface LessonKeys {
  normalizedTitle: string;
  classKey: string;
  subjectKey: string;
}

const LESSON_COLUMNS = {
  id: 'plain',
  title: 'plain',
  className: 'plain',
  subject: 'plain',
  date: 'plain',
  learningIntentions: 'plain',
  targetMinutes: 'plain',
  status: 'plain',
  strengthsSummary: 'plain',
  actionStep: 'plain',
  createdAt: 'plain',
  updatedAt: 'plain',
} as const;

/** For reads. `saveLessons` writes, because it also fills the derived columns. */
export const lessonTable: Pick<Table<Lesson>, 'select'> = new Table<Lesson>(
  'lessons',
  LESSON_COLUMNS,
);

const keyedLessonTable = new Table<Lesson & LessonKeys>('lessons', {
  ...LESSON_COLUMNS,
  normalizedTitle: 'plain',
  classKey: 'plain',
  subjectKey: 'plain',
});

/** Rejects if the lesson does not exist. */
export async function getLesson(sql: SqlExecutor, lessonId: string): Promise<Lesson> {
  const [lesson] = await lessonTable.select(sql, 'WHERE id = ?', [lessonId]);
  if (!lesson) throw new Error(`No lesson has lessonId ${lessonId}`);
  return lesson;
}

export function saveLessons(sql: SqlExecutor, lessons: readonly Lesson[]): Promise<void> {
  return keyedLessonTable.upsert(
    sql,
    lessons.map((lesson) => ({
      ...lesson,
      normalizedTitle: normalizeSearchText(lesson.title),
      classKey: getNameKey(lesson.className),
      subjectKey: getNameKey(lesson.subject),
    })),
  );
}

export type LessonChanges = Partial<LessonDetails & ReflectionSummary>;

export async function updateLessonFields(
  sql: SqlExecutor,
  lessonId: string,
  changes: LessonChanges,
): Promise<void> {
  const lesson = await getLesson(sql, lessonId);
  await saveLessons(sql, [lessonSchema.parse({ ...lesson, ...changes, updatedAt: Date.now() })]);
}

export async function updateLessonStatus(
  sql: SqlExecutor,
  { id, status, updatedAt }: Pick<Lesson, 'id' | 'status' | 'updatedAt'>,
): Promise<void> {
  await sql.runAsync('UPDATE lessons SET status = ?, updatedAt = ? WHERE id = ?', [
    status,
    updatedAt,
    id,
  ]);
}

/** Cascades to the lesson's segments, runs, timings, ratings, barriers and analyses. */
export async function deleteLessonRow(sql: SqlExecutor, lessonId: string): Promise<void> {
  await sql.runAsync('DELETE FROM lessons WHERE id = ?', [lessonId]);
}
