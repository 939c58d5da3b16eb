import fc from 'fast-check';
import { getTotalPlannedMinutes, segmentContentSchema } from '@/domain/lesson';
import { AbortError } from '@/services/abort';
import { draftLesson } from '@/services/local-model/draftLesson';
import { ModelTimeoutError, ModelUnavailableError } from '@/services/local-model/modelErrors';
import { createOutlineResponse, LESSON_DETAILS, SEGMENT_RESPONSE } from '../../support/aiFixtures';
import { createScriptedModel, createTaskOptions } from '../../support/modelStubs';

const BRIEF = { details: LESSON_DETAILS, rejectedDrafts: [] };
const OUTLINE = createOutlineResponse(20, 30);
const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 };

it('reports each segment as it is written', async () => {
  const options = createTaskOptions();

  await draftLesson(
    createScriptedModel(OUTLINE, SEGMENT_RESPONSE, SEGMENT_RESPONSE),
    BRIEF,
    options,
  );

  const activities = options.onProgress.mock.calls.map(([{ segments }]) =>
    segments.map(({ activity }) => activity),
  );
  expect(activities).toEqual([
    ['', ''],
    ['Time the dye.', ''],
  ]);
});

it.each([
  ['an invalid response', 'Sorry.'],
  ['a failed call', new Error('BUSY')],
])('asks once more after %s', async (_name, failure) => {
  const model = createScriptedModel(failure, OUTLINE, SEGMENT_RESPONSE, failure, SEGMENT_RESPONSE);

  expect(await draftLesson(model, BRIEF, createTaskOptions())).toHaveLength(2);
});

it('changes the prompt for the second attempt', async () => {
  const model = createScriptedModel('Sorry.', OUTLINE, SEGMENT_RESPONSE, SEGMENT_RESPONSE);

  await draftLesson(model, BRIEF, createTaskOptions());

  const [[firstPrompt], [secondPrompt]] = model.generate.mock.calls;
  expect(secondPrompt).not.toBe(firstPrompt);
});

it('rejects after a second invalid response', async () => {
  const model = createScriptedModel(
    OUTLINE,
    'Sorry.',
    'Sorry.',
    SEGMENT_RESPONSE,
    SEGMENT_RESPONSE,
  );

  await expect(draftLesson(model, BRIEF, createTaskOptions())).rejects.toThrow(SyntaxError);
});

it.each([new ModelUnavailableError('Model'), new ModelTimeoutError(1)])(
  'does not ask again after "%s"',
  async (error) => {
    const model = createScriptedModel(error, OUTLINE, SEGMENT_RESPONSE, SEGMENT_RESPONSE);

    await expect(draftLesson(model, BRIEF, createTaskOptions())).rejects.toBe(error);
  },
);

describe('for any responses', () => {
  const textArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 150, size: 'max' });
  /** Mostly `validArbitrary`, sometimes any JSON value. */
  const createFieldArbitrary = (validArbitrary: fc.Arbitrary<unknown>) =>
    fc.oneof({ weight: 30, arbitrary: validArbitrary }, { weight: 1, arbitrary: fc.jsonValue() });
  const createResponseArbitrary = (valueArbitrary: fc.Arbitrary<unknown>) =>
    fc
      .tuple(valueArbitrary, fc.string(), fc.nat(), fc.nat(7))
      .map(([value, prose, cutIndex, kind]) => {
        const json = JSON.stringify(value);
        return [prose, json.slice(0, cutIndex % json.length), `${prose}\n${json}`][kind] ?? json;
      });
  const minutesArbitrary = fc.integer({ min: 0, max: 122 });
  const outlineArbitrary = createResponseArbitrary(
    fc.record({
      segments: fc.array(
        fc.record({
          title: createFieldArbitrary(textArbitrary),
          minutes: createFieldArbitrary(
            fc.oneof(
              minutesArbitrary,
              minutesArbitrary.map((minutes) => `${minutes} minutes`),
            ),
          ),
          intent: createFieldArbitrary(fc.constantFrom('hook', 'check', 'other')),
        }),
        { maxLength: 22, size: 'max' },
      ),
    }),
  );
  const segmentArbitrary = createResponseArbitrary(
    fc.record({
      activity: createFieldArbitrary(textArbitrary),
      materials: createFieldArbitrary(fc.array(textArbitrary, { maxLength: 3 })),
      checkpoints: createFieldArbitrary(fc.array(fc.constantFrom('7.1', 8.3, '12.1', ''))),
    }),
  );

  it('gives a valid plan that totals the target, or rejects', async () => {
    const outcomeKinds = new Set();
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 10, max: 180 }),
        fc.infiniteStream(outlineArbitrary),
        fc.infiniteStream(segmentArbitrary),
        async (targetMinutes, outlines, segments) => {
          const model = createScriptedModel();
          model.generate.mockImplementation(
            async (_prompt, { schema }) =>
              (schema.title === 'LessonOutline' ? outlines : segments).next().value,
          );
          const brief = { ...BRIEF, details: { ...LESSON_DETAILS, targetMinutes } };

          const plan = await draftLesson(model, brief, createTaskOptions()).catch(() => null);

          outcomeKinds.add(plan ? 'plan' : 'error');
          if (!plan) return;
          expect(plan.length).toBeLessThanOrEqual(20);
          expect(getTotalPlannedMinutes(plan)).toBe(targetMinutes);
          expect(plan.map((segment) => segmentContentSchema.parse(segment))).toEqual(plan);
        },
      ),
      PROPERTY_OPTIONS,
    );
    expect(outcomeKinds).toEqual(new Set(['plan', 'error']));
  });

  it('does nothing with one that arrives after an abort', async () => {
    const lateResponseArbitrary = fc.oneof(outlineArbitrary, segmentArbitrary);
    await fc.assert(
      fc.asyncProperty(fc.nat(2), lateResponseArbitrary, async (completedCount, lateResponse) => {
        const controller = new AbortController();
        const options = createTaskOptions(controller.signal);
        const responses = [OUTLINE, SEGMENT_RESPONSE].slice(0, completedCount);
        const model = createScriptedModel();
        model.generate.mockImplementation(async () => {
          if (responses.length > 0) return responses.shift();
          controller.abort();
          return lateResponse;
        });

        await expect(draftLesson(model, BRIEF, options)).rejects.toThrow(AbortError);

        expect(options.onProgress).toHaveBeenCalledTimes(completedCount);
        expect(model.generate).toHaveBeenCalledTimes(completedCount + 1);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 100 },
    );
  });
});
