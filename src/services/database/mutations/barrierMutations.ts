import type { Database } from '../Database';
import { createId } from '../createId';
import { updateFindingState } from '../repositories/analysisRepository';
import { barrierTable } from '../repositories/barrierRepository';
import { runLessonTransaction } from './runLessonTransaction';
import type { Finding } from '@/domain/ai/analysis';
import { type BarrierContent, barrierContentSchema } from '@/domain/reflection';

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
