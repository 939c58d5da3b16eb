import { normalizeDigits } from '../../text';

/** The letters of scripts that separate words with spaces, as the body of a character class. */
const SPACED_LETTERS = 'a-z\\u00C0-\\u00D6\\u00D8-\\u00F6\\u00F8-\\u1FFF';
const LETTER = new RegExp(`[${SPACED_LETTERS}\\u3040-\\uD7FF]`, 'i');
const NON_LETTERS = new RegExp(`[^${SPACED_LETTERS}\\u3040-\\uD7FF]+`, 'i');
const NON_ASCII = /[\u0080-\uFFFF]/;
const FULL_WIDTH_AND_ARABIC_FORMS = /[\uFF01-\uFF5E\u0660-\u0669\u06F0-\u06F9]/g;

export const WORD_START = `(?<![${SPACED_LETTERS}])`;
export const WORD_END = `(?![${SPACED_LETTERS}])`;

/**
 * Converts variants of digits and punctuation to ASCII, for matching. The length is unchanged, so
 * an index into the result is an index into `text`, whose own characters are the ones to output.
 */
export function foldCharacters(text: string): string {
  if (!NON_ASCII.test(text)) return text;
  return text
    .replace(FULL_WIDTH_AND_ARABIC_FORMS, normalizeDigits)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[’′´]/g, "'")
    .replace(/[≈∼〜]/g, '~')
    .replace(/【/g, '[')
    .replace(/】/g, ']');
}

export function hasLetter(text: string): boolean {
  return LETTER.test(text);
}

export function hasLetterOrDigit(text: string): boolean {
  return hasLetter(text) || /\d/.test(text);
}

/** Returns the words of `text` in lower case, without digits or punctuation. */
export function getWords(text: string): string[] {
  return foldCharacters(text).toLowerCase().split(NON_LETTERS).filter(Boolean);
}

/** Returns the source of a pattern that matches the longest of `words`, which hold no operator. */
export function createAlternation(words: readonly string[]): string {
  return `(?:${[...words].sort((a, b) => b.length - a.length).join('|')})`;
}
