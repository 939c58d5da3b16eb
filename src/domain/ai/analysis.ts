import { z } from 'zod';
import { idSchema, paragraphSchema, timestampSchema } from '../fieldSchemas';
import { checkpointIdSchema } from '../udl';

export const FINDING_TYPES = ['barrier', 'illusion'] as const;
export type FindingType = (typeof FINDING_TYPES)[number];

export const findingSchema = z.object({
  id: idSchema,
  type: z.enum(FINDING_TYPES),
  /** May name a segment that has since been deleted. */
  segmentId: idSchema.nullable(),
  explanation: paragraphSchema,
  suggestions: z.array(z.object({ checkpointId: checkpointIdSchema, strategy: paragraphSchema })),
  state: z.enum(['open', 'accepted', 'dismissed']),
});
export type Finding = z.infer<typeof findingSchema>;

export const analysisSchema = z.object({
  id: idSchema,
  lessonId: idSchema,
  createdAt: timestampSchema,
  modelStatus: z.enum(['ok', 'unavailable', 'failed']),
  findings: z.array(findingSchema),
  /** The segments for which the model gave no valid response. */
  failedSegmentIds: z.array(idSchema),
});
export type Analysis = z.infer<typeof analysisSchema>;
