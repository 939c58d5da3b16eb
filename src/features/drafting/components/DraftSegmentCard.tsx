import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IntentTile } from '@/components/IntentTile';
import { Card, Row, Stack, Text } from '@/design-system';
import type { SegmentContent } from '@/domain/lesson';
import { formatMinutes } from '@/services/i18n/formatters';

interface DraftSegmentCardProps {
  segment: SegmentContent;
  /** Shown below the activity. */
  children: ReactNode;
}

export function DraftSegmentCard({ segment, children }: DraftSegmentCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Row gap="md" align="flex-start">
        <IntentTile intent={segment.intent} />
        <Stack gap="xs" grow>
          <Row gap="sm" align="flex-start" justify="space-between">
            <Text variant="item" role="heading">
              {segment.title}
            </Text>
            <Text variant="item" style={styles.minutes}>
              {formatMinutes(segment.plannedMinutes)}
            </Text>
          </Row>
          {segment.activity !== '' && (
            <Text variant="caption" color="textSecondary">
              {segment.activity}
            </Text>
          )}
          {children}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  minutes: { flexShrink: 0 },
});
