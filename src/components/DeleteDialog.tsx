import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/design-system';
import { useOneTimeAction } from '@/state/useOneTimeAction';

interface DeleteDialogProps {
  title: string;
  /** Names what is deleted. */
  message: string;
  /** Defaults to "Delete". */
  confirmLabel?: string;
  onDelete: () => Promise<unknown>;
  onDeleted: () => void;
  onCancel: () => void;
}

/** Confirms a deletion. If `onDelete` rejects, it stays open with an error. */
export function DeleteDialog({
  title,
  message,
  confirmLabel,
  onDelete,
  onDeleted,
  onCancel,
}: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useOneTimeAction();
  return (
    <Dialog
      title={title}
      message={message}
      errorMessage={deletion.hasFailed ? t('common.errors.deleteFailed') : undefined}
      actions={[
        {
          label: confirmLabel ?? t('common.delete'),
          variant: 'danger',
          onPress: () => deletion.run(onDelete, onDeleted),
        },
      ]}
      onCancel={onCancel}
    />
  );
}
