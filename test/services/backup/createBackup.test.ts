import { AbortError } from '@/services/abort';
import { createBackup } from '@/services/backup/createBackup';
import { deleteLesson } from '@/services/database/mutations/lessonMutations';
import { FakeBackupFileStore } from '../../fakes/FakeBackupFileStore';
import { createBackupText } from '../../support/backupActions';
import { createTestDatabase } from '../../support/createTestDatabase';
import { storeLesson } from '../../support/factories';

/** More than two batches. */
const LESSON_COUNT = 60;

async function createFilledDatabase() {
  const { database } = await createTestDatabase();
  for (let index = 0; index < LESSON_COUNT; index += 1) await storeLesson(database);
  return database;
}

it('writes every batch into one JSON document', async () => {
  const database = await createFilledDatabase();

  const backupText = await createBackupText(database);

  expect(JSON.parse(backupText).lessons).toHaveLength(LESSON_COUNT);
});

it('names the file after the local date', async () => {
  const { database } = await createTestDatabase();

  const { file } = await createBackup(database, new FakeBackupFileStore());

  expect(file.name).toBe('Lesson Arc backup 2027-01-11.json');
});

it('reports progress after each batch', async () => {
  const database = await createFilledDatabase();
  const onProgress = jest.fn();

  await createBackup(database, new FakeBackupFileStore(), { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([25 / 60, 50 / 60, 1]);
});

it('leaves out a lesson that is deleted during the backup', async () => {
  const database = await createFilledDatabase();
  const { lessonId } = await storeLesson(database, { date: '2030-01-01' });
  const onProgress = () => void deleteLesson(database, { lessonId });

  const backup = await createBackup(database, new FakeBackupFileStore(), { onProgress });

  expect(backup.lessonCount).toBe(LESSON_COUNT);
});

it('stops at the next batch when it is cancelled', async () => {
  const database = await createFilledDatabase();
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const backupPromise = createBackup(database, new FakeBackupFileStore(), {
    signal: controller.signal,
    onProgress,
  });

  await expect(backupPromise).rejects.toThrow(AbortError);
  expect(onProgress).toHaveBeenCalledTimes(1);
});

it('deletes the partial file when a write fails', async () => {
  const { database } = await createTestDatabase();
  const fileStore = new FakeBackupFileStore();
  fileStore.appendText.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(createBackup(database, fileStore)).rejects.toThrow('No space');

  expect(fileStore.clearCache).toHaveBeenCalled();
});
