import { getLessonStatus } from '@/domain/lesson';
import type { Database } from '../Database';
import { getLessonDocument } from '../queries/getLessonDocument';
import { updateLessonStatus } from '../repositories/lessonRepository';
import type { SqlExecutor } from '../SqlConnection';

/** Runs `task`, then updates the lesson's `status` and `updatedAt`, in one transaction. */
export function runLessonTransaction<Result>(
  database: Database,
  lessonId: string,
  task: (sql: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (sql) => {
    const result = await task(sql);
    const status = getLessonStatus(await getLessonDocument(sql, lessonId));
    await updateLessonStatus(sql, { id: lessonId, status, updatedAt: Date.now() });
    return result;
  });
}
