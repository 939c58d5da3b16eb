import Cast from 'lucide-react-native/icons/cast';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ElapsedClock } from '../components/ElapsedClock';
import { EndLessonButton } from '../components/EndLessonButton';
import { NextCard } from '../components/NextCard';
import { NotificationOffer } from '../components/NotificationOffer';
import { NowCard } from '../components/NowCard';
import { PaceBadge } from '../components/PaceBadge';
import { RunSaveNotice } from '../components/RunSaveNotice';
import { RunTimeline } from '../components/RunTimeline';
import { SegmentDetailsButton } from '../components/SegmentDetailsButton';
import { TransportControls } from '../components/TransportControls';
import type { LiveScreenProps } from '../components/withActiveRun';
import { useScreenAwake } from '../hooks/useScreenAwake';
import { Button, Screen, spacing, Stack, Text, TopBar, typography } from '@/design-system';
import { joinDetails } from '@/services/i18n/formatters';
import { useAppNavigation } from '@/state/navigation';
import { useLessonDocument } from '@/state/useLessonDocument';

const DIMENSIONS = {
  short: { clock: 52, timeline: 32, ring: 88, pauseButton: 58 },
  regular: { clock: typography.clock.fontSize, timeline: 44, ring: 110, pauseButton: 76 },
  tall: { clock: 140, timeline: 60, ring: 180, pauseButton: 92 },
};

function getDimensions(windowHeight: number): typeof DIMENSIONS.regular {
  if (windowHeight < 760) return DIMENSIONS.short;
  return windowHeight < 1000 ? DIMENSIONS.regular : DIMENSIONS.tall;
}

export function LiveTeachScreen({
  run,
  segments,
  currentSegment,
  nextSegment,
}: LiveScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const dimensions = getDimensions(useWindowDimensions().height);
  const heading = useLessonDocument(run.lessonId, ({ lesson }) =>
    joinDetails([lesson.title, lesson.className]),
  );
  const { state } = run;
  useScreenAwake();

  return (
    <Screen>
      <TopBar exitKind="minimize" onExit={() => navigation.goBack()}>
        <SegmentDetailsButton segment={currentSegment} />
        <Button
          label={t('teaching.controls.project')}
          icon={Cast}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('Projection')}
        />
      </TopBar>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Stack align="center">
          <Text variant="overline" role="heading" color="textSecondary" numberOfLines={1}>
            {heading}
          </Text>
          <ElapsedClock state={state} fontSize={dimensions.clock} />
          <PaceBadge state={state} />
        </Stack>
        <RunTimeline state={state} segments={segments} height={dimensions.timeline} />
        <NowCard state={state} segment={currentSegment} ringSize={dimensions.ring} />
        <NextCard segment={nextSegment} />
        <NotificationOffer />
      </ScrollView>
      <Stack
        gap="xs"
        style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
      >
        <RunSaveNotice />
        <TransportControls state={state} size={dimensions.pauseButton} />
        <EndLessonButton run={run} />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
});
