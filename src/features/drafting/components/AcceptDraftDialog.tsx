import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, type DialogAction } from '@/design-system';
import { MAX_SEGMENT_COUNT } from '@/domain/limits';
import type { SaveDraftInput } from '@/services/database/mutations/saveDraft';

interface AcceptDraftDialogProps {
  storedSegmentCount: number;
  canAppend: boolean;
  hasSaveFailed: boolean;
  onAccept: (mode: SaveDraftInput['mode']) => void;
  onCancel: () => void;
}

/** Asks whether a draft joins or replaces the segments that the lesson already has. */
export function AcceptDraftDialog({
  storedSegmentCount,
  canAppend,
  hasSaveFailed,
  onAccept,
  onCancel,
}: AcceptDraftDialogProps): ReactElement {
  const { t } = useTranslation();
  const appendAction: DialogAction = {
    label: t('drafting.acceptDialog.append'),
    onPress: () => onAccept('append'),
  };
  const replaceAction: DialogAction = {
    label: t('drafting.acceptDialog.replace'),
    variant: 'danger',
    onPress: () => onAccept('replace'),
  };
  return (
    <Dialog
      title={t('drafting.acceptDialog.title', { count: storedSegmentCount })}
      message={
        canAppend
          ? t('drafting.acceptDialog.message')
          : t('drafting.acceptDialog.fullMessage', { max: MAX_SEGMENT_COUNT })
      }
      actions={canAppend ? [appendAction, replaceAction] : [replaceAction]}
      errorMessage={hasSaveFailed ? t('drafting.saveFailed') : undefined}
      onCancel={onCancel}
    />
  );
}
