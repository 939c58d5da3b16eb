import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/DeleteButton';
import type { Barrier } from '@/domain/reflection';
import { deleteBarrier } from '@/services/database/mutations/barrierMutations';
import { useLessonMutation } from '@/state/useLessonMutation';

interface DeleteBarrierButtonProps {
  barrier: Barrier;
  onDeleted: () => void;
}

export function DeleteBarrierButton({
  barrier,
  onDeleted,
}: DeleteBarrierButtonProps): ReactElement {
  const { id: barrierId, lessonId, findingId } = barrier;
  const { t } = useTranslation();
  const deletion = useLessonMutation(deleteBarrier);
  return (
    <DeleteButton
      label={t('reflection.barrierEditor.delete')}
      title={t('reflection.barrierEditor.deleteTitle')}
      message={t(
        findingId === null
          ? 'reflection.barrierEditor.deleteMessage'
          : 'reflection.barrierEditor.deleteFindingMessage',
      )}
      onDelete={() => deletion.mutateAsync({ lessonId, barrierId })}
      onDeleted={onDeleted}
    />
  );
}
