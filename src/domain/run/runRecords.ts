import { z } from 'zod';
import { createIntegerSchema, idSchema, timestampSchema } from '../fieldSchemas';
import { SEGMENT_MINUTES_RANGE } from '../limits';
import { MS_PER_SECOND } from '../time';
import { getCurrentSegment, type RunState } from './runState';

const durationSchema = z.int().nonnegative();

export const teachRunSchema = z.object({
  id: idSchema,
  lessonId: idSchema,
  state: z.enum(['running', 'paused', 'ended']),
  startedAt: timestampSchema,
  pausedAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  totalPausedMs: durationSchema,
  lastEventAtMs: timestampSchema,
  autoAdvance: z.boolean(),
  /** Null for a lesson marked as taught, and after the segment is deleted. */
  currentSegmentId: idSchema.nullable(),
  segmentEnteredAtMs: durationSchema,
});
export type TeachRun = z.infer<typeof teachRunSchema>;

export const segmentTimingSchema = z.object({
  id: z.string().min(1),
  runId: idSchema,
  segmentId: idSchema,
  /** Elapsed run time, as is `endedAtMs`. */
  startedAtMs: durationSchema,
  endedAtMs: durationSchema.nullable(),
  /** The segment's planned minutes when it was taught. */
  plannedMinutes: createIntegerSchema(SEGMENT_MINUTES_RANGE),
  extensionMs: durationSchema,
  durationMs: durationSchema,
  /** The reported duration: `durationMs` rounded, until the teacher corrects it. */
  actualSeconds: durationSchema,
});
export type SegmentTiming = z.infer<typeof segmentTimingSchema>;

/** A run's state with the ids of its stored records. */
export interface LessonRun {
  runId: string;
  lessonId: string;
  state: RunState;
}

export interface RunRecords {
  run: TeachRun;
  timings: SegmentTiming[];
}

/** A run has at most one timing for a segment, so the timing's id is derived from both ids. */
export function getTimingId(runId: string, segmentId: string): string {
  return `${runId}:${segmentId}`;
}

function getRunStatus(state: RunState): TeachRun['state'] {
  if (state.endedAt !== null) return 'ended';
  return state.pausedAt === null ? 'running' : 'paused';
}

export function toRunRecords({ runId, lessonId, state }: LessonRun): RunRecords {
  const run: TeachRun = {
    id: runId,
    lessonId,
    state: getRunStatus(state),
    startedAt: state.startedAt,
    pausedAt: state.pausedAt,
    endedAt: state.endedAt,
    totalPausedMs: state.totalPausedMs,
    lastEventAtMs: state.lastEventAtMs,
    autoAdvance: state.autoAdvance,
    currentSegmentId: getCurrentSegment(state).id,
    segmentEnteredAtMs: state.segmentEnteredAtMs,
  };
  const timings = state.segments.flatMap(({ id: segmentId, startedAtMs, ...segment }) => {
    if (startedAtMs === null) return [];
    const id = getTimingId(runId, segmentId);
    const actualSeconds = Math.round(segment.durationMs / MS_PER_SECOND);
    return { ...segment, id, runId, segmentId, startedAtMs, actualSeconds };
  });
  return { run, timings };
}

/** The inverse of `toRunRecords`. `segments` is the lesson's plan, in order. */
export function fromRunRecords(
  { run, timings }: RunRecords,
  segments: readonly { id: string; plannedMinutes: number }[],
): LessonRun {
  const state: RunState = {
    startedAt: run.startedAt,
    pausedAt: run.pausedAt,
    endedAt: run.endedAt,
    totalPausedMs: run.totalPausedMs,
    lastEventAtMs: run.lastEventAtMs,
    autoAdvance: run.autoAdvance,
    segments: segments.map(({ id, plannedMinutes }) => {
      const timing = timings.find(({ segmentId }) => segmentId === id);
      return {
        id,
        plannedMinutes: timing?.plannedMinutes ?? plannedMinutes,
        extensionMs: timing?.extensionMs ?? 0,
        durationMs: timing?.durationMs ?? 0,
        startedAtMs: timing?.startedAtMs ?? null,
        endedAtMs: timing?.endedAtMs ?? null,
      };
    }),
    segmentIndex: segments.findIndex(({ id }) => id === run.currentSegmentId),
    segmentEnteredAtMs: run.segmentEnteredAtMs,
  };
  return { runId: run.id, lessonId: run.lessonId, state };
}

interface CreateUntimedRunOptions {
  runId: string;
  lessonId: string;
  nowMs: number;
}

/** Returns the ended run of a lesson that was taught without the timer. It has no timings. */
export function createUntimedRun({ runId, lessonId, nowMs }: CreateUntimedRunOptions): TeachRun {
  return {
    id: runId,
    lessonId,
    state: 'ended',
    startedAt: nowMs,
    pausedAt: null,
    endedAt: nowMs,
    totalPausedMs: 0,
    lastEventAtMs: nowMs,
    autoAdvance: false,
    currentSegmentId: null,
    segmentEnteredAtMs: 0,
  };
}
