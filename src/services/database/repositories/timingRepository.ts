import type { SegmentTiming } from '@/domain/run';
import type { SqlExecutor } from '../SqlConnection';
import { Table } from '../Table';

export const timingTable = new Table<SegmentTiming>('segmentTimings', {
  id: 'plain',
  runId: 'plain',
  segmentId: 'plain',
  startedAtMs: 'plain',
  endedAtMs: 'plain',
  plannedMinutes: 'plain',
  extensionMs: 'plain',
  durationMs: 'plain',
  actualSeconds: 'plain',
});

export function listTimings(sql: SqlExecutor, runId: string): Promise<SegmentTiming[]> {
  return timingTable.select(sql, 'WHERE runId = ? ORDER BY startedAtMs, segmentId', [runId]);
}
