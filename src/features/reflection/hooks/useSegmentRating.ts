import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { triggerHaptic } from '@/design-system';
import { applyRatingChanges, getRatingContent, type RatingContent } from '@/domain/reflection';
import { saveRating, type SaveRatingInput } from '@/services/database/mutations/ratingMutations';
import { useLessonDocument } from '@/state/useLessonDocument';
import { useLessonMutation } from '@/state/useLessonMutation';

export interface SegmentRating {
  /** Includes the changes that are still being written. */
  content: RatingContent;
  saveChanges: (changes: Partial<RatingContent>) => void;
  /** For `MutationErrorNotice`. */
  mutation: UseMutationResult<void, Error, SaveRatingInput>;
}

/** One segment's rating, with optimistic writes. A failed write restores the stored content. */
export function useSegmentRating(lessonId: string, segmentId: string): SegmentRating {
  const storedContent = useLessonDocument(lessonId, ({ ratings }) =>
    getRatingContent(ratings, segmentId),
  );
  const mutation = useLessonMutation(saveRating);
  const [pendingContent, setPendingContent] = useState<RatingContent | null>(null);
  const content = pendingContent ?? storedContent;

  function saveChanges(changes: Partial<RatingContent>): void {
    triggerHaptic('selection');
    setPendingContent(applyRatingChanges(content, changes));
    // React Query calls `onSettled` only for the latest call, after the lesson is read again.
    mutation.mutate({ lessonId, segmentId, changes }, { onSettled: () => setPendingContent(null) });
  }

  return { content, saveChanges, mutation };
}
