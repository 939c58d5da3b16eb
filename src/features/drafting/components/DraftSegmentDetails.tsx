import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IntentChip } from '@/components/IntentChip';
import { Badge, Row, Stack, Text } from '@/design-system';
import type { SegmentContent } from '@/domain/lesson';

interface DraftSegmentDetailsProps {
  segment: SegmentContent;
}

/** The rest of what Accept would save for a segment. */
export function DraftSegmentDetails({ segment }: DraftSegmentDetailsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      {segment.materials.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('drafting.preview.materials', { materials: segment.materials.join(', ') })}
        </Text>
      )}
      <Row gap="sm" wrap>
        <IntentChip intent={segment.intent} />
        {segment.checkpointIds.length > 0 && (
          <Badge
            label={t('drafting.preview.checkpoints', { ids: segment.checkpointIds.join(', ') })}
          />
        )}
      </Row>
    </Stack>
  );
}
