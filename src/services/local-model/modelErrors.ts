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
