import type { CalendarDate } from '../time';
import type { Lesson } from './lesson';
import type { SegmentOutline } from './segment';

/** What a card in the lessons list shows. */
export interface LessonSummary extends Pick<
  Lesson,
  'id' | 'title' | 'className' | 'date' | 'status' | 'createdAt'
> {
  segments: SegmentOutline[];
}

export type DateGroup = 'today' | 'upcoming' | 'earlier';

export function getDateGroup(date: CalendarDate, today: CalendarDate): DateGroup {
  if (date === today) return 'today';
  return date > today ? 'upcoming' : 'earlier';
}

/** Returns the first of today's `lessons` that has a plan and has not been taught. */
export function findNextLesson(
  lessons: readonly LessonSummary[],
  today: CalendarDate,
): LessonSummary | undefined {
  return lessons.find(
    ({ date, status, segments }) => date === today && status === 'draft' && segments.length > 0,
  );
}
