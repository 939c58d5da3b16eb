export interface TaskOptions {
  /** Aborting it rejects the task before its next batch. */
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}
