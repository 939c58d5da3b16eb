import { isRated } from '../reflection/rating';
import type { LessonStatus } from './lesson';
import { getSegmentOutcomes, type LessonDocument } from './lessonDocument';

/** The only definition of a lesson's status. The stored `status` column caches its result. */
export function getLessonStatus(
  document: Pick<LessonDocument, 'segments' | 'run' | 'timings' | 'ratings'>,
): LessonStatus {
  if (document.run === null) return 'draft';
  const outcomes = getSegmentOutcomes(document);
  const isEverySegmentRated = outcomes.every(({ rating }) => isRated(rating));
  return outcomes.length > 0 && isEverySegmentRated ? 'reflected' : 'taught';
}
