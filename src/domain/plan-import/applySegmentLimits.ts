import type { SegmentContent } from '../lesson';
import { clampToRange, MAX_TEXT_LENGTH, SEGMENT_MINUTES_RANGE } from '../limits';
import { truncateText } from '../text';
import type { SegmentDraft } from './planDraft';

export interface ParsedSegment extends Pick<
  SegmentContent,
  'title' | 'plannedMinutes' | 'activity'
> {
  /** The minutes as written, if they were outside `SEGMENT_MINUTES_RANGE`. */
  outOfRangeMinutes: number | null;
  /** True if the title was too long, and continues in the activity. */
  isTitleSplit: boolean;
}

/** Splits `text` at the last space that leaves a head of at least half of `maxLength`. */
function splitAtLength(text: string, maxLength: number): [head: string, tail: string] {
  if (text.length <= maxLength) return [text, ''];
  const spaceIndex = Math.max(text.lastIndexOf(' ', maxLength), text.lastIndexOf('\n', maxLength));
  const head = truncateText(text, spaceIndex >= maxLength / 2 ? spaceIndex : maxLength);
  return [head, text.slice(head.length).trim()];
}

/** Splits an over-long title after its first phrase, or else between two words. */
function splitTitle(title: string): [head: string, tail: string] {
  const maxLength = MAX_TEXT_LENGTH.segmentTitle;
  const phraseEnd =
    title.length > maxLength && /(?<=\S{3})(?:[:.]| [-–—]) /.exec(title.slice(0, maxLength));
  if (!phraseEnd) return splitAtLength(title, maxLength);
  return [title.slice(0, phraseEnd.index), title.slice(phraseEnd.index + phraseEnd[0].length)];
}

/** Returns a segment that can be saved, and the lines that its activity could not hold. */
export function applySegmentLimits(draft: SegmentDraft): {
  segment: ParsedSegment;
  overflowLines: string[];
} {
  const [title, titleTail] = splitTitle(draft.title.trim());
  const activityText = [titleTail, ...draft.activityLines].filter(Boolean).join('\n');
  const [activity, overflow] = splitAtLength(activityText, MAX_TEXT_LENGTH.paragraph);
  const isInRange = clampToRange(draft.minutes, SEGMENT_MINUTES_RANGE) === draft.minutes;
  return {
    segment: {
      title,
      plannedMinutes: clampToRange(Math.round(draft.minutes), SEGMENT_MINUTES_RANGE),
      activity,
      outOfRangeMinutes: isInRange ? null : draft.minutes,
      isTitleSplit: titleTail !== '',
    },
    overflowLines: overflow.split('\n').filter(Boolean),
  };
}
