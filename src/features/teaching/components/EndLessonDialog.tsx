import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/design-system';
import { getLaterSegments, isRunDiscardable, type LessonRun } from '@/domain/run';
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
  // Kept from the first render, so that the buttons do not move while the dialog is open.
  const [isDiscardable] = useState(() => isRunDiscardable(run.state, Date.now()));

  const title = t('teaching.end.title');
  const message = t('teaching.end.message', { count: getLaterSegments(run.state).length });
  const saveAction = { label: t('teaching.end.action'), onPress: () => endAction.endRun('now') };
  const earlyEndPrompt: Prompt = isDiscardable
    ? {
        title,
        message: `${message} ${t('teaching.end.discardHint')}`,
        actions: [
          saveAction,
          { label: t('teaching.end.discard'), variant: 'danger', onPress: endAction.discardRun },
        ],
      }
    : { title, message, actions: [saveAction] };

  return (
    <Dialog
      {...(forgottenPrompt ?? earlyEndPrompt)}
      errorMessage={endAction.hasFailed ? t('teaching.end.failed') : undefined}
      cancelLabel={t('teaching.end.cancel')}
      onCancel={onClose}
    />
  );
}
