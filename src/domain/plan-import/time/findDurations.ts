import { createAlternation, getWords, WORD_END, WORD_START } from '../text/characters';
import { NUMBER_WORDS } from '../text/numberWords';
import { NUMBERED_NOUNS } from '../text/planWords';
import {
  AMBIGUOUS_UNIT_WORDS,
  MINUTES_BY_UNIT_WORD,
  MINUTES_PER_HOUR,
  UNIT_PATTERN,
} from '../text/unitWords';
import { findMatches, getSearchText } from './searchLine';
import { RANGE_SEPARATOR, type TimeMatch } from './timeMatch';

/** ".5 hr". Before a unit of minutes, the point is more often a full stop or a leader dot. */
const LEADING_DECIMAL = '(?<!\\.)\\.\\d{1,2}(?= ?h)';
const NUMBER = `(?:${WORD_START}${createAlternation([...NUMBER_WORDS.keys()])}(?=[ -]|h)|(?:\\d{1,12}(?:[.,]\\d{1,3}|:[0-5]\\d)?|${LEADING_DECIMAL})(?!\\d))`;
const NUMBER_START = '(?<![a-z\\d]|\\d[.,:/])';
const UNIT = `(${UNIT_PATTERN})${WORD_END}`;
const ESTIMATE_WORD =
  '(?:about|approx\\.?|approximately|around|roughly|up to|max\\.?|ca?\\.|ca|env\\.)';

/** Groups: number, unit, then the number and unit of a second part ("1 hr 15 min", "1h30"). */
const AMOUNT = new RegExp(
  `(?:${NUMBER_START}|(?<=\\d ?x))(${NUMBER})\\+?(?:[ -]?${UNIT}(?:(?:\\.? |, | and )?(\\d{1,2})(?: ?${UNIT}|(?<=h\\d\\d|(?:h|hrs?|hours?) \\d\\d(?=\\)|$))(?!\\d)))?)?`,
  'gi',
);
/** A cheap test that most lines without an amount fail: a number word needs an English unit. */
const AMOUNT_HINT = /[\d¼½¾]|min|hour/i;
const THOUSANDS_SEPARATOR = /(?<=^[1-9]\d{0,2}),(?=\d{3}$)/;
const RANGE_GAP = new RegExp(`^${RANGE_SEPARATOR}$`, 'i');
const MULTIPLIER_PREFIX = /(?<![\w.])(\d{1,2})(?: [a-z]+s [x×] | ?[x×] ?)$/i;
const MULTIPLIER_SUFFIX = /^ ?[x×] ?(\d{1,2})(?= ?[)\]]|$)/i;
const ESTIMATE_PREFIX = new RegExp(`(?:${WORD_START}${ESTIMATE_WORD}|[~±约約]) ?$`, 'i');
const ESTIMATE_SUFFIX = new RegExp(`^ ${ESTIMATE_WORD}(?= ?[)\\]]|$)`, 'i');
/** How much of the text beside a match is searched, which bounds the work for each match. */
const CONTEXT_LENGTH = 20;

interface Amount {
  startIndex: number;
  endIndex: number;
  value: number;
  unitWord: string | undefined;
  /** The minutes of the second part. */
  extraMinutes: number;
}

function parseNumber(text: string): number {
  const [whole = '', sixtieths = 0] = text
    .replace(THOUSANDS_SEPARATOR, '')
    .replace(',', '.')
    .split(':');
  return (
    NUMBER_WORDS.get(text.toLowerCase()) ?? Number(whole) + Number(sixtieths) / MINUTES_PER_HOUR
  );
}

function getUnitMinutes(unitWord: string | undefined): number {
  return MINUTES_BY_UNIT_WORD.get(unitWord?.toLowerCase() ?? '') ?? 1;
}

