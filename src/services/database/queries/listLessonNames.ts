import type { SqlExecutor } from '../SqlConnection';

const KEY_COLUMNS = { className: 'classKey', subject: 'subjectKey' } as const;

export type LessonNameField = keyof typeof KEY_COLUMNS;

export interface LessonName {
  /** The result of `getNameKey`. */
  key: string;
  /** The spelling in the earliest lesson. */
  name: string;
}

/**
 * Returns the distinct classes or subjects, the one with the latest lesson first. The recursion
 * seeks from one key to the next in the index, so the cost does not grow with the lesson count.
 */
export function listLessonNames(sql: SqlExecutor, field: LessonNameField): Promise<LessonName[]> {
  const keyColumn = KEY_COLUMNS[field];
  return sql.getAllAsync<LessonName>(
    `WITH RECURSIVE keys (key) AS (
       SELECT ''
       UNION ALL
       SELECT (SELECT min(${keyColumn}) FROM lessons WHERE ${keyColumn} > key)
       FROM keys WHERE key IS NOT NULL)
     SELECT key,
       (SELECT ${field} FROM lessons WHERE ${keyColumn} = key ORDER BY date, createdAt LIMIT 1) AS name
     FROM keys WHERE key <> ''
     ORDER BY (SELECT max(date) FROM lessons WHERE ${keyColumn} = key) DESC, key`,
    [],
  );
}
