import type { Finding } from '@/domain/ai/analysis';
import { type BarrierContent, barrierContentSchema } from '@/domain/reflection';
import { createId } from '../createId';
import type { Database } from '../Database';
import { updateFindingState } from '../repositories/analysisRepository';
import { barrierTable, deleteBarrierRow, getBarrier } from '../repositories/barrierRepository';
import { runLessonTransaction } from './runLessonTransaction';

export interface CreateBarrierInput {
  lessonId: string;
  content: BarrierContent;
  /** The finding that the barrier is added from. It becomes accepted in the same transaction. */
  finding?: Pick<Finding, 'id' | 'type'>;
}

export function createBarrier(
  database: Database,
  { lessonId, content, finding }: CreateBarrierInput,
): Promise<void> {
  return runLessonTransaction(database, lessonId, async (sql) => {
    await barrierTable.insert(sql, [
      {
        ...barrierContentSchema.parse(content),
        id: createId(),
        lessonId,
        source: finding ? 'ai' : 'manual',
        findingType: finding?.type ?? null,
        findingId: finding?.id ?? null,
        createdAt: Date.now(),
      },
    ]);
    if (finding) await updateFindingState(sql, lessonId, finding.id, 'accepted');
  });
}

/** Replaces the barrier's content, and keeps its source and its position in the list. */
export function updateBarrier(
  database: Database,
  {
    lessonId,
    barrierId,
    content,
  }: { lessonId: string; barrierId: string; content: BarrierContent },
): Promise<void> {
  return runLessonTransaction(database, lessonId, async (sql) => {
    const barrier = await getBarrier(sql, barrierId);
    await barrierTable.upsert(sql, [{ ...barrier, ...barrierContentSchema.parse(content) }]);
  });
}

/** Deletes the barrier, and reopens the finding that it was added from. */
export function deleteBarrier(
  database: Database,
  { lessonId, barrierId }: { lessonId: string; barrierId: string },
): Promise<void> {
  return runLessonTransaction(database, lessonId, async (sql) => {
    const { findingId } = await getBarrier(sql, barrierId);
    await deleteBarrierRow(sql, barrierId);
    if (findingId !== null) await updateFindingState(sql, lessonId, findingId, 'open');
  });
}
