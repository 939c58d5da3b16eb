import { createSegmentContent } from '@/domain/lesson';
import { toCalendarDate } from '@/domain/time';
import type { Database } from '@/services/database/Database';
import { lessonTable } from '@/services/database/repositories/lessonRepository';
import { addDays } from 'date-fns/addDays';
import { EXTREME_LESSONS } from './extremeLessons';
import type { SampleLesson } from './SampleLesson';
import { storeLessonFixture } from './storeLessonFixture';
import { TYPICAL_LESSONS } from './typicalLessons';

const SAMPLE_SETS: Record<'typical' | 'extreme', readonly SampleLesson[]> = {
  typical: TYPICAL_LESSONS,
  extreme: EXTREME_LESSONS,
};

/** Stores a set of sample lessons, dated around today, if the database has no lessons. */
export async function loadSampleLessons(
  database: Database,
  setName: keyof typeof SAMPLE_SETS,
): Promise<void> {
  const storedLessons = await database.runQuery((sql) => lessonTable.select(sql, 'LIMIT 1', []));
  if (storedLessons.length > 0) return;

  for (const { dayOffset, details, segments, ...reflection } of SAMPLE_SETS[setName]) {
    await storeLessonFixture(database, {
      details: { ...details, date: toCalendarDate(addDays(Date.now(), dayOffset)) },
      segments: segments.map(([title, plannedMinutes, intent, activity, otherFields]) =>
        createSegmentContent({ title, plannedMinutes, intent, activity, ...otherFields }),
      ),
      ...reflection,
    });
  }
}
