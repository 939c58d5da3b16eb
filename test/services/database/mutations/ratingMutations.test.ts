import type { RatingContent } from '@/domain/reflection';
import { saveRating } from '@/services/database/mutations/ratingMutations';
import { createTestDatabase } from '../../../support/createTestDatabase';
import { type LessonOptions, readLesson, storeLesson } from '../../../support/factories';

async function createLessonFixture(options: LessonOptions) {
  const { database } = await createTestDatabase();
  const { lessonId, segmentIds } = await storeLesson(database, options);
  return {
    saveChanges: (segmentIndex: number, changes: Partial<RatingContent>) =>
      saveRating(database, { lessonId, segmentId: segmentIds[segmentIndex], changes }),
    readDocument: () => readLesson(database, lessonId),
  };
}

it('counts a skipped segment towards the reflected status', async () => {
  const { saveChanges, readDocument } = await createLessonFixture({
    actualMinutes: [5, 10],
    ratings: [{ rating: 4 }, { rating: 3 }],
  });

  await saveChanges(2, { isSkipped: true });

  expect((await readDocument()).lesson.status).toBe('reflected');
});

it('rejects isSkipped for a segment that the run reached', async () => {
  const { saveChanges } = await createLessonFixture({ actualMinutes: [5, 10] });

  await expect(saveChanges(1, { isSkipped: true })).rejects.toThrow('has coverage reached');
});

it('rejects isSkipped in a draft', async () => {
  const { saveChanges } = await createLessonFixture({});

  await expect(saveChanges(0, { isSkipped: true })).rejects.toThrow('has coverage noRun');
});

it('applies overlapping writes of different fields to one record', async () => {
  const { saveChanges, readDocument } = await createLessonFixture({ actualMinutes: [5] });

  await Promise.all([saveChanges(0, { rating: 4 }), saveChanges(0, { note: 'Lively' })]);

  expect((await readDocument()).ratings).toMatchObject([{ rating: 4, note: 'Lively' }]);
});
