import { saveAnalysis } from '@/services/database/mutations/analysisMutations';
import { listAnalyses } from '@/services/database/repositories/analysisRepository';
import { createTestDatabase } from '../../../support/createTestDatabase';
import { storeLesson } from '../../../support/factories';

it('keeps every successful analysis, and the latest of each other status', async () => {
  const { database } = await createTestDatabase();
  const { lessonId } = await storeLesson(database);

  for (const modelStatus of ['ok', 'failed', 'unavailable', 'ok', 'unavailable'] as const) {
    const result = { modelStatus, findings: [], failedSegmentIds: [] };
    await saveAnalysis(database, { lessonId, result });
  }

  const analyses = await database.runQuery((sql) => listAnalyses(sql, lessonId));
  expect(analyses.map(({ modelStatus }) => modelStatus)).toEqual([
    'unavailable',
    'ok',
    'failed',
    'ok',
  ]);
});
