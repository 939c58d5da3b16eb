import type { ReactElement } from 'react';
import { IntentTile } from '@/components/IntentTile';
import { Card, Row, Stack, Text } from '@/design-system';
import type { Segment } from '@/domain/lesson';

interface SegmentSummaryProps {
  segment: Segment;
  detail: string;
}

/** Names the segment that a form is about. */
export function SegmentSummary({ segment, detail }: SegmentSummaryProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IntentTile intent={segment.intent} />
        <Stack grow>
          <Text variant="item">{segment.title}</Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
