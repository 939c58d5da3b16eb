import { foldCharacters } from '../text/characters';

const URL_PATTERN = /(?:https?:\/\/|www\.)[^\s()]+/gi;

/** Folds `line` and masks its URLs, whose numbers are not times. The length is unchanged. */
export function getSearchText(line: string): string {
  return foldCharacters(line).replace(URL_PATTERN, (url) => 'z'.repeat(url.length));
}

/**
 * Returns the matches of a global `pattern` that never matches the empty string. `matchAll` would
 * copy the pattern for each line or cell, which costs more than the search.
 */
export function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}
