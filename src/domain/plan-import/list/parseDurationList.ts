import type { PlanLine } from '../text/planLines';
import { findDurations } from '../time/findDurations';
import { getDurationMinutes, getOffsetMinutes } from '../time/getMinutes';
import { assemblePlan, type ListDraft } from './assemblePlan';
import { findHeadings, type ScannedLine } from './findHeadings';
import { splitTimedLine } from './splitTimedLine';

/** Punctuation, or the space after "(5 min)" in text that has lost its line breaks. */
const INLINE_LIST_SEPARATOR = /[;,] | ?[→；] ?| (?:->|\/) |(?<=\d ?[a-z]{1,7}\)) (?=[A-Z])/;

function scanLine(line: PlanLine): ScannedLine {
  return { ...line, timing: splitTimedLine(line.content, findDurations(line.content)) };
}

/** Splits "Starter (5 min), Quiz (10 min)" into a line for each segment. */
function scanInlineList(line: PlanLine): ScannedLine[] {
  const parts = line.content.split(INLINE_LIST_SEPARATOR);
  const scannedParts =
    parts.length > 1 ? parts.map((part) => scanLine({ ...line, text: part, content: part })) : [];
  const isList = scannedParts.every(
    ({ timing }) => timing?.title && !timing.isTentative && timing.time.certainty !== 'unitless',
  );
  return scannedParts.length > 0 && isList ? scannedParts : [scanLine(line)];
}

/** A number without a unit is a time only after a label, or in a chain of offsets. */
function removeBareNumbers(lines: readonly ScannedLine[]): ScannedLine[] {
  const ranges = lines.flatMap(({ timing }) =>
    timing && timing.time.endMinutes !== null ? timing.time : [],
  );
  const offsetMinutes = getOffsetMinutes(ranges);
  const offsets = new Set(ranges.filter((_range, index) => offsetMinutes[index] !== null));
  return lines.map((line) => {
    const { timing } = line;
    if (timing?.time.certainty !== 'unitless') return line;
    const isLabelled =
      timing.position === 'labelled' && timing.remainder === '' && !/\d[:.]\d\d/.test(line.content);
    const isOffset = offsets.size > 1 && offsets.has(timing.time);
    return { ...line, timing: isLabelled || isOffset ? { ...timing, isTentative: false } : null };
  });
}

/** Parses a plan whose segments have durations or minute offsets. */
export function parseDurationList(planLines: readonly PlanLine[]): ListDraft {
  const lines = removeBareNumbers(planLines.flatMap(scanInlineList));
  const headings = findHeadings(lines);
  const minutes = getDurationMinutes(headings.map(({ time }) => time));
  return assemblePlan(
    lines,
    headings.map((heading, index) => ({
      ...heading,
      minutes: heading.isTotal ? null : (minutes[index] ?? null),
    })),
  );
}
