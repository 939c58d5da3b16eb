import { type ReactElement, type Ref, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { ErrorNotice, spacing, triggerHaptic } from '@/design-system';
import { getStartMinutes, type Segment } from '@/domain/lesson';
import { MAX_SEGMENT_COUNT } from '@/domain/limits';
import { useIsLessonRunning } from '@/state/runStore';
import { useSegmentOrder } from '../hooks/useSegmentOrder';
import { SegmentRow } from './SegmentRow';

export type SegmentListHandle = FlatList<Segment>;

interface SegmentListProps {
  ref: Ref<SegmentListHandle>;
  lessonId: string;
  header: ReactElement;
  footer: ReactElement;
  /** Receives the scroll offset as a value that the UI thread can read. */
  onScrollOffsetInit: (scrollOffset: SharedValue<number>) => void;
  onScrollOffsetChange: (offset: number) => void;
  onContentHeightChange: (height: number) => void;
  /** Called when the teacher touches the list or starts to scroll it. */
  onInteraction: () => void;
}

/** The list's pan gesture waits for this movement, which leaves the back swipe to the navigator. */
const ACTIVATION_DISTANCE = 12;

/**
 * The only importer of draggable-flatlist. Its nestable variants mis-measure on this React Native,
 * so this list is the whole document.
 */
export function SegmentList({
  ref,
  lessonId,
  header,
  footer,
  onScrollOffsetInit,
  onScrollOffsetChange,
  onContentHeightChange,
  onInteraction,
}: SegmentListProps): ReactElement {
  const { t } = useTranslation();
  const { segments, move, retryMove } = useSegmentOrder(lessonId);
  const isLocked = useIsLessonRunning(lessonId);
  const startMinutes = useMemo(() => getStartMinutes(segments), [segments]);

  const renderSegment = useCallback(
    ({ item: segment, drag, isActive }: RenderItemParams<Segment>) => {
      const index = segments.indexOf(segment);
      return (
        <SegmentRow
          segment={segment}
          startMinute={startMinutes[index] ?? 0}
          isFirst={index === 0}
          isLast={index === segments.length - 1}
          isDragging={isActive}
          isLocked={isLocked}
          onDragStart={drag}
          onMove={(indexOffset) => move(index, index + indexOffset)}
        />
      );
    },
    [segments, startMinutes, isLocked, move],
  );

  return (
    <>
      <DraggableFlatList
        ref={ref}
        data={segments}
        keyExtractor={({ id }) => id}
        renderItem={renderSegment}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        // Every row stays mounted, so that the offsets of the sections below are exact.
        initialNumToRender={MAX_SEGMENT_COUNT}
        activationDistance={ACTIVATION_DISTANCE}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.list}
        style={styles.list}
        onAnimValInit={({ scrollOffset }) => onScrollOffsetInit(scrollOffset)}
        onScrollOffsetChange={onScrollOffsetChange}
        onContentSizeChange={(_width, height) => onContentHeightChange(height)}
        onTouchStart={onInteraction}
        onScrollBeginDrag={onInteraction}
        onDragBegin={() => triggerHaptic('impact')}
        onDragEnd={({ from, to }) => {
          triggerHaptic('selection');
          move(from, to);
        }}
      />
      {retryMove && (
        <View style={styles.error}>
          <ErrorNotice message={t('planning.moveFailed')} onRetry={retryMove} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  error: { padding: spacing.gutter, paddingBottom: spacing.xxl },
});
