/** Returns a model that resolves with each string of `responses`, or rejects with each error. */
export function createScriptedModel(...responses: (string | Error)[]) {
  return {
    name: 'Scripted model',
    isAvailable: jest.fn(async () => true),
    generate: jest.fn(async (_prompt: string, _options?: object) => {
      const response = responses.shift() ?? new Error('responses has no item left');
      if (response instanceof Error) throw response;
      return response;
    }),
  };
}

export function createDeferred<Value>() {
  let resolve: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Advances the fake clock, then returns the value or the error that `promise` settles with. */
export async function settleAfter(promise: Promise<unknown>, durationMs: number) {
  const outcome = promise.catch((error) => error);
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
}

export function createTaskOptions(signal = new AbortController().signal) {
  return { signal, onProgress: jest.fn() };
}
