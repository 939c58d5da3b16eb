import type { PlanLine } from '../text/planLines';
import { findClockTimes } from '../time/findClockTimes';
import { findDurations } from '../time/findDurations';
import { getClockMinutes } from '../time/getMinutes';
import { assemblePlan, type ListDraft } from './assemblePlan';
import { findHeadings, type ScannedLine } from './findHeadings';
import { splitTimedLine, type TimedLine } from './splitTimedLine';

function findWrittenDuration(text: string): TimedLine | null {
  const durations = findDurations(text).filter(({ certainty }) => certainty !== 'unitless');
  const timing = splitTimedLine(text, durations);
  return timing?.isTentative ? null : timing;
}

function scanLine(line: PlanLine): ScannedLine {
  const timing = splitTimedLine(line.content, findClockTimes(line.content));
  if (!timing || timing.position === 'sentenceEnd') return { ...line, timing: null };
  return {
    ...line,
    timing: timing.position === 'leading' ? { ...timing, isTentative: false } : timing,
  };
}

/** Parses a plan whose segments have clock ranges, or start times that a later time closes. */
export function parseClockList(planLines: readonly PlanLine[]): ListDraft {
  const lines = planLines.map(scanLine);
  const headings = findHeadings(lines);
  // A closing time alone on the last line has no title, so it is not among the headings.
  const closingTime =
    headings.at(-1)?.timeIndex === lines.length - 1 ? null : lines.at(-1)?.timing?.time;
  const clockMinutes = getClockMinutes([
    ...headings.map(({ time }) => time),
    ...(closingTime ? [closingTime] : []),
  ]);
  const timedHeadings = headings.map((heading, index) => {
    // A duration beside the title is used only where the clock gives no end.
    const duration = findWrittenDuration(heading.title);
    const writtenMinutes = (duration ?? findWrittenDuration(heading.remainder))?.time.minutes;
    const minutes = heading.isTotal ? null : (clockMinutes[index] ?? writtenMinutes ?? null);
    if (!duration?.title) return { ...heading, minutes };
    return {
      ...heading,
      minutes,
      title: duration.title,
      remainder: `${duration.remainder}\n${heading.remainder}`,
    };
  });
  return assemblePlan(lines, timedHeadings);
}
