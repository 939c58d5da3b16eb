import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardDialog } from '@/components/form';
import { ErrorNotice, Hint } from '@/design-system';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { useAppNavigation } from '@/state/navigation';
import { type AutosaveOptions, type TextValues, useAutosave } from '../hooks/useAutosave';

/**
 * Autosaves `form` and shows the outcome. Leaving the screen waits for the save, and asks before
 * it discards text that could not be saved.
 */
export function AutosaveNotice<Values extends TextValues>(
  options: AutosaveOptions<Values>,
): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, hasUnsavedChanges, saveNow } = useAutosave(options);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // Separate from `status`, which changes at each retry and would close and reopen the dialog.
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const canLeave = !hasUnsavedChanges || isDiscarded;
  const isSaved = status === 'saved' && !hasUnsavedChanges;
  const hasError = status === 'failed' || status === 'invalid';

  usePreventRemove(!canLeave, ({ data }) => {
    setBlockedAction(data.action);
    void saveNow().then((outcome) => setIsDialogOpen(outcome !== 'saved'));
  });

  function cancelLeaving(): void {
    setIsDialogOpen(false);
    setBlockedAction(null);
  }

  useEffect(() => {
    if (blockedAction && canLeave) navigation.dispatch(blockedAction);
  }, [blockedAction, canLeave, navigation]);

  return (
    <>
      {status === 'failed' && (
        <ErrorNotice message={t('common.errors.saveFailed')} onRetry={() => void saveNow()} />
      )}
      {status === 'invalid' && (
        <ErrorNotice
          message={t('reflection.autosave.invalid', { max: MAX_TEXT_LENGTH.paragraph })}
        />
      )}
      {!hasError && (
        <Hint
          text={t(isSaved ? 'reflection.autosave.saved' : 'reflection.autosave.idle')}
          icon={isSaved ? Check : undefined}
          isCentered
        />
      )}
      {isDialogOpen && !canLeave && (
        <DiscardDialog onDiscard={() => setIsDiscarded(true)} onCancel={cancelLeaving} />
      )}
    </>
  );
}
