import { getWords } from './characters';

/** Returns the set of the space-separated words of `lists`. */
function createWordSet(...lists: string[]): ReadonlySet<string> {
  return new Set(lists.flatMap((list) => list.split(' ')));
}

/** Labels of a length of time. */
export const DURATION_WORDS = createWordSet(
  'duration length minutes mins min',
  'dauer durée duree duración duracion duração durata duur длительность 时长',
);

/** Labels of either a length of time or a time of day. */
export const TIME_WORDS = createWordSet(
  'time times timing timings when clock',
  'zeit uhrzeit temps horaire tiempo tempo tijd tid czas amser время 时间 時間 시간',
);

export const START_WORDS = createWordSet('start starts begin from beginn von début inicio');
export const END_WORDS = createWordSet('end ends finish to until ende bis fin');

/** Headers of a title column, in order of preference. */
export const TITLE_HEADER_WORDS = [
  createWordSet('title segment stage phase section part step name component fase étape etapa этап'),
  createWordSet('activity activities task what aktivität activité actividad atividade 活动'),
];

/** Headers of a column whose cells need no label in the activity. */
export const DESCRIPTION_WORDS = createWordSet('activity activities description details notes');

/** Nouns that a number follows in a title: "Chapter 12 - 15 min" is not a range. */
export const NUMBERED_NOUNS = createWordSet(
  'act activity chapter day ex exercise experiment game grade group lesson level page pages paper',
  'part phase problem question questions rotation round scene section segment session set slide',
  'stage station step task text topic unit week worksheet year',
);

/** Words that make the time after them part of a sentence: "Swap after 5 minutes". */
export const SENTENCE_WORDS_BEFORE_TIME = createWordSet(
  'after allow another are at be by e.g every final first for get give has have in is last',
  'lasts least need needs next of only spend students take takes than the them to until wait within',
);

/** Words that make the time before them part of a sentence: "2 minutes before the end". */
export const SENTENCE_WORDS_AFTER_TIME = createWordSet(
  'after and are before into is later left or remaining should then will',
);

const TOTAL_WORDS = createWordSet(
  'total totals subtotal sum overall altogether',
  'gesamt summe insgesamt totale totaal итого всего 合计 总计 合計',
);
const LESSON_WORDS = createWordSet('lesson class period session');
const LESSON_FIELD_WORDS = createWordSet(
  'age class course date grade group lesson level name period plan room school subject teacher',
  'title topic unit year',
);
const SEGMENT_FIELD_WORDS = createWordSet(
  'aim description equipment goal grouping homework instructions interaction materials notes',
  'objective procedure purpose resources',
);
const LABEL_QUALIFIERS = createWordSet(
  'allocated allocation allotted allowed approx approximate est estimated frame grand in needed of',
  'planned required suggested the',
);

function isTimeWord(word: string): boolean {
  return DURATION_WORDS.has(word) || TIME_WORDS.has(word);
}

function getLabelWords(text: string): string[] {
  return getWords(text).filter((word) => !LABEL_QUALIFIERS.has(word));
}

/** True for "Time" and "Estimated duration". */
export function isTimeLabel(text: string): boolean {
  const words = getLabelWords(text);
  return words.length > 0 && words.every(isTimeWord);
}

/** True for "Total" and "Lesson length", but not for "Total physical response" or "Lesson". */
export function isTotalLabel(text: string): boolean {
  const words = getLabelWords(text);
  const hasTotalWord = words.some((word) => TOTAL_WORDS.has(word));
  const namesLessonTime = words.some((word) => LESSON_WORDS.has(word)) && words.some(isTimeWord);
  return (
    (hasTotalWord || namesLessonTime) &&
    words.every((word) => TOTAL_WORDS.has(word) || LESSON_WORDS.has(word) || isTimeWord(word))
  );
}

function hasFieldLabel(text: string, labelWords: ReadonlySet<string>): boolean {
  const words = getWords(text.slice(0, Math.max(text.search(/[:：]/), 0)));
  return words.length > 0 && words.every((word) => labelWords.has(word));
}

/** True for a field of a plan's header, such as "Subject: Maths". */
export function isLessonField(text: string): boolean {
  return hasFieldLabel(text, LESSON_FIELD_WORDS);
}

/** True for a field under a segment's title, such as "Materials: cards". */
export function isSegmentField(text: string): boolean {
  return hasFieldLabel(text, SEGMENT_FIELD_WORDS);
}
