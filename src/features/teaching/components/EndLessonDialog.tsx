import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/design-system';
import { getLaterSegments, type LessonRun } from '@/domain/run';
import type { EndRunAction } from '../hooks/useEndRun';
import { type Prompt, useForgottenRunPrompt } from '../hooks/useForgottenRunPrompt';

interface EndLessonDialogProps {
  run: LessonRun;
  endAction: EndRunAction;
  onClose: () => void;
}

export function EndLessonDialog({ run, endAction, onClose }: EndLessonDialogProps): ReactElement {
  const { t } = useTranslation();
  const forgottenPrompt = useForgottenRunPrompt(run, endAction);
  const earlyEndPrompt: Prompt = {
    title: t('teaching.end.title'),
    message: t('teaching.end.message', { count: getLaterSegments(run.state).length }),
    actions: [{ label: t('teaching.end.action'), onPress: () => endAction.endRun('now') }],
  };
  return (
    <Dialog
      {...(forgottenPrompt ?? earlyEndPrompt)}
      errorMessage={endAction.hasFailed ? t('teaching.end.failed') : undefined}
      cancelLabel={t('teaching.end.cancel')}
      onCancel={onClose}
    />
  );
}
