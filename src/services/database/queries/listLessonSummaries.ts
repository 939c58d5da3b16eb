import type { LessonSummary, SegmentOutline } from '@/domain/lesson';
import { normalizeSearchText } from '@/domain/text';
import type { CalendarDate } from '@/domain/time';
import type { SqlExecutor, SqlValue } from '../SqlConnection';

export const LESSON_PAGE_SIZE = 30;

export interface LessonFilter {
  today: CalendarDate;
  searchText: string;
  /** Null for every class. */
  classKey: string | null;
}

/** The sort key of the previous page's last lesson. */
export type LessonCursor = Pick<LessonSummary, 'date' | 'createdAt' | 'id'>;

interface SqlFragment {
  source: string;
  parameters: SqlValue[];
}

/** Selects one page of row ids from an index range. It reads the index alone, with no sort. */
function createRangeQuery(
  filter: LessonFilter,
  cursor: LessonCursor,
  direction: 'ASC' | 'DESC',
): SqlFragment {
  const conditions = [`(date, createdAt, id) ${direction === 'ASC' ? '>' : '<'} (?, ?, ?)`];
  const parameters: SqlValue[] = [cursor.date, cursor.createdAt, cursor.id];
  if (filter.classKey !== null) {
    conditions.push('classKey = ?');
    parameters.push(filter.classKey);
  }
  // `instr`, unlike `LIKE`, has no wildcard characters.
  for (const word of normalizeSearchText(filter.searchText).split(' ').filter(Boolean)) {
    conditions.push('instr(normalizedTitle, ?)');
    parameters.push(word);
  }
  const source = `SELECT * FROM (
    SELECT rowid AS lessonRowId FROM lessons WHERE ${conditions.join(' AND ')}
    ORDER BY date ${direction}, createdAt ${direction}, id ${direction} LIMIT ${LESSON_PAGE_SIZE})`;
  return { source, parameters };
}

/**
 * Returns the page after `cursor`, in one statement. Today's and upcoming lessons come first,
 * soonest first; earlier lessons follow, latest first.
 */
export async function listLessonSummaries(
  sql: SqlExecutor,
  filter: LessonFilter,
  cursor: LessonCursor | null,
): Promise<LessonSummary[]> {
  const startOfToday: LessonCursor = { date: filter.today, createdAt: -1, id: '' };
  const ranges =
    cursor && cursor.date < filter.today
      ? [createRangeQuery(filter, cursor, 'DESC')]
      : [
          createRangeQuery(filter, cursor ?? startOfToday, 'ASC'),
          createRangeQuery(filter, startOfToday, 'DESC'),
        ];

  const rows = await sql.getAllAsync<Omit<LessonSummary, 'segments'> & { segments: string }>(
    `SELECT id, title, className, date, status, createdAt, (
       SELECT json_group_array(
         json_object('plannedMinutes', plannedMinutes, 'intent', intent) ORDER BY position)
       FROM segments WHERE lessonId = lessons.id) AS segments
     FROM lessons
     WHERE rowid IN (${ranges.map(({ source }) => source).join(' UNION ALL ')} LIMIT ${LESSON_PAGE_SIZE})
     ORDER BY iif(date >= ?, date, NULL) NULLS LAST, iif(date >= ?, createdAt, NULL),
       iif(date >= ?, id, NULL), date DESC, createdAt DESC, id DESC`,
    [...ranges.flatMap(({ parameters }) => parameters), filter.today, filter.today, filter.today],
  );
  return rows.map((row) => ({ ...row, segments: JSON.parse(row.segments) as SegmentOutline[] }));
}
