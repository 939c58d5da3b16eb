import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IntentChip } from '@/components/IntentChip';
import { Button, Card, radii, Row, spacing, Stack, Text, triggerHaptic } from '@/design-system';
import type { Segment } from '@/domain/lesson';
import type { RunState } from '@/domain/run';
import { joinDetails } from '@/services/i18n/formatters';
import { useAppNavigation } from '@/state/navigation';
import { dispatchRunCommand } from '@/state/runStore';
import type { LiveLayout } from '../hooks/useLiveLayout';
import { formatPosition } from '../runText';
import { ChimeFlash } from './ChimeFlash';
import { SegmentCountdown } from './SegmentCountdown';
import { SegmentTransition } from './SegmentTransition';

interface NowCardProps {
  state: RunState;
  segment: Segment;
  layout: LiveLayout;
}

const EXTENSION_MINUTES = [1, 5];

function extendSegment(minutes: number): void {
  triggerHaptic('selection');
  dispatchRunCommand({ type: 'extend', minutes });
}

/** The current segment. It holds nothing private, because Live teach can be mirrored. */
export function NowCard({ state, segment, layout }: NowCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: segmentId, lessonId, title, intent, activity } = segment;
  return (
    <Card gap="md" style={styles.card}>
      <SegmentTransition segmentId={segmentId} style={styles.content}>
        <Row gap="md">
          <Stack grow gap="xs" align="flex-start">
            <Text variant="overline" color="textSecondary">
              {joinDetails([t('teaching.now'), formatPosition(state)])}
            </Text>
            <Text variant="heading" role="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            {intent && <IntentChip intent={intent} />}
          </Stack>
          <SegmentCountdown state={state} intent={intent} size={layout.ringSize} />
        </Row>
        {activity !== '' && <Text numberOfLines={layout.activityLineCount}>{activity}</Text>}
      </SegmentTransition>
      <Row gap="sm" wrap>
        {EXTENSION_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            label={t('common.minutesOver', { count: minutes })}
            variant="secondary"
            isCompact
            onPress={() => extendSegment(minutes)}
            style={styles.action}
          />
        ))}
        <Button
          label={t('teaching.note.open')}
          icon={StickyNote}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('QuickNote', { lessonId, segmentId })}
          style={styles.action}
        />
      </Row>
      <ChimeFlash borderRadius={radii.featureCard} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, borderRadius: radii.featureCard },
  content: { gap: spacing.md },
  title: { alignSelf: 'stretch', fontSize: 24, lineHeight: 29 },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
