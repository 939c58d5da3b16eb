import { z } from 'zod';
import { MAX_SEGMENT_COUNT } from '@/domain/limits';
import { MAX_PLAN_TEXT_LENGTH, parsePlanText } from '@/domain/plan-import';
import { i18n } from '@/services/i18n';

/** Parses the pasted text into a plan, and reports a plan without segments at the field. */
export const pasteFormSchema = z.object({ text: z.string() }).transform(({ text }, context) => {
  const plan = parsePlanText(text);
  if (plan.error === null) return plan;
  const message = i18n.t(`planImport.errors.${text.trim() === '' ? 'empty' : plan.error}`, {
    length: text.length,
    maxLength: MAX_PLAN_TEXT_LENGTH,
    maxCount: MAX_SEGMENT_COUNT,
  });
  context.addIssue({ code: 'custom', path: ['text'], message });
  return z.NEVER;
});
