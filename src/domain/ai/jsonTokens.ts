/** Matches in one way only, so that repeating it cannot backtrack exponentially. */
export const COMMENT = String.raw`//[^\n]*(?:\n|$)|/\*(?:[^*]|\*(?!/))*\*/`;

/** What follows a comma between members or items, unlike a comma in a sentence. */
const NEXT_MEMBER = String.raw`\s*(?:["'“{}[\]/\d.…-]|true\b|false\b|null\b|\w+\s*:)`;

/** A quote delimits a string only next to JSON punctuation, so unescaped quotes stay inside it. */
function createStringPattern(openingQuote: string, closingQuote: string): string {
  const start = String.raw`(?<=[{[,:/\n]\s*|"\s+)${openingQuote}`;
  const end = String.raw`${closingQuote}(?=\s*(?:[:}\]\n]|,${NEXT_MEMBER}|/[/*]|\s"))`;
  return String.raw`${start}(?:\\[\s\S]?|[^\\])*?(?:${end}|$)`;
}

/** Matches a string, a comment, a bracket, an ellipsis, or an unquoted number with a unit. */
export const JSON_TOKEN = new RegExp(
  [
    createStringPattern('"', '"'),
    createStringPattern("'", "'"),
    createStringPattern('“', '”'),
    COMMENT,
    String.raw`[{}[\]…]|\.\.\.`,
    String.raw`(?<=:\s*)\d+ ?[A-Za-z]{3,}`,
  ].join('|'),
  'g',
);

function quoteText(text: string): string {
  return `"${text.replace(/\\[\s\S]|"/g, (match) => (match === '"' ? '\\"' : match))}"`;
}

/**
 * Gives each string double quotes and escapes those inside it, then quotes values like
 * `10 minutes`. `jsonrepair` would change the text of the first and reject the second.
 */
export function normalizeQuotes(jsonText: string): string {
  return jsonText.replace(JSON_TOKEN, (token) => {
    if (/^["'“]/.test(token)) return quoteText(token.slice(1, -1));
    return /^\d/.test(token) ? quoteText(token) : token;
  });
}

/** An escaped backslash, or one that starts a LaTeX command and not an escape that a model means. */
const LITERAL_BACKSLASH =
  /\\(?:\\|(?=[a-mo-qsv-zA-Z()[\]]|neq|right|t(?:imes|ext|heta)|u(?![\dA-Fa-f]{4})))/g;

/** Escapes the backslashes of `\frac` and `\times`, which JSON reads as a form feed and a tab. */
export function escapeLatexBackslashes(jsonText: string): string {
  return jsonText.replace(LITERAL_BACKSLASH, '\\\\');
}

/** Counts the keys of valid `jsonText` at every depth, repeated ones included. */
export function countKeys(jsonText: string): number {
  return [...jsonText.matchAll(/"(?:\\.|[^"\\])*"(\s*:)?/g)].filter(([, colon]) => colon).length;
}
