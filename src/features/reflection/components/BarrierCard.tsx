import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CheckpointLabel } from '@/components/CheckpointLabel';
import { IntentTile } from '@/components/IntentTile';
import {
  Badge,
  Card,
  Hint,
  Icon,
  Pressable,
  radii,
  Row,
  spacing,
  Stack,
  Text,
} from '@/design-system';
import type { Segment } from '@/domain/lesson';
import type { Barrier } from '@/domain/reflection';
import { getCheckpoints } from '@/domain/udl';
import { useAppNavigation } from '@/state/navigation';

interface BarrierCardProps {
  barrier: Barrier;
  /** The linked segment. */
  segment: Segment | undefined;
}

/** The editor shows the whole text. */
const MAX_LINE_COUNT = 5;

export function BarrierCard({ barrier, segment }: BarrierCardProps): ReactElement {
  const { id: barrierId, lessonId, description, learnersAffected, solution } = barrier;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const checkpoints = getCheckpoints(barrier.checkpointIds);
  return (
    <Pressable
      accessibilityHint={t('reflection.barriers.editHint')}
      onPress={() => navigation.navigate('BarrierEditor', { lessonId, barrierId })}
    >
      <Card gap="sm">
        <Row gap="sm">
          {segment && <IntentTile intent={segment.intent} size={24} />}
          <Stack grow>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {segment?.title ?? t('reflection.barriers.wholeLesson')}
            </Text>
          </Stack>
          {barrier.source === 'ai' && (
            <Badge label={t('reflection.barriers.fromAnalysis')} icon={Sparkles} tone="primary" />
          )}
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </Row>
        <Text weight="heavy" numberOfLines={MAX_LINE_COUNT}>
          {description}
        </Text>
        {learnersAffected !== '' && <Hint text={learnersAffected} icon={Users} />}
        {(checkpoints.length > 0 || solution !== '') && (
          <Card background="background" gap="sm" style={styles.solution}>
            {checkpoints.map((checkpoint) => (
              <CheckpointLabel key={checkpoint.id} checkpoint={checkpoint} />
            ))}
            {solution !== '' && (
              <Text variant="caption" color="textSecondary" numberOfLines={MAX_LINE_COUNT}>
                {solution}
              </Text>
            )}
          </Card>
        )}
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  solution: { padding: spacing.md, borderRadius: radii.input },
});
