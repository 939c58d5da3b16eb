import { analyzeLesson } from '@/services/local-model/analyzeLesson';
import { AppleLocalModel } from '@/services/local-model/AppleLocalModel';
import { draftLesson } from '@/services/local-model/draftLesson';
import { ModelUnavailableError } from '@/services/local-model/modelErrors';
import { FakeAppleNativeModule } from '../../fakes/FakeAppleNativeModule';
import {
  createAnalysisDocument,
  createFindingsResponse,
  createOutlineResponse,
  LESSON_DETAILS,
  SEGMENT_RESPONSE,
} from '../../support/aiFixtures';
import { createTaskOptions } from '../../support/modelStubs';

function createModel(system: FakeAppleNativeModule['system'] = 'available') {
  const nativeModule = Object.assign(new FakeAppleNativeModule(), { system });
  return { nativeModule, model: new AppleLocalModel(() => nativeModule) };
}

it.each([
  ['available', true],
  ['modelUnavailable', false],
  ['unsupportedOs', false],
] as const)('reports the system state %s as %p', async (system, expected) => {
  expect(await createModel(system).model.isAvailable()).toBe(expected);
});

it('returns the text of the response', async () => {
  const { model, nativeModule } = createModel();
  nativeModule.respond.mockImplementation(async (prompt) => `Re: ${prompt}`);

  expect(await model.generate('Plan')).toBe('Re: Plan');
});

it('passes the schema, a token limit and random sampling', async () => {
  const { model, nativeModule } = createModel();
  const schema = { type: 'object', title: 'Plan', properties: {}, required: [] } as const;

  await model.generate('Plan', { schema });

  expect(nativeModule.generateText.mock.lastCall[1]).toMatchObject({
    schema,
    maxTokens: 512,
    topK: 40,
  });
});

it.each(['modelUnavailable', 'unsupportedOs'] as const)(
  'rejects as unavailable in the system state %s',
  async (system) => {
    await expect(createModel(system).model.generate('Plan')).rejects.toThrow(ModelUnavailableError);
  },
);

it('rejects as unavailable if the model is switched off after the check', async () => {
  const { model, nativeModule } = createModel('modelUnavailable');
  nativeModule.isAvailable.mockReturnValue(true);

  await expect(model.generate('Plan')).rejects.toThrow(ModelUnavailableError);
});

it('passes on a guardrail refusal as a failure', async () => {
  const { model, nativeModule } = createModel();
  nativeModule.respond.mockRejectedValue(new Error('Detected content likely to be unsafe'));

  await expect(model.generate('Plan')).rejects.toMatchObject({ code: 'AppleLLM' });
});

it('has its drafting schemas accepted by the native module', async () => {
  const { model, nativeModule } = createModel();
  nativeModule.respond
    .mockResolvedValue(SEGMENT_RESPONSE)
    .mockResolvedValueOnce(createOutlineResponse(20, 30));
  const brief = { details: LESSON_DETAILS, rejectedDrafts: [] };

  expect(await draftLesson(model, brief, createTaskOptions())).toHaveLength(2);
});

it('has its analysis schema accepted by the native module', async () => {
  const { model, nativeModule } = createModel();
  nativeModule.respond.mockResolvedValue(createFindingsResponse({}));

  const result = await analyzeLesson(model, createAnalysisDocument([{}]), createTaskOptions());

  expect(result.findings).toHaveLength(1);
});
