import type { Barrier } from '@/domain/reflection';
import type { SqlExecutor } from '../SqlConnection';
import { Table } from '../Table';

export const barrierTable = new Table<Barrier>('barriers', {
  id: 'plain',
  lessonId: 'plain',
  segmentId: 'plain',
  description: 'plain',
  learnersAffected: 'plain',
  solution: 'plain',
  checkpointIds: 'json',
  source: 'plain',
  findingType: 'plain',
  findingId: 'plain',
  createdAt: 'plain',
});

export function listBarriers(sql: SqlExecutor, lessonId: string): Promise<Barrier[]> {
  return barrierTable.select(sql, 'WHERE lessonId = ? ORDER BY createdAt, rowid', [lessonId]);
}

/** Rejects if the barrier does not exist. */
export async function getBarrier(sql: SqlExecutor, barrierId: string): Promise<Barrier> {
  const [barrier] = await barrierTable.select(sql, 'WHERE id = ?', [barrierId]);
  if (!barrier) throw new Error(`No barrier has barrierId ${barrierId}`);
  return barrier;
}

export async function deleteBarrierRow(sql: SqlExecutor, barrierId: string): Promise<void> {
  await sql.runAsync('DELETE FROM barriers WHERE id = ?', [barrierId]);
}
