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
import { ACTIVITY_LINE_HEIGHT_RATIO, type LiveLayout, MAX_LABEL_FONT_SCALE } from '../liveLayout';
import { formatPosition } from '../runText';
import { ChimeFlash } from './ChimeFlash';
import { LINE_HEIGHT_RATIO } from './ScaledText';
import { SegmentCountdown } from './SegmentCountdown';
import { SegmentTransition } from './SegmentTransition';

interface NowCardProps {
  state: RunState;
  segment: Segment;
  layout: LiveLayout;
}

const EXTENSION_MINUTES = [1, 5];
/** A longer title is set smaller, so that three lines of it are no taller than the ring. */
const MAX_SHORT_TITLE_LENGTH = 24;
const LONG_TITLE_SCALE = 0.75;
const MIN_TITLE_FONT_SIZE = 17;

function extendSegment(minutes: number): void {
  triggerHaptic('selection');
  dispatchRunCommand({ type: 'extend', minutes });
}

/** The current segment. It holds nothing private, because Live teach can be mirrored. */
export function NowCard({ state, segment, layout }: NowCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: segmentId, lessonId, title, intent, activity } = segment;
  const gap = layout.hasCompactCards ? 'sm' : 'md';
  const titleScale = title.length > MAX_SHORT_TITLE_LENGTH ? LONG_TITLE_SCALE : 1;
  const fontSize = Math.max(MIN_TITLE_FONT_SIZE, layout.titleFontSize * titleScale);
  return (
    <Card gap={gap} style={[styles.card, layout.hasCompactCards && styles.compactCard]}>
      <SegmentTransition segmentId={segmentId} style={{ gap: spacing[gap] }}>
        <Row gap="md">
          <Stack grow gap="xs" align="flex-start">
            <Text
              variant="overline"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {joinDetails([t('teaching.now'), formatPosition(state)])}
            </Text>
            <Text
              variant="heading"
              role="heading"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={[styles.title, { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}
            >
              {title}
            </Text>
            {intent && layout.hasIntentChip && <IntentChip intent={intent} />}
          </Stack>
          <SegmentCountdown state={state} intent={intent} size={layout.ringSize} />
        </Row>
        {activity !== '' && (
          <Text
            numberOfLines={layout.activityLineCount}
            style={{
              fontSize: layout.activityFontSize,
              lineHeight: layout.activityFontSize * ACTIVITY_LINE_HEIGHT_RATIO,
            }}
          >
            {activity}
          </Text>
        )}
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
  compactCard: { padding: spacing.md + 2 },
  title: { alignSelf: 'stretch' },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
