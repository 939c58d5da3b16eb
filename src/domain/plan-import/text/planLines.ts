import { normalizeSingleLineText } from '../../text';
import { foldCharacters, WORD_END } from './characters';
import { UNIT_PATTERN } from './unitWords';

/** From the outermost level of a document's outline to the innermost. */
const LINE_STYLES = ['heading', 'bold', 'numbered', 'plain', 'lettered', 'bullet'] as const;
type LineStyle = (typeof LINE_STYLES)[number];

export interface PlanLine {
  /** The line without emphasis, heading marks or a bullet. Numbering and emoji are kept. */
  text: string;
  /** `text` without its numbering and leading emoji. */
  content: string;
  style: LineStyle;
  /** Greater for a line that is nested further. Only the order of two depths has a meaning. */
  depth: number;
}

const MAX_HEADING_LEVEL = 6;
const MAX_INDENT_LEVEL = 8;
const SPACES_PER_INDENT = 2;

const RULE_LINE = /^[-=_*~`|:+#>•\s\u2010-\u2015\u2500-\u257F]*$/;
const HEADING_MARK = /^(?:> ?)?(#{1,6})(?![#\d]) ?/;
/** Word's bullets are pasted as the letter "o" and a tab, or as private-use characters. */
const BULLET =
  /^(?:[-*+>–—] |[-*–—](?![\d*])|[-*](?=\d+ ?min)|[•·‣⁃∙・§→⇒➔➜➢➤✓✔☐☑\u25A0-\u25FF\uF000-\uF0FF]\uFE0F? ?){1,3}(?:\[[ x]?\] )?/i;
const WORD_BULLET = /^o(?:\t| {2})/;
const OUTER_PIPES = /^\| ?|\|$/g;
/** The end of a cell such as "Starter (5 min)", in a table that has no time column. */
const TAB_AFTER_DURATION = new RegExp(`(\\d ?${UNIT_PATTERN}\\)?)\\t`, 'i');
const NUMBERING = new RegExp(
  [
    '^\\(?\\d{1,3}(?:\\.?\\)|、|\\.(?!\\d)| ?[-:] (?!\\d))',
    `^\\d\\.\\d\\.? (?!${UNIT_PATTERN}${WORD_END})`,
    '^\\d\\uFE0F?\\u20E3|^[\\u2460-\\u2473]',
  ].join('|'),
  'i',
);
const ROMAN_NUMBERING = /^[IVX]{1,4}[.)] /;
const LETTERING = /^\(?(?:[a-z]|[ivx]{2,4})[.)] /i;
const LEADING_EMOJI =
  /^[\u2300-\u23FF\u2600-\u27BF\u2B00-\u2BFF\uD83C-\uD83E\uDC00-\uDFFF\uFE0F\u200D ]+/;
const DIRECTION_MARKS = /[\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;

/** Collapses whitespace and removes Markdown emphasis. "2*3*4" and "a ____ b" are unchanged. */
export function removeFormatting(text: string): string {
  return normalizeSingleLineText(
    text
      .replace(DIRECTION_MARKS, '')
      .replace(/(?<!\d)\*\*|\*\*(?!\d)/g, '')
      .replace(/(?<![\w*])(__|[*_`])([^\s*_`][^*_`]{0,200})\1(?![\w*])/g, '$2'),
  );
}

/** True for a blank line, a horizontal rule, a code fence and the rule of a Markdown table. */
export function isBlankOrRule(text: string): boolean {
  return RULE_LINE.test(text);
}

function getIndentLevel(rawLine: string): number {
  const indent = rawLine.slice(0, rawLine.length - rawLine.trimStart().length);
  const spaceCount = indent.replaceAll('\t', '    ').length;
  return Math.min(Math.floor(spaceCount / SPACES_PER_INDENT), MAX_INDENT_LEVEL);
}

function parseLine(rawLine: string): PlanLine {
  const trimmedLine = rawLine
    .trim()
    .replace(WORD_BULLET, '• ')
    .replace(OUTER_PIPES, '')
    .replace(TAB_AFTER_DURATION, '$1 | ');
  const plainLine = removeFormatting(trimmedLine);
  const headingLevel = HEADING_MARK.exec(plainLine)?.[1]?.length;
  const text = plainLine.replace(HEADING_MARK, '').replace(BULLET, '');
  const foldedText = foldCharacters(text.replace(LEADING_EMOJI, ''));
  const numbering = NUMBERING.exec(foldedText) ?? ROMAN_NUMBERING.exec(foldedText);
  const marker = numbering ?? LETTERING.exec(foldedText);
  const content = text
    .replace(LEADING_EMOJI, '')
    .slice(marker?.[0].length)
    .replace(LEADING_EMOJI, '');

  if (headingLevel)
    return { text, content, style: 'heading', depth: headingLevel - MAX_HEADING_LEVEL };
  let style: LineStyle = 'plain';
  if (BULLET.test(plainLine)) style = 'bullet';
  else if (trimmedLine.startsWith('**')) style = 'bold';
  else if (marker) style = numbering ? 'numbered' : 'lettered';
  const depth = getIndentLevel(rawLine) * LINE_STYLES.length + LINE_STYLES.indexOf(style);
  return { text, content, style, depth };
}

/** Returns the lines of `text` that have content. Its line breaks must be `\n`. */
export function parseLines(text: string): PlanLine[] {
  return text
    .split('\n')
    .filter((rawLine) => !isBlankOrRule(rawLine))
    .map(parseLine)
    .filter((line) => line.text !== '');
}
