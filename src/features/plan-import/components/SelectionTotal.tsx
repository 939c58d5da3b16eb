import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Row, Text } from '@/design-system';
import { formatMinutes } from '@/services/i18n/formatters';

interface SelectionTotalProps {
  totalMinutes: number;
  targetMinutes: number;
}

/** The minutes of the ticked segments against the lesson's target. */
export function SelectionTotal({ totalMinutes, targetMinutes }: SelectionTotalProps): ReactElement {
  const { t } = useTranslation();
  const overMinutes = totalMinutes - targetMinutes;
  return (
    <Row accessible gap="sm" justify="space-between">
      <Row gap="xs" align="baseline" wrap grow>
        <Text variant="heading">{formatMinutes(totalMinutes)}</Text>
        <Text variant="caption" color="textSecondary">
          {t('planImport.preview.total', { target: targetMinutes })}
        </Text>
      </Row>
      {overMinutes > 0 && (
        <Badge tone="warning" label={t('common.minutesOver', { count: overMinutes })} />
      )}
    </Row>
  );
}
