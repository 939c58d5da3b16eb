/** A duration, or a clock time in minutes since midnight, found in a text. */
export interface TimeMatch {
  startIndex: number;
  endIndex: number;
  /** The value, or the first value of a range. */
  minutes: number;
  /** The second value of a range. */
  endMinutes: number | null;
  /** `ambiguous` if the notation has other common meanings, and `unitless` for a bare number. */
  certainty: 'certain' | 'ambiguous' | 'unitless';
}

/** The source of a pattern for what joins the two values of a range. */
export const RANGE_SEPARATOR = '(?: ?(?:--?|[~→]) ?| (?:to|or|until|bis|à) )';
