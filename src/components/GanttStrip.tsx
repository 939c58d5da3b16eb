import { LinearGradient } from 'expo-linear-gradient';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, Icon, useTheme } from '@/design-system';
import { getTotalPlannedMinutes, type SegmentOutline } from '@/domain/lesson';
import { getIntentAppearance } from './intentAppearance';

interface GanttStripProps {
  segments: readonly SegmentOutline[];
  height: number;
  /** The minutes that the full width stands for. Defaults to the total of `segments`. */
  scaleMinutes?: number;
  /** The segment to outline. Those before it are drawn as completed. */
  currentIndex?: number;
}

const MIN_HEIGHT_FOR_ICONS = 28;
const MIN_WIDTH_FRACTION_FOR_ICON = 0.075;

/**
 * Segments as blocks on a time scale. A minute has the same width everywhere, gaps included, so an
 * overlay can be positioned by percentage. It is decorative: the caller provides the text.
 */
export function GanttStrip({
  segments,
  height,
  scaleMinutes,
  currentIndex,
}: GanttStripProps): ReactElement {
  const { colors } = useTheme();
  const totalMinutes = scaleMinutes ?? getTotalPlannedMinutes(segments);
  const hasIcons = height >= MIN_HEIGHT_FOR_ICONS;
  const borderRadius = hasIcons ? height * 0.28 : height / 2;
  return (
    <View aria-hidden style={[styles.strip, { height }]}>
      {segments.map(({ plannedMinutes, intent }, index) => {
        const { icon, fill } = getIntentAppearance(intent);
        const widthFraction = plannedMinutes / totalMinutes;
        const isCompleted = currentIndex !== undefined && index < currentIndex;
        const gradientColors = isCompleted
          ? ([applyOpacity(fill, 0.32), applyOpacity(fill, 0.32)] as const)
          : ([applyOpacity(fill, 0.85), fill] as const);
        return (
          <View key={index} style={[styles.slot, { width: `${widthFraction * 100}%` }]}>
            <LinearGradient colors={gradientColors} style={[styles.block, { borderRadius }]}>
              {hasIcons && widthFraction >= MIN_WIDTH_FRACTION_FOR_ICON && (
                <Icon
                  icon={isCompleted ? Check : icon}
                  size={Math.round(height * 0.42)}
                  color={isCompleted ? 'textPrimary' : 'onAccent'}
                />
              )}
            </LinearGradient>
            {index === currentIndex && (
              <View style={[styles.outline, { borderRadius, borderColor: colors.textPrimary }]} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  // A block wider than its slot overflows equally into the gaps on both sides, so it stays visible.
  slot: { flexDirection: 'row', justifyContent: 'center' },
  block: {
    flex: 1,
    minWidth: 3,
    marginHorizontal: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: { position: 'absolute', top: -1, bottom: -1, left: 0, right: 0, borderWidth: 2 },
});
