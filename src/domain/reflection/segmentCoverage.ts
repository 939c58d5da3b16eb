import type { LessonDocument } from '../lesson/lessonDocument';

/**
 * What the lesson's ended run records about a segment. `untimed` is every segment of a lesson that
 * was marked as taught, and `noRun` is every segment of a draft.
 */
export type SegmentCoverage = 'reached' | 'unreached' | 'untimed' | 'noRun';

export function getSegmentCoverage(
  { run, timings }: Pick<LessonDocument, 'run' | 'timings'>,
  segmentId: string,
): SegmentCoverage {
  if (run === null) return 'noRun';
  if (timings.length === 0) return 'untimed';
  return timings.some((timing) => timing.segmentId === segmentId) ? 'reached' : 'unreached';
}

/** A segment can be marked as not taught when its lesson is taught and it has no timing. */
export function canSkipSegment(coverage: SegmentCoverage): boolean {
  return coverage === 'unreached' || coverage === 'untimed';
}
