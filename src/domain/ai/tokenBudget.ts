import { sumBy } from '../collections';

/** Leaves room for a schema and a response in Apple's context of 4,096 tokens. */
export const MAX_PROMPT_TOKENS = 2600;
/** The response length assumed for Gemini Nano. Every prompt asks for less. */
export const MAX_RESPONSE_TOKENS = 256;

/** Up to four ASCII letters, up to two ASCII punctuation marks, or one other code point. */
const TEXT_PIECE = / ?[A-Za-z]{1,4}|[!-/:-@[-`{-~]{1,2}|[\s\S]/gu;

function getPieceTokenCount(piece: string): number {
  const codePoint = piece.codePointAt(0) ?? 0;
  if (codePoint > 0xffff) return 4;
  return codePoint > 0x7ff ? 1.5 : 1;
}

/**
 * Returns a deliberately high estimate, because neither package exposes its model's tokenizer.
 * A Chinese character counts as 1.5 tokens and an emoji as 4.
 */
export function estimateTokenCount(text: string): number {
  return Math.ceil(sumBy(text.match(TEXT_PIECE) ?? [], getPieceTokenCount));
}

/** Returns the start of `text` that fits in `maxTokenCount`, with an ellipsis if it was cut. */
export function truncateToTokenCount(text: string, maxTokenCount: number): string {
  let tokenCount = 0;
  for (const { 0: piece, index } of text.matchAll(TEXT_PIECE)) {
    tokenCount += getPieceTokenCount(piece);
    if (tokenCount > maxTokenCount) return `${text.slice(0, index)}…`;
  }
  return text;
}
