import type { Intent, LessonDetails, SegmentContent } from '@/domain/lesson';
import type { LessonFixture } from './storeLessonFixture';

export type SampleSegment = [
  title: string,
  plannedMinutes: number,
  intent: Intent | null,
  activity: string,
  otherFields?: Partial<SegmentContent>,
];

export interface SampleLesson extends Omit<LessonFixture, 'details' | 'segments'> {
  /** Days from today. */
  dayOffset: number;
  details: Omit<LessonDetails, 'date'>;
  segments: SampleSegment[];
}
