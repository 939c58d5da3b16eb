import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GanttStrip } from '@/components/GanttStrip';
import { radii, useTheme } from '@/design-system';
import type { SegmentOutline } from '@/domain/lesson';
import { getPlayheadFraction, type RunState } from '@/domain/run';
import { useRunClock } from '../hooks/useRunClock';
import { formatPosition } from '../runText';

interface PlayheadProps {
  state: RunState;
  /** The height of the strip. */
  height: number;
}

interface RunTimelineProps extends PlayheadProps {
  segments: readonly SegmentOutline[];
}

const OVERHANG_RATIO = 0.15;
const PLAYHEAD_WIDTH_RATIO = 0.19;

function Playhead({ state, height }: PlayheadProps): ReactElement {
  const { colors } = useTheme();
  const fraction = useRunClock((nowMs) => getPlayheadFraction(state, nowMs));
  const width = height * PLAYHEAD_WIDTH_RATIO;
  return (
    <View
      style={[
        styles.playhead,
        {
          left: `${fraction * 100}%`,
          width,
          marginLeft: -width / 2,
          borderWidth: width / 4,
          borderColor: colors.background,
          backgroundColor: colors.textPrimary,
        },
      ]}
    />
  );
}

/** The Gantt strip with the current segment outlined and a playhead at the elapsed time. */
export function RunTimeline({ state, segments, height }: RunTimelineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('teaching.timelineLabel', { position: formatPosition(state) })}
      style={{ paddingVertical: height * OVERHANG_RATIO }}
    >
      <GanttStrip segments={segments} height={height} currentIndex={state.segmentIndex} />
      <Playhead state={state} height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  playhead: { position: 'absolute', top: 0, bottom: 0, borderRadius: radii.round },
});
