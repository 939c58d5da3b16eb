import { maxTime } from 'date-fns/constants';
import { z } from 'zod';
import { type IntegerRange, MAX_TEXT_LENGTH } from './limits';
import { normalizeDigits, normalizeMultilineText, normalizeSingleLineText } from './text';

const MINUTES_PATTERN = /^(\d+) ?(?:m|mins?|minutes?|['’′])?\.?$/i;

export const idSchema = z.string().min(1).max(64);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative().max(maxTime);

export const paragraphSchema = z
  .string()
  .overwrite(normalizeMultilineText)
  .max(MAX_TEXT_LENGTH.paragraph);

export function createLineSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeSingleLineText).max(maxLength);
}

export const nameSchema = createLineSchema(MAX_TEXT_LENGTH.name);

export function createIntegerSchema(range: IntegerRange): z.ZodNumber {
  return z.number().int().min(range.min).max(range.max);
}

/** Returns the whole minutes in `text` (" 10 ", "10 min"), or null if it holds anything else. */
export function parseMinutes(text: string): number | null {
  const digits = MINUTES_PATTERN.exec(normalizeSingleLineText(normalizeDigits(text)))?.[1];
  return digits === undefined ? null : Number(digits);
}

/** Parses typed minutes. Its one issue has the code `custom`, with `range` as its `params`. */
export function createMinutesInputSchema(range: IntegerRange): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const minutes = parseMinutes(text);
    if (minutes === null || minutes < range.min || minutes > range.max) {
      context.addIssue({ code: 'custom', params: { ...range } });
      return z.NEVER;
    }
    return minutes;
  });
}
