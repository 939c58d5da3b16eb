/** A segment as written, before the limits on its title, minutes and activity are applied. */
export interface SegmentDraft {
  title: string;
  minutes: number;
  activityLines: string[];
}

/** The result of the parser of one notation. */
export interface PlanDraft {
  segments: SegmentDraft[];
  unusedLines: string[];
}
