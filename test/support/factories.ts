import { createSegmentContent, type LessonDetails, type SegmentContent } from '@/domain/lesson';
import type { Database } from '@/services/database/Database';
import { getLessonDocument } from '@/services/database/queries/getLessonDocument';
import { type LessonFixture, storeLessonFixture } from '../../dev/samples/storeLessonFixture';
import { TEST_TODAY } from './testClock';

export type LessonOptions = Partial<Omit<LessonFixture, 'details'>> & Partial<LessonDetails>;

export function createLessonDetails(overrides: Partial<LessonDetails> = {}): LessonDetails {
  return {
    title: 'Particles and diffusion',
    className: '7B',
    subject: 'Science',
    date: TEST_TODAY,
    learningIntentions: 'Explain diffusion using the particle model.',
    targetMinutes: 50,
    ...overrides,
  };
}

/** Returns segments titled "Segment 1", "Segment 2" and so on. */
export function createSegments(...plannedMinutes: number[]): SegmentContent[] {
  return plannedMinutes.map((minutes, index) =>
    createSegmentContent({ title: `Segment ${index + 1}`, plannedMinutes: minutes }),
  );
}

/** Stores a lesson. By default it is a draft for today with segments of 5, 10 and 5 minutes. */
export function storeLesson(database: Database, options: LessonOptions = {}) {
  const {
    segments = createSegments(5, 10, 5),
    actualMinutes,
    ratings,
    barriers,
    summary,
    ...details
  } = options;
  return storeLessonFixture(database, {
    details: createLessonDetails(details),
    segments,
    actualMinutes,
    ratings,
    barriers,
    summary,
  });
}

export function readLesson(database: Database, lessonId: string) {
  return database.runQuery((sql) => getLessonDocument(sql, lessonId));
}
