import { useCallback, useRef, useState } from 'react';
import type { TaskOptions } from '@/services/backup/TaskOptions';

export type TaskState<Result> =
  | { status: 'idle' }
  | { status: 'running'; fraction: number }
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; error: unknown };

export interface CancellableTask<Result> {
  state: TaskState<Result>;
  /** Does nothing while a task is running. A task that resolves null returns to `idle`. */
  start: (task: (options: TaskOptions) => Promise<Result | null>) => Promise<void>;
  /** Returns to `idle`, once a running task has stopped. One that completes first still succeeds. */
  cancel: () => void;
}

export function useCancellableTask<Result>(): CancellableTask<Result> {
  const [state, setState] = useState<TaskState<Result>>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  const start = useCallback<CancellableTask<Result>['start']>(async (task) => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ status: 'running', fraction: 0 });
    try {
      const result = await task({
        signal: controller.signal,
        onProgress: (fraction) => setState({ status: 'running', fraction }),
      });
      setState(result === null ? { status: 'idle' } : { status: 'succeeded', result });
    } catch (error) {
      setState(controller.signal.aborted ? { status: 'idle' } : { status: 'failed', error });
    } finally {
      controllerRef.current = null;
    }
  }, []);

  function cancel(): void {
    if (controllerRef.current) controllerRef.current.abort();
    else setState({ status: 'idle' });
  }

  return { state, start, cancel };
}
