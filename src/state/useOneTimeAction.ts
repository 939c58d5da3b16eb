import { useRef, useState } from 'react';

export interface OneTimeAction {
  /** Runs `write`, then `onSuccess`. Does nothing while a write is pending or after one succeeds. */
  run: <Result>(write: () => Promise<Result>, onSuccess: (result: Result) => void) => void;
  /** Reads the current value, so it is already true inside `onSuccess`. */
  hasSucceeded: () => boolean;
  hasFailed: boolean;
}

/**
 * Guards a write that closes its screen or dialog. A write can finish between the two taps of a
 * double tap, so a pending flag alone would allow a second record.
 */
export function useOneTimeAction(): OneTimeAction {
  const statusRef = useRef<'idle' | 'pending' | 'succeeded'>('idle');
  const [hasFailed, setHasFailed] = useState(false);

  function run<Result>(write: () => Promise<Result>, onSuccess: (result: Result) => void): void {
    if (statusRef.current !== 'idle') return;
    statusRef.current = 'pending';
    setHasFailed(false);
    write().then(
      (result) => {
        statusRef.current = 'succeeded';
        onSuccess(result);
      },
      () => {
        statusRef.current = 'idle';
        setHasFailed(true);
      },
    );
  }

  return { run, hasSucceeded: () => statusRef.current === 'succeeded', hasFailed };
}
