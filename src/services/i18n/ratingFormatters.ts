import type { RatingContent, RatingValue } from '@/domain/reflection';
import { i18n } from '.';

/** Returns the word for `rating`, such as "Drifting". */
export function getRatingLabel(rating: RatingValue): string {
  // i18next's key types leave out numeric keys, so `common.rating.2` would not compile.
  return i18n.t('common.rating', { returnObjects: true })[rating];
}

/** Returns the rating's word, "Not taught" or "Not rated". */
export function getEngagementLabel({ rating, isSkipped }: RatingContent): string {
  if (rating !== null) return getRatingLabel(rating);
  return i18n.t(isSkipped ? 'common.notTaught' : 'common.notRated');
}

export function formatMeanRating(rating: number): string {
  return rating.toFixed(1);
}
