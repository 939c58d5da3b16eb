import { useEffect, useRef } from 'react';

interface TaskAbortController {
  /** Aborts the previous task, and returns the signal of the next. */
  createSignal: () => AbortSignal;
  abort: () => void;
}

/** Controls one long task at a time, and aborts it when the component unmounts. */
export function useAbortController(): TaskAbortController {
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function abort(): void {
    controllerRef.current?.abort();
  }

  function createSignal(): AbortSignal {
    abort();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  return { createSignal, abort };
}
