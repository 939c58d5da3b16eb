import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, Row, Stack } from '@/design-system';
import { ChimeFlash } from '../components/ChimeFlash';
import { ElapsedClock } from '../components/ElapsedClock';
import { NextTile } from '../components/NextTile';
import { ProjectionCloseLayer } from '../components/ProjectionCloseLayer';
import { ProjectionCountdown } from '../components/ProjectionCountdown';
import { ProjectionLabel } from '../components/ProjectionLabel';
import { ProjectionNow } from '../components/ProjectionNow';
import { RunTimeline } from '../components/RunTimeline';
import { ScaledText } from '../components/ScaledText';
import type { LiveScreenProps } from '../components/withActiveRun';
import { useLandscapeLock } from '../hooks/useLandscapeLock';
import { useScreenAwake } from '../hooks/useScreenAwake';

/** Sizes are given for a display of this area, 844 by 390, and scale with the real one. */
const REFERENCE_AREA = 844 * 390;
/** The narrowest width, at scale 1, that holds the text beside the ring. */
const MIN_LANDSCAPE_WIDTH = 740;

/** What the class sees. It never shows teacher notes. */
export function ProjectionScreen({
  run: { state },
  segments,
  currentSegment,
  nextSegment,
}: LiveScreenProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useScreenAwake();
  useLandscapeLock();

  const isLandscape = width > height;
  const areaScale = Math.sqrt((width * height) / REFERENCE_AREA);
  const scale = isLandscape ? Math.min(areaScale, width / MIN_LANDSCAPE_WIDTH) : areaScale;
  const sidePadding = (isLandscape ? 40 : 24) * scale;
  const padding = {
    paddingTop: Math.max(insets.top, 24 * scale),
    paddingBottom: Math.max(insets.bottom, 22 * scale),
    paddingLeft: Math.max(insets.left, sidePadding),
    paddingRight: Math.max(insets.right, sidePadding),
  };

  return (
    <ProjectionCloseLayer>
      <StatusBar hidden />
      <Stack grow style={[padding, { gap: 12 * scale }]}>
        <Stack grow align="center" style={[isLandscape && styles.row, { gap: 24 * scale }]}>
          <ProjectionNow segment={currentSegment} scale={scale} />
          <ProjectionCountdown state={state} intent={currentSegment.intent} size={192 * scale} />
          <View style={[styles.flashBounds, { insetBlock: -6 * scale, insetInline: -18 * scale }]}>
            <ChimeFlash borderRadius={radii.featureCard * scale} />
          </View>
        </Stack>
        <Stack justify="space-between" style={[isLandscape && styles.row, { gap: 16 * scale }]}>
          <Row style={[styles.next, { gap: 12 * scale }]}>
            <ProjectionLabel text={t('teaching.next')} fontSize={20 * scale} />
            <NextTile segment={nextSegment} size={36 * scale} />
            <ScaledText fontSize={30 * scale} numberOfLines={isLandscape ? 1 : 2}>
              {nextSegment?.title ?? t('teaching.endOfLesson')}
            </ScaledText>
          </Row>
          <Row style={{ gap: 10 * scale }}>
            <ProjectionLabel text={t('teaching.elapsed')} fontSize={15 * scale} />
            <ElapsedClock state={state} fontSize={34 * scale} />
          </Row>
        </Stack>
        <RunTimeline state={state} segments={segments} height={36 * scale} />
      </Stack>
    </ProjectionCloseLayer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  next: { flexShrink: 1 },
  flashBounds: { position: 'absolute' },
});
