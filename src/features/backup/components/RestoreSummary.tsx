import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, StatisticRow } from '@/design-system';
import type { RestoreCounts } from '@/services/backup/restoreBackup';
import { TaskMessage } from './TaskMessage';

interface RestoreSummaryProps {
  counts: RestoreCounts;
  onDone: () => void;
}

export function RestoreSummary({ counts, onDone }: RestoreSummaryProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { addedCount, existingCount } = counts;
  const hasAdded = addedCount > 0;
  return (
    <>
      <TaskMessage
        icon={Check}
        tone="success"
        title={t(hasAdded ? 'backup.restore.doneTitle' : 'backup.restore.nothingAddedTitle')}
        message={t(hasAdded ? 'backup.restore.doneMessage' : 'backup.restore.nothingAddedMessage')}
      />
      <Card>
        <StatisticRow
          statistics={[
            {
              label: t('backup.restore.added', { count: addedCount }),
              value: addedCount.toLocaleString(i18n.language),
            },
            {
              label: t('backup.restore.existing'),
              value: existingCount.toLocaleString(i18n.language),
            },
          ]}
        />
      </Card>
      <Button label={t('common.done')} onPress={onDone} />
    </>
  );
}
