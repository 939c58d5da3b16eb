import { sumBy } from '../collections';
import { getSegmentOutcomes, type LessonDocument } from '../lesson/lessonDocument';
import { SECONDS_PER_MINUTE } from '../time';
import { isRated } from './rating';

export interface LessonStatistics {
  /** The plan as it was taught: a timed segment counts with its minutes at the time of the run. */
  plannedMinutes: number;
  /** Null if the lesson has no timings. */
  actualSeconds: number | null;
  /** Null if the lesson has no timings; 0 if no segment overran. */
  longestOverrunSeconds: number | null;
  /** The mean of the 1 to 5 ratings, or null if there are none. */
  averageRating: number | null;
  /** Includes segments marked as not taught. */
  ratedSegmentCount: number;
  segmentCount: number;
}

export function getLessonStatistics(document: LessonDocument): LessonStatistics {
  const { timings } = document;
  const outcomes = getSegmentOutcomes(document);
  const ratingValues = document.ratings.flatMap(({ rating }) => rating ?? []);
  const overrunsSeconds = timings.map(
    (timing) => timing.actualSeconds - timing.plannedMinutes * SECONDS_PER_MINUTE,
  );
  const isTimed = timings.length > 0;
  return {
    plannedMinutes: sumBy(outcomes, ({ segment, timing }) => (timing ?? segment).plannedMinutes),
    actualSeconds: isTimed ? sumBy(timings, (timing) => timing.actualSeconds) : null,
    longestOverrunSeconds: isTimed ? Math.max(0, ...overrunsSeconds) : null,
    averageRating:
      ratingValues.length > 0 ? sumBy(ratingValues, (value) => value) / ratingValues.length : null,
    ratedSegmentCount: outcomes.filter(({ rating }) => isRated(rating)).length,
    segmentCount: outcomes.length,
  };
}
