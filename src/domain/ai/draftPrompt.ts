import type { LessonDetails } from '../lesson';
import { type DataField, formatDataBlock, getLessonFields } from './promptText';

const INTENTIONS_TOKENS = 900;

/** Returns a drafting prompt: the shared rules, the lesson as data, then `instructions`. */
export function createDraftPrompt(
  details: LessonDetails,
  fields: readonly DataField[],
  instructions: readonly string[],
): string {
  return [
    'You help a teacher to plan a school lesson that meets its learning intentions.',
    formatDataBlock([...getLessonFields(details, INTENTIONS_TOKENS), ...fields]),
    'Use the subject and class to judge the level of the students.',
    'Write in the language of the learning intentions. Keep the JSON keys in English.',
    ...instructions,
  ].join('\n');
}
