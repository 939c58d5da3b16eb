import { z } from 'zod';
import { FINDING_TYPES } from '../ai/analysis';
import { idSchema, nameSchema, paragraphSchema, timestampSchema } from '../fieldSchemas';
import { checkpointIdsSchema } from '../udl';

export const barrierContentSchema = z.object({
  description: paragraphSchema.min(1),
  segmentId: idSchema.nullable(),
  learnersAffected: nameSchema,
  solution: paragraphSchema,
  checkpointIds: checkpointIdsSchema,
});
export type BarrierContent = z.infer<typeof barrierContentSchema>;

export const barrierSchema = z.object({
  id: idSchema,
  lessonId: idSchema,
  ...barrierContentSchema.shape,
  source: z.enum(['manual', 'ai']),
  /** The type of the finding that the barrier was added from. Null when `source` is `manual`. */
  findingType: z.enum(FINDING_TYPES).nullable(),
  /** The id of that finding, so that deleting the barrier reopens it. */
  findingId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type Barrier = z.infer<typeof barrierSchema>;

/** Returns the editor's initial values. A link to a segment outside `segmentIds` is removed. */
export function createBarrierContent(
  {
    description = '',
    segmentId = null,
    learnersAffected = '',
    solution = '',
    checkpointIds = [],
  }: Partial<BarrierContent>,
  segmentIds: readonly string[],
): BarrierContent {
  return {
    description,
    segmentId: segmentIds.find((id) => id === segmentId) ?? null,
    learnersAffected,
    solution,
    checkpointIds: [...new Set(checkpointIds)],
  };
}

/** Removes `strategy` from `solution` if it is there, and otherwise adds it on a line of its own. */
export function toggleStrategy(solution: string, strategy: string): string {
  if (!solution.includes(strategy)) return `${solution.trimEnd()}\n${strategy}`.trimStart();
  return solution.replace(`${strategy}\n`, '').replace(strategy, '').trim();
}
