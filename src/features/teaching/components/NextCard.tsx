import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Row, spacing, Stack, Text } from '@/design-system';
import type { Segment } from '@/domain/lesson';
import { formatMinutes } from '@/services/i18n/formatters';
import { NextTile } from './NextTile';

interface NextCardProps {
  segment: Segment | undefined;
}

export function NextCard({ segment }: NextCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible background="surfaceMuted" style={styles.card}>
      <Row gap="md">
        <NextTile segment={segment} size={42} />
        <Stack grow>
          <Text variant="overline" color="textSecondary">
            {t('teaching.next')}
          </Text>
          <Text variant="item" numberOfLines={2}>
            {segment?.title ?? t('teaching.endOfLesson')}
          </Text>
        </Stack>
        {segment && <Text weight="heavy">{formatMinutes(segment.plannedMinutes)}</Text>}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
