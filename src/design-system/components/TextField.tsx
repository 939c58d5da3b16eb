import type { ReactElement } from 'react';
import { Field, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = Omit<FieldProps, 'children'> &
  Omit<TextInputProps, 'aria-label' | 'isInvalid'>;

export function TextField({
  label,
  hint,
  hintIcon,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} hintIcon={hintIcon} errorMessage={errorMessage}>
      <TextInput
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        isInvalid={errorMessage !== undefined}
        {...inputProps}
      />
    </Field>
  );
}
