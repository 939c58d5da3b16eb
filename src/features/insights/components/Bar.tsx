import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '@/design-system';

interface BarProps {
  /** The filled part of the track, from 0 to 1. From -1 to 1 if `isDiverging`. */
  fraction: number;
  color: string;
  /** Starts the bar at an axis in the centre of the track. */
  isDiverging?: boolean;
}

const BAR_HEIGHT = 10;
const AXIS_WIDTH = 2;

/** A decorative horizontal bar. The caller shows its value as text. */
export function Bar({ fraction, color, isDiverging = false }: BarProps): ReactElement {
  const { colors } = useTheme();
  const widthPercent = Math.abs(fraction) * (isDiverging ? 50 : 100);
  const directionStyle = fraction < 0 ? styles.leftOfAxis : styles.rightOfAxis;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      <View
        style={[
          styles.fill,
          isDiverging && directionStyle,
          { width: `${widthPercent}%`, backgroundColor: color },
        ]}
      />
      {isDiverging && <View style={[styles.axis, { backgroundColor: colors.inputBorder }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: radii.round },
  fill: { position: 'absolute', height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  leftOfAxis: { right: '50%', borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  rightOfAxis: { left: '50%', borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  axis: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    left: '50%',
    width: AXIS_WIDTH,
    marginLeft: -AXIS_WIDTH / 2,
    borderRadius: AXIS_WIDTH / 2,
  },
});
