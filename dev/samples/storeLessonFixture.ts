import type { LessonDetails, ReflectionSummary, SegmentContent } from '@/domain/lesson';
import type { BarrierContent, RatingContent } from '@/domain/reflection';
import { applyRunCommand } from '@/domain/run';
import { MS_PER_MINUTE, parseCalendarDate } from '@/domain/time';
import type { Database } from '@/services/database/Database';
import { createBarrier } from '@/services/database/mutations/barrierMutations';
import { createLesson, updateLesson } from '@/services/database/mutations/lessonMutations';
import { saveRating } from '@/services/database/mutations/ratingMutations';
import { saveRun, startRun } from '@/services/database/mutations/runMutations';
import { listSegments } from '@/services/database/repositories/segmentRepository';

export interface LessonFixture {
  details: LessonDetails;
  segments: readonly SegmentContent[];
  /** The minutes spent in each segment that the run reached. Leave it out for a draft. */
  actualMinutes?: readonly number[];
  /** By segment index. */
  ratings?: readonly (Partial<RatingContent> | null)[];
  barriers?: readonly (Omit<BarrierContent, 'segmentId'> & { segmentIndex?: number })[];
  summary?: Partial<ReflectionSummary>;
}

export interface StoredLessonIds {
  lessonId: string;
  segmentIds: string[];
}

const START_HOUR = 9;

async function storeEndedRun(
  database: Database,
  lessonId: string,
  { details, actualMinutes = [] }: LessonFixture,
): Promise<void> {
  let nowMs = parseCalendarDate(details.date).setHours(START_HOUR);
  const lessonRun = await startRun(database, { lessonId, nowMs });
  let state = { ...lessonRun.state, autoAdvance: false };
  for (const [index, minutes] of actualMinutes.entries()) {
    nowMs += Math.round(minutes * MS_PER_MINUTE);
    const type = index === actualMinutes.length - 1 ? 'end' : 'next';
    state = applyRunCommand(state, { type }, nowMs);
  }
  await saveRun(database, { ...lessonRun, state });
}

/** Stores `fixture` through the app's own mutations. */
export async function storeLessonFixture(
  database: Database,
  fixture: LessonFixture,
): Promise<StoredLessonIds> {
  const lessonId = await createLesson(database, fixture);
  const segments = await database.runQuery((sql) => listSegments(sql, lessonId));
  const segmentIds = segments.map(({ id }) => id);

  if (fixture.actualMinutes) await storeEndedRun(database, lessonId, fixture);
  for (const [index, segmentId] of segmentIds.entries()) {
    const changes = fixture.ratings?.[index];
    if (changes) await saveRating(database, { lessonId, segmentId, changes });
  }
  for (const { segmentIndex = -1, ...barrier } of fixture.barriers ?? []) {
    const content = { ...barrier, segmentId: segmentIds[segmentIndex] ?? null };
    await createBarrier(database, { lessonId, content });
  }
  if (fixture.summary) await updateLesson(database, { lessonId, changes: fixture.summary });

  return { lessonId, segmentIds };
}
