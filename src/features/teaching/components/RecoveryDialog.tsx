import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, type DialogAction } from '@/design-system';
import { formatElapsedTime, type LessonRun } from '@/domain/run';
import { useAppNavigation } from '@/state/navigation';
import { dispatchRunCommand } from '@/state/runStore';
import { useEndRun } from '../hooks/useEndRun';
import { type Prompt, useForgottenRunPrompt } from '../hooks/useForgottenRunPrompt';
import { useRunClock } from '../hooks/useRunClock';
import { useRunTitles } from '../hooks/useRunTitles';
import { getSegmentTitle } from '../runText';

interface RecoveryDialogProps {
  run: LessonRun;
  onClose: () => void;
}

/** Offers to resume or end a run that the teacher has not been watching. */
export function RecoveryDialog({ run, onClose }: RecoveryDialogProps): ReactElement {
  const { lessonId, state } = run;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const titles = useRunTitles(lessonId);
  const elapsed = useRunClock((nowMs) => formatElapsedTime(state, nowMs));
  const endAction = useEndRun(run);
  const forgottenPrompt = useForgottenRunPrompt(run, endAction);

  const resumeAction: DialogAction = {
    label: t('teaching.controls.resume'),
    variant: forgottenPrompt ? 'secondary' : 'accent',
    onPress: () => {
      onClose();
      dispatchRunCommand({ type: 'resume' });
      navigation.navigate('LiveTeach', undefined, { pop: true });
    },
  };

  const prompt: Prompt = forgottenPrompt
    ? { ...forgottenPrompt, actions: [...forgottenPrompt.actions, resumeAction] }
    : {
        title: t('teaching.recovery.title'),
        message: t(`teaching.recovery.${state.pausedAt === null ? 'running' : 'paused'}`, {
          lesson: titles.lessonTitle,
          segment: getSegmentTitle(titles, state.segmentIndex),
          elapsed,
        }),
        actions: [
          resumeAction,
          {
            label: t('teaching.end.action'),
            variant: 'secondary',
            onPress: () => endAction.endRun('now'),
          },
        ],
      };

  return (
    <Dialog
      {...prompt}
      errorMessage={endAction.hasFailed ? t('teaching.end.failed') : undefined}
      cancelLabel={t('teaching.recovery.cancel')}
      onCancel={onClose}
    />
  );
}
