import type { z } from 'zod';
import type { IntegerRange } from '@/domain/limits';
import { i18n } from '@/services/i18n';

/** The zod error map that turns an issue of a domain schema into the teacher's words. */
export function getValidationMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_small' && issue.origin === 'string') {
    const isTitle = issue.path?.at(-1) === 'title';
    return i18n.t(isTitle ? 'common.validation.titleRequired' : 'common.validation.required');
  }
  if (issue.code === 'too_big' && typeof issue.input === 'string') {
    const max = Number(issue.maximum);
    return i18n.t('common.validation.tooLong', { max, length: issue.input.length });
  }
  if (issue.code === 'too_big' && issue.origin === 'array') {
    return i18n.t('common.validation.tooMany', { max: Number(issue.maximum) });
  }
  if (issue.code === 'custom' && issue.params) {
    const { min, max } = issue.params as IntegerRange;
    return i18n.t('common.validation.wholeNumber', { min, max });
  }
  return i18n.t('common.validation.invalid');
}
