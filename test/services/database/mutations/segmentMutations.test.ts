import { startRun } from '@/services/database/mutations/runMutations';
import {
  addSegments,
  deleteSegment,
  moveSegment,
  updateSegment,
} from '@/services/database/mutations/segmentMutations';
import { createTestDatabase } from '../../../support/createTestDatabase';
import {
  createSegments,
  type LessonOptions,
  readLesson,
  storeLesson,
} from '../../../support/factories';

const [FIRST_SEGMENT] = createSegments(5);

async function createLessonDatabase(options?: LessonOptions) {
  const { database } = await createTestDatabase();
  const { lessonId, segmentIds } = await storeLesson(database, options);
  return { database, lessonId, segmentId: segmentIds[0] };
}

it('rejects a plan of 101 segments', async () => {
  const { database, lessonId } = await createLessonDatabase({
    segments: createSegments(...Array(100).fill(1)),
  });

  const addition = addSegments(database, { lessonId, segments: [FIRST_SEGMENT], mode: 'append' });

  await expect(addition).rejects.toThrow('at most 100 segments, received 101');
});

describe('in a reflected lesson', () => {
  const REFLECTED_LESSON: LessonOptions = {
    segments: createSegments(5, 10),
    actualMinutes: [6, 9],
    ratings: [{ rating: 2 }, { rating: 5 }],
    barriers: [
      {
        segmentIndex: 0,
        description: 'Noise',
        learnersAffected: '',
        solution: '',
        checkpointIds: [],
      },
    ],
  };

  it("deletes a segment's timing and rating with it", async () => {
    const { database, ...reference } = await createLessonDatabase(REFLECTED_LESSON);

    await deleteSegment(database, reference);

    expect(await readLesson(database, reference.lessonId)).toMatchObject({
      timings: [{ actualSeconds: 540 }],
      ratings: [{ rating: 5 }],
    });
  });

  it("keeps a deleted segment's barriers, unlinked", async () => {
    const { database, ...reference } = await createLessonDatabase(REFLECTED_LESSON);

    await deleteSegment(database, reference);

    expect((await readLesson(database, reference.lessonId)).barriers).toMatchObject([
      { description: 'Noise', segmentId: null },
    ]);
  });

  it('returns the status to taught when a segment is added', async () => {
    const { database, lessonId } = await createLessonDatabase(REFLECTED_LESSON);

    await addSegments(database, { lessonId, segments: [FIRST_SEGMENT], mode: 'append' });

    expect((await readLesson(database, lessonId)).lesson.status).toBe('taught');
  });

  it('keeps the taught minutes when the planned minutes change', async () => {
    const { database, ...reference } = await createLessonDatabase(REFLECTED_LESSON);

    await updateSegment(database, {
      ...reference,
      content: { ...FIRST_SEGMENT, plannedMinutes: 30 },
    });

    expect((await readLesson(database, reference.lessonId)).timings[0]).toMatchObject({
      plannedMinutes: 5,
      actualSeconds: 360,
    });
  });
});

describe('during a run', () => {
  it.each([
    ['a move', (database, reference) => moveSegment(database, { ...reference, toIndex: 1 })],
    ['a deletion', deleteSegment],
    [
      'an addition',
      (database, reference) =>
        addSegments(database, { ...reference, segments: [FIRST_SEGMENT], mode: 'append' }),
    ],
    [
      'new minutes',
      (database, reference) =>
        updateSegment(database, { ...reference, content: { ...FIRST_SEGMENT, plannedMinutes: 6 } }),
    ],
  ])('rejects %s', async (_name, mutate) => {
    const { database, ...reference } = await createLessonDatabase();
    await startRun(database, { ...reference, nowMs: 0 });

    await expect(mutate(database, reference)).rejects.toThrow('order and minutes are locked');
  });

  it('saves new text', async () => {
    const { database, ...reference } = await createLessonDatabase();
    await startRun(database, { ...reference, nowMs: 0 });

    await updateSegment(database, {
      ...reference,
      content: { ...FIRST_SEGMENT, title: 'Starter' },
    });

    expect((await readLesson(database, reference.lessonId)).segments[0].title).toBe('Starter');
  });
});
