import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CheckpointLabel } from '@/components/CheckpointLabel';
import { IntentTile } from '@/components/IntentTile';
import { SegmentTitleRow } from '@/components/SegmentTitleRow';
import { Card, Hint, radii, Row, spacing, Stack, Text } from '@/design-system';
import type { SegmentContent } from '@/domain/lesson';
import { getCheckpoints } from '@/domain/udl';

interface TemplateSegmentCardProps {
  segment: SegmentContent;
}

export function TemplateSegmentCard({ segment }: TemplateSegmentCardProps): ReactElement {
  const { t } = useTranslation();
  const { title, plannedMinutes, intent, activity, materials, teacherNotes } = segment;
  return (
    <Card accessible gap="md">
      <Row gap="md">
        <IntentTile intent={intent} />
        <Stack grow>
          <SegmentTitleRow plannedMinutes={plannedMinutes}>
            <Text variant="item">{title}</Text>
          </SegmentTitleRow>
          <Text variant="caption" color="textSecondary">
            {t(`common.intent.${intent ?? 'none'}`)}
          </Text>
        </Stack>
      </Row>
      <Text>{activity}</Text>
      {materials.length > 0 && (
        <Hint
          icon={Paperclip}
          text={t('templates.materials', { materials: materials.join(', ') })}
        />
      )}
      <Card background="surfaceMuted" gap="xs" style={styles.notes}>
        <Text variant="overline" color="textSecondary">
          {t('templates.teacherNotes')}
        </Text>
        <Text variant="caption">{teacherNotes}</Text>
      </Card>
      <Stack gap="xs">
        {getCheckpoints(segment.checkpointIds).map((checkpoint) => (
          <CheckpointLabel key={checkpoint.id} checkpoint={checkpoint} />
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  notes: { padding: spacing.md, borderRadius: radii.input },
});