function findAmounts(text: string): Amount[] {
  if (!AMOUNT_HINT.test(text)) return [];
  const hasLowerCase = text !== text.toUpperCase();
  return findMatches(text, AMOUNT).flatMap((match) => {
    const [matchedText, numberText = '', unitWord, extraNumber, extraUnitWord] = match;
    const isClassName = hasLowerCase && /^\d+[HM]$/.test(matchedText);
    const isBareWord = unitWord === undefined && !/^\d/.test(numberText);
    if (isClassName || isBareWord) return [];
    return {
      startIndex: match.index,
      endIndex: match.index + matchedText.length,
      value: parseNumber(numberText),
      unitWord,
      extraMinutes: Number(extraNumber ?? 0) * getUnitMinutes(extraUnitWord),
    };
  });
}

function getTextAfter(text: string, index: number): string {
  return text.slice(index, index + CONTEXT_LENGTH);
}

function getTextBefore(text: string, index: number): string {
  return text.slice(Math.max(index - CONTEXT_LENGTH, 0), index);
}

/** Distinguishes "Lab 10 - 15 min" from "Chapter 12 - 15 min" and "Relay 1 - 10 min". */
function isRange(text: string, first: Amount, second: Amount): boolean {
  const gap = text.slice(first.endIndex, second.startIndex);
  if (!RANGE_GAP.test(gap)) return false;
  if (first.unitWord !== undefined) return second.unitWord !== undefined;
  if (second.value <= first.value) return false;

  const textBefore = getTextBefore(text, first.startIndex);
  if (!/[a-z] $/i.test(textBefore)) return true;
  const isSpaced = gap === ' - ';
  if (!isSpaced && second.unitWord === undefined) return true;
  const isWide = second.value > 2 * first.value;
  if (NUMBERED_NOUNS.has(getWords(textBefore).at(-1) ?? '')) return !isSpaced && !isWide;
  return !(isSpaced && isWide && first.value % 5 !== 0);
}

function getCertainty({ unitWord, extraMinutes }: Amount): TimeMatch['certainty'] {
  if (unitWord === undefined) return 'unitless';
  const isAmbiguous = AMBIGUOUS_UNIT_WORDS.has(unitWord.toLowerCase()) && extraMinutes === 0;
  return isAmbiguous ? 'ambiguous' : 'certain';
}

/** `first` and `last` are the ends of a range, or the same amount. */
function createMatch(text: string, first: Amount, last: Amount): TimeMatch {
  const multiplierBefore = MULTIPLIER_PREFIX.exec(getTextBefore(text, first.startIndex));
  const multiplierAfter = MULTIPLIER_SUFFIX.exec(getTextAfter(text, last.endIndex));
  const multiplier = Number((multiplierBefore ?? multiplierAfter)?.[1] ?? 1);
  const valueIndex = first.startIndex - (multiplierBefore?.[0].length ?? 0);
  const prefix = ESTIMATE_PREFIX.exec(getTextBefore(text, valueIndex));
  const suffix = multiplierAfter ?? ESTIMATE_SUFFIX.exec(getTextAfter(text, last.endIndex));
  const getMinutes = ({ value, unitWord = last.unitWord, extraMinutes }: Amount): number =>
    (value * getUnitMinutes(unitWord) + extraMinutes) * multiplier;
  return {
    startIndex: valueIndex - (prefix?.[0].length ?? 0),
    endIndex: last.endIndex + (suffix?.[0].length ?? 0),
    minutes: getMinutes(first),
    endMinutes: first === last ? null : getMinutes(last),
    certainty: getCertainty(last),
  };
}

/** Returns the durations, ranges and bare numbers of a line whose whitespace is collapsed. */
export function findDurations(line: string): TimeMatch[] {
  const text = getSearchText(line);
  const ranges: [first: Amount, last: Amount][] = [];
  for (const amount of findAmounts(text)) {
    const previous = ranges.at(-1);
    if (previous && previous[0] === previous[1] && isRange(text, previous[0], amount))
      previous[1] = amount;
    else ranges.push([amount, amount]);
  }
  return ranges.map(([first, last]) => createMatch(text, first, last));
}
