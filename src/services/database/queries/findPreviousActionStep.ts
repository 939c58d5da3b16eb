import type { Lesson } from '@/domain/lesson';
import { getNameKey } from '@/domain/text';
import { lessonTable } from '../repositories/lessonRepository';
import type { SqlExecutor } from '../SqlConnection';

export type PreviousActionStep = Pick<Lesson, 'title' | 'date' | 'actionStep'>;

/** Returns the next step of the class's latest taught lesson up to `date`, if that lesson has one. */
export async function findPreviousActionStep(
  sql: SqlExecutor,
  { className, date }: Pick<Lesson, 'className' | 'date'>,
): Promise<PreviousActionStep | null> {
  if (className === '') return null;
  const [lesson] = await lessonTable.select(
    sql,
    `WHERE classKey = ? AND date <= ? AND status <> 'draft'
     ORDER BY date DESC, createdAt DESC LIMIT 1`,
    [getNameKey(className), date],
  );
  if (!lesson?.actionStep) return null;
  return { title: lesson.title, date: lesson.date, actionStep: lesson.actionStep };
}
