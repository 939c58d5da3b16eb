import { getWords } from '../text/characters';
import { DURATION_WORDS, END_WORDS, START_WORDS, TIME_WORDS } from '../text/planWords';
import { MINUTES_BY_UNIT_WORD } from '../text/unitWords';

/** `time` can head either durations or clock times. */
type TimeHeaderKind = 'duration' | 'start' | 'end' | 'time';

const MAX_HEADER_WORD_COUNT = 4;

/** Returns the kind of time that a header cell names, or null if it names none. */
export function getTimeHeaderKind(cell: string): TimeHeaderKind | null {
  const words = getWords(cell);
  if (words.length > MAX_HEADER_WORD_COUNT || /\d/.test(cell)) return null;

  const specificWords = words.filter((word) => !TIME_WORDS.has(word));
  const name = specificWords.filter((word) => !MINUTES_BY_UNIT_WORD.has(word)).join(' ');
  if (START_WORDS.has(name)) return 'start';
  if (END_WORDS.has(name)) return 'end';
  if (specificWords.some((word) => DURATION_WORDS.has(word) || MINUTES_BY_UNIT_WORD.has(word))) {
    return 'duration';
  }
  return specificWords.length < words.length ? 'time' : null;
}
