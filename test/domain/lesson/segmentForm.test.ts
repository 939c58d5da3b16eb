import { createSegmentContent, getSegmentFormValues, segmentFormSchema } from '@/domain/lesson';

const VALID_VALUES = getSegmentFormValues(
  createSegmentContent({ title: 'Quiz', plannedMinutes: 5 }),
);

it('trims materials and removes empty ones', () => {
  const { materials } = segmentFormSchema.parse({
    ...VALID_VALUES,
    materials: [' Dye ', '  ', 'Beakers'],
  });

  expect(materials).toEqual(['Dye', 'Beakers']);
});

it('keeps one of two materials that differ only in case', () => {
  const { materials } = segmentFormSchema.parse({
    ...VALID_VALUES,
    materials: ['Dye'],
    pendingMaterial: 'dye',
  });

  expect(materials).toEqual(['Dye']);
});

it('rejects a title of only invisible characters', () => {
  expect(segmentFormSchema.safeParse({ ...VALID_VALUES, title: ' \u200B ' }).success).toBe(false);
});

it('rejects a checkpoint id that is not bundled', () => {
  expect(segmentFormSchema.safeParse({ ...VALID_VALUES, checkpointIds: ['10.1'] }).success).toBe(
    false,
  );
});
