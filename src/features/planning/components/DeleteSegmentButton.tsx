import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteDialog } from '@/components/DeleteDialog';
import { IconButton } from '@/design-system';
import type { Segment } from '@/domain/lesson';
import { deleteSegment } from '@/services/database/mutations/segmentMutations';
import { useLessonDocument } from '@/state/useLessonDocument';
import { useLessonMutation } from '@/state/useLessonMutation';

interface DeleteSegmentButtonProps {
  segment: Segment;
  onDeleted: () => void;
}

export function DeleteSegmentButton({
  segment,
  onDeleted,
}: DeleteSegmentButtonProps): ReactElement {
  const { id: segmentId, lessonId, title } = segment;
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useLessonMutation(deleteSegment);
  const isTaught = useLessonDocument(lessonId, ({ run }) => run !== null);
  return (
    <>
      <IconButton
        icon={Trash}
        label={t('planning.editor.delete')}
        variant="danger"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteDialog
          title={t('planning.editor.deleteTitle', { title })}
          message={t(
            isTaught ? 'planning.editor.deleteTaughtMessage' : 'planning.editor.deleteMessage',
          )}
          onDelete={() => deletion.mutateAsync({ lessonId, segmentId })}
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
