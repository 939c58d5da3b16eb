import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Field, IconButton, Row, TextInput, typography } from '@/design-system';
import { parseMinutes } from '@/domain/fieldSchemas';
import { clampToRange, type IntegerRange } from '@/domain/limits';
import { formatMinutes } from '@/services/i18n/formatters';
import { getReturnKeyProps } from './getReturnKeyProps';

interface FormMinutesFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  /** A value validated by `createMinutesInputSchema`. */
  name: FieldPathByValue<Input, string>;
  label: string;
  hint?: string;
  range: IntegerRange;
  stepMinutes: number;
  presetMinutes: readonly number[];
  isLocked?: boolean;
  /** Focuses the next field when Return is pressed. */
  onNext?: () => void;
}

function applyStep(text: string, stepMinutes: number, range: IntegerRange): string {
  return String(clampToRange((parseMinutes(text) ?? 0) + stepMinutes, range));
}

/** Minutes that can be typed, stepped or picked from presets. */
export function FormMinutesField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  range,
  stepMinutes,
  presetMinutes,
  isLocked = false,
  onNext,
}: FormMinutesFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
          <Row gap="sm" justify="space-between" wrap>
            <Row gap="sm">
              <IconButton
                icon={Minus}
                label={t('common.decreaseMinutes', { count: stepMinutes })}
                disabled={isLocked}
                onPress={() => field.onChange(applyStep(field.value, -stepMinutes, range))}
              />
              <TextInput
                ref={field.ref}
                aria-label={label}
                inputMode="numeric"
                selectTextOnFocus
                maxFontSizeMultiplier={1.3}
                readOnly={isLocked}
                isInvalid={fieldState.invalid}
                value={field.value}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
                accessibilityHint={fieldState.error?.message ?? hint}
                style={styles.input}
                {...getReturnKeyProps(onNext)}
              />
              <IconButton
                icon={Plus}
                label={t('common.increaseMinutes', { count: stepMinutes })}
                disabled={isLocked}
                onPress={() => field.onChange(applyStep(field.value, stepMinutes, range))}
              />
            </Row>
            <Row gap="sm">
              {presetMinutes.map((minutes) => (
                <Chip
                  key={minutes}
                  label={String(minutes)}
                  aria-label={formatMinutes(minutes)}
                  disabled={isLocked}
                  onPress={() => field.onChange(String(minutes))}
                />
              ))}
            </Row>
          </Row>
        </Field>
      )}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    width: 70,
    paddingHorizontal: 0,
    textAlign: 'center',
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
  },
});
