import { Picker } from '@react-native-picker/picker';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../theme';
import { fontFamilies, sizes, typography } from '../tokens';
import { Button } from './Button';
import { Field } from './Field';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { Sheet } from './Sheet';

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
}

interface SelectFieldProps<Value extends string> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** An icon before the value. */
  leading?: ReactNode;
}

/** The system picker. On iOS that is a 216 pt wheel, so there the field opens it in a sheet. */
export function SelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
  leading,
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      dropdownIconColor={colors.textPrimary}
      itemStyle={{ color: colors.textPrimary, fontFamily: fontFamilies.regular }}
      style={
        !isWheel && [
          styles.dropdown,
          { color: colors.textPrimary, backgroundColor: colors.surface },
        ]
      }
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <Field label={label}>
        <FieldFrame>
          {leading}
          {picker}
        </FieldFrame>
      </Field>
    );
  }

  return (
    <Field label={label}>
      <PickerButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label ?? ''}
        leading={leading}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          {picker}
          <Button label={t('common.done')} onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    borderWidth: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
});
