import { z } from 'zod';
import { idSchema, paragraphSchema } from '../fieldSchemas';

export const RATING_VALUES = [1, 2, 3, 4, 5] as const;
export type RatingValue = (typeof RATING_VALUES)[number];

const MAX_LOW_RATING = 2;

/** The quick checks and the AI analysis share this definition of low engagement. */
export function isLowRating(rating: RatingValue | null): boolean {
  return rating !== null && rating <= MAX_LOW_RATING;
}

export const LEARNING_EVIDENCE_LEVELS = ['majority', 'minority', 'unchecked'] as const;
export type LearningEvidence = (typeof LEARNING_EVIDENCE_LEVELS)[number];

export const ratingContentSchema = z.object({
  /** Null while the segment has only a note or an evidence answer. */
  rating: z.literal(RATING_VALUES).nullable(),
  note: paragraphSchema,
  learningEvidence: z.enum(LEARNING_EVIDENCE_LEVELS).nullable(),
  /** The segment was not taught. Excludes a `rating`. */
  isSkipped: z.boolean(),
});
export type RatingContent = z.infer<typeof ratingContentSchema>;

export const ratingNoteSchema = ratingContentSchema.pick({ note: true });

export const engagementRatingSchema = z.object({
  id: idSchema,
  lessonId: idSchema,
  segmentId: idSchema,
  ...ratingContentSchema.shape,
});
export type EngagementRating = z.infer<typeof engagementRatingSchema>;

export const EMPTY_RATING_CONTENT: RatingContent = {
  rating: null,
  note: '',
  learningEvidence: null,
  isSkipped: false,
};

/** Returns the content of the segment's rating, which is empty if it has none. */
export function getRatingContent(
  ratings: readonly EngagementRating[],
  segmentId: string,
): RatingContent {
  const { rating, note, learningEvidence, isSkipped } =
    ratings.find((candidate) => candidate.segmentId === segmentId) ?? EMPTY_RATING_CONTENT;
  return { rating, note, learningEvidence, isSkipped };
}

/** A segment that is marked as not taught counts as rated. */
export function isRated(content: RatingContent | null): boolean {
  return content !== null && (content.rating !== null || content.isSkipped);
}

/** Applies `changes`. Setting `isSkipped` clears both answers, and setting a rating clears it. */
export function applyRatingChanges(
  content: RatingContent,
  changes: Partial<RatingContent>,
): RatingContent {
  const changedContent = { ...content, ...changes };
  if (changes.isSkipped) return { ...changedContent, rating: null, learningEvidence: null };
  if (changedContent.rating !== null) return { ...changedContent, isSkipped: false };
  return changedContent;
}
