import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteDialog } from '@/components/DeleteDialog';
import type { Lesson } from '@/domain/lesson';
import { useIsLessonRunning } from '@/state/runStore';
import { useDeleteLessonMutation } from '../hooks/useDeleteLessonMutation';

interface DeleteLessonDialogProps {
  lesson: Pick<Lesson, 'id' | 'title'>;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteLessonDialog({
  lesson,
  onDeleted,
  onCancel,
}: DeleteLessonDialogProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteLessonMutation(lesson.id);
  const isRunning = useIsLessonRunning(lesson.id);
  return (
    <DeleteDialog
      title={t('lessons.deletion.title', { title: lesson.title })}
      message={t(isRunning ? 'lessons.deletion.runningMessage' : 'lessons.deletion.message')}
      onDelete={() => deletion.mutateAsync()}
      onDeleted={onDeleted}
      onCancel={onCancel}
    />
  );
}
