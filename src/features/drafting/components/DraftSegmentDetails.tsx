import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CheckpointLabel } from '@/components/CheckpointLabel';
import { IntentChip } from '@/components/IntentChip';
import { Row, spacing, Stack, Text } from '@/design-system';
import type { SegmentContent } from '@/domain/lesson';
import { getCheckpoints } from '@/domain/udl';

interface DraftSegmentDetailsProps {
  segment: SegmentContent;
}

/** The rest of what Accept would save for a segment. */
export function DraftSegmentDetails({ segment }: DraftSegmentDetailsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" style={styles.container}>
      {segment.materials.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('drafting.preview.materials', { materials: segment.materials.join(', ') })}
        </Text>
      )}
      <Row>
        <IntentChip intent={segment.intent} />
      </Row>
      {getCheckpoints(segment.checkpointIds).map((checkpoint) => (
        <CheckpointLabel key={checkpoint.id} checkpoint={checkpoint} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xs },
});
