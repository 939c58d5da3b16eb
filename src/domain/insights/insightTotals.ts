import type { Intent } from '../lesson';
import type { CalendarDate } from '../time';

/** A sum and the number of values in it. Unlike a mean, it can be merged without bias. */
export interface Aggregate {
  sum: number;
  count: number;
}

/** The ratings of the lessons on one date. */
export interface DailyRatings extends Aggregate {
  date: CalendarDate;
}

/** One value for each segment of `intent`. */
export interface IntentAggregate extends Aggregate {
  intent: Intent | null;
}

export interface CheckpointCount {
  checkpointId: string;
  count: number;
}

/** `barriers` are mapped to checkpoints in Reflect, and `segments` in the plan. */
export const CHECKPOINT_SOURCES = ['barriers', 'segments'] as const;
export type CheckpointSource = (typeof CHECKPOINT_SOURCES)[number];

export interface CheckpointUsage {
  /** The number of barriers or segments that have at least one checkpoint. */
  recordCount: number;
  counts: CheckpointCount[];
}

/** What the database aggregates from the taught lessons of one class, or of all. */
export interface InsightTotals {
  taughtLessonCount: number;
  /** Lessons with at least one rating. */
  ratedLessonCount: number;
  /** Lessons with at least one timing. */
  timedLessonCount: number;
  /** In ascending date order. */
  ratingsByDate: DailyRatings[];
  ratingsByIntent: IntentAggregate[];
  /** Actual minus planned time. */
  overrunSecondsByIntent: IntentAggregate[];
  checkpointUsage: Record<CheckpointSource, CheckpointUsage>;
}
