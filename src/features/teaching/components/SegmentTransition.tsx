import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { durationsMs, spacing } from '@/design-system';

interface SegmentTransitionProps {
  segmentId: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Slides `children` in whenever `segmentId` changes. */
export function SegmentTransition({
  segmentId,
  style,
  children,
}: SegmentTransitionProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View key={segmentId} style={[style, !isMotionReduced && animations.enter]}>
      {children}
    </Animated.View>
  );
}

const animations = css.create({
  enter: {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: spacing.sm }] } }),
    animationDuration: durationsMs.standard,
    animationTimingFunction: 'ease-out',
  },
});
