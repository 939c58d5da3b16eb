import { z } from 'zod';
import { normalizeSingleLineText, truncateText } from '../text';

/** Guided generation forces even a refusal into the requested fields. */
const REFUSAL =
  /\bI(?: cannot| can['’]t|(?: am|['’]m) (?:unable|not able) to) (?:assist|help with|fulfil|comply|create|generate|provide)|^As an AI\b|^(?:I['’]m )?sorry,? (?:but )?I (?:cannot|can['’]t) (?:do|help|write|answer)\b/i;
/** Empty text, or the "..." of the prompt's response shape. */
const PLACEHOLDER = /^[.…\s]*$/;
const CHECKPOINT_ID = /\d+\.\d+/;

/** Text that a model wrote: one line without Markdown emphasis, cut to `maxLength`. */
export function createModelTextSchema(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .overwrite((text) => normalizeSingleLineText(text.replace(/\*\*(.+?)\*\*/g, '$1')))
    .refine((text) => !PLACEHOLDER.test(text) && !REFUSAL.test(text))
    .overwrite((text) => truncateText(text, maxLength).trim());
}

/** Reads 7.1, "7.1" and "7.1 Optimize choice" as "7.1". The id may not be a bundled one. */
export const modelCheckpointIdSchema = z.coerce
  .string()
  .transform((text) => CHECKPOINT_ID.exec(text)?.[0] ?? '');

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** An object whose keys match those of `shape` in any letter case. */
export function createModelObjectSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  const keysByLowerCase = new Map(Object.keys(shape).map((key) => [key.toLowerCase(), key]));
  return z.preprocess((value) => {
    if (!isRecord(value)) return value;
    return Object.fromEntries(
      Object.entries(value).map(([key, member]) => [
        keysByLowerCase.get(key.toLowerCase()) ?? key,
        member,
      ]),
    );
  }, z.object(shape));
}

/** An optional list, given as an array or as its one item. Invalid items are dropped. */
export function createOptionalListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .unknown()
    .optional()
    .transform((value) =>
      [value].flat().flatMap((item) => {
        const result = itemSchema.safeParse(item);
        return result.success ? [result.data] : [];
      }),
    );
}

/**
 * Returns the member `key` of `value` in any letter case, or `value` if it has no such member. An
 * object whose only member is an object or array is a wrapper, whatever name the model gave it.
 */
export function unwrapMember(value: unknown, key: string): unknown {
  if (!isRecord(value)) return value;
  const entry = Object.entries(value).find(([name]) => name.toLowerCase() === key);
  if (entry) return entry[1];
  const [member, ...otherMembers] = Object.values(value);
  const isWrapper = otherMembers.length === 0 && (isRecord(member) || Array.isArray(member));
  return isWrapper ? unwrapMember(member, key) : value;
}
