import { z } from 'zod';
import { uniqueBy } from '../collections';
import {
  createIntegerSchema,
  createLineSchema,
  idSchema,
  nameSchema,
  paragraphSchema,
} from '../fieldSchemas';
import { MAX_MATERIAL_COUNT, MAX_TEXT_LENGTH, SEGMENT_MINUTES_RANGE } from '../limits';
import { getNameKey, normalizeSingleLineText } from '../text';
import { checkpointIdsSchema } from '../udl';

export const INTENTS = [
  'motivate',
  'recall',
  'explain',
  'guidedPractice',
  'independentPractice',
  'collaborate',
  'explore',
  'assess',
  'reflect',
  'transition',
] as const;
export type Intent = (typeof INTENTS)[number];

/** Trims each material, and removes empty entries and repeats that differ in case or spacing. */
export function normalizeMaterials(materials: readonly string[]): string[] {
  return uniqueBy(materials.map(normalizeSingleLineText).filter(Boolean), getNameKey);
}

/** A segment apart from its identity and position: what editors, templates and drafts produce. */
export const segmentContentSchema = z.object({
  title: createLineSchema(MAX_TEXT_LENGTH.segmentTitle).min(1),
  plannedMinutes: createIntegerSchema(SEGMENT_MINUTES_RANGE),
  intent: z.enum(INTENTS).nullable(),
  /** Shown to the class on the projection. */
  activity: paragraphSchema,
  materials: z.array(nameSchema).overwrite(normalizeMaterials).max(MAX_MATERIAL_COUNT),
  checkpointIds: checkpointIdsSchema,
  /** Never shown on the projection. */
  teacherNotes: paragraphSchema,
});
export type SegmentContent = z.infer<typeof segmentContentSchema>;

export const segmentSchema = z.object({
  id: idSchema,
  lessonId: idSchema,
  position: z.int().nonnegative(),
  ...segmentContentSchema.shape,
});
export type Segment = z.infer<typeof segmentSchema>;

/** The fields needed to draw a segment on a time scale. */
export type SegmentOutline = Pick<Segment, 'plannedMinutes' | 'intent'>;

/** Returns segment content in which every field missing from `fields` is empty. */
export function createSegmentContent(
  fields: Pick<SegmentContent, 'title' | 'plannedMinutes'> & Partial<SegmentContent>,
): SegmentContent {
  return {
    intent: null,
    activity: '',
    materials: [],
    checkpointIds: [],
    teacherNotes: '',
    ...fields,
  };
}
