import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getIntentAppearance } from '@/components/intentAppearance';
import { useTheme } from '@/design-system';
import type { Intent } from '@/domain/lesson';
import type { Countdown } from '@/domain/run';

interface CountdownRingProps {
  countdown: Countdown;
  intent: Intent | null;
  isPaused: boolean;
  size: number;
  /** The accessible name, which stands for `children`. */
  label: string;
  children: ReactNode;
}

const STROKE_WIDTH_RATIO = 0.1;

/** An arc that shrinks with the segment's time left, and is a full amber ring in an overrun. */
export function CountdownRing({
  countdown,
  intent,
  isPaused,
  size,
  label,
  children,
}: CountdownRingProps): ReactElement {
  const { colors } = useTheme();
  const strokeWidth = size * STROKE_WIDTH_RATIO;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  const arcFraction = countdown.isOverrun ? 1 : countdown.remainingFraction;
  const runningColor = countdown.isOverrun ? colors.warning : getIntentAppearance(intent).fill;
  return (
    <View
      accessible
      role="timer"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.surfaceMuted} />
          <Circle
            {...circle}
            stroke={isPaused ? colors.textSecondary : runningColor}
            strokeLinecap="round"
            strokeDasharray={[circumference * arcFraction, circumference]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
