import type { TFunction } from 'i18next';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Hint } from '@/design-system';
import { BackupFileError, type BackupProblem, MAX_BACKUP_BYTES } from '@/domain/backup';
import { formatFileSize } from '../formatters';
import { TaskMessage } from './TaskMessage';

interface RestoreFailureProps {
  error: unknown;
  onPickFile: () => void;
}

function getProblemMessage(problem: BackupProblem, t: TFunction): string {
  switch (problem.kind) {
    case 'tooLarge':
      return t('backup.problems.tooLarge.message', {
        size: formatFileSize(problem.sizeBytes),
        maxSize: formatFileSize(MAX_BACKUP_BYTES),
      });
    case 'invalidLesson': {
      const { lessonNumber, title } = problem;
      return title === null
        ? t('backup.problems.invalidLesson.message', { lessonNumber })
        : t('backup.problems.invalidLesson.messageWithTitle', { lessonNumber, title });
    }
    default:
      return t(`backup.problems.${problem.kind}.message`);
  }
}

export function RestoreFailure({ error, onPickFile }: RestoreFailureProps): ReactElement {
  const { t } = useTranslation();
  const problem = error instanceof BackupFileError ? error.problem : null;
  return (
    <>
      <TaskMessage
        icon={FileX}
        tone="danger"
        title={t(problem ? `backup.problems.${problem.kind}.title` : 'backup.restore.failedTitle')}
        message={problem ? getProblemMessage(problem, t) : t('backup.restore.failedMessage')}
      />
      <Hint icon={ShieldCheck} text={t('backup.restore.unchanged')} isCentered />
      <Button
        icon={FolderOpen}
        label={t(problem ? 'backup.restore.chooseAnotherFile' : 'common.tryAgain')}
        onPress={onPickFile}
      />
    </>
  );
}
