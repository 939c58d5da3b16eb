import { z } from 'zod';
import { createIntegerSchema, createMinutesInputSchema } from '../fieldSchemas';
import { type IntegerRange, TARGET_MINUTES_RANGE } from '../limits';
import { roundToMinutes, SECONDS_PER_MINUTE } from '../time';
import { getTimingId, type SegmentTiming, type TeachRun } from './runRecords';

export const ACTUAL_MINUTES_RANGE: IntegerRange = { min: 0, max: TARGET_MINUTES_RANGE.max };

export const actualMinutesFormSchema = z.object({
  actualMinutes: createMinutesInputSchema(ACTUAL_MINUTES_RANGE),
});

/** Returns the whole minutes by which the reported duration exceeds the plan, or 0. */
export function getOverrunMinutes({ actualSeconds, plannedMinutes }: SegmentTiming): number {
  return Math.max(0, roundToMinutes(actualSeconds) - plannedMinutes);
}

interface TimedSegment {
  segment: { id: string; plannedMinutes: number };
  timing: SegmentTiming | null;
}

/**
 * Returns the segment's timing with `actualMinutes` as its reported duration. The measured
 * `durationMs` is kept. A segment that `run` did not reach gets an empty interval at the run's end.
 */
export function correctTiming(
  run: TeachRun,
  { segment, timing }: TimedSegment,
  actualMinutes: number,
): SegmentTiming {
  const actualSeconds =
    createIntegerSchema(ACTUAL_MINUTES_RANGE).parse(actualMinutes) * SECONDS_PER_MINUTE;
  if (timing) return { ...timing, actualSeconds };
  return {
    id: getTimingId(run.id, segment.id),
    runId: run.id,
    segmentId: segment.id,
    startedAtMs: run.segmentEnteredAtMs,
    endedAtMs: run.segmentEnteredAtMs,
    plannedMinutes: segment.plannedMinutes,
    extensionMs: 0,
    durationMs: 0,
    actualSeconds,
  };
}
