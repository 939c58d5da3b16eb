import { MAX_SEGMENT_COUNT } from '../limits';
import { normalizeMultilineText } from '../text';
import { applySegmentLimits, type ParsedSegment } from './applySegmentLimits';
import { parseClockList } from './list/parseClockList';
import { parseDurationList } from './list/parseDurationList';
import type { PlanDraft } from './planDraft';
import { parseTable } from './table/parseTable';
import { parseLines } from './text/planLines';

export const MAX_PLAN_TEXT_LENGTH = 50_000;

export interface ParsedPlan {
  segments: ParsedSegment[];
  /** The text that is in no segment, apart from blank lines, rules and a table's header. */
  unusedLines: string[];
  /** The reason that `segments` is empty. */
  error: 'textTooLong' | 'tooManySegments' | 'noDurations' | null;
}

function parseList(text: string): PlanDraft {
  const lines = parseLines(text);
  const clockPlan = parseClockList(lines);
  const durationPlan = parseDurationList(lines);
  // Clock times yield where they are incidental: a lone one, or those inside timed segments.
  const extraSegmentCount = durationPlan.segments.length - clockPlan.segments.length;
  const areClockTimesIncidental =
    (clockPlan.segments.length < 2 && extraSegmentCount > 0) ||
    (durationPlan.firstSegmentLineIndex < clockPlan.firstSegmentLineIndex &&
      extraSegmentCount >= 0);
  return areClockTimesIncidental ? durationPlan : clockPlan;
}

/** Applies the precedence of the notations: a table, then clock times, then durations. */
function parseNotations(text: string): PlanDraft {
  const table = parseTable(text);
  if (table && (table.hasHeader || table.segments.length > MAX_SEGMENT_COUNT)) return table;
  const list = parseList(text);
  if (!table) return list;
  // A list can contain tabs and commas, so a table with no header must account for as much of it.
  const extraSegmentCount = table.segments.length - list.segments.length;
  return extraSegmentCount >= (table.hasTimeEvidence ? 0 : 1) ? table : list;
}

/** Finds the segments of a pasted lesson plan, in time linear in its length. It never throws. */
export function parsePlanText(text: string): ParsedPlan {
  if (text.length > MAX_PLAN_TEXT_LENGTH)
    return { segments: [], unusedLines: [], error: 'textTooLong' };

  // The leading rule keeps the first line's indentation and empty cells from being trimmed.
  const draft = parseNotations(normalizeMultilineText(`---\n${text}`));
  if (draft.segments.length > MAX_SEGMENT_COUNT)
    return { segments: [], unusedLines: [], error: 'tooManySegments' };

  const results = draft.segments.map(applySegmentLimits);
  return {
    segments: results.map(({ segment }) => segment),
    unusedLines: [...draft.unusedLines, ...results.flatMap(({ overflowLines }) => overflowLines)],
    error: results.length === 0 ? 'noDurations' : null,
  };
}
