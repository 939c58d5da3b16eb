import { AbortError } from '@/services/abort';
import { analyzeLesson } from '@/services/local-model/analyzeLesson';
import { ModelUnavailableError } from '@/services/local-model/modelErrors';
import { createAnalysisDocument, createFindingsResponse } from '../../support/aiFixtures';
import { createScriptedModel, createTaskOptions } from '../../support/modelStubs';

const DOCUMENT = createAnalysisDocument([{}, {}]);
const NO_FINDING = createFindingsResponse();
const FINDING = createFindingsResponse({ explanation: 'Who learned?' });

function analyze(model, document = DOCUMENT) {
  return analyzeLesson(model, document, createTaskOptions());
}

it('is ok when no segment has a finding', async () => {
  const result = await analyze(createScriptedModel(NO_FINDING, NO_FINDING));

  expect(result).toEqual({ modelStatus: 'ok', findings: [], failedSegmentIds: [] });
});

it('keeps the findings of the other segments when one fails', async () => {
  const result = await analyze(createScriptedModel('Sorry.', 'Sorry.', FINDING));

  expect(result).toMatchObject({
    modelStatus: 'ok',
    findings: [{ segmentId: 's2' }],
    failedSegmentIds: ['s1'],
  });
});

it('keeps earlier findings when the model becomes unavailable', async () => {
  const result = await analyze(createScriptedModel(FINDING, new ModelUnavailableError('Model')));

  expect(result).toMatchObject({ findings: [{ segmentId: 's1' }], failedSegmentIds: ['s2'] });
});

it('fails when every segment fails', async () => {
  expect((await analyze(createScriptedModel())).modelStatus).toBe('failed');
});

it('is unavailable when the first call finds no model', async () => {
  const result = await analyze(createScriptedModel(new ModelUnavailableError('Model')));

  expect(result.modelStatus).toBe('unavailable');
});

it('is unavailable when the model reports so', async () => {
  const model = createScriptedModel();
  model.isAvailable.mockResolvedValue(false);

  expect((await analyze(model)).modelStatus).toBe('unavailable');
});

it('drops a finding that repeats an earlier one', async () => {
  const repeatedFinding = createFindingsResponse({ explanation: 'who  learned?' });

  const { findings } = await analyze(createScriptedModel(FINDING, repeatedFinding));

  expect(findings).toMatchObject([{ segmentId: 's1' }]);
});

it('drops a finding that is already a barrier', async () => {
  const barriers = [{ segmentId: 's1', description: 'Who learned?' }];

  const { findings } = await analyze(
    createScriptedModel(FINDING),
    createAnalysisDocument([{}], { barriers }),
  );

  expect(findings).toEqual([]);
});

it('skips a segment that was not taught', async () => {
  const document = createAnalysisDocument([{ rating: { isSkipped: true } }, {}]);

  const { findings } = await analyze(createScriptedModel(FINDING), document);

  expect(findings).toMatchObject([{ segmentId: 's2' }]);
});

it('rejects when the last response arrives after an abort', async () => {
  const controller = new AbortController();
  const model = createScriptedModel();
  model.generate.mockImplementation(async () => {
    controller.abort();
    return FINDING;
  });

  const result = analyzeLesson(
    model,
    createAnalysisDocument([{}]),
    createTaskOptions(controller.signal),
  );

  await expect(result).rejects.toThrow(AbortError);
});
