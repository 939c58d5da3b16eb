import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, ProgressBar, Row, spacing, Stack, Text } from '@/design-system';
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
    <Stack gap="xs" style={styles.container}>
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
      <ProgressBar
        label={t('planImport.preview.totalBar')}
        fraction={Math.min(totalMinutes / targetMinutes, 1)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.xs },
});
