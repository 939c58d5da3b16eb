import { sumBy } from '../../collections';
import type { PlanDraft, SegmentDraft } from '../planDraft';
import type { PlanLine } from '../text/planLines';
import type { Heading } from './findHeadings';

export interface TimedHeading extends Heading {
  /** Null if the heading is not a segment: a total, or a clock time with no end. */
  minutes: number | null;
}

export interface ListDraft extends PlanDraft {
  firstSegmentLineIndex: number;
}

/** How far the sum of the segments may differ from a lesson's stated length, as a fraction. */
const LESSON_LENGTH_TOLERANCE = 0.34;
const LESSON_TITLE = /lesson plan|^lesson(?: \d+)? ?:|\b(?:year|grade) \d|\dth grade/i;
const STEP_PREFIX = /^step \d{1,3} ?[-–—:.)] ?(?=\S)/i;

function sumMinutes(headings: readonly TimedHeading[]): number {
  return sumBy(headings, ({ minutes }) => minutes ?? 0);
}

/** Removes the timed steps of a segment: the headings nested under it, if they fit in its time. */
function removeNestedHeadings(headings: readonly TimedHeading[]): TimedHeading[] {
  const groups: { parent: TimedHeading; children: TimedHeading[] }[] = [];
  for (const heading of headings) {
    const group = groups.at(-1);
    if (group && heading.minutes !== null && heading.depth > group.parent.depth)
      group.children.push(heading);
    else groups.push({ parent: heading, children: [] });
  }
  return groups.flatMap(({ parent, children }) => {
    const steps = removeNestedHeadings(children);
    return parent.minutes !== null && sumMinutes(steps) <= parent.minutes
      ? parent
      : [parent, ...steps];
  });
}

function hasOwnTimeLine({ titleIndex, timeIndex }: Heading): boolean {
  return titleIndex !== timeIndex;
}

/** True if `first` is set apart from the other headings, and is about as long as all of them. */
function isLessonHeading(first: TimedHeading, otherHeadings: readonly TimedHeading[]): boolean {
  const segments = removeNestedHeadings(otherHeadings).filter(({ minutes }) => minutes !== null);
  if (first.minutes === null || segments.length < 2) return false;
  const isOutermost = segments.every(({ depth }) => depth > first.depth);
  const differenceMinutes = first.minutes - sumMinutes(segments);
  const isSetApart =
    isOutermost ||
    LESSON_TITLE.test(first.title) ||
    (hasOwnTimeLine(first) && segments.every(({ position }) => position !== first.position));
  return (
    (isOutermost && differenceMinutes >= 0) ||
    (isSetApart && Math.abs(differenceMinutes) <= first.minutes * LESSON_LENGTH_TOLERANCE)
  );
}

function selectHeadings(headings: readonly TimedHeading[]): TimedHeading[] {
  const firstIndex = headings.findIndex(({ minutes }) => minutes !== null);
  const first = headings[firstIndex];
  const otherHeadings = headings.slice(firstIndex + 1);
  return removeNestedHeadings(
    first && isLessonHeading(first, otherHeadings) ? otherHeadings : headings,
  );
}

/** Gives each segment the lines under it, up to the next heading. The other lines are unused. */
export function assemblePlan(
  lines: readonly PlanLine[],
  headings: readonly TimedHeading[],
): ListDraft {
  const headingsByLineIndex = new Map<number, TimedHeading>();
  for (const heading of selectHeadings(headings)) {
    headingsByLineIndex.set(heading.titleIndex, heading).set(heading.timeIndex, heading);
  }

  const plan: ListDraft = { segments: [], unusedLines: [], firstSegmentLineIndex: lines.length };
  let current: { segment: SegmentDraft; depth: number } | null = null;
  for (const [index, line] of lines.entries()) {
    const heading = headingsByLineIndex.get(index);
    if (heading && heading.minutes !== null) {
      if (index !== heading.titleIndex) continue;
      const segment = {
        title: heading.title.replace(STEP_PREFIX, ''),
        minutes: heading.minutes,
        activityLines: heading.remainder.split('\n').filter(Boolean),
      };
      plan.segments.push(segment);
      plan.firstSegmentLineIndex = Math.min(plan.firstSegmentLineIndex, index);
      current = { segment, depth: heading.depth };
    } else {
      const opensSection: boolean = line.style === 'heading' && line.depth <= (current?.depth ?? 0);
      if (heading || opensSection) current = null;
      (current?.segment.activityLines ?? plan.unusedLines).push(line.text);
    }
  }
  return plan;
}
