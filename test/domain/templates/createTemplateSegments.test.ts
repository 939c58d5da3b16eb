import { getTotalPlannedMinutes, segmentContentSchema } from '@/domain/lesson';
import { TARGET_MINUTES_RANGE } from '@/domain/limits';
import { createTemplateSegments, LESSON_TEMPLATES, type LessonTemplate } from '@/domain/templates';
import { templates } from '@/services/i18n/en/templates';

const ALL_TARGET_MINUTES = Array.from(
  { length: TARGET_MINUTES_RANGE.max - TARGET_MINUTES_RANGE.min + 1 },
  (_, index) => TARGET_MINUTES_RANGE.min + index,
);

function createSegments(template: LessonTemplate, targetMinutes: number) {
  return createTemplateSegments(
    template,
    targetMinutes,
    (id, field) => templates.segments[id][field],
  );
}

describe.each(LESSON_TEMPLATES)('$id', (template) => {
  it('adds up to every target that a lesson can have', () => {
    const totals = ALL_TARGET_MINUTES.map((minutes) =>
      getTotalPlannedMinutes(createSegments(template, minutes)),
    );

    expect(totals).toEqual(ALL_TARGET_MINUTES);
  });

  it.each([TARGET_MINUTES_RANGE.min, TARGET_MINUTES_RANGE.max])(
    'gives valid segments for %i minutes',
    (targetMinutes) => {
      const segments = createSegments(template, targetMinutes);

      expect(segmentContentSchema.array().parse(segments)).toEqual(segments);
    },
  );

  it('gives every segment an activity, teacher notes and a checkpoint', () => {
    const incompleteSegments = createSegments(template, 50).filter(
      ({ activity, teacherNotes, checkpointIds }) =>
        !activity || !teacherNotes || checkpointIds.length === 0,
    );

    expect(incompleteSegments).toEqual([]);
  });
});
