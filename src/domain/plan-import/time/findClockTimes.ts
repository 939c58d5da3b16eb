import { WORD_END } from '../text/characters';
import { MINUTES_PER_HOUR, UNIT_PATTERN } from '../text/unitWords';
import { findMatches, getSearchText } from './searchLine';
import { RANGE_SEPARATOR, type TimeMatch } from './timeMatch';

const SUFFIX = `(?: ?(?:[ap]\\.?m\\.?|uhr|noon)${WORD_END})`;
const NOTATIONS = [
  `[0-5]?\\d:[0-5]\\d(?::[0-5]\\d)?${SUFFIX}?`,
  `[0-2]?\\d\\.[0-5]\\d${SUFFIX}?`,
  // "9h30" is a time of day, but "1h30" is a duration.
  '(?:0?[6-9]|1\\d|2[0-3])h[0-5]\\d',
  `[01]?\\d${SUFFIX}`,
];
const CLOCK_TIME = `(?:${NOTATIONS.join('|')})(?![.:,]?\\d{3}|\\d|[.:]\\d)`;

/** Groups: the start of a range, which may be a bare hour ("9-9:15"), and the time or the end. */
const CLOCK_RANGE = new RegExp(
  `(?<![a-z\\d£$€]|\\d[.:/])(?:(${CLOCK_TIME}|\\d{1,2}h?(?=\\S))${RANGE_SEPARATOR})?(${CLOCK_TIME})(?! ?${UNIT_PATTERN}${WORD_END})`,
  'gi',
);

/** Ignores am and pm: `getClockMinutes` measures intervals on a 12-hour dial. */
function parseClockTime(text: string): number {
  const [hours = 0, minutes = 0] = text.match(/\d+/g)?.map(Number) ?? [];
  return hours * MINUTES_PER_HOUR + minutes;
}

/** Returns the clock times and clock ranges of a line whose whitespace is collapsed. */
export function findClockTimes(line: string): TimeMatch[] {
  return findMatches(getSearchText(line), CLOCK_RANGE).map((match) => {
    const [matchedText, rangeStart, time = ''] = match;
    return {
      startIndex: match.index,
      endIndex: match.index + matchedText.length,
      minutes: parseClockTime(rangeStart ?? time),
      endMinutes: rangeStart === undefined ? null : parseClockTime(time),
      // A single time can also be a ratio, a verse or a decimal number.
      certainty: rangeStart === undefined ? 'ambiguous' : 'certain',
    };
  });
}
