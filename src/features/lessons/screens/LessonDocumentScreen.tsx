import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, spacing, Stack } from '@/design-system';
import { PlanActions, PlanTotal, SegmentList } from '@/features/planning';
import { ReflectSection } from '@/features/reflection';
import { RunBanner, TeachSection } from '@/features/teaching';
import type { RouteProps } from '@/state/navigation';
import { LessonTitle } from '../components/LessonTitle';
import { LessonTopBar } from '../components/LessonTopBar';
import { PreviousStepCard } from '../components/PreviousStepCard';
import { SectionControl } from '../components/SectionControl';
import { useSectionScroll } from '../hooks/useSectionScroll';
import { SECTION_CONTROL_HEIGHT } from '../sectionOffsets';

/** One list: its rows are the plan's segments, and its footer holds Teach and Reflect. */
export function LessonDocumentScreen({ route }: RouteProps<'LessonDocument'>): ReactElement {
  const { lessonId, section: requestedSection } = route.params;
  const insets = useSafeAreaInsets();
  const [scrollOffset, setScrollOffset] = useState<SharedValue<number>>();
  const {
    listRef,
    heights,
    setHeight,
    visibleSection,
    isTitleHidden,
    handleScroll,
    requestSection,
    clearRequestedSection,
  } = useSectionScroll(requestedSection);

  // The header and footer are memoised so that scrolling and measuring re-render no section.
  const header = useMemo(
    () => (
      <View style={styles.gutters}>
        <View
          style={styles.title}
          onLayout={({ nativeEvent }) => setHeight('title', nativeEvent.layout.height)}
        >
          <LessonTitle lessonId={lessonId} />
        </View>
        <Stack gap="md" style={styles.planSummary}>
          <PreviousStepCard lessonId={lessonId} />
          <PlanTotal lessonId={lessonId} />
        </Stack>
      </View>
    ),
    [lessonId, setHeight],
  );

  // Reflect fills the viewport, so that every section can scroll to the top.
  const reflectMinHeight = Math.max(0, heights.viewport - SECTION_CONTROL_HEIGHT);
  const footer = useMemo(
    () => (
      <View style={styles.gutters}>
        <PlanActions lessonId={lessonId} />
        <View
          style={styles.section}
          onLayout={({ nativeEvent }) => setHeight('teach', nativeEvent.layout.height)}
        >
          <TeachSection lessonId={lessonId} />
        </View>
        <View
          style={[
            styles.section,
            { minHeight: reflectMinHeight, paddingBottom: insets.bottom + spacing.xl },
          ]}
          onLayout={({ nativeEvent }) => setHeight('reflect', nativeEvent.layout.height)}
        >
          <ReflectSection lessonId={lessonId} />
        </View>
      </View>
    ),
    [lessonId, setHeight, reflectMinHeight, insets.bottom],
  );

  return (
    <Screen>
      <LessonTopBar lessonId={lessonId} hasTitle={isTitleHidden} />
      <Stack
        grow
        style={styles.viewport}
        onLayout={({ nativeEvent }) => setHeight('viewport', nativeEvent.layout.height)}
      >
        <SectionControl
          section={visibleSection}
          onChange={requestSection}
          titleHeight={heights.title}
          scrollOffset={scrollOffset}
        />
        <SegmentList
          ref={listRef}
          lessonId={lessonId}
          header={header}
          footer={footer}
          onScrollOffsetInit={setScrollOffset}
          onScrollOffsetChange={handleScroll}
          onContentHeightChange={(height) => setHeight('content', height)}
          onInteraction={clearRequestedSection}
        />
      </Stack>
      <RunBanner isAtScreenBottom />
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  gutters: { paddingHorizontal: spacing.gutter },
  title: { paddingBottom: spacing.sm },
  planSummary: { paddingTop: SECTION_CONTROL_HEIGHT + spacing.xs, paddingBottom: spacing.md },
  section: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
