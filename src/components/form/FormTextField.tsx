import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/design-system';
import { getReturnKeyProps } from './getReturnKeyProps';

interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  /** Focuses the next field when Return is pressed. */
  onNext?: () => void;
}

/** A `TextField` bound to one form value. Typing re-renders only this field. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  onNext,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          errorMessage={fieldState.error?.message}
          {...getReturnKeyProps(onNext)}
          {...fieldProps}
        />
      )}
    />
  );
}
