import { MAX_BACKUP_BYTES } from '@/domain/backup';
import { AbortError } from '@/services/abort';
import { restoreBackup, VALIDATION_FRACTION } from '@/services/backup/restoreBackup';
import { deleteLesson, updateLesson } from '@/services/database/mutations/lessonMutations';
import { startRun } from '@/services/database/mutations/runMutations';
import { findActiveRun } from '@/services/database/queries/findActiveRun';
import { createInputFile } from '../../fakes/FakeBackupFileStore';
import { createBackupText } from '../../support/backupActions';
import { editBackup, VERSION_1_TEXT } from '../../support/backupFiles';
import { createTestDatabase } from '../../support/createTestDatabase';
import { readLesson, storeLesson } from '../../support/factories';
import { isWriteStatement } from '../../support/SqlJsConnection';
import { TEST_NOW_MS } from '../../support/testClock';

const FIXTURE_FILE = createInputFile(VERSION_1_TEXT);
const FIXTURE_LESSONS = JSON.parse(VERSION_1_TEXT).lessons;
const FIRST_LESSON_ID = FIXTURE_LESSONS[0].id;

/** Returns the text of a backup whose last lesson ends several chunks after its first. */
function padBackup(text: string) {
  const lastIdIndex = text.indexOf(`"${FIXTURE_LESSONS[2].id}"`);
  return text.slice(0, lastIdIndex) + ' '.repeat(400_000) + text.slice(lastIdIndex);
}

async function createRestoredDatabase() {
  const testDatabase = await createTestDatabase();
  await restoreBackup(testDatabase.database, FIXTURE_FILE);
  return testDatabase;
}

// Every release must pass this test with the fixture unchanged.
it('restores every field of a version 1 file', async () => {
  const { database } = await createRestoredDatabase();

  const { lessons } = JSON.parse(await createBackupText(database));

  expect(lessons).toMatchObject(FIXTURE_LESSONS);
});

it("derives each lesson's status from its records", async () => {
  const { database } = await createRestoredDatabase();

  const documents = await Promise.all(FIXTURE_LESSONS.map(({ id }) => readLesson(database, id)));

  expect(documents.map(({ lesson }) => lesson.status)).toEqual(['reflected', 'taught', 'draft']);
});

it('counts the added and the existing lessons', async () => {
  const { database } = await createRestoredDatabase();
  await deleteLesson(database, { lessonId: FIRST_LESSON_ID });

  const counts = await restoreBackup(database, FIXTURE_FILE);

  expect(counts).toEqual({ addedCount: 1, existingCount: 2 });
});

it('leaves existing lessons untouched', async () => {
  const { database, connection } = await createRestoredDatabase();
  await updateLesson(database, { lessonId: FIRST_LESSON_ID, changes: { title: 'Edited since' } });
  await storeLesson(database);
  const expectedTables = connection.dumpTables();

  await restoreBackup(database, FIXTURE_FILE);

  expect(connection.dumpTables()).toEqual(expectedTables);
});

describe('a lesson that was backed up during a run', () => {
  async function restoreRunningLesson() {
    const { database: sourceDatabase } = await createTestDatabase();
    const { lessonId } = await storeLesson(sourceDatabase, { actualMinutes: [4, 12, 6] });
    await startRun(sourceDatabase, { lessonId, nowMs: TEST_NOW_MS });
    const { database } = await createTestDatabase();
    await restoreBackup(database, createInputFile(await createBackupText(sourceDatabase)));
    return { database, lessonId };
  }

  it('is restored with no live run', async () => {
    const { database } = await restoreRunningLesson();

    expect(await database.runQuery(findActiveRun)).toBeNull();
  });

  it('keeps the timings of its previous run', async () => {
    const { database, lessonId } = await restoreRunningLesson();

    const { timings } = await readLesson(database, lessonId);

    expect(timings.map(({ actualSeconds }) => actualSeconds)).toEqual([240, 720, 360]);
  });
});

it('writes nothing when only the last lesson is invalid', async () => {
  const { database, connection } = await createTestDatabase();
  const text = padBackup(editBackup(({ lessons }) => (lessons[2].title = '')));

  await expect(restoreBackup(database, createInputFile(text))).rejects.toThrow('invalidLesson');

  expect(connection.statements.filter(isWriteStatement)).toEqual([]);
});

it('refuses an oversized file without reading it', async () => {
  const { database } = await createTestDatabase();
  const file = { sizeBytes: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };

  await expect(restoreBackup(database, file)).rejects.toThrow('tooLarge');

  expect(file.readBytes).not.toHaveBeenCalled();
});

it.each(['lessons', 'segments', 'teachRuns', 'segmentTimings', 'barriers', 'analyses'])(
  'adds nothing when the insert into %s fails',
  async (tableName) => {
    const { database, connection } = await createTestDatabase();
    const expectedTables = connection.dumpTables();
    connection.shouldFail = (source) => source.startsWith(`INSERT INTO ${tableName}`);

    await expect(restoreBackup(database, FIXTURE_FILE)).rejects.toThrow('Injected failure');

    expect(connection.dumpTables()).toEqual(expectedTables);
  },
);

it('adds nothing when it is cancelled after its first inserts', async () => {
  const { database, connection } = await createTestDatabase();
  const expectedTables = connection.dumpTables();
  const controller = new AbortController();

  const restorePromise = restoreBackup(database, createInputFile(padBackup(VERSION_1_TEXT)), {
    signal: controller.signal,
    onProgress: (fraction) => fraction > VALIDATION_FRACTION && controller.abort(),
  });

  await expect(restorePromise).rejects.toThrow(AbortError);
  expect(connection.dumpTables()).toEqual(expectedTables);
});

it('reports progress that only increases, up to 1', async () => {
  const { database } = await createTestDatabase();
  const fractions: number[] = [];

  await restoreBackup(database, createInputFile(padBackup(VERSION_1_TEXT)), {
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual([...new Set(fractions)].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});
