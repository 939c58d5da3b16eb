import type { CheckpointSource, InsightTotals, LessonCounts } from '@/domain/insights';
import { SECONDS_PER_MINUTE } from '@/domain/time';
import type { SqlExecutor } from '../SqlConnection';

/*
 * Each statement starts from `taughtLessons` and reads one lesson's rows together. `CROSS JOIN`
 * fixes that order in SQLite, which keeps consecutive reads on the same database pages.
 */

const LESSON_COUNTS_STATEMENT = `
  SELECT count(*) AS taught,
    total(EXISTS (
      SELECT 1 FROM engagementRatings WHERE lessonId = taughtLessons.id AND rating IS NOT NULL
    )) AS rated,
    total(EXISTS (
      SELECT 1 FROM teachRuns JOIN segmentTimings ON runId = teachRuns.id
      WHERE lessonId = taughtLessons.id AND state = 'ended'
    )) AS timed
  FROM taughtLessons`;

const RATINGS_BY_DATE_STATEMENT = `
  SELECT date, sum(rating) AS ratingSum, count(*) AS ratingCount
  FROM taughtLessons CROSS JOIN engagementRatings ON lessonId = taughtLessons.id
  WHERE rating IS NOT NULL
  GROUP BY date ORDER BY date`;

/** A lesson that is being taught again also has an unfinished run, which is excluded. */
const INTENT_TOTALS_STATEMENT = `
  SELECT intent, total(rating) AS ratingSum, count(rating) AS ratingCount,
    total(actualSeconds - segmentTimings.plannedMinutes * ${SECONDS_PER_MINUTE}) AS overrunSeconds,
    count(actualSeconds) AS timingCount
  FROM taughtLessons
    CROSS JOIN teachRuns ON teachRuns.lessonId = taughtLessons.id AND state = 'ended'
    CROSS JOIN segments ON segments.lessonId = taughtLessons.id
    LEFT JOIN segmentTimings ON runId = teachRuns.id AND segmentTimings.segmentId = segments.id
    LEFT JOIN engagementRatings
      ON engagementRatings.lessonId = taughtLessons.id AND engagementRatings.segmentId = segments.id
  GROUP BY intent`;

/** Equal lists are counted first, so that each distinct list is parsed once. */
function createCheckpointStatement(source: CheckpointSource): string {
  return `
    SELECT value AS checkpointId, sum(listCount) AS count, totalCount AS recordCount
    FROM (
      SELECT checkpointIds, count(*) AS listCount, sum(count(*)) OVER () AS totalCount
      FROM taughtLessons CROSS JOIN ${source} ON lessonId = taughtLessons.id
      WHERE checkpointIds <> '[]' GROUP BY checkpointIds
    ) CROSS JOIN json_each(checkpointIds)
    GROUP BY value`;
}

/** Aggregates the taught lessons of `classKey`, or of every class if it is null. */
export async function getInsightTotals(
  sql: SqlExecutor,
  classKey: string | null,
): Promise<InsightTotals> {
  function selectRows<Row>(statement: string): Promise<Row[]> {
    const classCondition = classKey === null ? '' : 'AND classKey = ?';
    return sql.getAllAsync<Row>(
      `WITH taughtLessons AS (SELECT id, date FROM lessons WHERE status <> 'draft' ${classCondition})
       ${statement}`,
      classKey === null ? [] : [classKey],
    );
  }

  const [lessonCounts] = await selectRows<LessonCounts>(LESSON_COUNTS_STATEMENT);
  if (!lessonCounts) throw new Error('LESSON_COUNTS_STATEMENT must return one row, received none');
  return {
    lessonCounts,
    ratingsByDate: await selectRows(RATINGS_BY_DATE_STATEMENT),
    totalsByIntent: await selectRows(INTENT_TOTALS_STATEMENT),
    checkpointCounts: {
      barriers: await selectRows(createCheckpointStatement('barriers')),
      segments: await selectRows(createCheckpointStatement('segments')),
    },
  };
}
