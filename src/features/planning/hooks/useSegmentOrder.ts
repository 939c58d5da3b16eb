import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { moveItem } from '@/domain/collections';
import type { Segment } from '@/domain/lesson';
import { moveSegment } from '@/services/database/mutations/segmentMutations';
import { useLessonDocument } from '@/state/useLessonDocument';
import { useLessonMutation } from '@/state/useLessonMutation';

interface SegmentOrder {
  segments: Segment[];
  move: (fromIndex: number, toIndex: number) => void;
  /** Set after a move has failed. */
  retryMove: (() => void) | null;
}

/** The plan's segments. A move shows at once, so that a dropped row does not jump back. */
export function useSegmentOrder(lessonId: string): SegmentOrder {
  const { t } = useTranslation();
  const storedSegments = useLessonDocument(lessonId, ({ segments }) => segments);
  const [pendingSegments, setPendingSegments] = useState<Segment[] | null>(null);
  const mutation = useLessonMutation(moveSegment);
  const segments = pendingSegments ?? storedSegments;
  const { mutate } = mutation;

  const move = useCallback(
    (fromIndex: number, toIndex: number) => {
      const segment = segments[fromIndex];
      if (!segment || fromIndex === toIndex) return;
      setPendingSegments(moveItem(segments, fromIndex, toIndex));
      mutate(
        { lessonId, segmentId: segment.id, toIndex },
        {
          onSuccess: () =>
            AccessibilityInfo.announceForAccessibility(
              t('planning.moved', {
                title: segment.title,
                position: toIndex + 1,
                count: segments.length,
              }),
            ),
          onSettled: () => setPendingSegments(null),
        },
      );
    },
    [lessonId, segments, mutate, t],
  );

  return { segments, move, retryMove: mutation.isError ? () => mutate(mutation.variables) : null };
}
