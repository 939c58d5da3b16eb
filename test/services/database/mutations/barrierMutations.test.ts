import type { Finding } from '@/domain/ai/analysis';
import { createBarrierContent } from '@/domain/reflection';
import {
  createBarrier,
  deleteBarrier,
  updateBarrier,
} from '@/services/database/mutations/barrierMutations';
import { analysisTable, listAnalyses } from '@/services/database/repositories/analysisRepository';
import { createTestDatabase } from '../../../support/createTestDatabase';
import { readLesson, storeLesson } from '../../../support/factories';

const FINDING: Finding = {
  id: 'finding',
  type: 'illusion',
  segmentId: null,
  explanation: 'Busy, but learning?',
  suggestions: [],
  state: 'open',
};
const CONTENT = createBarrierContent({ description: FINDING.explanation }, []);

/** Stores a lesson with one barrier that was added from `FINDING`. */
async function storeAcceptedFinding() {
  const { database } = await createTestDatabase();
  const { lessonId } = await storeLesson(database);
  await database.runTransaction((sql) =>
    analysisTable.insert(sql, [
      {
        id: 'analysis',
        lessonId,
        createdAt: 0,
        modelStatus: 'ok',
        findings: [FINDING],
        failedSegmentIds: [],
      },
    ]),
  );
  await createBarrier(database, { lessonId, content: CONTENT, finding: FINDING });
  const [barrier] = (await readLesson(database, lessonId)).barriers;
  async function readFindingState() {
    const [analysis] = await database.runQuery((sql) => listAnalyses(sql, lessonId));
    return analysis.findings[0].state;
  }
  return { database, lessonId, barrier, readFindingState };
}

it('accepts the finding that a barrier is added from', async () => {
  const { readFindingState } = await storeAcceptedFinding();

  expect(await readFindingState()).toBe('accepted');
});

it('reopens the finding when its barrier is deleted', async () => {
  const { database, lessonId, barrier, readFindingState } = await storeAcceptedFinding();

  await deleteBarrier(database, { lessonId, barrierId: barrier.id });

  expect(await readFindingState()).toBe('open');
});

it('changes only the content of an updated barrier', async () => {
  const { database, lessonId, barrier } = await storeAcceptedFinding();
  const content = { ...CONTENT, solution: 'Ask one question' };

  await updateBarrier(database, { lessonId, barrierId: barrier.id, content });

  expect((await readLesson(database, lessonId)).barriers).toEqual([{ ...barrier, ...content }]);
});

it('rejects an update of a deleted barrier', async () => {
  const { database, lessonId, barrier } = await storeAcceptedFinding();
  await deleteBarrier(database, { lessonId, barrierId: barrier.id });

  const update = updateBarrier(database, { lessonId, barrierId: barrier.id, content: CONTENT });

  await expect(update).rejects.toThrow(`No barrier has barrierId ${barrier.id}`);
});
