import { createSegmentContent } from '@/domain/lesson';
import { copyLesson, deleteLesson } from '@/services/database/mutations/lessonMutations';
import { analysisTable } from '@/services/database/repositories/analysisRepository';
import { createTestDatabase } from '../../../support/createTestDatabase';
import {
  createLessonDetails,
  type LessonOptions,
  readLesson,
  storeLesson,
} from '../../../support/factories';

const REFLECTED_LESSON: LessonOptions = {
  segments: [
    createSegmentContent({
      title: 'Stations',
      plannedMinutes: 20,
      intent: 'explore',
      activity: 'Time the dye.',
      materials: ['Dye'],
      checkpointIds: ['7.1'],
      teacherNotes: 'Pour the water.',
    }),
  ],
  actualMinutes: [22],
  ratings: [{ rating: 4 }],
  barriers: [
    {
      segmentIndex: 0,
      description: 'Noise',
      learnersAffected: '',
      solution: '',
      checkpointIds: [],
    },
  ],
  summary: { actionStep: 'Use two rooms.' },
};

it('stores SQL in a title as text', async () => {
  const { database } = await createTestDatabase();
  const title = `Robert'); DROP TABLE lessons; -- "?" 💧`;

  const { lessonId } = await storeLesson(database, { title });

  expect((await readLesson(database, lessonId)).lesson.title).toBe(title);
});

describe('deleteLesson', () => {
  it('leaves no child rows', async () => {
    const { database, connection } = await createTestDatabase();
    const emptyTables = connection.dumpTables();
    const { lessonId } = await storeLesson(database, REFLECTED_LESSON);
    await database.runTransaction((sql) =>
      analysisTable.insert(sql, [
        {
          id: 'analysis',
          lessonId,
          createdAt: 0,
          modelStatus: 'ok',
          findings: [],
          failedSegmentIds: [],
        },
      ]),
    );

    await deleteLesson(database, { lessonId });

    expect(connection.dumpTables()).toEqual(emptyTables);
  });

  it('leaves other lessons unchanged', async () => {
    const { database, connection } = await createTestDatabase();
    await storeLesson(database, REFLECTED_LESSON);
    const expectedTables = connection.dumpTables();
    const { lessonId } = await storeLesson(database, REFLECTED_LESSON);

    await deleteLesson(database, { lessonId });

    expect(connection.dumpTables()).toEqual(expectedTables);
  });
});

describe('copyLesson', () => {
  async function copyReflectedLesson() {
    const { database } = await createTestDatabase();
    const { lessonId: sourceLessonId } = await storeLesson(database, REFLECTED_LESSON);
    const copyId = await copyLesson(database, {
      sourceLessonId,
      details: createLessonDetails({ className: '8A' }),
    });
    return {
      source: await readLesson(database, sourceLessonId),
      copy: await readLesson(database, copyId),
    };
  }

  it('copies every field of the plan', async () => {
    const { copy } = await copyReflectedLesson();

    expect(copy.segments).toMatchObject(REFLECTED_LESSON.segments);
  });

  it('copies no run or reflection', async () => {
    const { copy } = await copyReflectedLesson();

    expect(copy).toMatchObject({
      lesson: { status: 'draft', actionStep: '' },
      run: null,
      timings: [],
      ratings: [],
      barriers: [],
    });
  });

  it('leaves the source with its segments', async () => {
    const { source } = await copyReflectedLesson();

    expect(source.segments).toMatchObject(REFLECTED_LESSON.segments);
  });
});
