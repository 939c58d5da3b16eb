import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ProgressBar, Row, Text, useAnnouncement } from '@/design-system';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

export function TaskProgress({ label, fraction, onCancel }: TaskProgressProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(label);
  return (
    <>
      <Card gap="md">
        <Row gap="sm" justify="space-between">
          <Text weight="bold">{label}</Text>
          <Text weight="heavy" color="primary">
            {t('backup.percent', { percent: Math.round(fraction * 100) })}
          </Text>
        </Row>
        <ProgressBar label={label} fraction={fraction} />
      </Card>
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
}
