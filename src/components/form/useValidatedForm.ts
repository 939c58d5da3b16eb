import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { uniqueBy } from '@/domain/collections';
import { getValidationMessage } from './getValidationMessage';

export interface ValidatedFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<Input>;
}

/**
 * Reports each top-level field's first issue. `@hookform/resolvers` is not used, because it makes
 * Metro bundle a second, CommonJS copy of react-hook-form.
 */
function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values, { error: getValidationMessage });
    if (result.success) return { values: result.data, errors: {} };
    const errorEntries = uniqueBy(result.error.issues, ({ path }) => path[0]).map(
      ({ path, code, message }) => [path[0], { type: code, message }],
    );
    return { values: {}, errors: Object.fromEntries(errorEntries) as FieldErrors<Input> };
  };
}

/** A form checked by a domain schema. On an invalid submit, focus moves to the first error. */
export function useValidatedForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
}: ValidatedFormOptions<Input, Output>): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Input>,
    resolver: createResolver(schema),
  });
}
