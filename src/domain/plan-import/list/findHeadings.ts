import { getWords, hasLetterOrDigit } from '../text/characters';
import type { PlanLine } from '../text/planLines';
import {
  DESCRIPTION_WORDS,
  isLessonField,
  isSegmentField,
  isTimeLabel,
  isTotalLabel,
  TITLE_HEADER_WORDS,
} from '../text/planWords';
import type { TimedLine } from './splitTimedLine';

/** The title and time that open a segment. They are on one line or on two. */
export interface Heading extends Omit<TimedLine, 'isTentative'> {
  titleIndex: number;
  timeIndex: number;
  depth: number;
  /** True if the time is that of the whole lesson. */
  isTotal: boolean;
}

/** A line and its time, if it has one. */
export interface ScannedLine extends PlanLine {
  timing: TimedLine | null;
}

function getOutlineKey({ style, depth, timing }: ScannedLine): string {
  return style === 'plain' ? `${depth} ${timing?.position}` : `${depth}`;
}

/** Keeps a tentative time if a definite one has the same list level or, in plain text, position. */
function resolveTentativeTimes(lines: readonly ScannedLine[]): ScannedLine[] {
  const segmentLines = lines.filter(({ timing }) => timing && !isTotalLabel(timing.title));
  const definiteLines = segmentLines.filter(
    ({ timing }) => !timing?.isTentative && timing?.position !== 'labelled',
  );
  const phraseLines = segmentLines.filter(({ timing }) => timing?.position !== 'sentenceEnd');
  const isListOfSentences =
    segmentLines.length - phraseLines.length > Math.max(phraseLines.length, 1);
  const fallbackLines = isListOfSentences ? segmentLines : phraseLines;
  const keys = new Set(
    (definiteLines.length > 0 ? definiteLines : fallbackLines).map(getOutlineKey),
  );
  return lines.map((line) =>
    line.timing?.isTentative && !keys.has(getOutlineKey(line)) ? { ...line, timing: null } : line,
  );
}

function isColumnHeader({ content }: PlanLine): boolean {
  const headerWordSets = [...TITLE_HEADER_WORDS, DESCRIPTION_WORDS];
  const word = getWords(content).join(' ');
  return headerWordSets.some((words) => words.has(word));
}

/** True for a table pasted with one cell a line and its time column first. */
function areTimesAboveTitles(lines: readonly ScannedLine[]): boolean {
  const firstIndex = lines.findIndex(({ timing }) => timing && timing.position !== 'labelled');
  if (lines[firstIndex]?.timing?.position !== 'alone' || lines.at(-1)?.timing?.position === 'alone')
    return false;
  const linesAbove = lines.slice(0, firstIndex);
  const timeHeaderIndex = linesAbove.findIndex(({ content }) => isTimeLabel(content));
  const titleHeaderIndex = linesAbove.findIndex(isColumnHeader);
  return firstIndex === 0 || (timeHeaderIndex !== -1 && timeHeaderIndex < titleHeaderIndex);
}

/**
 * Returns the index of the line above `timeIndex`. If that line describes an untimed heading above
 * it, returns the index of that heading. `minIndex` is the first line that no time has claimed.
 */
function findTitleIndex(
  lines: readonly PlanLine[],
  timeIndex: number,
  minIndex: number,
): number | null {
  const lineAbove = lines[timeIndex - 1];
  if (!lineAbove || timeIndex <= minIndex) return null;
  const isSiblingBullet =
    lineAbove.style === 'bullet' && lineAbove.depth === lines[timeIndex]?.depth;
  if (isSiblingBullet || lineAbove.content.endsWith('.')) {
    for (let index = timeIndex - 2; index >= minIndex; index -= 1) {
      if ((lines[index]?.depth ?? Infinity) < lineAbove.depth) return index;
    }
  }
  let titleIndex = timeIndex - 1;
  while (titleIndex > minIndex && isSegmentField(lines[titleIndex]?.content ?? '')) titleIndex -= 1;
  return titleIndex;
}

/** Marks the "Duration" among the fields of a plan's header, which only its title may precede. */
function markLessonTime(headings: readonly Heading[]): Heading[] {
  const fields = headings.filter(
    ({ position, title }) => position === 'labelled' && isLessonField(title),
  );
  return headings.map((heading, index) =>
    index < 2 && fields.length === 1 && heading === fields[0]
      ? { ...heading, isTotal: true }
      : heading,
  );
}

/** Pairs each time with its title. A time that has no title is left as ordinary text. */
export function findHeadings(scannedLines: readonly ScannedLine[]): Heading[] {
  const lines = resolveTentativeTimes(scannedLines);
  const isTitleBelow = areTimesAboveTitles(lines);
  const headings: Heading[] = [];
  let minIndex = 0;
  for (const [timeIndex, { timing }] of lines.entries()) {
    if (!timing || timeIndex < minIndex) continue;
    const isTitleInline = timing.title !== '';
    let titleIndex: number | null = timeIndex;
    if (!isTitleInline)
      titleIndex = isTitleBelow ? timeIndex + 1 : findTitleIndex(lines, timeIndex, minIndex);
    minIndex = Math.max(timeIndex, titleIndex ?? 0) + 1;

    const titleLine = titleIndex === null ? undefined : lines[titleIndex];
    if (titleIndex === null || !titleLine) continue;
    const title = isTitleInline ? timing.title : titleLine.content.replace(/ ?[:：]$/, '');
    if (!hasLetterOrDigit(title)) continue;
    headings.push({
      ...timing,
      title,
      titleIndex,
      timeIndex,
      depth: titleLine.depth,
      isTotal: isTotalLabel(title),
    });
  }
  return markLessonTime(headings);
}
