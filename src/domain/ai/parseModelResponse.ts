import { jsonrepair } from 'jsonrepair';
import { findJsonSpans, type JsonSpan } from './findJsonSpans';
import { normalizeQuotes } from './jsonTokens';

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

/**
 * Returns the JSON object or array in `responseText`, ignoring code fences and prose, and repairing
 * syntax such as trailing commas. Throws a `SyntaxError` if there is none or if it is truncated.
 */
export function parseModelResponse(responseText: string): unknown {
  // `jsonrepair` would complete a truncated value, so it only receives a balanced span.
  const [span] = findJsonSpans(responseText.replace(REASONING_BLOCK, '')).sort(
    (a, b) => getSpanRank(b) - getSpanRank(a) || b.text.length - a.text.length,
  );
  if (!span) throw new SyntaxError('responseText holds no JSON object or array');
  if (CONTINUATION.test(span.followingText)) {
    throw new SyntaxError('responseText has JSON members outside its outermost brackets');
  }
  try {
    return JSON.parse(span.text);
  } catch {
    return JSON.parse(jsonrepair(normalizeQuotes(span.text)));
  }
}
