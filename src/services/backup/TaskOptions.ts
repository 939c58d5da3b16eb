export interface TaskOptions {
  /** Aborting it rejects the task before its next batch. */
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The task was cancelled through its signal');
}
