import { CommonActions } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { DeleteDialog } from '@/components/DeleteDialog';
import { ErrorNotice, ListGroup, ListRow, Stack } from '@/design-system';
import { useAppNavigation } from '@/state/navigation';
import { useDeleteAllData } from '../hooks/useDeleteAllData';

/** After a deletion, the tabs return to their first-launch state. */
export function DeleteAllDataGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deleteData, purge } = useDeleteAllData();
  const [isConfirming, setIsConfirming] = useState(false);

  function resetTabs(): void {
    AccessibilityInfo.announceForAccessibility(t('settings.deleteAll.done'));
    navigation.dispatch(CommonActions.reset({ routes: [{ name: 'lessons' }] }));
  }

  function purgeCopies(): void {
    setIsConfirming(false);
    purge.mutate(undefined, { onSuccess: resetTabs });
  }

  return (
    <Stack gap="md">
      {purge.isError && (
        <ErrorNotice message={t('settings.deleteAll.purgeFailed')} onRetry={purgeCopies} />
      )}
      <ListGroup>
        <ListRow
          icon={Trash}
          title={t('settings.deleteAll.title')}
          description={t('settings.deleteAll.description')}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <DeleteDialog
          title={t('settings.deleteAll.dialogTitle')}
          message={t('settings.deleteAll.dialogMessage')}
          confirmLabel={t('settings.deleteAll.confirm')}
          onDelete={deleteData}
          onDeleted={purgeCopies}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Stack>
  );
}
