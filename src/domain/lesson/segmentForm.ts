import type { z } from 'zod';
import { createMinutesInputSchema, nameSchema } from '../fieldSchemas';
import { SEGMENT_MINUTES_RANGE } from '../limits';
import { type SegmentContent, segmentContentSchema } from './segment';

/** `pendingMaterial` is text still in the materials box, which is saved as one more material. */
export const segmentFormSchema = segmentContentSchema
  .extend({
    plannedMinutes: createMinutesInputSchema(SEGMENT_MINUTES_RANGE),
    pendingMaterial: nameSchema,
  })
  .transform(({ pendingMaterial, ...content }) => ({
    ...content,
    materials: [...content.materials, pendingMaterial],
  }))
  .pipe(segmentContentSchema);
export type SegmentFormValues = z.input<typeof segmentFormSchema>;

export function getSegmentFormValues(content: SegmentContent): SegmentFormValues {
  const { title, plannedMinutes, intent, activity, materials, checkpointIds, teacherNotes } =
    content;
  return {
    title,
    plannedMinutes: String(plannedMinutes),
    intent,
    activity,
    materials,
    pendingMaterial: '',
    checkpointIds,
    teacherNotes,
  };
}
