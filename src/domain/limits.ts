export interface IntegerRange {
  min: number;
  max: number;
}

export const SEGMENT_MINUTES_RANGE: IntegerRange = { min: 1, max: 120 };
export const TARGET_MINUTES_RANGE: IntegerRange = { min: 10, max: 480 };
export const DEFAULT_TARGET_MINUTES = 50;
export const MAX_SEGMENT_COUNT = 100;
export const MAX_MATERIAL_COUNT = 50;

/** Maximum text lengths, in characters. */
export const MAX_TEXT_LENGTH = {
  lessonTitle: 120,
  segmentTitle: 80,
  /** A class, subject, material or learner group. */
  name: 120,
  /** Every multiline field. */
  paragraph: 5000,
} as const;

export function clampToRange(value: number, range: IntegerRange): number {
  return Math.min(Math.max(value, range.min), range.max);
}
