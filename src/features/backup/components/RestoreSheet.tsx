import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Sheet } from '@/design-system';
import { VALIDATION_FRACTION } from '@/services/backup/restoreBackup';
import { useRestoreTask } from '../hooks/useRestoreTask';
import { RestoreFailure } from './RestoreFailure';
import { RestoreSummary } from './RestoreSummary';
import { TaskProgress } from './TaskProgress';

interface RestoreSheetProps {
  onClose: () => void;
}

/** It opens before the file picker, because iOS cannot present it while the picker closes. */
export function RestoreSheet({ onClose }: RestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const { state, start, cancel } = useRestoreTask();
  return (
    <Sheet
      title={t('backup.restore.title')}
      onClose={state.status === 'running' ? cancel : onClose}
    >
      {state.status === 'idle' && (
        <>
          <EmptyState
            icon={ArchiveRestore}
            title={t('backup.restore.introTitle')}
            message={t('backup.restore.introMessage')}
          />
          <Button icon={FolderOpen} label={t('backup.restore.chooseFile')} onPress={start} />
        </>
      )}
      {state.status === 'running' && (
        <TaskProgress
          label={t(
            state.fraction < VALIDATION_FRACTION
              ? 'backup.restore.validating'
              : 'backup.restore.adding',
          )}
          fraction={state.fraction}
          onCancel={cancel}
        />
      )}
      {state.status === 'failed' && <RestoreFailure error={state.error} onPickFile={start} />}
      {state.status === 'succeeded' && <RestoreSummary counts={state.result} onDone={onClose} />}
    </Sheet>
  );
}
