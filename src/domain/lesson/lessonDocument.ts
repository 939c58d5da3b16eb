import type { Barrier } from '../reflection/barrier';
import type { EngagementRating } from '../reflection/rating';
import type { SegmentTiming, TeachRun } from '../run';
import type { Lesson } from './lesson';
import type { Segment } from './segment';

/** A lesson with its plan, its last ended run and its reflection. */
export interface LessonDocument {
  lesson: Lesson;
  /** In plan order. */
  segments: Segment[];
  /** The ended run. An unfinished run is in the run store. */
  run: TeachRun | null;
  /** One for each segment that `run` reached. Empty if the lesson was marked as taught. */
  timings: SegmentTiming[];
  ratings: EngagementRating[];
  /** Oldest first. */
  barriers: Barrier[];
}

/** A segment joined with its timing and rating. */
export interface SegmentOutcome {
  segment: Segment;
  timing: SegmentTiming | null;
  rating: EngagementRating | null;
}

export function getSegmentOutcomes(
  document: Pick<LessonDocument, 'segments' | 'timings' | 'ratings'>,
): SegmentOutcome[] {
  return document.segments.map((segment) => ({
    segment,
    timing: document.timings.find(({ segmentId }) => segmentId === segment.id) ?? null,
    rating: document.ratings.find(({ segmentId }) => segmentId === segment.id) ?? null,
  }));
}
