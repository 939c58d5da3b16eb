import { Fragment, type ReactElement, useState } from 'react';
import type { LessonRun } from '@/domain/run';
import { useRunStore } from '@/state/runStore';
import { useCueHandler } from '../hooks/useCueHandler';
import { useNotificationCleanup, useRunNotifications } from '../hooks/useRunNotifications';
import { useRunPersistence } from '../hooks/useRunPersistence';
import { useRunTimer } from '../hooks/useRunTimer';
import { useRunTitles } from '../hooks/useRunTitles';
import { RecoveryPrompt } from './RecoveryPrompt';

function ActiveRunEffects({ run }: { run: LessonRun }): null {
  const titles = useRunTitles(run.lessonId);
  // This subscribes first, so that it stores the transitions that the timer applies as it starts.
  useRunPersistence();
  const hasNotifications = useRunNotifications(run.state, titles);
  useRunTimer(useCueHandler(titles), hasNotifications);
  return null;
}

/** Keeps the unfinished run timed, stored and signalled, whichever screen is open. */
export function RunSupervisor(): ReactElement | null {
  const run = useRunStore(({ activeRun }) => activeRun);
  const [recoveredRunId] = useState(run?.runId);
  useNotificationCleanup(run !== null);

  if (!run) return null;
  return (
    <Fragment key={run.runId}>
      <ActiveRunEffects run={run} />
      <RecoveryPrompt run={run} isRecovered={run.runId === recoveredRunId} />
    </Fragment>
  );
}
