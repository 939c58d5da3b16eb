import { analysisSchema } from '@/domain/ai/analysis';
import type { AnalysisResult } from '@/domain/ai/findings';
import { createId } from '../createId';
import type { Database } from '../Database';
import {
  analysisTable,
  deleteAnalysesByStatus,
  updateFindingState,
} from '../repositories/analysisRepository';
import { runLessonTransaction } from './runLessonTransaction';

/**
 * Stores `result` and returns its id. An unavailable or failed analysis has no findings, so it
 * replaces the lesson's previous one of that status.
 */
export function saveAnalysis(
  database: Database,
  { lessonId, result }: { lessonId: string; result: AnalysisResult },
): Promise<string> {
  return runLessonTransaction(database, lessonId, async (sql) => {
    const analysis = analysisSchema.parse({
      ...result,
      id: createId(),
      lessonId,
      createdAt: Date.now(),
      findings: result.findings.map((finding) => ({ ...finding, id: createId(), state: 'open' })),
    });
    if (result.modelStatus !== 'ok')
      await deleteAnalysesByStatus(sql, lessonId, result.modelStatus);
    await analysisTable.insert(sql, [analysis]);
    return analysis.id;
  });
}

/** Dismisses a finding or reopens it. Only saving a barrier accepts one. */
export function setFindingState(
  database: Database,
  {
    lessonId,
    findingId,
    state,
  }: { lessonId: string; findingId: string; state: 'open' | 'dismissed' },
): Promise<void> {
  return runLessonTransaction(database, lessonId, (sql) =>
    updateFindingState(sql, lessonId, findingId, state),
  );
}
