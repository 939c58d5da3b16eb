import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { getValidationMessage } from './getValidationMessage';

export interface ValidatedFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<Input>;
}

/** A form checked by a domain schema. On an invalid submit, focus moves to the first error. */
export function useValidatedForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
}: ValidatedFormOptions<Input, Output>): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Input>,
    resolver: zodResolver(schema, { error: getValidationMessage }),
  });
}
