export class AbortError extends Error {
  constructor() {
    super('The operation was aborted by its signal');
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError();
}
