import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Row, spacing, Stack, Text } from '@/design-system';
import type { Segment } from '@/domain/lesson';
import { formatMinutes } from '@/services/i18n/formatters';
import { MAX_LABEL_FONT_SCALE } from '../liveLayout';
import { NextTile } from './NextTile';

interface NextCardProps {
  segment: Segment | undefined;
  isCompact: boolean;
}

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE };

export function NextCard({ segment, isCompact }: NextCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      accessible
      background="surfaceMuted"
      style={isCompact ? styles.compactCard : styles.regularCard}
    >
      <Row gap="md">
        <NextTile segment={segment} size={isCompact ? 34 : 42} />
        <Stack grow>
          <Text variant="overline" color="textSecondary" {...TEXT_PROPS}>
            {t('teaching.next')}
          </Text>
          <Text variant="item" {...TEXT_PROPS}>
            {segment?.title ?? t('teaching.endOfLesson')}
          </Text>
        </Stack>
        {segment && (
          <Text weight="heavy" {...TEXT_PROPS}>
            {formatMinutes(segment.plannedMinutes)}
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  regularCard: { paddingVertical: spacing.md },
  compactCard: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
});
