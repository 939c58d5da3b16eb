import { isRunForgotten, type LessonRun } from '@/domain/run';
import { saveRun, startRun } from '@/services/database/mutations/runMutations';
import { useAppNavigation } from '@/state/navigation';
import { closeActiveRun, setActiveRun, useRunStore } from '@/state/runStore';
import { useLessonMutation } from '@/state/useLessonMutation';
import { useOneTimeAction } from '@/state/useOneTimeAction';
import { getEndedRun } from './useEndRun';

interface StartRunAction {
  /** Ends any unfinished run, starts a new one and opens Live teach. It succeeds only once. */
  start: () => void;
  hasFailed: boolean;
}

export function useStartRun(lessonId: string): StartRunAction {
  const navigation = useAppNavigation();
  const { mutateAsync: saveEndedRun } = useLessonMutation(saveRun);
  const { mutateAsync: createRun } = useLessonMutation(startRun);
  const action = useOneTimeAction();

  async function replaceActiveRun(): Promise<LessonRun> {
    const { activeRun } = useRunStore.getState();
    if (activeRun) {
      const endPoint = isRunForgotten(activeRun.state, Date.now()) ? 'plannedEnd' : 'now';
      await closeActiveRun(() => saveEndedRun(getEndedRun(activeRun, endPoint)));
    }
    return createRun({ lessonId, nowMs: Date.now() });
  }

  function start(): void {
    action.run(replaceActiveRun, (run) => {
      setActiveRun(run);
      navigation.navigate('LiveTeach');
    });
  }

  return { start, hasFailed: action.hasFailed };
}
