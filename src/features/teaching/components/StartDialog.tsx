import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/design-system';
import { isRunForgotten } from '@/domain/run';
import { useAppNavigation } from '@/state/navigation';
import { useRunStore } from '@/state/runStore';
import type { Prompt } from '../hooks/useForgottenRunPrompt';
import { useRunClock } from '../hooks/useRunClock';
import { useRunTitles } from '../hooks/useRunTitles';

interface StartDialogProps {
  lessonId: string;
  isTaught: boolean;
  errorMessage: string | undefined;
  onStart: () => void;
  onClose: () => void;
}

/** Asks about replacing the lesson's timings, then about another lesson's run, in one modal. */
export function StartDialog({
  lessonId,
  isTaught,
  errorMessage,
  onStart,
  onClose,
}: StartDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isAskingToReplace, setIsAskingToReplace] = useState(isTaught);
  // Kept from the first render, so that the text does not change after that run has ended.
  const [otherRun] = useState(() => useRunStore.getState().activeRun);
  const { lessonTitle } = useRunTitles(otherRun?.lessonId ?? lessonId);
  const isForgotten = useRunClock(
    (nowMs) => otherRun !== null && isRunForgotten(otherRun.state, nowMs),
  );

  const replacePrompt: Prompt = {
    title: t('teaching.again.title'),
    message: t('teaching.again.message'),
    actions: [
      {
        label: t('teaching.again.action'),
        variant: 'accent',
        onPress: otherRun ? () => setIsAskingToReplace(false) : onStart,
      },
      {
        label: t('teaching.again.copy'),
        variant: 'secondary',
        onPress: () => {
          onClose();
          navigation.navigate('CopyLesson', { lessonId });
        },
      },
    ],
  };

  const conflictPrompt: Prompt = {
    title: t('teaching.conflict.title'),
    message: t(`teaching.conflict.${isForgotten ? 'forgottenMessage' : 'message'}`, {
      lesson: lessonTitle,
    }),
    actions: [
      {
        label: t('teaching.conflict.return'),
        onPress: () => {
          onClose();
          if (useRunStore.getState().activeRun) navigation.navigate('LiveTeach');
        },
      },
      { label: t('teaching.conflict.endAndStart'), variant: 'secondary', onPress: onStart },
    ],
  };

  return (
    <Dialog
      {...(isAskingToReplace ? replacePrompt : conflictPrompt)}
      errorMessage={errorMessage}
      onCancel={onClose}
    />
  );
}
