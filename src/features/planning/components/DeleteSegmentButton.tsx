import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/DeleteButton';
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
  const deletion = useLessonMutation(deleteSegment);
  const isTaught = useLessonDocument(lessonId, ({ run }) => run !== null);
  return (
    <DeleteButton
      label={t('planning.editor.delete')}
      title={t('planning.editor.deleteTitle', { title })}
      message={t(
        isTaught ? 'planning.editor.deleteTaughtMessage' : 'planning.editor.deleteMessage',
      )}
      onDelete={() => deletion.mutateAsync({ lessonId, segmentId })}
      onDeleted={onDeleted}
    />
  );
}
