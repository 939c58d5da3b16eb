import { createSegmentContent, type Intent, type LessonDocument } from '@/domain/lesson';
import { EMPTY_RATING_CONTENT, type RatingContent } from '@/domain/reflection';
import type { SegmentTiming, TeachRun } from '@/domain/run';

export interface OutcomeOptions extends Partial<RatingContent> {
  intent?: Intent | null;
  plannedMinutes?: number;
  /** Leave it out for a segment with no timing. */
  actualMinutes?: number;
  /** The planned minutes at the time of the run. Defaults to `plannedMinutes`. */
  plannedMinutesAtRun?: number;
}

/**
 * Builds, without a database, the parts of a document that reflection reads. Segments have the ids
 * "segment-1", "segment-2" and so on. By default the lesson has a run if any segment has a timing.
 */
export function createOutcomeDocument(
  outcomes: OutcomeOptions[],
  { hasRun = outcomes.some(({ actualMinutes }) => actualMinutes !== undefined) } = {},
) {
  const lessonId = 'lesson';
  const run = hasRun ? ({ id: 'run', lessonId } as TeachRun) : null;
  const document = { run, segments: [], timings: [], ratings: [], barriers: [] } as LessonDocument;
  for (const [position, outcome] of outcomes.entries()) {
    const {
      intent = null,
      plannedMinutes = 10,
      actualMinutes,
      plannedMinutesAtRun = plannedMinutes,
      ...rating
    } = outcome;
    const id = `segment-${position + 1}`;
    const title = `Segment ${position + 1}`;
    const content = createSegmentContent({ title, plannedMinutes, intent });
    document.segments.push({ ...content, id, lessonId, position });
    if (actualMinutes !== undefined) {
      document.timings.push({
        segmentId: id,
        plannedMinutes: plannedMinutesAtRun,
        actualSeconds: Math.round(actualMinutes * 60),
      } as SegmentTiming);
    }
    if (Object.keys(rating).length > 0) {
      document.ratings.push({ ...EMPTY_RATING_CONTENT, ...rating, id, lessonId, segmentId: id });
    }
  }
  return document;
}
