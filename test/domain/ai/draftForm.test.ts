import { draftFormSchema, getInitialDraftInputs, getLessonChanges } from '@/domain/ai/draftForm';
import { LESSON_DETAILS } from '../../support/aiFixtures';

const LONG_LESSON = { ...LESSON_DETAILS, targetMinutes: 240 };

it.each([
  ['9', false],
  ['10', true],
  ['180 min', true],
  ['181', false],
])('validates the target "%s" as %p', (targetMinutes, isValid) => {
  const result = draftFormSchema.safeParse({ learningIntentions: 'Add fractions', targetMinutes });

  expect(result.success).toBe(isValid);
});

it("starts a long lesson's draft at 180 minutes", () => {
  expect(getInitialDraftInputs(LONG_LESSON).targetMinutes).toBe(180);
});

it("keeps a long lesson's target if the teacher leaves the draft's unchanged", () => {
  const changes = getLessonChanges(LONG_LESSON, getInitialDraftInputs(LONG_LESSON));

  expect(changes.targetMinutes).toBe(240);
});

it('stores an edited target', () => {
  const changes = getLessonChanges(LONG_LESSON, { learningIntentions: 'Add', targetMinutes: 90 });

  expect(changes.targetMinutes).toBe(90);
});
