import { applyRatingChanges, EMPTY_RATING_CONTENT, type RatingContent } from '@/domain/reflection';

const RATED_CONTENT: RatingContent = {
  rating: 4,
  note: 'Lively',
  learningEvidence: 'majority',
  isSkipped: false,
};
const SKIPPED_CONTENT: RatingContent = { ...EMPTY_RATING_CONTENT, isSkipped: true };

it('keeps the note and the evidence when the rating is cleared', () => {
  const content = applyRatingChanges(RATED_CONTENT, { rating: null });

  expect(content).toEqual({ ...RATED_CONTENT, rating: null });
});

it('keeps only the note when a rated segment is skipped', () => {
  const content = applyRatingChanges(RATED_CONTENT, { isSkipped: true });

  expect(content).toEqual({ ...SKIPPED_CONTENT, note: 'Lively' });
});

it('clears isSkipped when a skipped segment is rated', () => {
  expect(applyRatingChanges(SKIPPED_CONTENT, { rating: 2 }).isSkipped).toBe(false);
});

it('keeps isSkipped when a note is added', () => {
  expect(applyRatingChanges(SKIPPED_CONTENT, { note: 'Fire drill' }).isSkipped).toBe(true);
});
