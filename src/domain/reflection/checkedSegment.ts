import { getSegmentOutcomes, type LessonDocument } from '../lesson/lessonDocument';
import type { Segment } from '../lesson/segment';
import { SECONDS_PER_MINUTE } from '../time';
import { EMPTY_RATING_CONTENT, type RatingContent } from './rating';
import { getSegmentCoverage } from './segmentCoverage';

/** What the quick checks read of a segment. `plannedMinutes` is the plan as it was taught. */
export interface CheckedSegment
  extends
    Pick<Segment, 'id' | 'title' | 'intent' | 'plannedMinutes'>,
    Pick<RatingContent, 'rating' | 'learningEvidence'> {
  /** Marked as not taught, or neither reached by the run nor rated. */
  isMissed: boolean;
  /** 0 if the segment was missed, and otherwise null if it has no timing. */
  actualSeconds: number | null;
}

/** Returns the lesson's segments in order, without breaks, which are exempt from every check. */
export function getCheckedSegments(document: LessonDocument): CheckedSegment[] {
  return getSegmentOutcomes(document)
    .filter(({ segment }) => segment.intent !== 'transition')
    .map((outcome) => {
      const { segment, timing } = outcome;
      const { rating, learningEvidence, isSkipped } = outcome.rating ?? EMPTY_RATING_CONTENT;
      const isUnreached = getSegmentCoverage(document, segment.id) === 'unreached';
      const isMissed = isSkipped || (isUnreached && rating === null);
      return {
        id: segment.id,
        title: segment.title,
        intent: segment.intent,
        plannedMinutes: (timing ?? segment).plannedMinutes,
        rating,
        learningEvidence,
        isMissed,
        actualSeconds: isMissed ? 0 : (timing?.actualSeconds ?? null),
      };
    });
}

/** Returns the segment's actual time, or its planned time if it has none. */
export function getDurationSeconds({ actualSeconds, plannedMinutes }: CheckedSegment): number {
  return actualSeconds ?? plannedMinutes * SECONDS_PER_MINUTE;
}
