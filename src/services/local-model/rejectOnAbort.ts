import { AbortError } from '../abort';

/** Settles as `promise` does, unless `signal` aborts first. A later result is discarded. */
export function rejectOnAbort<Result>(
  promise: Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new AbortError());
    if (signal?.aborted) handleAbort();
    signal?.addEventListener('abort', handleAbort);
    void promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}
