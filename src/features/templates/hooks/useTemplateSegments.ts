import { useTranslation } from 'react-i18next';
import type { SegmentContent } from '@/domain/lesson';
import { createTemplateSegments, type LessonTemplate } from '@/domain/templates';

/** Returns the segments of `template` with the catalogue's text, fitted to `targetMinutes`. */
export function useTemplateSegments(
  template: LessonTemplate,
  targetMinutes: number,
): SegmentContent[] {
  const { t } = useTranslation();
  return createTemplateSegments(template, targetMinutes, (segmentId, field) =>
    t(`templates.segments.${segmentId}.${field}`),
  );
}
