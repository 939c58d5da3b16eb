import { COMMENT, JSON_TOKEN } from './jsonTokens';

/** A balanced object or array inside a longer text. */
export interface JsonSpan {
  text: string;
  precedingText: string;
  followingText: string;
}

const GAP = String.raw`(?:\s|${COMMENT})*`;
const SCALAR = String.raw`(?:-?\d[\d.eE+-]*|true|false|null|"(?:\\.|[^"\\])*"|'[^']*'|“[^”]*”)`;

/** A brace followed by a key or by its closing brace, unlike the prose "{your topic}". */
const OBJECT_START = String.raw`\{${GAP}(?:\\?["'“}]|[\w$]+\s*:)`;
/** Brackets around JSON values only, unlike the prose "[5 minutes]" or "[0, 10)". */
const ARRAY_START =
  String.raw`(?:\[${GAP}(?:${SCALAR}${GAP},${GAP})*)+` +
  String.raw`(?:${OBJECT_START}|(?:${SCALAR}${GAP})?\]|(?:${SCALAR}\s*|"[^"]*|(?<=,\s*))$)`;

const CLOSING_BRACKETS: Record<string, string> = { '{': '}', '[': ']' };
const ELLIPSES = ['...', '…'];
/** A citation, "[1]", or a check box, "[ ]". */
const PROSE_MARKER = /^\[(?:\d+| )\]$/;

/** Scans the value that opens at `startIndex`. Throws if its brackets do not balance. */
function scanValue(text: string, startIndex: number): { endIndex: number; hasEllipsis: boolean } {
  const expectedBrackets: string[] = [];
  let hasEllipsis = false;
  for (const { 0: token, index } of text.slice(startIndex).matchAll(JSON_TOKEN)) {
    hasEllipsis ||= ELLIPSES.includes(token);
    const closingBracket = CLOSING_BRACKETS[token];
    if (closingBracket) expectedBrackets.push(closingBracket);
    if (token !== '}' && token !== ']') continue;
    if (token !== expectedBrackets.pop()) break;
    if (expectedBrackets.length === 0) return { endIndex: startIndex + index + 1, hasEllipsis };
  }
  throw new SyntaxError(`The JSON value at index ${startIndex} is truncated or unbalanced`);
}

/**
 * Returns the outermost JSON objects and arrays of `text`, except those abbreviated with an
 * ellipsis. Throws a `SyntaxError` if one is not closed, so a value inside it is never returned.
 */
export function findJsonSpans(text: string): JsonSpan[] {
  const spans: JsonSpan[] = [];
  const valueStart = new RegExp(`${OBJECT_START}|${ARRAY_START}`, 'g');
  for (let match = valueStart.exec(text); match; match = valueStart.exec(text)) {
    const { endIndex, hasEllipsis } = scanValue(text, match.index);
    const span = {
      text: text.slice(match.index, endIndex),
      precedingText: text.slice(0, match.index),
      followingText: text.slice(endIndex),
    };
    const isProse = PROSE_MARKER.test(span.text) && span.text !== text.trim();
    if (!hasEllipsis && !isProse) spans.push(span);
    valueStart.lastIndex = endIndex;
  }
  return spans;
}
