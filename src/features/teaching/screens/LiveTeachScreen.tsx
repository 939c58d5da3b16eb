import Cast from 'lucide-react-native/icons/cast';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Screen, spacing, Stack, Text, TopBar } from '@/design-system';
import { joinDetails } from '@/services/i18n/formatters';
import { useAppNavigation } from '@/state/navigation';
import { useLessonDocument } from '@/state/useLessonDocument';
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
import { useLiveLayout } from '../hooks/useLiveLayout';
import { useScreenAwake } from '../hooks/useScreenAwake';

export function LiveTeachScreen({
  run,
  segments,
  currentSegment,
  nextSegment,
}: LiveScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const layout = useLiveLayout();
  const heading = useLessonDocument(run.lessonId, ({ lesson }) =>
    joinDetails([lesson.title, lesson.className]),
  );
  const { state } = run;
  useScreenAwake();

  const overview = (
    <Stack gap="md">
      <Stack align="center">
        <Text variant="overline" role="heading" color="textSecondary" numberOfLines={1}>
          {heading}
        </Text>
        <ElapsedClock state={state} fontSize={layout.clockFontSize} />
        <PaceBadge state={state} />
      </Stack>
      <RunTimeline state={state} segments={segments} height={layout.timelineHeight} />
    </Stack>
  );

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
      <Stack grow style={layout.hasSidePanel && styles.row}>
        <ScrollView tabIndex={0} style={styles.cards} contentContainerStyle={styles.cardsContent}>
          <NotificationOffer />
          {!layout.hasSidePanel && overview}
          <NowCard state={state} segment={currentSegment} layout={layout} />
          <NextCard segment={nextSegment} />
        </ScrollView>
        <Stack
          gap="xs"
          style={[
            layout.hasSidePanel ? styles.sidePanel : styles.footer,
            { paddingBottom: Math.max(insets.bottom, spacing.xs) },
          ]}
        >
          {layout.hasSidePanel && <Stack grow>{overview}</Stack>}
          <RunSaveNotice />
          <TransportControls state={state} size={layout.pauseButtonSize} />
          <EndLessonButton run={run} />
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cards: { flex: 1 },
  cardsContent: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
  sidePanel: { width: 250, paddingRight: spacing.gutter },
});
