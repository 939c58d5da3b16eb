import type { Analysis, Finding } from '@/domain/ai/analysis';
import type { SqlExecutor } from '../SqlConnection';
import { Table } from '../Table';

export const analysisTable = new Table<Analysis>('analyses', {
  id: 'plain',
  lessonId: 'plain',
  createdAt: 'plain',
  modelStatus: 'plain',
  findings: 'json',
  failedSegmentIds: 'json',
});

/** Returns the lesson's analyses, newest first. */
export function listAnalyses(sql: SqlExecutor, lessonId: string): Promise<Analysis[]> {
  return analysisTable.select(sql, 'WHERE lessonId = ? ORDER BY createdAt DESC, rowid DESC', [
    lessonId,
  ]);
}

/** Sets the state of a finding in whichever of the lesson's analyses holds it. */
export async function updateFindingState(
  sql: SqlExecutor,
  lessonId: string,
  findingId: string,
  state: Finding['state'],
): Promise<void> {
  const analyses = await listAnalyses(sql, lessonId);
  const analysis = analyses.find(({ findings }) => findings.some(({ id }) => id === findingId));
  if (!analysis) return;
  const findings = analysis.findings.map((finding) =>
    finding.id === findingId ? { ...finding, state } : finding,
  );
  await analysisTable.upsert(sql, [{ ...analysis, findings }]);
}

export async function deleteAnalysesByStatus(
  sql: SqlExecutor,
  lessonId: string,
  modelStatus: Analysis['modelStatus'],
): Promise<void> {
  await sql.runAsync('DELETE FROM analyses WHERE lessonId = ? AND modelStatus = ?', [
    lessonId,
    modelStatus,
  ]);
}
