import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IntentTile } from '@/components/IntentTile';
import { Badge, Button, Card, radii, Row, spacing, Stack, Text } from '@/design-system';
import type { QuickCheck } from '@/domain/reflection';
import { getCheckpoints } from '@/domain/udl';
import { CheckpointRow } from '@/features/guidelines';
import { useAppNavigation } from '@/state/navigation';
import { useLessonDocument } from '@/state/useLessonDocument';
import { describeQuickCheck } from '../describeQuickCheck';

interface QuickCheckCardProps {
  lessonId: string;
  check: QuickCheck;
}

export function QuickCheckCard({ lessonId, check }: QuickCheckCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { question, observation, segmentLines } = describeQuickCheck(check);
  const isAdded = useLessonDocument(lessonId, ({ barriers }) =>
    barriers.some(({ description }) => description.includes(observation)),
  );

  function openBarrierEditor(): void {
    const draft = {
      description: [observation, ...segmentLines.map(({ text }) => text)].join('\n'),
      segmentId: check.segments.length === 1 ? check.segments[0]?.id : null,
      checkpointIds: check.checkpointIds,
    };
    navigation.navigate('BarrierEditor', { lessonId, draft });
  }

  return (
    <Card gap="md">
      <Stack gap="xs">
        <Text variant="item">{question}</Text>
        <Text variant="caption" color="textSecondary">
          {observation}
        </Text>
      </Stack>
      {segmentLines.length > 0 && (
        <Stack gap="sm">
          {segmentLines.map(({ text, intent }, index) => (
            <Row key={index} gap="sm">
              {intent !== undefined && <IntentTile intent={intent} size={24} />}
              <Text variant="caption" weight="bold">
                {text}
              </Text>
            </Row>
          ))}
        </Stack>
      )}
      <Card background="background" style={styles.checkpoints}>
        {getCheckpoints(check.checkpointIds).map((checkpoint) => (
          <CheckpointRow
            key={checkpoint.id}
            checkpoint={checkpoint}
            onPress={() => navigation.navigate('CheckpointDetail', { checkpointId: checkpoint.id })}
          />
        ))}
      </Card>
      {isAdded ? (
        <Row>
          <Badge label={t('reflection.checks.added')} icon={Check} tone="success" />
        </Row>
      ) : (
        <Button
          label={t('reflection.checks.addAsBarrier')}
          accessibilityHint={observation}
          variant="secondary"
          isCompact
          onPress={openBarrierEditor}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  checkpoints: { paddingHorizontal: spacing.md, paddingVertical: 0, borderRadius: radii.input },
});
