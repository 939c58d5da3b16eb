import { fitSegmentsToTarget, normalizeMaterials, type SegmentContent } from '../lesson';
import type { LessonTemplate, TemplateSegmentId } from './lessonTemplates';

type TextField = 'title' | 'activity' | 'materials' | 'teacherNotes';

/** Returns the segments of `template` with their text, fitted to `targetMinutes`. */
export function createTemplateSegments(
  template: LessonTemplate,
  targetMinutes: number,
  getText: (segmentId: TemplateSegmentId, field: TextField) => string,
): SegmentContent[] {
  const segments = template.segments.map(({ id, plannedMinutes, intent, checkpointIds }) => ({
    title: getText(id, 'title'),
    plannedMinutes,
    intent,
    activity: getText(id, 'activity'),
    materials: normalizeMaterials(getText(id, 'materials').split('\n')),
    checkpointIds: [...checkpointIds],
    teacherNotes: getText(id, 'teacherNotes'),
  }));
  return fitSegmentsToTarget(segments, targetMinutes);
}
