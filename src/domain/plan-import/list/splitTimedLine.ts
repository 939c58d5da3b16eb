import { foldCharacters, getWords, hasLetter, hasLetterOrDigit } from '../text/characters';
import {
  isSegmentField,
  isTimeLabel,
  SENTENCE_WORDS_AFTER_TIME,
  SENTENCE_WORDS_BEFORE_TIME,
} from '../text/planWords';
import type { TimeMatch } from '../time/timeMatch';

/** Where a time is in its line, in order of precedence when a line has several. */
const POSITIONS = [
  'labelled',
  'alone',
  'bracketed',
  'separated',
  'leading',
  'trailing',
  'sentenceEnd',
] as const;
type TimePosition = (typeof POSITIONS)[number];

export interface TimedLine {
  time: TimeMatch;
  position: TimePosition;
  /** Empty if the title is on another line. */
  title: string;
  /** The text after the title and the time. */
  remainder: string;
  /** True if the line could be activity text, so that the rest of the plan must decide. */
  isTentative: boolean;
}

/** Bounds the work for a line that holds many numbers. */
const MAX_MATCH_COUNT = 8;
const MAX_BARE_TITLE_WORD_COUNT = 6;

const SEPARATORS = '- :;,|=@/·•→…。';
const LEADING_PUNCTUATION = new RegExp(`^[${SEPARATORS}.!)\\]}]+`);
const TRAILING_PUNCTUATION = `${SEPARATORS}.([{⏰⏱⏲⏳⌛\uFE0F`;
const ENDS_WITH_SEPARATOR = /(?:[-:;,|=@/·•→…⏰-⏳⌛\uFE0F]|\.\.) ?$/;
const STARTS_WITH_SEPARATOR = /^\.? ?[)\]}]? ?[-:|=·•→]/;
const ORDINAL_PREFIX = /^(?:first|next|last|final) $/i;
/** "10 min per station" divides the time of the segment above it. */
const RATE_SUFFIX = /^(?:per|each)\b/;
const TITLES_ENDING_IN_PREPOSITION = /^(?:check|lead|sign|tune) in$/i;

function trimStart(text: string): string {
  return text.slice(LEADING_PUNCTUATION.exec(foldCharacters(text))?.[0].length);
}

function trimEnd(text: string): string {
  const foldedText = foldCharacters(text);
  let endIndex = text.length;
  while (endIndex > 0 && TRAILING_PUNCTUATION.includes(foldedText.charAt(endIndex - 1))) {
    endIndex -= 1;
  }
  return text.slice(0, endIndex);
}

function startsInLowerCase(text: string): boolean {
  return text.charAt(0) !== text.charAt(0).toUpperCase();
}

function continuesSentence(text: string): boolean {
  return !/^[A-Z][a-z]/.test(text) && SENTENCE_WORDS_AFTER_TIME.has(getWords(text)[0] ?? '');
}

type Split = Omit<TimedLine, 'time'>;

/** Splits "5 min", "5 min - Starter" and "5 minutes of reading". */
function splitLeadingTime(after: string, isAmbiguous: boolean): Split | null {
  const text = trimStart(after);
  if (!hasLetterOrDigit(text)) {
    return { position: 'alone', title: '', remainder: text, isTentative: false };
  }
  const isDelimited = /^\.? ?[-:|=·•→)\]]/.test(foldCharacters(after));
  if (!isDelimited && (continuesSentence(text) || RATE_SUFFIX.test(text))) return null;
  const isTentative = !isDelimited && (isAmbiguous || startsInLowerCase(text));
  const title = isDelimited ? text : text.replace(/^(?:of|for) /, '');
  return { position: 'leading', title, remainder: '', isTentative };
}

/** Splits "Starter (5 min): recap", "Talk (5 min, pairs)" and "Talk (pairs, 5 min)". */
function splitBracketedTime(before: string, after: string, openIndex: number): Split | null {
  const closeIndex = foldCharacters(after).search(/[)\]}]/);
  const afterBracket = closeIndex === -1 ? '' : after.slice(closeIndex + 1);
  const title = trimEnd(before.slice(0, openIndex));
  const noteBefore = trimEnd(before.slice(openIndex + 1));
  const noteAfter = closeIndex === -1 ? after : after.slice(0, closeIndex);
  const description = trimStart(afterBracket);

  const isInsideNote =
    hasLetter(noteBefore) &&
    !isTimeLabel(noteBefore) &&
    !ENDS_WITH_SEPARATOR.test(foldCharacters(before));
  // "I do (10 min) model an answer" is a short title and a note, not a sentence.
  const isNote = getWords(title).length <= 2 && !description.endsWith('.');
  const isInsideSentence =
    !STARTS_WITH_SEPARATOR.test(foldCharacters(afterBracket)) &&
    (continuesSentence(description) ||
      (startsInLowerCase(description) && !startsInLowerCase(title) && !isNote));
  if (isInsideNote || isInsideSentence || continuesSentence(trimStart(noteAfter))) return null;

  const notes = [isTimeLabel(noteBefore) ? '' : noteBefore, trimStart(noteAfter), description];
  return {
    position: 'bracketed',
    title,
    remainder: notes.filter(Boolean).join('\n'),
    isTentative: false,
  };
}

