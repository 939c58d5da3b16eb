import { addDays } from 'date-fns/addDays';
import { toCalendarDate } from '@/domain/time';
import {
  LESSON_PAGE_SIZE,
  type LessonFilter,
  listLessonSummaries,
} from '@/services/database/queries/listLessonSummaries';
import { createTestDatabase } from '../../../support/createTestDatabase';
import { type LessonOptions, storeLesson } from '../../../support/factories';
import { TEST_NOW_MS, TEST_TODAY } from '../../../support/testClock';

const NO_FILTER: LessonFilter = { today: TEST_TODAY, searchText: '', classKey: null };

/** Stores `lessons` a millisecond apart, then reads every page. */
async function listTitles(lessons: LessonOptions[], filter: Partial<LessonFilter> = {}) {
  const { database } = await createTestDatabase();
  for (const lesson of lessons) {
    await storeLesson(database, lesson);
    jest.advanceTimersByTime(1);
  }
  const titles: string[] = [];
  let cursor = null;
  do {
    const page = await database.runQuery((sql) =>
      listLessonSummaries(sql, { ...NO_FILTER, ...filter }, cursor),
    );
    titles.push(...page.map(({ title }) => title));
    cursor = page[LESSON_PAGE_SIZE - 1];
  } while (cursor);
  return titles;
}

function createDatedLesson(dayOffset: number) {
  return { title: `Day ${dayOffset}`, date: toCalendarDate(addDays(TEST_NOW_MS, dayOffset)) };
}

it('orders today, then upcoming by soonest, then earlier by latest', async () => {
  const titles = await listTitles([-2, 2, 0, -1, 1].map(createDatedLesson));

  expect(titles).toEqual(['Day 0', 'Day 1', 'Day 2', 'Day -1', 'Day -2']);
});

it("orders today's lessons by creation", async () => {
  expect(await listTitles([{ title: 'B' }, { title: 'C' }, { title: 'A' }])).toEqual([
    'B',
    'C',
    'A',
  ]);
});

it.each([0, 10, 30, 45])(
  'pages through every lesson once, with %i upcoming',
  async (upcomingCount) => {
    const dayOffsets = Array.from({ length: 70 }, (_, index) =>
      index < upcomingCount ? index : upcomingCount - index - 1,
    );
    const lessons = dayOffsets.map(createDatedLesson);

    expect(await listTitles([...lessons].reverse())).toEqual(lessons.map(({ title }) => title));
  },
);

it('reads a page with its segments in one statement', async () => {
  const { database, connection } = await createTestDatabase();
  await storeLesson(database);
  connection.statements.length = 0;

  const [lesson] = await database.runQuery((sql) => listLessonSummaries(sql, NO_FILTER, null));

  expect(lesson.segments.map(({ plannedMinutes }) => plannedMinutes)).toEqual([5, 10, 5]);
  expect(connection.statements).toHaveLength(1);
});

it.each([
  ['ENERGIE', 'Énergie solaire'],
  ['solaire énergie', 'Énergie solaire'],
  ['%', '50% off'],
  ['_', 'snake_case'],
  ["ohm's", 'Ohm’s law'],
])('finds by %j only %j', async (searchText, expectedTitle) => {
  const lessons = ['Énergie solaire', '50% off', 'snake_case', 'Ohm’s law'].map((title) => ({
    title,
  }));

  expect(await listTitles(lessons, { searchText })).toEqual([expectedTitle]);
});

it('filters by class across spellings', async () => {
  const lessons = [
    { title: 'A', className: '7b' },
    { title: 'B', className: '8A' },
    { title: 'C', className: '7B ' },
  ];

  expect(await listTitles(lessons, { classKey: '7b' })).toEqual(['A', 'C']);
});
