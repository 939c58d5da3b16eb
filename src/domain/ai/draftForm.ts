import { z } from 'zod';
import { createMinutesInputSchema, paragraphSchema } from '../fieldSchemas';
import type { LessonDetails } from '../lesson';
import { clampToRange, type IntegerRange } from '../limits';

export const DRAFT_MINUTES_RANGE: IntegerRange = { min: 10, max: 180 };

export const draftFormSchema = z.object({
  learningIntentions: paragraphSchema.min(1),
  targetMinutes: createMinutesInputSchema(DRAFT_MINUTES_RANGE),
});
export type DraftFormValues = z.input<typeof draftFormSchema>;
export type DraftInputs = z.output<typeof draftFormSchema>;

/** Returns the inputs that the draft form starts with. A lesson's target may exceed a draft's. */
export function getInitialDraftInputs(details: LessonDetails): DraftInputs {
  return {
    learningIntentions: details.learningIntentions,
    targetMinutes: clampToRange(details.targetMinutes, DRAFT_MINUTES_RANGE),
  };
}

/** Returns the values to store. A target that was only clamped, not edited, keeps its value. */
export function getLessonChanges(details: LessonDetails, inputs: DraftInputs): DraftInputs {
  const isTargetEdited = inputs.targetMinutes !== getInitialDraftInputs(details).targetMinutes;
  return isTargetEdited ? inputs : { ...inputs, targetMinutes: details.targetMinutes };
}
