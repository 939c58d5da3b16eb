import { applyRunCommand, endRunAtPlannedEnd, type LessonRun } from '@/domain/run';
import { saveRun } from '@/services/database/mutations/runMutations';
import { useOpenLesson } from '@/state/navigation';
import { setActiveRun } from '@/state/runStore';
import { useLessonMutation } from '@/state/useLessonMutation';
import { useOneTimeAction } from '@/state/useOneTimeAction';

export type EndPoint = 'now' | 'plannedEnd';

/** Returns `run` ended at `endPoint`. Nothing is stored. */
export function getEndedRun(run: LessonRun, endPoint: EndPoint): LessonRun {
  const state =
    endPoint === 'now'
      ? applyRunCommand(run.state, { type: 'end' }, Date.now())
      : endRunAtPlannedEnd(run.state, Date.now());
  return { ...run, state };
}

export interface EndRunAction {
  /** Stores the ended run, then opens Reflect. If the write fails, the run continues. */
  endRun: (endPoint: EndPoint) => void;
  hasFailed: boolean;
}

export function useEndRun(run: LessonRun): EndRunAction {
  const openLesson = useOpenLesson();
  const { mutateAsync: saveEndedRun } = useLessonMutation(saveRun);
  const action = useOneTimeAction();

  function endRun(endPoint: EndPoint): void {
    action.run(
      () => saveEndedRun(getEndedRun(run, endPoint)),
      () => {
        setActiveRun(null);
        openLesson(run.lessonId, 'reflect');
      },
    );
  }

  return { endRun, hasFailed: action.hasFailed };
}
