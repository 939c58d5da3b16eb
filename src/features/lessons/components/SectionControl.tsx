import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { SegmentedControl, spacing, useTheme } from '@/design-system';
import { LESSON_SECTIONS, type LessonSection } from '@/state/navigation';
import { SECTION_CONTROL_HEIGHT } from '../sectionOffsets';

interface SectionControlProps {
  section: LessonSection;
  onChange: (section: LessonSection) => void;
  titleHeight: number;
  scrollOffset: SharedValue<number> | undefined;
}

/** Scrolls with the list until it reaches the top, where it stays. */
export function SectionControl({
  section,
  onChange,
  titleHeight,
  scrollOffset,
}: SectionControlProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(
    () => ({ transform: [{ translateY: Math.max(0, titleHeight - (scrollOffset?.value ?? 0)) }] }),
    [titleHeight, scrollOffset],
  );
  return (
    <Animated.View
      style={[styles.container, { backgroundColor: colors.background }, positionStyle]}
    >
      <SegmentedControl
        label={t('lessons.document.sectionsLabel')}
        optionRole="tab"
        options={LESSON_SECTIONS.map((value) => ({
          value,
          label: t(`lessons.document.sections.${value}`),
        }))}
        value={section}
        onChange={onChange}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    height: SECTION_CONTROL_HEIGHT,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
