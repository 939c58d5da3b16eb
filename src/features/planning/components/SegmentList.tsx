import { type ReactElement, type Ref, useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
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

/** The part of draggable-flatlist's state that it resets only when the order changes. */
interface DragState {
  activeIndexAnim: SharedValue<number>;
  touchTranslate: SharedValue<number>;
}

/** More than the height of the section control, which would otherwise cover a dragged row. */
const AUTOSCROLL_THRESHOLD = 64;

/**
 * draggable-flatlist can scroll one step when a drag begins in a scrolled list. A step under half
 * a row's height cannot change the order.
 */
const AUTOSCROLL_STEP = 32;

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
  const dragStateRef = useRef<DragState>(null);

  function handleDragBegin(): void {
    triggerHaptic('impact');
    // An earlier pan that dragged no row leaves its distance here.
    dragStateRef.current?.touchTranslate.set(0);
  }

  function handleDragEnd({ from, to }: DragEndParams<Segment>): void {
    triggerHaptic('selection');
    // A row that stays active adds all later scrolling to its next drag.
    if (from === to) dragStateRef.current?.activeIndexAnim.set(-1);
    else move(from, to);
  }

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
        autoscrollThreshold={AUTOSCROLL_THRESHOLD}
        autoscrollSpeed={AUTOSCROLL_STEP}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.list}
        style={styles.list}
        onAnimValInit={(animatedValues) => {
          dragStateRef.current = animatedValues;
          onScrollOffsetInit(animatedValues.scrollOffset);
        }}
        onScrollOffsetChange={onScrollOffsetChange}
        onContentSizeChange={(_width, height) => onContentHeightChange(height)}
        onTouchStart={onInteraction}
        onScrollBeginDrag={onInteraction}
        onDragBegin={handleDragBegin}
        onDragEnd={handleDragEnd}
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
