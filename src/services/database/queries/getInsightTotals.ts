import type { SqlExecutor } from '../SqlConnection';
import type {
  CheckpointCount,
  CheckpointSource,
  CheckpointUsage,
  DailyRatings,
  InsightTotals,
  IntentAggregate,
} from '@/domain/insights';
import { SECONDS_PER_MINUTE } from '@/domain/time';

/** Runs `statement` with the common table expression `taughtLessons (id, date)` in scope. */
type SelectRows = <Row>(statement: string) => Promise<Row[]>;

const RATINGS = `taughtLessons
  CROSS JOIN engagementRatings ON engagementRatings.lessonId = taughtLessons.id AND rating IS NOT NULL`;

/** A lesson that is being taught again also has an unfinished run, which is excluded. */
const TIMINGS = `taughtLessons
  CROSS JOIN teachRuns ON teachRuns.lessonId = taughtLessons.id AND state = 'ended'
  CROSS JOIN segmentTimings ON runId = teachRuns.id`;

async function selectCount(selectRows: SelectRows, statement: string): Promise<number> {
  const [row] = await selectRows<{ count: number }>(statement);
  return row?.count ?? 0;
}

function countLessons(selectRows: SelectRows, tables: string): Promise<number> {
  return selectCount(selectRows, `SELECT count(DISTINCT taughtLessons.id) AS count FROM ${tables}`);
}

function sumByIntent(
  selectRows: SelectRows,
  tables: string,
  valueExpression: string,
): Promise<IntentAggregate[]> {
  return selectRows(
    `SELECT intent, sum(${valueExpression}) AS sum, count(*) AS count
     FROM ${tables} CROSS JOIN segments ON segments.id = segmentId
     GROUP BY intent`,
  );
}

async function getCheckpointUsage(
  selectRows: SelectRows,
  source: CheckpointSource,
): Promise<CheckpointUsage> {
  const records = `taughtLessons
    CROSS JOIN ${source} ON lessonId = taughtLessons.id AND checkpointIds <> '[]'`;
  return {
    recordCount: await selectCount(selectRows, `SELECT count(*) AS count FROM ${records}`),
    counts: await selectRows<CheckpointCount>(
      `SELECT value AS checkpointId, count(*) AS count
       FROM ${records} CROSS JOIN json_each(checkpointIds) GROUP BY value`,
    ),
  };
}

/** Aggregates the taught lessons of `classKey`, or of every class if it is null. */
export async function getInsightTotals(
  sql: SqlExecutor,
  classKey: string | null,
): Promise<InsightTotals> {
  const selectRows: SelectRows = (statement) =>
    sql.getAllAsync(
      `WITH taughtLessons AS (
         SELECT id, date FROM lessons
         WHERE status <> 'draft' ${classKey === null ? '' : 'AND classKey = ?'})
       ${statement}`,
      classKey === null ? [] : [classKey],
    );

  return {
    taughtLessonCount: await countLessons(selectRows, 'taughtLessons'),
    ratedLessonCount: await countLessons(selectRows, RATINGS),
    timedLessonCount: await countLessons(selectRows, TIMINGS),
    ratingsByDate: await selectRows<DailyRatings>(
      `SELECT date, sum(rating) AS sum, count(*) AS count FROM ${RATINGS} GROUP BY date ORDER BY date`,
    ),
    ratingsByIntent: await sumByIntent(selectRows, RATINGS, 'rating'),
    overrunSecondsByIntent: await sumByIntent(
      selectRows,
      TIMINGS,
      `actualSeconds - segmentTimings.plannedMinutes * ${SECONDS_PER_MINUTE}`,
    ),
    checkpointUsage: {
      barriers: await getCheckpointUsage(selectRows, 'barriers'),
      segments: await getCheckpointUsage(selectRows, 'segments'),
    },
  };
}
