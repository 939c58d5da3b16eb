import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint, ListGroup, ListRow, Stack } from '@/design-system';
import { type Backup, createBackup } from '@/services/backup/createBackup';
import { useServices } from '@/services/ServicesContext';
import { useSettings } from '@/state/useSettings';
import { useToday } from '@/state/useToday';
import { formatLastBackup } from '../formatters';
import { useCancellableTask } from '../hooks/useCancellableTask';
import { BackupSheet } from './BackupSheet';
import { RestoreSheet } from './RestoreSheet';

export function BackupGroup(): ReactElement {
  const { t } = useTranslation();
  const { database, backupFileStore } = useServices();
  const { lastBackupAt } = useSettings();
  const today = useToday();
  const backupTask = useCancellableTask<Backup>();
  const [isRestoreOpen, setIsRestoreOpen] = useState(false);

  function startBackup(): void {
    void backupTask.start((options) => createBackup(database, backupFileStore, options));
  }

  return (
    <Stack gap="md">
      <ListGroup title={t('backup.groupTitle')}>
        <ListRow
          icon={HardDriveDownload}
          title={t('backup.create.title')}
          description={formatLastBackup(lastBackupAt, today)}
          onPress={startBackup}
        />
        <ListRow
          icon={ArchiveRestore}
          title={t('backup.restore.title')}
          description={t('backup.restore.description')}
          onPress={() => setIsRestoreOpen(true)}
        />
      </ListGroup>
      <Hint text={t('backup.systemBackupNote')} />
      {backupTask.state.status !== 'idle' && (
        <BackupSheet state={backupTask.state} onRetry={startBackup} onClose={backupTask.cancel} />
      )}
      {isRestoreOpen && <RestoreSheet onClose={() => setIsRestoreOpen(false)} />}
    </Stack>
  );
}
