import type { Intent } from '../lesson';
import type { CalendarDate } from '../time';

export interface LessonCounts {
  taught: number;
  /** Taught lessons with at least one rating. */
  rated: number;
  /** Taught lessons with at least one timing. */
  timed: number;
}

/** A sum and a count, which unlike a mean can be merged without bias. */
export interface RatingTotals {
  ratingSum: number;
  ratingCount: number;
}

export interface DailyRatings extends RatingTotals {
  date: CalendarDate;
}

export interface IntentTotals extends RatingTotals {
  intent: Intent | null;
  /** Actual minus planned time, summed over `timingCount` segments. */
  overrunSeconds: number;
  timingCount: number;
}

/** The records that can hold checkpoints. */
export const CHECKPOINT_SOURCES = ['barriers', 'segments'] as const;
export type CheckpointSource = (typeof CHECKPOINT_SOURCES)[number];

/** `count` records hold the checkpoint, out of the `recordCount` that hold any. */
export interface CheckpointCount {
  checkpointId: string;
  count: number;
  recordCount: number;
}

/** What the database aggregates from the taught lessons of one class, or of all. */
export interface InsightTotals {
  lessonCounts: LessonCounts;
  /** In ascending date order. */
  ratingsByDate: DailyRatings[];
  totalsByIntent: IntentTotals[];
  checkpointCounts: Record<CheckpointSource, CheckpointCount[]>;
}
