import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '@/design-system';
import { markAsTaught } from '@/services/database/mutations/runMutations';
import { useLessonMutation } from '@/state/useLessonMutation';
import { useOneTimeAction } from '@/state/useOneTimeAction';

interface MarkAsTaughtButtonProps {
  lessonId: string;
}

export function MarkAsTaughtButton({ lessonId }: MarkAsTaughtButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const { mutateAsync } = useLessonMutation(markAsTaught);
  const action = useOneTimeAction();
  const label = t('teaching.markAsTaught.action');

  function close(): void {
    setIsAsking(false);
  }

  function handleConfirm(): void {
    action.run(() => mutateAsync({ lessonId, nowMs: Date.now() }), close);
  }

  return (
    <>
      <Button label={label} variant="text" isCompact onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Dialog
          title={t('teaching.markAsTaught.title')}
          message={t('teaching.markAsTaught.message')}
          actions={[{ label, onPress: handleConfirm }]}
          errorMessage={action.hasFailed ? t('common.errors.changeFailed') : undefined}
          onCancel={close}
        />
      )}
    </>
  );
}
