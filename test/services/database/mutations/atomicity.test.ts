import { readdirSync } from 'node:fs';
import path from 'node:path';
import { applyRunCommand } from '@/domain/run';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { saveAnalysis, setFindingState } from '@/services/database/mutations/analysisMutations';
import { appendRatingNote } from '@/services/database/mutations/appendRatingNote';
import {
  createBarrier,
  deleteBarrier,
  updateBarrier,
} from '@/services/database/mutations/barrierMutations';
import { deleteAllData } from '@/services/database/mutations/deleteAllData';
import {
  copyLesson,
  createLesson,
  deleteLesson,
  updateLesson,
} from '@/services/database/mutations/lessonMutations';
import { saveRating } from '@/services/database/mutations/ratingMutations';
import {
  correctActualMinutes,
  deleteUnfinishedRun,
  markAsTaught,
  saveRun,
  startRun,
} from '@/services/database/mutations/runMutations';
import { saveDraft } from '@/services/database/mutations/saveDraft';
import { savePlan } from '@/services/database/mutations/savePlan';
import {
  addSegments,
  deleteSegment,
  duplicateSegment,
  moveSegment,
  updateSegment,
} from '@/services/database/mutations/segmentMutations';
import { updateSettings } from '@/services/database/mutations/settingsMutations';
import { listAnalyses } from '@/services/database/repositories/analysisRepository';
import { createInputFile } from '../../../fakes/FakeBackupFileStore';
import { VERSION_1_TEXT } from '../../../support/backupFiles';
import { createTestDatabase } from '../../../support/createTestDatabase';
import {
  createLessonDetails,
  createSegments,
  readLesson,
  storeLesson,
} from '../../../support/factories';

const details = createLessonDetails({ title: 'Fractions' });
const segments = createSegments(7, 8);
const barrier = {
  description: 'Noise',
  segmentId: null,
  learnersAffected: '',
  solution: '',
  checkpointIds: [],
};
const finding = { type: 'barrier', segmentId: null, explanation: 'Was it noisy?', suggestions: [] };
const analysisResult = { modelStatus: 'ok', findings: [finding, finding], failedSegmentIds: [] };

/** Stores a draft, and a reflected lesson with a kept finding and an open one. */
async function createFixture() {
  const { database, connection } = await createTestDatabase();
  const draft = await storeLesson(database);
  const { lessonId, segmentIds } = await storeLesson(database, {
    actualMinutes: [5, 10],
    ratings: [{ rating: 3 }, { rating: 4 }, { isSkipped: true }],
  });
  await saveAnalysis(database, { lessonId, result: analysisResult });
  const [{ findings }] = await database.runQuery((sql) => listAnalyses(sql, lessonId));
  await createBarrier(database, { lessonId, content: barrier, finding: findings[0] });
  const [{ id: barrierId }] = (await readLesson(database, lessonId)).barriers;
  const ids = { lessonId, segmentId: segmentIds[0], barrierId, findingId: findings[1].id };
  return { database, connection, ids, draftId: draft.lessonId };
}

async function prepareRunCommand({ database, ids }, command) {
  const run = await startRun(database, { ...ids, nowMs: 0 });
  return { ...run, state: applyRunCommand(run.state, command, 60_000) };
}

/** Each mutation, with a function that returns its input. */
const MUTATIONS = [
  [createLesson, () => ({ details, segments })],
  [copyLesson, ({ ids }) => ({ sourceLessonId: ids.lessonId, details })],
  [updateLesson, ({ ids }) => ({ ...ids, changes: details })],
  [deleteLesson, ({ ids }) => ids],
  [addSegments, ({ ids }) => ({ ...ids, segments, mode: 'replace' })],
  [updateSegment, ({ ids }) => ({ ...ids, content: segments[0] })],
  [duplicateSegment, ({ ids }) => ({ ...ids, content: segments[0] })],
  [moveSegment, ({ ids }) => ({ ...ids, toIndex: 2 })],
  [deleteSegment, ({ ids }) => ids],
  [savePlan, ({ ids }) => ({ destination: ids, segments, mode: 'append' })],
  [
    saveDraft,
    ({ ids }) => ({ destination: ids, segments, mode: 'replace', changes: { targetMinutes: 15 } }),
  ],
  [startRun, ({ ids }) => ({ ...ids, nowMs: 0 })],
  [saveRun, (fixture) => prepareRunCommand(fixture, { type: 'next' })],
  [saveRun, (fixture) => prepareRunCommand(fixture, { type: 'end' })],
  [deleteUnfinishedRun, ({ database, ids }) => startRun(database, { ...ids, nowMs: 0 })],
  [markAsTaught, ({ draftId }) => ({ lessonId: draftId, nowMs: 0 })],
  [correctActualMinutes, ({ ids }) => ({ ...ids, actualMinutes: 9 })],
  [saveRating, ({ ids }) => ({ ...ids, changes: { rating: null } })],
  [appendRatingNote, ({ ids }) => ({ ...ids, text: 'Slow start' })],
  [
    createBarrier,
    ({ ids }) => ({ ...ids, content: barrier, finding: { id: ids.findingId, type: 'barrier' } }),
  ],
  [updateBarrier, ({ ids }) => ({ ...ids, content: { ...barrier, solution: 'Two rooms' } })],
  [deleteBarrier, ({ ids }) => ids],
  [
    saveAnalysis,
    ({ ids }) => ({ ...ids, result: { ...analysisResult, modelStatus: 'failed', findings: [] } }),
  ],
  [setFindingState, ({ ids }) => ({ ...ids, state: 'dismissed' })],
  [updateSettings, () => ({ chimeOn: false })],
  [restoreBackup, () => createInputFile(VERSION_1_TEXT)],
  [deleteAllData, () => undefined],
].map(([mutate, createInput]) => ({ name: mutate.name, mutate, createInput }));

async function prepareMutation({ mutate, createInput }) {
  const fixture = await createFixture();
  const input = await createInput(fixture);
  fixture.connection.statements.length = 0;
  return { connection: fixture.connection, runMutation: () => mutate(fixture.database, input) };
}

it.each(MUTATIONS)(
  '$name changes nothing when any one statement fails, and can be retried',
  async (mutation) => {
    const reference = await prepareMutation(mutation);
    await reference.runMutation();

    for (const statementIndex of reference.connection.statements.keys()) {
      const { connection, runMutation } = await prepareMutation(mutation);
      const initialTables = connection.dumpTables();
      connection.shouldFail = () => connection.statements.length === statementIndex + 1;

      await expect(runMutation()).rejects.toThrow('Injected failure');
      expect(connection.dumpTables()).toEqual(initialTables);

      await runMutation();
      expect(connection.dumpTables()).not.toEqual(initialTables);
    }
  },
);

it('covers every mutation', () => {
  const directory = path.dirname(require.resolve('@/services/database/mutations/savePlan'));
  const exportNames = readdirSync(directory).flatMap((fileName) =>
    Object.keys(jest.requireActual(path.join(directory, fileName))),
  );

  const uncoveredNames = exportNames.filter(
    (exportName) => !MUTATIONS.some(({ name }) => name === exportName),
  );

  // These are steps of the mutations above, or change no row.
  expect(uncoveredNames.sort()).toEqual([
    'insertMissingLessons',
    'insertSegments',
    'purgeDeletedRows',
    'runLessonTransaction',
    'updatePlan',
  ]);
});
