import { jsonrepair } from 'jsonrepair';
import { findJsonSpans, type JsonSpan } from './findJsonSpans';
import { countKeys, escapeLatexBackslashes, normalizeQuotes } from './jsonTokens';

/** A leading reasoning block. An unclosed one extends to the end of the response. */
const REASONING_BLOCK = /^\s*<think>[\s\S]*?(?:<\/think>|$)/i;
const CODE_FENCE_AT_END = /```\w*\s*$/;
const QUOTED_KEY = /["'”]\s*:/;
/** Further members after a value, which show that a surplus bracket closed it early. */
const CONTINUATION = /^\s*,\s*(?:\{|"[^"]*"\s*:)/;

/** Returns how likely `span` is to be the answer, and not a bracketed part of the prose. */
function getSpanRank(span: JsonSpan): number {
  const hasQuotedKey = QUOTED_KEY.test(span.text);
  const isFenced = CODE_FENCE_AT_END.test(span.precedingText) && /^\s*```/.test(span.followingText);
  return (isFenced ? 2 : 0) + (hasQuotedKey ? 1 : 0);
}

/** True if the answer goes on outside `span`: in further members, or in a different value beside it. */
function isPartialAnswer(span: JsonSpan, spans: readonly JsonSpan[]): boolean {
  return (
    CONTINUATION.test(span.followingText) ||
    spans.some(
      ({ text }) =>
        text !== span.text &&
        QUOTED_KEY.test(text) &&
        (span.followingText.trimStart().startsWith(text) ||
          span.precedingText.trimEnd().endsWith(text)),
    )
  );
}

function repairJson(jsonText: string): string {
  try {
    JSON.parse(jsonText);
    return jsonText;
  } catch {
    return jsonrepair(normalizeQuotes(jsonText));
  }
}

/**
 * Returns the JSON object or array in `responseText`, ignoring code fences and prose, and repairing
 * syntax such as trailing commas. Throws a `SyntaxError` if there is none, if it is truncated, or
 * if reading it would drop a part of the answer.
 */
export function parseModelResponse(responseText: string): unknown {
  // `jsonrepair` would complete a truncated value, so it only receives a balanced span.
  const spans = findJsonSpans(responseText.replace(REASONING_BLOCK, ''));
  const [span] = spans.sort(
    (a, b) => getSpanRank(b) - getSpanRank(a) || b.text.length - a.text.length,
  );
  if (!span) throw new SyntaxError('responseText holds no JSON object or array');
  if (isPartialAnswer(span, spans)) {
    throw new SyntaxError('responseText has JSON members outside its outermost brackets');
  }
  const jsonText = repairJson(escapeLatexBackslashes(span.text));
  const value: unknown = JSON.parse(jsonText);
  if (countKeys(jsonText) !== countKeys(JSON.stringify(value))) {
    throw new SyntaxError('responseText repeats a key within one object');
  }
  return value;
}
