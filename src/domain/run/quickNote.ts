import { z } from 'zod';
import { MAX_TEXT_LENGTH } from '../limits';
import { normalizeMultilineText } from '../text';

export function appendNote(storedNote: string, text: string): string {
  return storedNote === '' ? text : `${storedNote}\n${text}`;
}

interface QuickNote {
  text: string;
}

/** Accepts only text that can be appended to `storedNote` within the limit of a note. */
export function createQuickNoteSchema(storedNote: string): z.ZodType<QuickNote, QuickNote> {
  const maxLength = Math.max(0, MAX_TEXT_LENGTH.paragraph - appendNote(storedNote, '').length);
  return z.object({ text: z.string().overwrite(normalizeMultilineText).min(1).max(maxLength) });
}
