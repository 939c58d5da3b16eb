import { deleteAllData, purgeDeletedRows } from '@/services/database/mutations/deleteAllData';
import { deleteLesson } from '@/services/database/mutations/lessonMutations';
import { startRun } from '@/services/database/mutations/runMutations';
import { updateSettings } from '@/services/database/mutations/settingsMutations';
import { createTestDatabase } from '../../support/createTestDatabase';
import { storeLesson } from '../../support/factories';
import { TEST_NOW_MS } from '../../support/testClock';

const LEARNING_INTENTIONS = 'Confidential note. '.repeat(250);

async function createFilledDatabase() {
  const { database, connection } = await createTestDatabase();
  const { lessonId } = await storeLesson(database, {
    learningIntentions: LEARNING_INTENTIONS,
    actualMinutes: [5, 10, 5],
    ratings: [{ rating: 4 }],
  });
  await startRun(database, { lessonId, nowMs: TEST_NOW_MS });
  await updateSettings(database, { chimeOn: false });
  return { database, connection };
}

it('leaves the tables of a fresh install', async () => {
  const { database, connection } = await createFilledDatabase();
  const freshInstall = await createTestDatabase();

  await deleteAllData(database);

  expect(connection.dumpTables()).toEqual(freshInstall.connection.dumpTables());
});

it('leaves a database that opens at the next launch', async () => {
  const { database } = await createFilledDatabase();

  await deleteAllData(database);

  await expect(database.open()).resolves.toBeUndefined();
});

it('leaves cascades working', async () => {
  const { database, connection } = await createFilledDatabase();
  await deleteAllData(database);
  await purgeDeletedRows(database);
  const { lessonId } = await storeLesson(database);

  await deleteLesson(database, { lessonId });

  expect(connection.dumpTables().segments).toEqual([]);
});

it('deletes nothing when the schema cannot be created again', async () => {
  const { database, connection } = await createFilledDatabase();
  const expectedTables = connection.dumpTables();
  connection.shouldFail = (source) => source.includes('CREATE TABLE');

  await expect(deleteAllData(database)).rejects.toThrow('Injected failure');

  expect(connection.dumpTables()).toEqual(expectedTables);
});

it('leaves no deleted text in the database file after the purge', async () => {
  const { database, connection } = await createFilledDatabase();
  for (let index = 0; index < 20; index += 1) {
    await storeLesson(database, { learningIntentions: LEARNING_INTENTIONS });
  }

  await deleteAllData(database);
  await purgeDeletedRows(database);

  const fileBytes = Buffer.from(connection['database'].export());
  expect(fileBytes.includes('Confidential')).toBe(false);
});
