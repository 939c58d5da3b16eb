import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteDialog } from '@/components/DeleteDialog';
import { IconButton } from '@/design-system';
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
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useLessonMutation(deleteBarrier);
  return (
    <>
      <IconButton
        icon={Trash}
        label={t('reflection.barrierEditor.delete')}
        variant="danger"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteDialog
          title={t('reflection.barrierEditor.deleteTitle')}
          message={t(
            findingId === null
              ? 'reflection.barrierEditor.deleteMessage'
              : 'reflection.barrierEditor.deleteFindingMessage',
          )}
          onDelete={() => deletion.mutateAsync({ lessonId, barrierId })}
          onDeleted={() => {
            setIsDialogOpen(false);
            onDeleted();
          }}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
