import { listLessonNames } from '@/services/database/queries/listLessonNames';
import { createTestDatabase } from '../../../support/createTestDatabase';
import { type LessonOptions, storeLesson } from '../../../support/factories';

async function listClassNames(...lessons: LessonOptions[]) {
  const { database } = await createTestDatabase();
  for (const lesson of lessons) await storeLesson(database, lesson);
  const classes = await database.runQuery((sql) => listLessonNames(sql, 'className'));
  return classes.map(({ name }) => name);
}

it('lists "7B" and "7b " as one class, in its earliest spelling', async () => {
  expect(
    await listClassNames({ className: '7b ' }, { className: '7B', date: '2027-01-04' }),
  ).toEqual(['7B']);
});

it('lists the class with the latest lesson first', async () => {
  expect(
    await listClassNames({ className: '7B', date: '2020-09-01' }, { className: '8A' }),
  ).toEqual(['8A', '7B']);
});

it('leaves out lessons with no class', async () => {
  expect(await listClassNames({ className: '' })).toEqual([]);
});
