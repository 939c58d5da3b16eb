import { type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { isRunForgotten, type LessonRun } from '@/domain/run';
import { RecoveryDialog } from './RecoveryDialog';

interface RecoveryPromptProps {
  run: LessonRun;
  /** The run was found in the database at launch. */
  isRecovered: boolean;
}

/** Opens `RecoveryDialog` at launch, and once if a forgotten run is found on returning to the app. */
export function RecoveryPrompt({ run, isRecovered }: RecoveryPromptProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(isRecovered);
  const [isOverrunAccepted, setIsOverrunAccepted] = useState(false);

  useEffect(() => {
    if (isOverrunAccepted) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && isRunForgotten(run.state, Date.now())) setIsOpen(true);
    });
    return () => subscription.remove();
  }, [run, isOverrunAccepted]);

  function close(): void {
    setIsOpen(false);
    setIsOverrunAccepted(isRunForgotten(run.state, Date.now()));
  }

  return isOpen ? <RecoveryDialog run={run} onClose={close} /> : null;
}
