import { Field, FieldFrame, typography, useTheme } from '@/design-system';
import type { DatePickerProps } from '@/services/AppServices';
import type { ReactElement } from 'react';

/** The native date picker renders nothing in a browser. */
export function BrowserDatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Field label={label}>
      <FieldFrame>
        <input
          type="date"
          aria-label={label}
          value={value}
          onChange={(event) => event.target.value && onChange(event.target.value)}
          style={{
            flex: 1,
            height: 44,
            border: 0,
            background: 'none',
            color: colors.textPrimary,
            colorScheme: isDark ? 'dark' : 'light',
            fontFamily: typography.body.fontFamily,
            fontSize: typography.body.fontSize,
          }}
        />
      </FieldFrame>
    </Field>
  );
}
