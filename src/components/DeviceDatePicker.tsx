import DateTimePicker from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Field, Icon, PickerButton, Sheet, useTheme } from '@/design-system';
import { parseCalendarDate, toCalendarDate } from '@/domain/time';
import type { DatePickerProps } from '@/services/AppServices';
import { formatCalendarDate } from '@/services/i18n/formatters';

/** The system date picker: a dialog on Android, and a calendar in a sheet on iOS. */
export function DeviceDatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function handleOpen(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Field label={label}>
      <PickerButton
        label={label}
        valueText={formatCalendarDate(value, 'long')}
        leading={<Icon icon={Calendar} color="primary" />}
        onPress={handleOpen}
      />
      {isOpen && Platform.OS === 'android' && (
        <DateTimePicker
          value={parseCalendarDate(value)}
          onDismiss={() => setIsOpen(false)}
          onValueChange={(_event, date) => {
            setIsOpen(false);
            onChange(toCalendarDate(date));
          }}
        />
      )}
      {isOpen && Platform.OS === 'ios' && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <DateTimePicker
            display="inline"
            accentColor={colors.primary}
            themeVariant={isDark ? 'dark' : 'light'}
            value={parseCalendarDate(value)}
            onValueChange={(_event, date) => onChange(toCalendarDate(date))}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </Field>
  );
}
