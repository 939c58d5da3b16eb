import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { MutationErrorNotice } from '@/components/MutationErrorNotice';
import {
  Button,
  ErrorNotice,
  Hint,
  ListGroup,
  ListRow,
  Text,
  useAnnouncement,
} from '@/design-system';
import type { Backup } from '@/services/backup/createBackup';
import { joinDetails } from '@/services/i18n/formatters';
import { useSettingsMutation } from '@/state/useSettings';
import { formatFileSize } from '../formatters';
import { TaskMessage } from './TaskMessage';

type Destination = 'shareSheet' | 'directory';

interface BackupDestinationsProps {
  backup: Backup;
  onDone: () => void;
}

/** Saves or shares a written backup. Only a file that leaves the cache sets `lastBackupAt`. */
export function BackupDestinations({ backup, onDone }: BackupDestinationsProps): ReactElement {
  const { t } = useTranslation();
  const { file, lessonCount, createdAt } = backup;
  const settingsMutation = useSettingsMutation();
  const saveMutation = useMutation({
    mutationFn: (destination: Destination) =>
      destination === 'directory' ? file.saveToDirectory() : file.share(),
    onSuccess: (outcome) => {
      if (outcome === 'saved') settingsMutation.mutate({ lastBackupAt: createdAt });
    },
  });
  useAnnouncement(t('backup.create.readyMessage'));

  if (saveMutation.data === 'saved') {
    return (
      <>
        <TaskMessage
          icon={Check}
          tone="success"
          title={t('backup.create.savedTitle')}
          message={t('backup.create.savedMessage')}
        />
        <MutationErrorNotice mutation={settingsMutation} />
        <Button label={t('common.done')} onPress={onDone} />
      </>
    );
  }

  // The iOS share sheet includes Save to Files.
  const hasDirectoryPicker = Platform.OS !== 'ios';
  return (
    <>
      <Text color="textSecondary">{t('backup.create.readyMessage')}</Text>
      <ListGroup>
        <ListRow
          icon={FileText}
          title={file.name}
          description={joinDetails([
            t('backup.lessonCount', { count: lessonCount }),
            formatFileSize(file.getSizeBytes()),
          ])}
        />
      </ListGroup>
      <Hint icon={Eye} text={t('backup.create.privacyNote')} />
      {saveMutation.isError && <ErrorNotice message={t('backup.create.saveFailed')} />}
      {hasDirectoryPicker && (
        <Button
          icon={FolderDown}
          label={t('backup.create.saveToFiles')}
          disabled={saveMutation.isPending}
          onPress={() => saveMutation.mutate('directory')}
        />
      )}
      <Button
        icon={hasDirectoryPicker ? Share2 : Share}
        label={t(hasDirectoryPicker ? 'backup.create.share' : 'backup.create.saveOrShare')}
        variant={hasDirectoryPicker ? 'secondary' : 'primary'}
        disabled={saveMutation.isPending}
        onPress={() => saveMutation.mutate('shareSheet')}
      />
    </>
  );
}
