import { AbortError } from '@/services/abort';
import {
  CALL_INTERVAL_MS,
  DOWNLOAD_RECHECK_MS,
  GeminiNanoLocalModel,
} from '@/services/local-model/GeminiNanoLocalModel';
import { ModelUnavailableError } from '@/services/local-model/modelErrors';
import {
  CHUNK_INTERVAL_MS,
  FakeGeminiNanoNativeModule,
} from '../../fakes/FakeGeminiNanoNativeModule';
import { settleAfter } from '../../support/modelStubs';

const STREAM_MS = 2 * CHUNK_INTERVAL_MS;

function createModel(overrides: Partial<FakeGeminiNanoNativeModule> = {}) {
  const nativeModule = Object.assign(new FakeGeminiNanoNativeModule(), overrides);
  return { nativeModule, model: new GeminiNanoLocalModel(() => nativeModule) };
}

it.each([
  ['AVAILABLE', true],
  ['UNAVAILABLE', false],
] as const)('reports the feature status %s as %p', async (featureStatus, expected) => {
  expect(await createModel({ featureStatus }).model.isAvailable()).toBe(expected);
});

it('returns the accumulated text of the stream', async () => {
  const { model } = createModel();

  expect(await settleAfter(model.generate('Plan'), STREAM_MS)).toBe('{"a":1}');
});

it('sends the prompt as a user message', async () => {
  const { model, nativeModule } = createModel();

  await settleAfter(model.generate('Plan'), STREAM_MS);

  expect(nativeModule.startStreaming.mock.lastCall[0]).toEqual([{ role: 'user', content: 'Plan' }]);
});

it("ignores another session's events", async () => {
  const { model, nativeModule } = createModel();
  const response = model.generate('Plan');
  await jest.advanceTimersByTimeAsync(0);

  nativeModule.emit('other', '', '[Error: Job was cancelled]', true);

  expect(await settleAfter(response, STREAM_MS)).toBe('{"a":1}');
});

it('rejects if the stream ends with an error after some text', async () => {
  const { model } = createModel({ chunks: ['{"a":1}', new Error('BUSY')] });

  const error = await settleAfter(model.generate('Plan'), STREAM_MS);

  expect(error.message).toContain('[Error: BUSY]');
});

it('rejects if the stream cannot start', async () => {
  const { model, nativeModule } = createModel();
  nativeModule.startStreaming.mockRejectedValue(new Error('Call rejected'));

  await expect(model.generate('Plan')).rejects.toThrow('Call rejected');
});

it('returns an empty response from a downloaded model as it is', async () => {
  const { model } = createModel({ chunks: [''] });

  expect(await settleAfter(model.generate('Plan'), STREAM_MS)).toBe('');
});

describe('a model that is not downloaded', () => {
  it.each(['DOWNLOADABLE', 'DOWNLOADING'] as const)(
    'rejects as unavailable when %s',
    async (featureStatus) => {
      const { model } = createModel({ featureStatus });

      await expect(model.generate('Plan')).rejects.toThrow(ModelUnavailableError);
    },
  );

  it('is reported as unavailable after the first call', async () => {
    const { model } = createModel({ featureStatus: 'DOWNLOADABLE' });

    await settleAfter(model.generate('Plan'), 0);

    expect(await model.isAvailable()).toBe(false);
  });

  it('is checked again later', async () => {
    const { model } = createModel({ featureStatus: 'DOWNLOADING' });

    await settleAfter(model.generate('Plan'), DOWNLOAD_RECHECK_MS);

    expect(await model.isAvailable()).toBe(true);
  });
});

it('leaves an interval between calls', async () => {
  const { model, nativeModule } = createModel();
  const startTimesMs = [];
  const startStreaming = nativeModule.startStreaming.getMockImplementation();
  nativeModule.startStreaming.mockImplementation((...parameters) => {
    startTimesMs.push(Date.now());
    return startStreaming(...parameters);
  });

  await settleAfter(model.generate('First'), STREAM_MS);
  await settleAfter(model.generate('Second'), CALL_INTERVAL_MS + STREAM_MS);

  expect(startTimesMs[1] - startTimesMs[0]).toBe(STREAM_MS + CALL_INTERVAL_MS);
});

it('stops the stream on abort', async () => {
  const { model, nativeModule } = createModel();
  const controller = new AbortController();
  const response = model.generate('Plan', { signal: controller.signal });
  await jest.advanceTimersByTimeAsync(CHUNK_INTERVAL_MS);

  controller.abort();

  await expect(response).rejects.toThrow(AbortError);
  expect(nativeModule.stopStreaming).toHaveBeenCalledWith(
    nativeModule.startStreaming.mock.lastCall[2],
  );
});

it('removes its listener after a call', async () => {
  const { model, nativeModule } = createModel();

  await settleAfter(model.generate('Plan'), STREAM_MS);

  expect(nativeModule.listeners.size).toBe(0);
});
