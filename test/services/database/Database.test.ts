import { applyDueTransitions } from '@/domain/run';
import { Database } from '@/services/database/Database';
import { saveRating } from '@/services/database/mutations/ratingMutations';
import { saveRun, startRun } from '@/services/database/mutations/runMutations';
import { moveSegment } from '@/services/database/mutations/segmentMutations';
import { findActiveRun } from '@/services/database/queries/findActiveRun';
import { createTestDatabase } from '../../support/createTestDatabase';
import { readLesson, storeLesson } from '../../support/factories';
import { SqlJsConnection } from '../../support/SqlJsConnection';

describe('open', () => {
  it('keeps the stored data when it runs again', async () => {
    const { database, connection } = await createTestDatabase();
    await storeLesson(database);
    const expectedTables = connection.dumpTables();

    await database.open();

    expect(connection.dumpTables()).toEqual(expectedTables);
  });

  it('leaves no table behind when a migration fails', async () => {
    const connection = new SqlJsConnection();
    connection.shouldFail = (source) => source.startsWith('PRAGMA user_version =');

    await expect(new Database(async () => connection).open()).rejects.toThrow('Injected failure');

    expect(connection.dumpTables()).toEqual({});
  });

  it('rejects a database from a later release', async () => {
    const { database, connection } = await createTestDatabase();
    await connection.execAsync('PRAGMA user_version = 99');

    await expect(database.open()).rejects.toThrow(/user_version must be at most \d+, received 99/);
  });
});

describe('overlapping writes', () => {
  it('applies a move, a rating and a transition that start together', async () => {
    const { database } = await createTestDatabase();
    const { lessonId, segmentIds } = await storeLesson(database, { actualMinutes: [5, 10, 5] });
    const lessonRun = await startRun(database, { ...(await storeLesson(database)), nowMs: 0 });

    await Promise.all([
      moveSegment(database, { lessonId, segmentId: segmentIds[2], toIndex: 0 }),
      saveRating(database, { lessonId, segmentId: segmentIds[0], changes: { rating: 4 } }),
      saveRun(database, { ...lessonRun, state: applyDueTransitions(lessonRun.state, 300_000) }),
    ]);

    const { segments, ratings } = await readLesson(database, lessonId);
    expect(segments[0].id).toBe(segmentIds[2]);
    expect(ratings).toMatchObject([{ rating: 4 }]);
    expect((await database.runQuery(findActiveRun)).state.segmentIndex).toBe(1);
  });

  it('keeps a write that overlaps a failing transaction', async () => {
    const { database } = await createTestDatabase();
    const { lessonId, segmentIds } = await storeLesson(database);

    await Promise.allSettled([
      saveRating(database, { lessonId, segmentId: 'missing', changes: { rating: 1 } }),
      saveRating(database, { lessonId, segmentId: segmentIds[0], changes: { rating: 4 } }),
    ]);

    expect((await readLesson(database, lessonId)).ratings).toMatchObject([{ rating: 4 }]);
  });
});
