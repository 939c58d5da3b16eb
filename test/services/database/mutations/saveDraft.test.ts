import { saveDraft } from '@/services/database/mutations/saveDraft';
import { createTestDatabase } from '../../../support/createTestDatabase';
import { createSegments, readLesson, storeLesson } from '../../../support/factories';

const CHANGES = { learningIntentions: 'Describe osmosis.', targetMinutes: 75 };

async function createStoredLesson() {
  const { database, connection } = await createTestDatabase();
  const { lessonId } = await storeLesson(database);
  const input = {
    destination: { lessonId },
    segments: createSegments(75),
    mode: 'replace',
    changes: CHANGES,
  } as const;
  return { database, connection, lessonId, input };
}

it('saves the changes to a stored lesson', async () => {
  const { database, lessonId, input } = await createStoredLesson();

  await saveDraft(database, input);

  expect((await readLesson(database, lessonId)).lesson).toMatchObject(CHANGES);
});

it('saves no changes if the segments fail to save', async () => {
  const { database, connection, lessonId, input } = await createStoredLesson();
  const documentBefore = await readLesson(database, lessonId);
  connection.shouldFail = (source) => source.includes('INSERT INTO segments');

  await expect(saveDraft(database, input)).rejects.toThrow();

  expect(await readLesson(database, lessonId)).toEqual(documentBefore);
});
