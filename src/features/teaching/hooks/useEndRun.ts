import { applyRunCommand, endRunAtPlannedEnd, type LessonRun } from '@/domain/run';
import { deleteUnfinishedRun, saveRun } from '@/services/database/mutations/runMutations';
import { useOpenLesson } from '@/state/navigation';
import { closeActiveRun } from '@/state/runStore';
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
  /** Deletes the run, which leaves the lesson as it was before Start. */
  discardRun: () => void;
  hasFailed: boolean;
}

export function useEndRun(run: LessonRun): EndRunAction {
  const openLesson = useOpenLesson();
  const { mutateAsync: saveEndedRun } = useLessonMutation(saveRun);
  const { mutateAsync: deleteRun } = useLessonMutation(deleteUnfinishedRun);
  const action = useOneTimeAction();

  function endRun(endPoint: EndPoint): void {
    action.run(
      () => closeActiveRun(() => saveEndedRun(getEndedRun(run, endPoint))),
      () => openLesson(run.lessonId, 'reflect'),
    );
  }

  function discardRun(): void {
    action.run(
      () => closeActiveRun(() => deleteRun(run)),
      () => openLesson(run.lessonId, 'teach'),
    );
  }

  return { endRun, discardRun, hasFailed: action.hasFailed };
}
