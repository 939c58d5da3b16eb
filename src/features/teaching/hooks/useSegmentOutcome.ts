import { getSegmentOutcomes, type SegmentOutcome } from '@/domain/lesson';
import { useLessonDocument } from '@/state/useLessonDocument';

export function useSegmentOutcome(lessonId: string, segmentId: string): SegmentOutcome {
  return useLessonDocument(lessonId, (document) => {
    const outcome = getSegmentOutcomes(document).find(({ segment }) => segment.id === segmentId);
    if (!outcome) throw new Error(`lessonId ${lessonId} has no segmentId ${segmentId}`);
    return outcome;
  });
}