/** Splits "Starter - 5 min - recap", "Starter 5 min" and "Read for 5 minutes". */
function splitTrailingTime(before: string, after: string, isAmbiguous: boolean): Split | null {
  const title = trimEnd(before);
  const remainder = trimStart(after);
  const isDelimitedAfter =
    !hasLetter(remainder) ||
    STARTS_WITH_SEPARATOR.test(foldCharacters(after)) ||
    /^[(（]/.test(remainder);
  if (ENDS_WITH_SEPARATOR.test(foldCharacters(before))) {
    const startsNewText =
      /^[.,;]/.test(after) || !(startsInLowerCase(remainder) || continuesSentence(remainder));
    if (!isDelimitedAfter && !startsNewText) return null;
    return { position: 'separated', title, remainder, isTentative: false };
  }
  if (!isDelimitedAfter) return null;

  const isLong = getWords(title).length > MAX_BARE_TITLE_WORD_COUNT;
  const followsSentenceWord =
    SENTENCE_WORDS_BEFORE_TIME.has(title.toLowerCase().split(' ').at(-1) ?? '') &&
    !TITLES_ENDING_IN_PREPOSITION.test(title);
  if (followsSentenceWord || (isLong && after.startsWith('.'))) {
    if (isSegmentField(title)) return null;
    return {
      position: 'sentenceEnd',
      title: title.replace(/ for$/i, ''),
      remainder,
      isTentative: true,
    };
  }
  return { position: 'trailing', title, remainder, isTentative: isAmbiguous || isLong };
}

/** Splits "Time: 5 min" and "Starter | Time: 5 min". */
function splitLabelledTime(title: string, after: string): Split {
  return { position: 'labelled', title, remainder: trimStart(after), isTentative: false };
}

function splitAtTime(text: string, time: TimeMatch): Split | null {
  const before = text.slice(0, time.startIndex);
  const after = text.slice(time.endIndex);
  const isAmbiguous = time.certainty !== 'certain';
  if (!hasLetterOrDigit(before)) return splitLeadingTime(after, isAmbiguous);
  if (isTimeLabel(before)) {
    const isOffsetLabel = time.endMinutes !== null && /^min\w* $/i.test(before);
    return isOffsetLabel ? splitLeadingTime(after, isAmbiguous) : splitLabelledTime('', after);
  }
  const foldedBefore = foldCharacters(before);
  if (ORDINAL_PREFIX.test(before) && STARTS_WITH_SEPARATOR.test(foldCharacters(after))) {
    const split = splitLeadingTime(after, isAmbiguous);
    return split && { ...split, isTentative: true };
  }
  const openIndex = foldedBefore.search(/[([{][^()[\]{}]{0,40}$/);
  if (openIndex !== -1) return splitBracketedTime(before, after, openIndex);
  const labelIndex = foldedBefore.search(/(?:[|,;.:]| -) [a-z ]{4,24}:? ?$/i);
  if (labelIndex !== -1 && isTimeLabel(before.slice(labelIndex))) {
    return splitLabelledTime(trimEnd(before.slice(0, labelIndex)), after);
  }
  return splitTrailingTime(before, after, isAmbiguous);
}

function getPrecedence({ time, position, isTentative }: TimedLine): number {
  const tier = Number(isTentative) + 2 * Number(time.certainty === 'unitless');
  return tier * POSITIONS.length + POSITIONS.indexOf(position);
}

/** Splits `text` at the one of `times` that is most likely its timing. Null if all are prose. */
export function splitTimedLine(text: string, times: readonly TimeMatch[]): TimedLine | null {
  const candidates = [...times.slice(0, -1).slice(0, MAX_MATCH_COUNT), ...times.slice(-1)];
  const timedLines = candidates.flatMap((time) => {
    const split = splitAtTime(text, time);
    return split ? { ...split, time } : [];
  });
  return timedLines.sort((a, b) => getPrecedence(a) - getPrecedence(b))[0] ?? null;
}
