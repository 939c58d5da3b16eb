import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CheckpointLabel } from '@/components/CheckpointLabel';
import { IntentTile } from '@/components/IntentTile';
import { Card, Hint, radii, Row, spacing, Stack, Text } from '@/design-system';
import type { SegmentContent } from '@/domain/lesson';
import { getCheckpoints } from '@/domain/udl';
import { formatMinutes } from '@/services/i18n/formatters';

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
          <Text variant="item">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`common.intent.${intent ?? 'none'}`)}
          </Text>
        </Stack>
        <Text variant="item" style={styles.minutes}>
          {formatMinutes(plannedMinutes)}
        </Text>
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
  minutes: { flexShrink: 0 },
  notes: { padding: spacing.md, borderRadius: radii.input },
});
