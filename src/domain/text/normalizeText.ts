/** Control characters other than tab and line ends, zero-width spaces and byte order marks. */
const INVISIBLE_CHARACTERS = /[\u0000-\u0008\u000E-\u001F\u007F\u200B\uFEFF]/g;
const LINE_BREAKS = /\r\n|[\r\v\f\u2028\u2029]/g;
const LATIN_COMBINING_MARKS = /[\u0300-\u036F]/g;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/** Trims `text`, removes invisible characters and converts every line break to `\n`. */
export function normalizeMultilineText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(LINE_BREAKS, '\n').trim();
}

/** Like `normalizeMultilineText`, and collapses each whitespace sequence to one space. */
export function normalizeSingleLineText(text: string): string {
  return normalizeMultilineText(text).replace(/\s+/g, ' ');
}

/** Converts full-width and Arabic-Indic digits, which some keyboards type, to ASCII digits. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Returns a key that is equal for names that differ only in case or spacing ("7b", "7 B "). */
export function getNameKey(name: string): string {
  // A space between two digits is significant: "Year 1 2" is not "Year 12".
  return normalizeSingleLineText(name.normalize('NFKC'))
    .replace(/(?<!\d) | (?!\d)/g, '')
    .toLowerCase();
}

/** Folds case, accents and typographic quotes. Apply it to both the query and the searched text. */
export function normalizeSearchText(text: string): string {
  return normalizeSingleLineText(text.normalize('NFKD'))
    .toLowerCase()
    .replace(LATIN_COMBINING_MARKS, '')
    .replace(/[ßøłđıς]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}
