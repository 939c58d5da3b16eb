import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { applyOpacity, Badge, spacing, useTheme } from '@/design-system';
import { useRunStore } from '@/state/runStore';

/** WCAG allows at most three flashes a second. */
const FLASH_PERIOD_MS = 800;
const FLASH_COUNT = 3;
export const FLASH_DURATION_MS = FLASH_PERIOD_MS * FLASH_COUNT;

interface ChimeFlashProps {
  borderRadius: number;
}

/** Flashes over its parent after a chime fails. Under Reduce Motion the highlight is steady. */
export function ChimeFlash({ borderRadius }: ChimeFlashProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isFlashing = useRunStore((store) => store.isFlashing);
  if (!isFlashing) return null;

  const backgroundColor = applyOpacity(colors.primary, 0.18);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.highlight,
          { borderRadius, borderColor: colors.primary, backgroundColor },
          !isMotionReduced && animations.flash,
        ]}
      />
      <View style={styles.label}>
        <Badge label={t('teaching.chimeFailed')} icon={VolumeX} tone="primary" />
      </View>
    </View>
  );
}

const animations = css.create({
  flash: {
    animationName: css.keyframes({
      from: { opacity: 0 },
      '40%': { opacity: 1 },
      to: { opacity: 0 },
    }),
    animationDuration: FLASH_PERIOD_MS,
    animationIterationCount: FLASH_COUNT,
    animationFillMode: 'both',
  },
});

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', pointerEvents: 'none' },
  highlight: { borderWidth: spacing.xs },
  label: { marginTop: -spacing.md },
});
