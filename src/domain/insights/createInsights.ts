import { sumBy } from '../collections';
import type { Intent } from '../lesson';
import { SECONDS_PER_MINUTE } from '../time';
import { type Checkpoint, CHECKPOINTS } from '../udl';
import { type EngagementTrend, getEngagementTrend } from './getEngagementTrend';
import type {
  Aggregate,
  CheckpointSource,
  CheckpointUsage,
  InsightTotals,
  IntentAggregate,
} from './insightTotals';

/** An average of fewer lessons is not shown, because it would describe a day and not a pattern. */
export const MIN_LESSON_COUNT = 3;
const MAX_RANKED_CHECKPOINT_COUNT = 5;

export interface IntentMean {
  intent: Intent | null;
  mean: number;
  segmentCount: number;
}

export interface Sample {
  lessonCount: number;
  segmentCount: number;
  /** False below `MIN_LESSON_COUNT`. */
  isSufficient: boolean;
}

export interface CheckpointRanking {
  recordCount: number;
  /** The most frequent first. Equal counts are in the order of the guidelines. */
  entries: { checkpoint: Checkpoint; count: number }[];
}

export interface Insights {
  taughtLessonCount: number;
  /** Null if no segment is rated. */
  meanRating: number | null;
  /** For each timed lesson, over the segments that its run reached. Null if none is timed. */
  meanOverrunMinutes: number | null;
  ratingSample: Sample;
  timingSample: Sample;
  trend: EngagementTrend;
  /** The highest mean first, as is `overrunMinutesByIntent`. */
  ratingByIntent: IntentMean[];
  /** Negative for an intent that takes less than its planned time. */
  overrunMinutesByIntent: IntentMean[];
  checkpointRankings: Record<CheckpointSource, CheckpointRanking>;
}

function mergeAggregates(aggregates: readonly Aggregate[]): Aggregate {
  return {
    sum: sumBy(aggregates, ({ sum }) => sum),
    count: sumBy(aggregates, ({ count }) => count),
  };
}

function getMean({ sum, count }: Aggregate): number | null {
  return count === 0 ? null : sum / count;
}

function createSample(lessonCount: number, segmentCount: number): Sample {
  return { lessonCount, segmentCount, isSufficient: lessonCount >= MIN_LESSON_COUNT };
}

function rankIntents(aggregates: readonly IntentAggregate[]): IntentMean[] {
  return aggregates
    .map(({ intent, sum, count }) => ({ intent, mean: sum / count, segmentCount: count }))
    .sort((a, b) => b.mean - a.mean || b.segmentCount - a.segmentCount);
}

function rankCheckpoints({ recordCount, counts }: CheckpointUsage): CheckpointRanking {
  const countsById = new Map(counts.map(({ checkpointId, count }) => [checkpointId, count]));
  const entries = CHECKPOINTS.map((checkpoint) => ({
    checkpoint,
    count: countsById.get(checkpoint.id) ?? 0,
  }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_RANKED_CHECKPOINT_COUNT);
  return { recordCount, entries };
}

export function createInsights(totals: InsightTotals): Insights {
  const overrunMinutesByIntent = totals.overrunSecondsByIntent.map((aggregate) => ({
    ...aggregate,
    sum: aggregate.sum / SECONDS_PER_MINUTE,
  }));
  const ratings = mergeAggregates(totals.ratingsByIntent);
  const overrunMinutes = mergeAggregates(overrunMinutesByIntent);
  return {
    taughtLessonCount: totals.taughtLessonCount,
    meanRating: getMean(ratings),
    meanOverrunMinutes: getMean({ sum: overrunMinutes.sum, count: totals.timedLessonCount }),
    ratingSample: createSample(totals.ratedLessonCount, ratings.count),
    timingSample: createSample(totals.timedLessonCount, overrunMinutes.count),
    trend: getEngagementTrend(totals.ratingsByDate),
    ratingByIntent: rankIntents(totals.ratingsByIntent),
    overrunMinutesByIntent: rankIntents(overrunMinutesByIntent),
    checkpointRankings: {
      barriers: rankCheckpoints(totals.checkpointUsage.barriers),
      segments: rankCheckpoints(totals.checkpointUsage.segments),
    },
  };
}
