import Cast from 'lucide-react-native/icons/cast';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Screen, spacing, Stack, TopBar } from '@/design-system';
import { useAppNavigation } from '@/state/navigation';
import { NextCard } from '../components/NextCard';
import { NotificationOffer } from '../components/NotificationOffer';
import { NowCard } from '../components/NowCard';
import { RunControls } from '../components/RunControls';
import { RunOverview } from '../components/RunOverview';
import { RunSaveNotice } from '../components/RunSaveNotice';
import { SegmentDetailsButton } from '../components/SegmentDetailsButton';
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
  const [noticesHeight, setNoticesHeight] = useState(0);
  const layout = useLiveLayout(noticesHeight);
  useScreenAwake();

  const overview = <RunOverview run={run} segments={segments} layout={layout} />;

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
      <Stack
        grow
        style={[
          layout.hasSidePanel && styles.row,
          { paddingBottom: Math.max(insets.bottom, spacing.xs) },
        ]}
      >
        <Stack grow>
          {/* Next is outside the scrolling area, so that no text size or notice can hide it. */}
          <ScrollView tabIndex={0} style={styles.scrollArea} contentContainerStyle={styles.content}>
            <View onLayout={({ nativeEvent }) => setNoticesHeight(nativeEvent.layout.height)}>
              <RunSaveNotice />
              <NotificationOffer />
            </View>
            <Stack gap={layout.hasCompactCards ? 'sm' : 'md'}>
              {!layout.hasSidePanel && overview}
              <NowCard state={run.state} segment={currentSegment} layout={layout} />
            </Stack>
          </ScrollView>
          <View style={styles.next}>
            <NextCard segment={nextSegment} isCompact={layout.hasCompactCards} />
          </View>
        </Stack>
        <Stack style={layout.hasSidePanel ? styles.sidePanel : styles.footer}>
          {layout.hasSidePanel && <Stack grow>{overview}</Stack>}
          <RunControls run={run} layout={layout} />
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  scrollArea: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  next: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  footer: { paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
  sidePanel: { width: 292, paddingRight: spacing.gutter },
});
