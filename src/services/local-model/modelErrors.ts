export class ModelUnavailableError extends Error {
  constructor(modelName: string) {
    super(`${modelName} is not available on this device`);
  }
}

export class ModelTimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`generate did not settle within ${timeoutMs} ms`);
  }
}

export class ModelAbortError extends Error {
  constructor() {
    super('generate was aborted by its signal');
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new ModelAbortError();
}
