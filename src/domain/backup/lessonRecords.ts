import type { Analysis } from '../ai/analysis';
import { getLessonStatus, getSegmentOutcomes, type LessonDocument } from '../lesson';
import { getTimingId, type TeachRun } from '../run';
import type { BackupLesson } from './backupLesson';

/** Every stored record of one lesson, except an unfinished run. */
export interface LessonRecords extends LessonDocument {
  analyses: Analysis[];
}

function omitFields<Source extends object, Field extends keyof Source>(
  source: Source,
  ...fields: Field[]
): Omit<Source, Field> {
  const result: Partial<Source> = {};
  const omittedFields: (keyof Source)[] = fields;
  for (const field in source) {
    if (!omittedFields.includes(field)) result[field] = source[field];
  }
  return result as Omit<Source, Field>;
}

function toBackupRun(run: TeachRun | null): BackupLesson['run'] {
  if (run === null || run.endedAt === null) return null;
  return { ...omitFields(run, 'lessonId', 'state', 'pausedAt'), endedAt: run.endedAt };
}

export function toBackupLesson(records: LessonRecords): BackupLesson {
  return {
    ...omitFields(records.lesson, 'status'),
    segments: getSegmentOutcomes(records).map(({ segment, timing, rating }) => ({
      ...omitFields(segment, 'lessonId', 'position'),
      timing: timing && omitFields(timing, 'id', 'runId', 'segmentId'),
      engagement: rating && omitFields(rating, 'lessonId', 'segmentId'),
    })),
    run: toBackupRun(records.run),
    barriers: records.barriers.map((barrier) => omitFields(barrier, 'lessonId')),
    analyses: records.analyses.map((analysis) => omitFields(analysis, 'lessonId')),
  };
}

/** The inverse of `toBackupLesson`. */
export function fromBackupLesson(backupLesson: BackupLesson): LessonRecords {
  const { segments, run, barriers, analyses, ...lesson } = backupLesson;
  const lessonId = lesson.id;
  const childRecords: Omit<LessonRecords, 'lesson'> = {
    segments: segments.map(({ timing, engagement, ...segment }, position) => ({
      ...segment,
      lessonId,
      position,
    })),
    run: run && { ...run, lessonId, state: 'ended', pausedAt: null },
    timings: segments.flatMap(({ id: segmentId, timing }) =>
      run && timing
        ? { ...timing, id: getTimingId(run.id, segmentId), runId: run.id, segmentId }
        : [],
    ),
    ratings: segments.flatMap(({ id: segmentId, engagement }) =>
      engagement ? { ...engagement, lessonId, segmentId } : [],
    ),
    barriers: barriers.map((barrier) => ({ ...barrier, lessonId })),
    analyses: analyses.map((analysis) => ({ ...analysis, lessonId })),
  };
  return { ...childRecords, lesson: { ...lesson, status: getLessonStatus(childRecords) } };
}
