import DateTimePicker from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Field, Icon, PickerButton, Sheet, useTheme } from '@/design-system';
import { parseCalendarDate, toCalendarDate } from '@/domain/time';
import type { DatePickerProps } from '@/services/AppServices';
import { formatCalendarDate } from '@/services/i18n/formatters';

/** The system date picker: a dialog on Android, and a calendar in a sheet on iOS. */
export function DeviceDatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  // On Android, a new callback reopens the dialog, which discards the day selected in it.
  const close = useCallback(() => setIsOpen(false), []);
  const handleDialogConfirm = useCallback(
    (_event: unknown, date: Date) => {
      close();
      onChange(toCalendarDate(date));
    },
    [close, onChange],
  );

  return (
    <Field label={label}>
      <PickerButton
        label={label}
        valueText={formatCalendarDate(value, 'long')}
        leading={<Icon icon={Calendar} color="primary" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && Platform.OS === 'android' && (
        <DateTimePicker
          value={parseCalendarDate(value)}
          onDismiss={close}
          onValueChange={handleDialogConfirm}
        />
      )}
      {isOpen && Platform.OS === 'ios' && (
        <Sheet title={label} onClose={close}>
          <DateTimePicker
            display="inline"
            accentColor={colors.primary}
            themeVariant={isDark ? 'dark' : 'light'}
            value={parseCalendarDate(value)}
            onValueChange={(_event, date) => onChange(toCalendarDate(date))}
            style={{ alignSelf: 'center' }}
          />
          <Button label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    </Field>
  );
}
