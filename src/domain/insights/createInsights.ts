import { sumBy } from '../collections';
import type { Intent } from '../lesson';
import { SECONDS_PER_MINUTE } from '../time';
import { type Checkpoint, CHECKPOINTS } from '../udl';
import { type EngagementTrend, getEngagementTrend } from './getEngagementTrend';
import type { CheckpointCount, CheckpointSource, InsightTotals } from './insightTotals';

/** The fewest lessons from which an average is shown. */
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
  /** Null if `ratingSample` is insufficient. */
  meanRating: number | null;
  /** For each lesson, over the segments that its run reached. Null if `timingSample` is insufficient. */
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

interface IntentSum {
  intent: Intent | null;
  sum: number;
  segmentCount: number;
}

function getMean(intentSums: readonly IntentSum[], count: number): number {
  return sumBy(intentSums, ({ sum }) => sum) / count;
}

function createSample(intentSums: readonly IntentSum[], lessonCount: number): Sample {
  return {
    lessonCount,
    segmentCount: sumBy(intentSums, ({ segmentCount }) => segmentCount),
    isSufficient: lessonCount >= MIN_LESSON_COUNT,
  };
}

function rankIntents(intentSums: readonly IntentSum[]): IntentMean[] {
  return intentSums
    .filter(({ segmentCount }) => segmentCount > 0)
    .map(({ intent, sum, segmentCount }) => ({ intent, mean: sum / segmentCount, segmentCount }))
    .sort((a, b) => b.mean - a.mean || b.segmentCount - a.segmentCount);
}

function rankCheckpoints(counts: readonly CheckpointCount[]): CheckpointRanking {
  const countsById = new Map(counts.map(({ checkpointId, count }) => [checkpointId, count]));
  const entries = CHECKPOINTS.map((checkpoint) => ({
    checkpoint,
    count: countsById.get(checkpoint.id) ?? 0,
  }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_RANKED_CHECKPOINT_COUNT);
  return { recordCount: counts[0]?.recordCount ?? 0, entries };
}

export function createInsights(totals: InsightTotals): Insights {
  const { lessonCounts, ratingsByDate, totalsByIntent, checkpointCounts } = totals;
  const ratingSums = totalsByIntent.map(({ intent, ratingSum, ratingCount }) => ({
    intent,
    sum: ratingSum,
    segmentCount: ratingCount,
  }));
  const overrunMinuteSums = totalsByIntent.map(({ intent, overrunSeconds, timingCount }) => ({
    intent,
    sum: overrunSeconds / SECONDS_PER_MINUTE,
    segmentCount: timingCount,
  }));
  const ratingSample = createSample(ratingSums, lessonCounts.rated);
  const timingSample = createSample(overrunMinuteSums, lessonCounts.timed);
  return {
    taughtLessonCount: lessonCounts.taught,
    meanRating: ratingSample.isSufficient ? getMean(ratingSums, ratingSample.segmentCount) : null,
    meanOverrunMinutes: timingSample.isSufficient
      ? getMean(overrunMinuteSums, timingSample.lessonCount)
      : null,
    ratingSample,
    timingSample,
    trend: getEngagementTrend(ratingsByDate),
    ratingByIntent: rankIntents(ratingSums),
    overrunMinutesByIntent: rankIntents(overrunMinuteSums),
    checkpointRankings: {
      barriers: rankCheckpoints(checkpointCounts.barriers),
      segments: rankCheckpoints(checkpointCounts.segments),
    },
  };
}
