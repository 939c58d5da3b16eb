import type { SegmentOutcome } from '../lesson/lessonDocument';
import { getTotalPlannedMinutes } from '../lesson/planMinutes';
import type { SegmentOutline } from '../lesson/segment';
import { SECONDS_PER_MINUTE } from '../time';

/** A lesson's planned and actual segment lengths, for drawing on one scale. */
export interface TimeComparison {
  planned: SegmentOutline[];
  /** Only the segments that took time. Their minutes are fractional. */
  actual: SegmentOutline[];
  scaleMinutes: number;
}

export function getTimeComparison(outcomes: readonly SegmentOutcome[]): TimeComparison {
  const planned = outcomes.map(({ segment, timing }) => ({
    intent: segment.intent,
    plannedMinutes: (timing ?? segment).plannedMinutes,
  }));
  const actual = outcomes.flatMap(({ segment, timing }) =>
    timing && timing.actualSeconds > 0
      ? { intent: segment.intent, plannedMinutes: timing.actualSeconds / SECONDS_PER_MINUTE }
      : [],
  );
  const scaleMinutes = Math.max(getTotalPlannedMinutes(planned), getTotalPlannedMinutes(actual));
  return { planned, actual, scaleMinutes };
}
