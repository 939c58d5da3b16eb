import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IntentTile } from '@/components/IntentTile';
import { Row, Stack, Text } from '@/design-system';
import type { Intent } from '@/domain/lesson';
import { formatSegmentCount } from '../formatters';

interface IntentRowProps {
  intent: Intent | null;
  value: string;
  segmentCount: number;
  /** The bar. */
  children: ReactNode;
}

const TILE_SIZE = 36;

export function IntentRow({ intent, value, segmentCount, children }: IntentRowProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`common.intent.${intent ?? 'none'}`);
  const sampleSize = formatSegmentCount(segmentCount);
  return (
    <Row accessible role="img" aria-label={[label, value, sampleSize].join(', ')} gap="md">
      <IntentTile intent={intent} size={TILE_SIZE} />
      <Stack grow gap="xs">
        <Row gap="sm" justify="space-between">
          <Text variant="label">{label}</Text>
          <Text variant="label" style={styles.value}>
            {value}
          </Text>
        </Row>
        {children}
        <Text variant="badge" weight="regular" color="textSecondary">
          {sampleSize}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 0 },
});
