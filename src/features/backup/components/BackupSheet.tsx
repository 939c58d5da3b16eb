import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Sheet } from '@/design-system';
import type { Backup } from '@/services/backup/createBackup';
import type { TaskState } from '../hooks/useCancellableTask';
import { BackupDestinations } from './BackupDestinations';
import { TaskMessage } from './TaskMessage';
import { TaskProgress } from './TaskProgress';

interface BackupSheetProps {
  state: TaskState<Backup>;
  onRetry: () => void;
  onClose: () => void;
}

export function BackupSheet({ state, onRetry, onClose }: BackupSheetProps): ReactElement {
  const { t } = useTranslation();
  const backup = state.status === 'succeeded' ? state.result : null;
  return (
    <Sheet title={t('backup.create.title')} onClose={onClose}>
      {state.status === 'running' && (
        <TaskProgress
          label={t('backup.create.progress')}
          fraction={state.fraction}
          onCancel={onClose}
        />
      )}
      {state.status === 'failed' && (
        <>
          <TaskMessage
            icon={TriangleAlert}
            tone="danger"
            title={t('backup.create.failedTitle')}
            message={t('backup.create.failedMessage')}
          />
          <Button label={t('common.tryAgain')} onPress={onRetry} />
        </>
      )}
      {backup?.lessonCount === 0 && (
        <>
          <EmptyState
            icon={NotebookPen}
            title={t('backup.create.emptyTitle')}
            message={t('backup.create.emptyMessage')}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      )}
      {backup && backup.lessonCount > 0 && <BackupDestinations backup={backup} onDone={onClose} />}
    </Sheet>
  );
}
