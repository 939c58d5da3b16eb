import { AbortError } from '@/services/abort';
import { ModelTimeoutError } from '@/services/local-model/modelErrors';
import { GENERATE_TIMEOUT_MS, QueuedLocalModel } from '@/services/local-model/QueuedLocalModel';
import { createDeferred, createScriptedModel, settleAfter } from '../../support/modelStubs';

/** Starts a call that the inner model leaves pending. Its next call resolves with "second". */
async function startPendingCall() {
  const innerModel = createScriptedModel('second');
  const firstResponse = createDeferred<string>();
  innerModel.generate.mockReturnValueOnce(firstResponse.promise);
  const model = new QueuedLocalModel(innerModel);
  const controller = new AbortController();
  const outcome = model.generate('First', { signal: controller.signal }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { model, innerModel, firstResponse, controller, outcome };
}

it('holds a second call while the first is pending', async () => {
  const { model, innerModel } = await startPendingCall();

  void model.generate('Second');
  await jest.advanceTimersByTimeAsync(1000);

  expect(innerModel.generate).toHaveBeenCalledTimes(1);
});

it('rejects an aborted call at once', async () => {
  const { controller, outcome } = await startPendingCall();

  controller.abort();

  expect(await outcome).toBeInstanceOf(AbortError);
});

it('holds a second call until an aborted one has settled', async () => {
  const { model, innerModel, controller } = await startPendingCall();

  controller.abort();
  void model.generate('Second');
  await jest.advanceTimersByTimeAsync(1000);

  expect(innerModel.generate).toHaveBeenCalledTimes(1);
});

it('discards the late result of an aborted call', async () => {
  const { model, controller, firstResponse } = await startPendingCall();
  controller.abort();
  const secondResponse = model.generate('Second');

  firstResponse.resolve('late');

  expect(await secondResponse).toBe('second');
});

it('never starts a call that was aborted in the queue', async () => {
  const { model, innerModel, firstResponse } = await startPendingCall();
  const controller = new AbortController();
  const secondResponse = model.generate('Second', { signal: controller.signal });

  controller.abort();
  firstResponse.resolve('first');
  await settleAfter(secondResponse, 0);

  expect(innerModel.generate).toHaveBeenCalledTimes(1);
});

it('rejects a call that exceeds the timeout', async () => {
  const { outcome } = await startPendingCall();

  expect(await settleAfter(outcome, GENERATE_TIMEOUT_MS)).toBeInstanceOf(ModelTimeoutError);
});

it("aborts the inner model's call at the timeout", async () => {
  const { innerModel } = await startPendingCall();

  await jest.advanceTimersByTimeAsync(GENERATE_TIMEOUT_MS);

  expect(innerModel.generate.mock.lastCall[1].signal.aborted).toBe(true);
});

it('runs the next call after a timeout', async () => {
  const { model } = await startPendingCall();

  expect(await settleAfter(model.generate('Second'), GENERATE_TIMEOUT_MS)).toBe('second');
});

it('refuses a prompt that could overflow the context', async () => {
  const model = new QueuedLocalModel(createScriptedModel('response'));

  await expect(model.generate('扩'.repeat(2000))).rejects.toThrow(RangeError);
});
