import { z } from 'zod';
import { analysisSchema } from '../ai/analysis';
import { timestampSchema } from '../fieldSchemas';
import { lessonSchema, segmentSchema } from '../lesson';
import { MAX_SEGMENT_COUNT } from '../limits';
import { barrierSchema, engagementRatingSchema } from '../reflection';
import { segmentTimingSchema, teachRunSchema } from '../run';

const backupRatingSchema = engagementRatingSchema
  .omit({ lessonId: true, segmentId: true })
  .refine(({ isSkipped, rating }) => !isSkipped || rating === null, 'isSkipped excludes a rating');

const backupSegmentSchema = segmentSchema.omit({ lessonId: true, position: true }).extend({
  timing: segmentTimingSchema.omit({ id: true, runId: true, segmentId: true }).nullable(),
  engagement: backupRatingSchema.nullable(),
});

/** It has no `state`, so a file cannot describe an unfinished run. */
const backupRunSchema = teachRunSchema
  .omit({ lessonId: true, state: true, pausedAt: true })
  .extend({ endedAt: timestampSchema });

const backupBarrierSchema = barrierSchema
  .omit({ lessonId: true })
  .refine(
    ({ source, findingType }) => (source === 'ai') === (findingType !== null),
    'findingType must be set if and only if source is ai',
  );

/** A lesson in a backup file: its records, without the fields that nesting or order implies. */
export const backupLessonSchema = lessonSchema
  .omit({ status: true })
  .extend({
    segments: z.array(backupSegmentSchema).max(MAX_SEGMENT_COUNT),
    run: backupRunSchema.nullable(),
    barriers: z.array(backupBarrierSchema),
    analyses: z.array(analysisSchema.omit({ lessonId: true })),
  })
  .refine(
    ({ run, segments }) => run !== null || segments.every(({ timing }) => timing === null),
    'A timing requires a run',
  )
  .refine(
    ({ run, segments, barriers }) =>
      [run?.currentSegmentId ?? null, ...barriers.map(({ segmentId }) => segmentId)].every(
        (segmentId) => segmentId === null || segments.some(({ id }) => id === segmentId),
      ),
    'Each segment reference must name a segment of the same lesson',
  );
export type BackupLesson = z.infer<typeof backupLessonSchema>;

/** Returns the ids that become primary keys when `lesson` is restored. */
export function getRecordIds(lesson: BackupLesson): string[] {
  const { run, segments, barriers, analyses } = lesson;
  const ratings = segments.map(({ engagement }) => engagement);
  return [lesson, run, ...segments, ...ratings, ...barriers, ...analyses].flatMap(
    (record) => record?.id ?? [],
  );
}
