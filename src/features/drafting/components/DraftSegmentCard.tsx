import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IntentTile } from '@/components/IntentTile';
import { SegmentTitleRow } from '@/components/SegmentTitleRow';
import { Card, Row, Stack, Text } from '@/design-system';
import type { SegmentContent } from '@/domain/lesson';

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
          <SegmentTitleRow plannedMinutes={segment.plannedMinutes}>
            <Text variant="item" role="heading">
              {segment.title}
            </Text>
          </SegmentTitleRow>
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
});
